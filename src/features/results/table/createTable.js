import sumBy from 'lodash/sumBy';
import { RESULT_COLUMNS } from '../../../domain/resultColumns';
import { summarizeResults } from '../../../domain/results';
import { spacing } from '../../../theme/tokens';
import { COLUMNS_BY_RANKING_METHOD } from './columns';
import { POSITION_WIDTH, ROW_PADDING } from './tableStyles';

// Virtualized rows cannot measure each other, so widths are estimated from character counts.
const VALUE_METRICS = { characterWidth: 7.3, minWidth: 62 };
const POINTS_METRICS = { characterWidth: 10.5, minWidth: 26 };
// Half of a character's advance, because a name may wrap to a second line.
const NAME_METRICS = { characterWidth: 4, minWidth: 96 };

const FIXED_WIDTH = 2 * ROW_PADDING + POSITION_WIDTH + 2 * spacing.sm;

function estimateWidth(texts, { characterWidth, minWidth }, fontScale) {
  return Math.max(minWidth, ...texts.map(text => text.length * characterWidth)) * fontScale;
}

/**
 * Returns what every row of a results table shares: the result of summarizeResults, the columns and
 * their widths. When `width` leaves too little for the names, a secondary column is marked
 * `isInline` and renders under the name.
 */
export function createTable(rows, rankingMethod, { width, fontScale = 1 }) {
  const summary = summarizeResults(rows, rankingMethod);
  const columns = COLUMNS_BY_RANKING_METHOD[rankingMethod]
    .filter(column => rows.some(row => row[column.field] !== null))
    .map(column => {
      const cells = rows.map(row => column.getCell(row, summary));
      const texts = cells.flatMap(({ text, detail = '' }) => [text, detail]);
      return {
        ...column,
        width: estimateWidth([column.title, ...texts], VALUE_METRICS, fontScale),
      };
    });

  const pointsTexts = rows.map(RESULT_COLUMNS.points.formatValue);
  const pointsWidth = summary.hasPoints ? estimateWidth(pointsTexts, POINTS_METRICS, fontScale) : 0;
  const names = rows.map(row => row.name);
  const requiredWidth =
    FIXED_WIDTH +
    estimateWidth(names, NAME_METRICS, fontScale) +
    sumBy(columns, column => column.width + spacing.sm) +
    pointsWidth;

  return {
    ...summary,
    columns: columns.map(column => ({
      ...column,
      isInline: Boolean(column.isSecondary) && requiredWidth > width,
    })),
    pointsWidth,
  };
}
