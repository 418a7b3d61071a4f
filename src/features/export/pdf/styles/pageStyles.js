import fontFaces from '../../../../assets/fonts/outfitWoff2.json';
import { lightColors, MEDAL_GRADIENTS, TONES } from '../../../../theme/tokens';
import { html } from '../html';

// Neither platform waits for fonts before printing, so `swap` keeps the text visible regardless.
const FONT_STYLES = fontFaces.map(
  ({ weight, unicodeRange, base64 }) =>
    html`<style>
      @font-face {
        font-family: Outfit;
        font-weight: ${weight};
        font-display: swap;
        unicode-range: ${unicodeRange};
        src: url('data:font/woff2;base64,${base64}');
      }
    </style>`,
);

const MEDAL_STYLES = Object.entries(MEDAL_GRADIENTS).map(
  ([medal, [lightColor, darkColor]]) =>
    html`<style>
      .${medal} {
        --medal-light: ${lightColor};
        --medal-dark: ${darkColor};
        --medal-tint: ${darkColor}40;
      }
    </style>`,
);

const TONE_STYLES = ['warning', 'error', 'info'].map(
  tone =>
    html`<style>
      .${tone} {
        color: ${lightColors[TONES[tone].color]};
        background: ${lightColors[TONES[tone].tint]};
      }
    </style>`,
);

/** A style element does not decode HTML entities, so each character becomes a CSS escape. */
function escapeCssString(text) {
  return [...text].map(character => `\\${character.codePointAt(0).toString(16)} `).join('');
}

/** `footerText` prints beside the page number where the web view supports page margin boxes. */
export function renderPageStyles(footerText) {
  const pageStyles = html`<style>
    @page {
      size: A4;
      margin: 36pt;
      font:
        9px Outfit,
        sans-serif;
      color: ${lightColors.textMuted};
      @bottom-left {
        content: '${escapeCssString(footerText)}';
      }
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      font:
        11px/1.35 Outfit,
        -apple-system,
        Roboto,
        sans-serif;
      color: ${lightColors.text};
      background: ${lightColors.surface};
      word-break: break-word;
      word-spacing: 0.06em;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    section {
      margin-top: 20px;
    }
    h2 {
      font-size: 17px;
    }
    h3 {
      font-size: 13px;
    }
    small {
      font-size: 9.5px;
    }
    footer {
      margin-top: 20px;
      font-size: 9.5px;
      text-align: center;
      color: ${lightColors.textMuted};
      break-before: avoid;
    }
    .heading {
      display: flex;
      align-items: baseline;
      justify-content: space-between;
      padding-bottom: 6px;
      break-inside: avoid;
      break-after: avoid;
    }
    .logo {
      width: 1.7em;
      height: 1.7em;
      margin-right: 0.25em;
      vertical-align: -0.5em;
    }
    .muted {
      color: ${lightColors.textMuted};
    }
    .label,
    th {
      font-size: 8.5px;
      font-weight: 700;
      letter-spacing: 0.06em;
      text-transform: uppercase;
    }
    .mark {
      padding: 1px 5px;
      border-radius: 4px;
      font-size: 9px;
      white-space: nowrap;
    }
    .team-cards {
      display: grid;
      grid-template-columns: repeat(4, 1fr);
      gap: 8px;
    }
    .team-card {
      padding: 8px 10px;
      border: 1px solid ${lightColors.border};
      border-top-width: 4px;
      border-radius: 8px;
      line-height: 1.55;
      break-inside: avoid;
    }
    .team-card h3 {
      margin-bottom: 4px;
      line-height: 1.2;
    }
  </style>`;
  return [FONT_STYLES, MEDAL_STYLES, TONE_STYLES, pageStyles];
}
