import { shallowEqual, useSelector } from 'react-redux';
import { selectStanding } from './standingsSelectors';

/** Returns one entrant's standing, or undefined once they are removed. */
export function useStanding(eventId, entrantId) {
  return useSelector(state => selectStanding(state, eventId, entrantId), shallowEqual);
}
