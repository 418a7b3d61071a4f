import { isRanked } from './standings';

export const LAP_HIGHLIGHT_LABELS = {
  fastestLap: 'fastest lap',
  personalBest: 'personal best',
  invalid: 'invalid',
};

/** Returns a key of LAP_HIGHLIGHT_LABELS, or null. An entrant's only lap is not a personal best. */
export function getLapHighlight(lapTime, standing, fastestLapMs) {
  if (lapTime.isInvalid) {
    return 'invalid';
  }
  if (lapTime.ms === fastestLapMs && isRanked(standing)) {
    return 'fastestLap';
  }
  return lapTime.ms === standing.bestLapMs && standing.lapCount > 1 ? 'personalBest' : null;
}
