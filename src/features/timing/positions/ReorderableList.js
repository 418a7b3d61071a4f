import uniqueId from 'lodash/uniqueId';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../services/ServicesContext';
import { GUTTER, spacing, TOUCH_TARGET } from '../../../theme/tokens';
import { waitForPaint } from '../../../utils/waitForPaint';

// The library reports a drop only after this spring has settled.
const SPRING_CONFIG = { stiffness: 900, damping: 28, mass: 0.25, overshootClamping: true };
// Limiting the pan gesture to the handles' column leaves every other touch to the scroll view.
const DRAG_AREA = { right: 0, width: GUTTER + TOUCH_TARGET };

/**
 * Starts the drag at touch-down, before the list's pan gesture can cancel the responder.
 * It is hidden from screen readers, which cannot drag, so a row must offer another way to move.
 */
export function DragHandle({ onDragStart }) {
  return (
    <View
      testID="drag-handle"
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={onDragStart}
      style={styles.handle}
    >
      <Icon name="drag-horizontal-variant" size={22} color="textMuted" />
    </View>
  );
}

/**
 * A virtualized list of `ids` in rows of `rowHeight`, reordered by a DragHandle at their right edge.
 *
 * - `renderRow({ id, isDragging, onDragStart })` returns a row.
 * - `onMove(id, index)` saves a drop. The dropped order shows until its promise resolves.
 */
export function ReorderableList({ ids, rowHeight, renderRow, onMove }) {
  const { haptics } = useServices();
  const [droppedIds, setDroppedIds] = useState(null);
  // A row that a drop moved would keep its drag offset for one frame, so a new key remounts it.
  const [rowKeysById, setRowKeysById] = useState({});

  const renderItem = useCallback(
    ({ item, isActive, drag }) => renderRow({ id: item, isDragging: isActive, onDragStart: drag }),
    [renderRow],
  );

  async function handleDragEnd({ data, from, to }) {
    if (from !== to) {
      const movedIds = data.filter((id, index) => id !== ids[index]);
      const newKeysById = Object.fromEntries(movedIds.map(id => [id, uniqueId()]));
      setRowKeysById({ ...rowKeysById, ...newKeysById });
      setDroppedIds(data);
      // The library resets its row offsets only on a new layout, so even a refused drop is rendered.
      await Promise.all([onMove(data[to], to), waitForPaint()]);
      setDroppedIds(null);
    }
  }

  return (
    <DraggableFlatList
      data={droppedIds ?? ids}
      keyExtractor={id => rowKeysById[id] ?? id}
      renderItem={renderItem}
      getItemLayout={(data, index) => ({ index, length: rowHeight, offset: rowHeight * index })}
      initialNumToRender={10}
      windowSize={2}
      animationConfig={SPRING_CONFIG}
      dragHitSlop={DRAG_AREA}
      onDragBegin={() => haptics.triggerHaptic('tap')}
      onPlaceholderIndexChange={() => haptics.triggerHaptic('tap')}
      onDragEnd={handleDragEnd}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.xs },
  handle: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
