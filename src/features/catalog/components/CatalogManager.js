import partition from 'lodash/partition';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CATALOG_NOUNS } from '../../../domain/catalogSchemas';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectCatalog } from '../catalogSelectors';
import { CATALOG_VIEWS } from '../catalogViews';
import { CatalogItemSheet } from './CatalogItemSheet';

function CatalogList({ collection, onItemPress, onAddPress }) {
  const items = useSelector(state => selectCatalog(state)[collection]);
  const [builtInItems, customItems] = partition(items, 'builtIn');
  const { title, ItemRow, emptyState } = CATALOG_VIEWS[collection];

  if (items.length === 0) {
    return <EmptyState {...emptyState} />;
  }
  return (
    <ScreenScrollView tabIndex={0}>
      {customItems.length > 0 ? (
        <ListGroup label="Your own">
          {customItems.map(item => (
            <ItemRow key={item.id} item={item} hasChevron onPress={() => onItemPress(item)} />
          ))}
        </ListGroup>
      ) : (
        <Card isHighlighted onPress={onAddPress} contentStyle={styles.prompt}>
          <ListRow icon={emptyState.icon} title={emptyState.title} subtitle={emptyState.message} />
        </Card>
      )}
      {builtInItems.length > 0 && (
        <>
          <ListGroup label="Built in">
            {builtInItems.map(item => (
              <ItemRow
                key={item.id}
                item={item}
                trailing={<Icon name="lock-outline" size={18} color="textFaint" />}
              />
            ))}
          </ListGroup>
          <AppText variant="caption" color="textMuted" isCentered>
            Built-in {title.toLowerCase()} can’t be changed or deleted.
          </AppText>
        </>
      )}
    </ScreenScrollView>
  );
}

/** A screen that lists and edits the catalog `collections`, one to a segment. */
export function CatalogManager({ title, collections, onBack }) {
  const [collection, setCollection] = useState(collections[0]);
  // `{ item }` while the sheet is open, with a null item for a new one.
  const [editor, setEditor] = useState(null);
  const handleAddPress = () => setEditor({ item: null });
  const segments = collections.map(value => ({ value, label: CATALOG_VIEWS[value].title }));

  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <SegmentedControl
        options={segments}
        value={collection}
        onChange={setCollection}
        style={styles.segments}
      />
      <CatalogList
        key={collection}
        collection={collection}
        onItemPress={item => setEditor({ item })}
        onAddPress={handleAddPress}
      />
      <ActionBar>
        <Button
          label={`New ${CATALOG_NOUNS[collection]}`}
          icon="plus"
          flex={1}
          onPress={handleAddPress}
        />
      </ActionBar>
      {editor && (
        <CatalogItemSheet
          collection={collection}
          item={editor.item}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: GUTTER, marginBottom: spacing.md },
  prompt: { paddingVertical: spacing.xs },
});
