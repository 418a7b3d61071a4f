import { useSelector } from 'react-redux';
import { selectEntrants } from './entrantsSlice';

const MAX_ENTRANTS_PER_SCREEN = 10;

/** Returns whether an event has too many entrants to find one without a search. */
export function useIsLargeField(eventId) {
  return useSelector(state => selectEntrants(state, eventId).length > MAX_ENTRANTS_PER_SCREEN);
}
