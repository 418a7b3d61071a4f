import { PALETTE } from '../domain/palette';
import { darkColors, lightColors, TONES } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

const TOKEN_PAIRS = [
  ...['text', 'textMuted', 'accentText'].flatMap(color =>
    ['background', 'surface', 'surfaceRaised'].map(background => [color, background]),
  ),
  ...Object.values(TONES).map(({ color, tint }) => [color, tint]),
  ['onAccent', 'accent'],
  ['onCover', 'live'],
];

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST_RATIO;
}

test.each([
  ['dark', darkColors],
  ['light', lightColors],
])('every text colour of the %s theme has a contrast of 4.5:1', (themeName, colors) => {
  expect(
    TOKEN_PAIRS.filter(([color, background]) => hasLowContrast(colors[color], colors[background])),
  ).toEqual([]);
});

test('every palette colour has a contrast of 4.5:1 with its initials', () => {
  expect(PALETTE.filter(({ color }) => hasLowContrast(color, darkColors.onAccent))).toEqual([]);
});
