import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/ThemeContext';
import { TOUCH_TARGET } from '../../../theme/tokens';

export const CHART_ROW_HEIGHT = 22;
export const MAX_CHART_COLUMN_WIDTH = TOUCH_TARGET;

function createCurvePath(points) {
  return points
    .map(({ x, y }, index) => {
      if (index === 0) {
        return `M${x} ${y}`;
      }
      const previousPoint = points[index - 1];
      const middleX = (previousPoint.x + x) / 2;
      return `C${middleX} ${previousPoint.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join('');
}

// One path of arcs replaces a Circle element per point, which each step would re-render.
function createDotsPath(points, radius) {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return points
    .map(
      ({ x, y }) =>
        `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0`,
    )
    .join('');
}

/** Draws the lines of createChartData. A position outside the chart runs off its edge. */
export function ChartLines({ chart, width, highlightedId }) {
  const { isDark } = useTheme();
  const rowCount = chart.positions.length;
  const columnCount = chart.stepIndexes.length;
  const columnWidth = Math.min(width / columnCount, MAX_CHART_COLUMN_WIDTH);
  const columnStride = (width - columnWidth) / Math.max(columnCount - 1, 1);
  const dimmedOpacity = isDark ? 0.45 : 0.6;

  function getPoint(position, columnIndex) {
    const rowIndex = clamp(position - chart.positions[0], -1, rowCount);
    return {
      x: columnIndex * columnStride + columnWidth / 2,
      y: (rowIndex + 0.5) * CHART_ROW_HEIGHT,
    };
  }

  const linesInPaintOrder = sortBy(chart.lines, line => line.entrant.id === highlightedId);
  return (
    <Svg width={width} height={rowCount * CHART_ROW_HEIGHT}>
      {linesInPaintOrder.map(({ entrant, positions }) => {
        const isHighlighted = entrant.id === highlightedId;
        const points = positions.map(getPoint);
        return (
          <G key={entrant.id} opacity={isHighlighted ? 1 : dimmedOpacity}>
            <Path
              d={createCurvePath(points)}
              fill="none"
              stroke={entrant.color}
              strokeWidth={isHighlighted ? 4 : 2}
            />
            <Path d={createDotsPath(points, isHighlighted ? 5 : 3.5)} fill={entrant.color} />
          </G>
        );
      })}
    </Svg>
  );
}
