import {
  formatGap,
  formatOptionalDuration,
  formatRankingValue,
  formatTotalTime,
} from '../../../domain/standingLabels';
import { findFastestLapMs, hasManualOrder, isRanked } from '../../../domain/standings';
import { formatCount, formatInteger } from '../../../domain/text';

// The mean advance of a tabular character at the table's font sizes, in points.
const VALUE_CHARACTER_WIDTH = 7.3;
const POINTS_CHARACTER_WIDTH = 10.5;
const MIN_VALUE_WIDTH = 62;
const MIN_POINTS_WIDTH = 26;

function formatGapDetail(row, { leader, rankingMethod }) {
  return row.id === leader.id ? '' : formatGap(row, leader, rankingMethod);
}

function hasFastestLap(row, { fastestLapMs }) {
  return isRanked(row) && row.bestLapMs !== null && row.bestLapMs === fastestLapMs;
}

// `getCell(row, table)` returns `{ text, detail, isFastestLap }`. A column is omitted when its
// `field` is null in every row.
const COLUMNS_BY_RANKING_METHOD = {
  totalTime: [
    {
      title: 'Best lap',
      field: 'bestLapMs',
      isSecondary: true,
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
      getCell: (row, table) => ({
        text: formatRankingValue(row, table.rankingMethod),
        detail: formatGapDetail(row, table),
      }),
    },
  ],
};

function measureColumn(column, rows, table) {
  const characterCounts = rows.map(row => {
    const { text, detail = '' } = column.getCell(row, table);
    return Math.max(text.length, detail.length);
  });
  return Math.max(MIN_VALUE_WIDTH, Math.max(...characterCounts) * VALUE_CHARACTER_WIDTH);
}

/**
 * Returns what every row of one results table shares: its columns, their widths and the reference
 * values for gaps and the fastest lap. With `isNarrow`, secondary columns render under the name.
 */
export function createTable(rows, rankingMethod, { isNarrow = false, fontScale = 1 } = {}) {
  const table = { rankingMethod, leader: rows[0], fastestLapMs: findFastestLapMs(rows) };
  const columns = COLUMNS_BY_RANKING_METHOD[rankingMethod]
    .filter(column => rows.some(row => row[column.field] !== null))
    .map(column => ({
      ...column,
      isInline: isNarrow && Boolean(column.isSecondary),
      width: measureColumn(column, rows, table) * fontScale,
    }));
  const pointsDigitCount = String(Math.max(0, ...rows.map(row => row.points))).length;
  return {
    ...table,
    columns,
    isManualOrder: hasManualOrder(rows),
    fastestLapRows: rows.filter(row => hasFastestLap(row, table)),
    pointsWidth: Math.max(MIN_POINTS_WIDTH, pointsDigitCount * POINTS_CHARACTER_WIDTH) * fontScale,
  };
}
