import range from 'lodash/range';
import { memo, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { COLUMN_WIDTH, ENTRANT_COLUMN_WIDTH, HEADER_HEIGHT } from './gridMetrics';

const VALUE_HEADINGS = { totalTime: 'Total', bestLap: 'Best', totalScore: 'Score' };

/** The column headings, which sit outside the scroll views and follow `scrollX`. */
export const GridHeader = memo(function GridHeader({
  rankingMethod,
  firstColumn,
  lastColumn,
  scrollX,
}) {
  const columnName = rankingMethod === 'totalScore' ? 'Round' : 'Lap';
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);
  const paddingLeft = (firstColumn - 1) * COLUMN_WIDTH;
  return (
    <View style={styles.header}>
      <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.entrantHeading}>
        Entrant · {VALUE_HEADINGS[rankingMethod]}
      </AppText>
      <View style={styles.viewport}>
        <Animated.View style={[styles.columns, { paddingLeft, transform: [{ translateX }] }]}>
          {range(firstColumn, lastColumn + 1).map(column => (
            <AppText
              key={column}
              variant="label"
              color="textMuted"
              isCentered
              numberOfLines={1}
              style={styles.columnHeading}
            >
              {columnName} {column}
            </AppText>
          ))}
        </Animated.View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  entrantHeading: { width: ENTRANT_COLUMN_WIDTH, paddingLeft: 12 },
  viewport: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  columnHeading: { width: COLUMN_WIDTH, flexShrink: 0, paddingRight: 6 },
});
