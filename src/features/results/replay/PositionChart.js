import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';
import { CHART_ROW_HEIGHT, ChartLines, MAX_CHART_COLUMN_WIDTH } from './ChartLines';

const STEP_PREFIXES = { round: 'R', lap: 'L' };

function ChartLabel({ isHighlighted, color = 'textMuted', children }) {
  const styles = useStyles();
  return (
    <AppText
      variant="caption"
      weight={isHighlighted ? 'bold' : 'medium'}
      color={isHighlighted ? 'accentText' : color}
      allowFontScaling={false}
      numberOfLines={1}
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

/** Positions across the steps of `chart`. Pressing a step's column selects that step. */
export function PositionChart({ replay, chart, stepIndex, highlightedId, onStepPress }) {
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(0);
  const labelledEntrants = chart.positions.map(
    position => chart.lines.find(line => line.positions.at(-1) === position).entrant,
  );
  return (
    <Card>
      <View testID="fixed-size-chart" style={styles.chart}>
        <View aria-hidden style={styles.positions}>
          {chart.positions.map(position => (
            <ChartLabel key={position}>P{position}</ChartLabel>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          {chart.stepIndexes.map(index => (
            <Touchable
              key={index}
              aria-label={`Show ${replay.stepUnit} ${replay.stepNumbers[index]}`}
              onPress={() => onStepPress(index)}
              style={[styles.column, index === stepIndex && styles.currentColumn]}
            >
              <ChartLabel isHighlighted={index === stepIndex}>
                {STEP_PREFIXES[replay.stepUnit]}
                {replay.stepNumbers[index]}
              </ChartLabel>
            </Touchable>
          ))}
          <View aria-hidden style={styles.lines}>
            <ChartLines chart={chart} width={plotWidth} highlightedId={highlightedId} />
          </View>
        </View>
        <View aria-hidden style={styles.names}>
          {labelledEntrants.map(({ id, name }) => (
            <ChartLabel key={id} color="text" isHighlighted={id === highlightedId}>
              {name}
            </ChartLabel>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { flexDirection: 'row', gap: spacing.xs, padding: spacing.md },
  positions: { minWidth: 22, paddingTop: spacing.xs, paddingBottom: CHART_ROW_HEIGHT + spacing.xs },
  plot: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  column: {
    flex: 1,
    maxWidth: MAX_CHART_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
    borderRadius: radii.field,
  },
  currentColumn: { backgroundColor: colors.surfaceRaised },
  lines: { position: 'absolute', top: spacing.xs, left: 0, pointerEvents: 'none' },
  names: { width: 76, paddingTop: spacing.xs },
  label: { lineHeight: CHART_ROW_HEIGHT },
}));
