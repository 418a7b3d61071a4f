import { createSelector } from '@reduxjs/toolkit';
import { hasLoadedLapTimes } from '../../domain/entrant';
import { listResultRows } from '../../domain/results';
import { calculateStandings, findFastestLapMs } from '../../domain/standings';
import { selectEvent } from '../events/eventsSlice';
import { selectEntrants } from './entrantsSlice';

// Every selector here takes (state, eventId).

export const selectHasLoadedLapTimes = createSelector([selectEntrants], hasLoadedLapTimes);

const selectRankingMethod = (state, eventId) => selectEvent(state, eventId)?.rankingMethod;

/** Returns the standings, or an empty list until the event's lap times are loaded. */
export const selectStandings = createSelector(
  [selectEntrants, selectRankingMethod, selectHasLoadedLapTimes],
  (entrants, rankingMethod, isLoaded) =>
    isLoaded ? calculateStandings(entrants, rankingMethod) : [],
);

const selectStandingsById = createSelector(
  [selectStandings],
  standings => new Map(standings.map(standing => [standing.id, standing])),
);

/** Returns one standing. Select it with `shallowEqual` to re-render only when it changes. */
export function selectStanding(state, eventId, entrantId) {
  return selectStandingsById(state, eventId).get(entrantId);
}

export const selectFastestLapMs = createSelector([selectStandings], findFastestLapMs);

export const selectResultRows = createSelector(
  [selectEvent, selectStandings],
  (event, standings) => (standings.length === 0 ? [] : listResultRows(event, standings)),
);
