import clamp from 'lodash/clamp';
import range from 'lodash/range';

export const MAX_CHART_STEPS = 5;

/** Returns up to `maxLength` consecutive indexes below `count`, centred on `centerIndex`. */
function listWindowIndexes(centerIndex, count, maxLength) {
  const length = Math.min(count, maxLength);
  const firstIndex = clamp(centerIndex - Math.floor(length / 2), 0, count - length);
  return range(firstIndex, firstIndex + length);
}

/**
 * Selects the part of a replay that the chart draws: the steps around `stepIndex`, and the leading
 * `maxPositions` positions or, when the highlighted entrant is below them, those around it.
 * `rows` are the standings of `stepIndex`. Each line has one position per item of `stepIndexes`.
 */
export function createChartData({ replay, rows, stepIndex, highlightedId, maxPositions }) {
  const stepIndexes = listWindowIndexes(stepIndex, replay.stepNumbers.length, MAX_CHART_STEPS);
  const highlightedIndex = rows.findIndex(row => row.id === highlightedId);
  const centerIndex = highlightedIndex < maxPositions ? 0 : highlightedIndex;
  const rowIndexes = listWindowIndexes(centerIndex, rows.length, maxPositions);

  const orders = stepIndexes.map(index => replay.getOrder(index));
  // The entrants of the last charted step are included because its names label the lines.
  const chartedIds = new Set(rowIndexes.flatMap(index => [rows[index].id, orders.at(-1)[index]]));
  const lines = rows
    .filter(row => chartedIds.has(row.id))
    .map(entrant => ({ entrant, positions: orders.map(order => order.indexOf(entrant.id) + 1) }));
  return { stepIndexes, positions: rowIndexes.map(index => index + 1), lines };
}
