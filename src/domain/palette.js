/** Colours for teams and entrants. Each has a contrast of at least 4.5:1 with black text. */
export const PALETTE = [
  { name: 'Orange', color: '#FF7A45' },
  { name: 'Blue', color: '#4DB2FF' },
  { name: 'Pink', color: '#FF5C8A' },
  { name: 'Mint', color: '#42E0B0' },
  { name: 'Yellow', color: '#FFD23F' },
  { name: 'Violet', color: '#B18CFF' },
  { name: 'Lime', color: '#A8E05F' },
  { name: 'Cyan', color: '#3FD8EB' },
  { name: 'Red', color: '#FF6B61' },
  { name: 'Indigo', color: '#8C9EFF' },
  { name: 'Magenta', color: '#F08BEA' },
  { name: 'Sand', color: '#E0B98A' },
];

function getPaletteIndex(id) {
  const codeSum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return codeSum % PALETTE.length;
}

/** Returns the same palette colour for the same `id` on every call. */
export function getStableColor(id) {
  return PALETTE[getPaletteIndex(id)].color;
}

/** Returns the palette colour that follows the stable colour of `id`. */
export function getNextColor(id) {
  return PALETTE[(getPaletteIndex(id) + 1) % PALETTE.length].color;
}
