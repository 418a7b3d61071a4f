import { createSlice, original } from '@reduxjs/toolkit';
import { changesCommitted, collectionsLoaded } from '../../store/dataActions';

const NO_ENTRANTS = [];

// Entrants are held apart from their event, keyed by its id, so a saved lap re-renders no event list.
const entrantsSlice = createSlice({
  name: 'entrants',
  initialState: {},
  reducers: {
    lapTimesLoaded(state, { payload: { eventId, lapTimesByEntrantId } }) {
      const entrants = original(state)[eventId];
      // A concurrent load or write can finish first, and what it stored is at least as recent.
      if (entrants?.some(entrant => entrant.lapTimes === null)) {
        state[eventId] = entrants.map(entrant => ({
          ...entrant,
          lapTimes: entrant.lapTimes ?? lapTimesByEntrantId[entrant.id] ?? [],
        }));
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(collectionsLoaded, (state, { payload: collections }) =>
      Object.fromEntries(collections.events.map(({ event, entrants }) => [event.id, entrants])),
    );
    builder.addCase(changesCommitted, (state, { payload: changes }) => {
      for (const { before, after } of changes.filter(change => change.collection === 'events')) {
        if (after) {
          state[after.event.id] = after.entrants;
        } else {
          delete state[before.event.id];
        }
      }
    });
  },
});

export const entrantsReducer = entrantsSlice.reducer;
export const { lapTimesLoaded } = entrantsSlice.actions;

/** Returns an event's entrants in roster order. */
export function selectEntrants(state, eventId) {
  return state.entrants[eventId] ?? NO_ENTRANTS;
}
