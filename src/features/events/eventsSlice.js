import { createSelector } from '@reduxjs/toolkit';
import { collectionAdapter, createCollectionReducer } from '../../store/createCollectionReducer';
import { selectParticipantsById } from '../participants/participantsSlice';
import { selectTeamsById } from '../teams/teamsSlice';
import { selectEntrants } from '../timing/entrantsSlice';

export const eventsReducer = createCollectionReducer('events', eventData => eventData.event);

export const {
  selectAll: selectEvents,
  selectById: selectEvent,
  selectTotal: selectEventCount,
} = collectionAdapter.getSelectors(state => state.events);

/** Returns `{ event, entrants }` for a thunk. Lap times may be unloaded; see loadEventData. */
export function getEventData(state, eventId) {
  return { event: selectEvent(state, eventId), entrants: selectEntrants(state, eventId) };
}

/** Returns the `directory` parameter of reviseEvent. */
export const selectDirectory = createSelector(
  [selectParticipantsById, selectTeamsById],
  (participants, teams) => ({ participants, teams }),
);
