import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useAnimatedValue } from '../../../components/useAnimatedValue';
import { usesLaps } from '../../../domain/event';
import { createStylesHook } from '../../../theme/ThemeContext';
import { GUTTER, radii } from '../../../theme/tokens';
import { EntrantCell } from './EntrantCell';
import { GridHeader } from './GridHeader';
import { COLUMN_WIDTH, ENTRANT_COLUMN_WIDTH, ROW_HEIGHT } from './gridMetrics';
import { useScrollWindow } from './useScrollWindow';
import { ValueRow } from './ValueRow';

// Used for the first render, before the viewport is measured.
const ESTIMATED_VIEWPORT = { width: 374, height: 540 };

function getColumn(cell) {
  return cell.lap ?? cell.round;
}

/**
 * A virtualized grid of one round's laps, or of a score event's rounds, with a fixed entrant column.
 * It scrolls to `revealedCell` whenever that changes, and is read-only without press handlers.
 */
export function ValueGrid({
  event,
  entrantIds,
  round,
  suggestedCell,
  revealedCell,
  onCellPress,
  onEntrantPress,
}) {
  const styles = useStyles();
  const [viewport, setViewport] = useState(ESTIMATED_VIEWPORT);
  const columnCount = usesLaps(event) ? event.laps : event.rounds;
  const rows = useScrollWindow({
    itemCount: entrantIds.length,
    itemSize: ROW_HEIGHT,
    viewportSize: viewport.height,
    overscan: 3,
  });
  const columns = useScrollWindow({
    itemCount: columnCount,
    itemSize: COLUMN_WIDTH,
    viewportSize: viewport.width - ENTRANT_COLUMN_WIDTH,
    overscan: 2,
  });

  const scrollX = useAnimatedValue(0);
  const setColumnOffset = columns.setScrollOffset;
  const handleHorizontalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }) => setColumnOffset(nativeEvent.contentOffset.x),
      }),
    [scrollX, setColumnOffset],
  );

  const verticalScrollRef = useRef(null);
  const horizontalScrollRef = useRef(null);
  const scrollToRevealedCell = useLatestCallback(() => {
    const rowIndex = entrantIds.indexOf(revealedCell?.entrantId);
    if (rowIndex === -1) {
      return;
    }
    // The preceding row and column stay in view for context.
    const columnIndex = getColumn(revealedCell) - 1;
    if (!rows.isInViewport(rowIndex)) {
      verticalScrollRef.current.scrollTo({
        y: Math.max(rowIndex - 1, 0) * ROW_HEIGHT,
        animated: false,
      });
    }
    if (!columns.isInViewport(columnIndex)) {
      horizontalScrollRef.current.scrollTo({
        x: Math.max(columnIndex - 1, 0) * COLUMN_WIDTH,
        animated: false,
      });
    }
  });
  useEffect(() => {
    scrollToRevealedCell();
  }, [revealedCell, scrollToRevealedCell]);

  const mountedIds = entrantIds.slice(rows.firstIndex, rows.endIndex);
  const columnRange = { firstColumn: columns.firstIndex + 1, lastColumn: columns.endIndex };
  const contentWidth = columnCount * COLUMN_WIDTH;
  const fitsScreen = ENTRANT_COLUMN_WIDTH + contentWidth + GUTTER * 2 < useSafeAreaFrame().width;
  return (
    <View style={[styles.frame, fitsScreen ? styles.closedFrame : styles.openFrame]}>
      <GridHeader rankingMethod={event.rankingMethod} scrollX={scrollX} {...columnRange} />
      <ScrollView
        ref={verticalScrollRef}
        testID="grid-rows"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => rows.setScrollOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        contentContainerStyle={[styles.body, { height: entrantIds.length * ROW_HEIGHT }]}
      >
        <View style={styles.entrantColumn}>
          {mountedIds.map((entrantId, index) => (
            <EntrantCell
              key={entrantId}
              eventId={event.id}
              entrantId={entrantId}
              rankingMethod={event.rankingMethod}
              rowIndex={rows.firstIndex + index}
              onPress={onEntrantPress}
            />
          ))}
        </View>
        <Animated.ScrollView
          ref={horizontalScrollRef}
          testID="grid-columns"
          horizontal
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleHorizontalScroll}
          style={styles.columns}
          contentContainerStyle={[styles.columnContent, { width: contentWidth }]}
        >
          {mountedIds.map((entrantId, index) => (
            <ValueRow
              key={entrantId}
              eventId={event.id}
              entrantId={entrantId}
              round={usesLaps(event) ? round : null}
              rowIndex={rows.firstIndex + index}
              suggestedColumn={
                suggestedCell?.entrantId === entrantId ? getColumn(suggestedCell) : null
              }
              onCellPress={onCellPress}
              {...columnRange}
            />
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexShrink: 1,
    marginLeft: GUTTER,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  closedFrame: { marginRight: GUTTER },
  // A grid that scrolls sideways runs off the edge of the screen.
  openFrame: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  body: { flexDirection: 'row' },
  entrantColumn: { width: ENTRANT_COLUMN_WIDTH },
  columns: { flex: 1 },
  columnContent: { flexGrow: 1 },
}));
