import { RuleError } from '../../domain/RuleError';
import { lapTimesLoaded } from '../timing/entrantsSlice';
import { selectHasLoadedLapTimes } from '../timing/standingsSelectors';
import { getEventData } from './eventsSlice';

/** Resolves `{ event, entrants }` with lap times, which it reads from the database on first use. */
export function loadEventData(eventId) {
  return async (dispatch, getState, { repository }) => {
    if (!selectHasLoadedLapTimes(getState(), eventId)) {
      const lapTimesByEntrantId = await repository.listLapTimes(eventId);
      dispatch(lapTimesLoaded({ eventId, lapTimesByEntrantId }));
    }
    const eventData = getEventData(getState(), eventId);
    if (!eventData.event) {
      throw new RuleError('This event no longer exists');
    }
    return eventData;
  };
}
