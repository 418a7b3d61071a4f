import { formatDelta, formatDuration } from './lapTime';
import { hasRankingValue, isRanked } from './standings';
import { formatCount } from './text';

export const NO_VALUE = '–';

export const RANKING_METHODS = {
  totalTime: { label: 'Total time', description: 'Most laps first, then the lowest total time.' },
  bestLap: { label: 'Best lap', description: 'The fastest single valid lap wins.' },
  totalScore: { label: 'Score', description: 'One score a round. The highest total wins.' },
};

export const FINISH_STATUSES = {
  classified: { code: null, label: 'Competing' },
  dnf: { code: 'DNF', label: 'Did not finish' },
  dns: { code: 'DNS', label: 'Did not start' },
  dsq: { code: 'DSQ', label: 'Disqualified' },
};

/** Returns the penalty that counts: a stored penalty has no effect outside total time. */
export function getAppliedPenaltyMs(entrant, rankingMethod) {
  return rankingMethod === 'totalTime' ? entrant.penaltyMs : 0;
}

/** Returns the reason for the penalty that counts, or "". */
export function getAppliedPenaltyReason(entrant, rankingMethod) {
  return getAppliedPenaltyMs(entrant, rankingMethod) > 0 ? entrant.penaltyReason : '';
}

export function formatOptionalDuration(ms) {
  return ms === null ? NO_VALUE : formatDuration(ms);
}

export function formatScore(score) {
  return score === null ? NO_VALUE : String(score).replace('-', '−');
}

/** Formats the displayed total: the sum of the laps plus the applied penalty. */
export function formatTotalTime(standing, rankingMethod) {
  return standing.totalMs === null
    ? NO_VALUE
    : formatDuration(standing.totalMs + getAppliedPenaltyMs(standing, rankingMethod));
}

/** Formats the value that `rankingMethod` ranks by. */
export function formatRankingValue(standing, rankingMethod) {
  if (rankingMethod === 'totalScore') {
    return formatScore(standing.totalScore);
  }
  return rankingMethod === 'bestLap'
    ? formatOptionalDuration(standing.bestLapMs)
    : formatTotalTime(standing, rankingMethod);
}

/** Formats the gap to `leader`: "Leader", "+1.425", "+2 laps", "−12", or "" when there is none. */
export function formatGap(standing, leader, rankingMethod) {
  const isComparable = [standing, leader].every(
    entrant => isRanked(entrant) && hasRankingValue(entrant, rankingMethod),
  );
  if (!isComparable) {
    return '';
  }
  if (standing.id === leader.id) {
    return 'Leader';
  }
  if (rankingMethod === 'totalScore') {
    const scoreGap = standing.totalScore - leader.totalScore;
    return scoreGap === 0 ? 'Level' : `${scoreGap > 0 ? '+' : ''}${formatScore(scoreGap)}`;
  }
  if (rankingMethod === 'bestLap') {
    return formatDelta(standing.bestLapMs - leader.bestLapMs);
  }
  const lapGap = leader.lapCount - standing.lapCount;
  return lapGap === 0
    ? formatDelta(standing.totalMs + standing.penaltyMs - leader.totalMs - leader.penaltyMs)
    : `${lapGap > 0 ? '+' : '−'}${formatCount(Math.abs(lapGap), 'lap')}`;
}
