import { useMemo, useState } from 'react';
import { filterByQuery } from '../domain/text';

const MIN_SEARCHABLE_COUNT = 11;

/**
 * Filters `items` by the text of `getText(item)`, which must keep its identity across renders.
 * `isSearchable` is true when the list is long enough to need a search field.
 */
export function useSearch(items, getText) {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByQuery(items, query, getText), [items, query, getText]);
  const isSearchable = query !== '' || items.length >= MIN_SEARCHABLE_COUNT;
  return { query, setQuery, matches, isSearchable };
}
