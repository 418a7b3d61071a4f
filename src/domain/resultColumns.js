import {
  formatGap,
  formatOptionalDuration,
  formatScore,
  formatTotalTime,
  NO_VALUE,
} from './standingLabels';
import { formatInteger } from './text';

/**
 * The value columns from which the screen, the poster, the PDF and the CSV build their tables.
 * In `formatValue(row, summary)`, `summary` is the result of summarizeResults.
 */
export const RESULT_COLUMNS = {
  laps: { title: 'Laps', formatValue: row => formatInteger(row.lapCount) },
  bestLap: { title: 'Best lap', formatValue: row => formatOptionalDuration(row.bestLapMs) },
  totalTime: {
    title: 'Total time',
    formatValue: (row, { rankingMethod }) => formatTotalTime(row, rankingMethod),
  },
  score: { title: 'Score', formatValue: row => formatScore(row.totalScore) },
  gap: {
    title: 'Gap',
    formatValue: (row, { leader, rankingMethod }) =>
      row.id === leader.id ? '' : formatGap(row, leader, rankingMethod),
  },
  points: {
    title: 'Points',
    shortTitle: 'Pts',
    formatValue: row => String(row.points ?? NO_VALUE),
  },
};
