import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../theme/tokens';
import { CardSegment } from './CardSegment';

// FlashList would otherwise scroll to follow a visible row when the list is filtered or reordered.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list drawn as one card. `header` scrolls with it; `emptyState` replaces the card. */
export function CardList({ items, getKey, renderRow, header, emptyState, contentStyle }) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { gap: spacing.md, paddingVertical: spacing.md },
});
