import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { toSearchKey } from '../../domain/text';
import { selectParticipantSearchIndex } from './participantsSlice';

/** Returns the participants whose name or gamer tag matches `query`, sorted by name. */
export function useParticipantSearch(query) {
  const searchIndex = useSelector(selectParticipantSearchIndex);
  return useMemo(() => {
    const queryKey = toSearchKey(query);
    return searchIndex
      .filter(entry => entry.searchKey.includes(queryKey))
      .map(entry => entry.participant);
  }, [searchIndex, query]);
}
