import { useCallback } from 'react';
import { removeEntrant } from './rosterThunks';
import { useRosterChange } from './useRosterChange';

/** Returns a function that confirms and removes a live entrant. It resolves true once removed. */
export function useRemoveEntrant(eventId) {
  const changeRoster = useRosterChange(eventId);
  return useCallback(entrantId => changeRoster(removeEntrant, { entrantId }), [changeRoster]);
}
