import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/CardSegment';
import { VirtualList } from '../../../components/VirtualList';
import { formatInteger } from '../../../domain/text';
import { GUTTER, spacing } from '../../../theme/tokens';

// A long section starts collapsed, so that the sections below it stay reachable.
const COLLAPSED_ITEM_COUNT = 8;

function listSectionRows({ title, items, count = items.length, ItemRow }, isExpanded) {
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = items.length - visibleItems.length;
  const headingRow = { type: 'heading', key: title, text: `${title} · ${formatInteger(count)}` };
  const itemRows = visibleItems.map((item, index) => ({
    type: title,
    key: `${title}:${index}`,
    item,
    ItemRow,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  const expanderRow = { type: 'expander', key: `${title}:expander`, title, hiddenCount };
  return [headingRow].concat(itemRows, hiddenCount > 0 ? [expanderRow] : []);
}

/** `sections` is `[{ title, items, count, ItemRow }]`. An `ItemRow` receives `item` and `event`. */
export function PreviewList({ header, sections, event }) {
  const [expandedTitles, setExpandedTitles] = useState([]);
  const rows = useMemo(() => {
    const filledSections = sections.filter(section => section.items.length > 0);
    return filledSections.flatMap(section =>
      listSectionRows(
        section,
        section === filledSections.at(-1) || expandedTitles.includes(section.title),
      ),
    );
  }, [sections, expandedTitles]);

  function renderRow({ item: row }) {
    if (row.type === 'heading') {
      return (
        <AppText role="heading" variant="label" color="textMuted" style={styles.heading}>
          {row.text}
        </AppText>
      );
    }
    if (row.type === 'expander') {
      return (
        <CardSegment isLast>
          <Button
            variant="text"
            isCompact
            label={`Show ${formatInteger(row.hiddenCount)} more`}
            trailingIcon="chevron-down"
            onPress={() => setExpandedTitles(titles => [...titles, row.title])}
          />
        </CardSegment>
      );
    }
    return (
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        <row.ItemRow item={row.item} event={event} />
      </CardSegment>
    );
  }

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
