import { useMemo, useState } from 'react';
import { toSearchKey } from '../../domain/text';

const MIN_SEARCHABLE_COUNT = 11;

/**
 * Filters `items` by the text of `getText(item)`, which must keep its identity across renders.
 * `isSearchable` is true when the list is long enough to need a search field.
 */
export function useSearch(items, getText) {
  const [query, setQuery] = useState('');
  const hasQuery = query !== '';
  const searchKeys = useMemo(
    () => (hasQuery ? items.map(item => toSearchKey(getText(item))) : null),
    [getText, hasQuery, items],
  );
  const matches = useMemo(() => {
    const queryKey = toSearchKey(query);
    return searchKeys ? items.filter((item, index) => searchKeys[index].includes(queryKey)) : items;
  }, [items, query, searchKeys]);
  const isSearchable = hasQuery || items.length >= MIN_SEARCHABLE_COUNT;
  return { query, setQuery, matches, isSearchable };
}
