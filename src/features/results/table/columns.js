import {
  formatGap,
  formatOptionalDuration,
  formatRankingValue,
  formatTotalTime,
} from '../../../domain/standingLabels';
import { isRanked } from '../../../domain/standings';
import { formatCount, formatInteger } from '../../../domain/text';

function formatGapDetail(row, { leader, rankingMethod }) {
  return row.id === leader.id ? '' : formatGap(row, leader, rankingMethod);
}

export function hasFastestLap(row, { fastestLapMs }) {
  return isRanked(row) && row.bestLapMs !== null && row.bestLapMs === fastestLapMs;
}

// `getCell(row, table)` returns `{ text, detail, isFastestLap }`. A column is omitted when its
// `field` is null in every row. A secondary column can render as one line, by `formatInline`.
export const COLUMNS_BY_RANKING_METHOD = {
  totalTime: [
    {
      title: 'Best lap',
      field: 'bestLapMs',
      isSecondary: true,
      formatInline: (row, { text }) => `Best lap ${text}`,
      getCell: (row, table) => ({
        text: formatOptionalDuration(row.bestLapMs),
        isFastestLap: hasFastestLap(row, table),
      }),
    },
    {
      title: 'Total',
      field: 'totalMs',
      getCell: (row, table) => ({
        text: formatRankingValue(row, table.rankingMethod),
        detail:
          formatGapDetail(row, table) || (row.lapCount ? formatCount(row.lapCount, 'lap') : ''),
      }),
    },
  ],
  bestLap: [
    {
      title: 'Best lap',
      field: 'bestLapMs',
      getCell: (row, table) => ({
        text: formatRankingValue(row, table.rankingMethod),
        detail: formatGapDetail(row, table),
        isFastestLap: hasFastestLap(row, table),
      }),
    },
    {
      title: 'Laps',
      field: 'totalMs',
      isSecondary: true,
      formatInline: (row, { detail }) => `${formatCount(row.lapCount, 'lap')} · ${detail}`,
      getCell: (row, table) => ({
        text: formatInteger(row.lapCount),
        detail: row.lapCount ? formatTotalTime(row, table.rankingMethod) : '',
      }),
    },
  ],
  totalScore: [
    {
      title: 'Score',
      field: 'totalScore',
      isLarge: true,
      getCell: (row, table) => ({
        text: formatRankingValue(row, table.rankingMethod),
        detail: formatGapDetail(row, table),
      }),
    },
  ],
};
