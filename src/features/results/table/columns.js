import { RESULT_COLUMNS } from '../../../domain/resultColumns';
import { hasFastestLap } from '../../../domain/results';
import { formatCount } from '../../../domain/text';

const { laps, bestLap, totalTime, score, gap } = RESULT_COLUMNS;

// `getCell(row, table)` returns `{ text, detail, isFastestLap }`. A column is omitted when its
// `field` is null in every row. A secondary column can render as one line, by `formatInline`.
export const COLUMNS_BY_RANKING_METHOD = {
  totalTime: [
    {
      title: bestLap.title,
      field: 'bestLapMs',
      isSecondary: true,
      formatInline: (row, { text }) => `${bestLap.title} ${text}`,
      getCell: (row, table) => ({
        text: bestLap.formatValue(row),
        isFastestLap: hasFastestLap(row, table),
      }),
    },
    {
      title: totalTime.title,
      field: 'totalMs',
      getCell: (row, table) => ({
        text: totalTime.formatValue(row, table),
        detail:
          gap.formatValue(row, table) || (row.lapCount ? formatCount(row.lapCount, 'lap') : ''),
      }),
    },
  ],
  bestLap: [
    {
      title: bestLap.title,
      field: 'bestLapMs',
      getCell: (row, table) => ({
        text: bestLap.formatValue(row),
        detail: gap.formatValue(row, table),
        isFastestLap: hasFastestLap(row, table),
      }),
    },
    {
      title: laps.title,
      field: 'totalMs',
      isSecondary: true,
      formatInline: (row, { detail }) => `${formatCount(row.lapCount, 'lap')} · ${detail}`,
      getCell: (row, table) => ({
        text: laps.formatValue(row),
        detail: row.lapCount ? totalTime.formatValue(row, table) : '',
      }),
    },
  ],
  totalScore: [
    {
      title: score.title,
      field: 'totalScore',
      isLarge: true,
      getCell: (row, table) => ({
        text: score.formatValue(row),
        detail: gap.formatValue(row, table),
      }),
    },
  ],
};
