const BUILT_IN_GRADIENTS = {
  racing: ['#2B0705', '#B3261E'],
  fps: ['#041C24', '#0E7490'],
  moba: ['#170833', '#6D28D9'],
  strategy: ['#261503', '#A15C07'],
  fighting: ['#2B0618', '#BE185D'],
  sports: ['#04210F', '#15803D'],
  other: ['#0B1220', '#475569'],
};

const HUE_COUNT = 360;
// Stepping by the golden angle gives similar ids distant hues.
const HUE_STEP = 137;

/** Returns the dark and bright ends of a category's cover. A custom id determines its own hue. */
export function getCoverGradient(categoryId) {
  if (Object.hasOwn(BUILT_IN_GRADIENTS, categoryId)) {
    return BUILT_IN_GRADIENTS[categoryId];
  }
  const codeSum = [...categoryId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const hue = (codeSum * HUE_STEP) % HUE_COUNT;
  return [`hsl(${hue}, 70%, 8%)`, `hsl(${hue}, 70%, 28%)`];
}
