import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/CardList';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { SearchField } from '../../../components/form/SearchField';
import { useSearch } from '../../../components/useSearch';
import { spacing } from '../../../theme/tokens';

const ROW_HEIGHT = 60;
const MAX_VISIBLE_ROWS = 8.5;

const getChoiceKey = choice => String(choice.id);
const getChoiceText = choice => `${choice.title} ${choice.subtitle}`;

/**
 * A sheet's virtualized list of checkbox or radio rows, searchable when it is long.
 * `choices` is `[{ id, title, subtitle, leading }]`.
 */
export function ChoiceList({ choices, selectedIds, onPress, searchLabel, role = 'checkbox' }) {
  const { query, setQuery, matches, isSearchable } = useSearch(choices, getChoiceText);

  function renderRow({ id, ...rowProps }) {
    return (
      <ChoiceRow
        {...rowProps}
        role={role}
        isSelected={selectedIds.includes(id)}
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
