import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../theme/tokens';
import { CardSegment } from './CardSegment';
import { VirtualList } from './VirtualList';

/**
 * A virtualized list drawn as one card. `header` scrolls with it, `emptyState` replaces the card,
 * and a change of `scrollResetKey` scrolls to the top.
 */
export function CardList({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
  scrollResetKey,
  contentStyle,
}) {
  return (
    <VirtualList
      scrollResetKey={scrollResetKey}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === items.length - 1}
          style={index === 0 && styles.firstSegment}
        >
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 1, paddingBottom: GUTTER },
  // FlashList ignores a 1-point height change, so the top border must not add to a row's height.
  firstSegment: { marginTop: -1 },
  header: { gap: spacing.md, paddingVertical: spacing.md },
});
