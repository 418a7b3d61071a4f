import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/CardList';
import { SearchField } from '../../../components/form/SearchField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme/tokens';
import { useSearch } from '../useSearch';

const ROW_HEIGHT = 60;
const MAX_VISIBLE_ROWS = 8.5;

const MARK_ICONS = {
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
};

const getChoiceKey = choice => String(choice.id);
const getChoiceText = choice => `${choice.title} ${choice.subtitle}`;

/**
 * A sheet's virtualized list of checkbox or radio rows, searchable when it is long.
 * `choices` is `[{ id, title, subtitle, leading }]`.
 */
export function ChoiceList({ choices, selectedIds, onPress, searchLabel, role = 'checkbox' }) {
  const { query, setQuery, matches, isSearchable } = useSearch(choices, getChoiceText);

  function renderRow({ id, ...rowProps }) {
    const isSelected = selectedIds.includes(id);
    return (
      <ListRow
        {...rowProps}
        role={role}
        aria-checked={isSelected}
        trailing={
          <Icon
            name={MARK_ICONS[role][isSelected ? 'selected' : 'unselected']}
            size={24}
            color={isSelected ? 'accentText' : 'textMuted'}
          />
        }
        onPress={() => onPress(id)}
      />
    );
  }

  // A virtualized list has no height of its own, and a fixed one keeps the sheet still while typing.
  const height = Math.min(choices.length, MAX_VISIBLE_ROWS) * ROW_HEIGHT;
  return (
    <>
      {isSearchable && <SearchField label={searchLabel} value={query} onChange={setQuery} />}
      <View style={[styles.frame, { height }]}>
        <CardList
          items={matches}
          scrollResetKey={query}
          getKey={getChoiceKey}
          renderRow={renderRow}
          contentStyle={styles.content}
          emptyState={
            <AppText color="textMuted" isCentered style={styles.noMatch}>
              Nothing matches “{query.trim()}”. Check the spelling.
            </AppText>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  content: { paddingHorizontal: 0, paddingBottom: 0 },
  noMatch: { padding: spacing.xl },
});
