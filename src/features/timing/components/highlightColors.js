/** The text colour token of each result of getLapHighlight. */
export const HIGHLIGHT_COLORS = {
  fastestLap: 'fastestLap',
  personalBest: 'success',
  invalid: 'textMuted',
};
