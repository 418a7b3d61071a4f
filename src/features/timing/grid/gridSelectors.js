import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  countRecordedCells,
  findFirstEmptyCell,
  findNextEmptyCell,
  summarizeMissingCells,
} from '../../../domain/cells';
import { filterEntrants } from '../../../domain/entrantSearch';
import { formatCount, formatInteger } from '../../../domain/text';
import { selectEvent } from '../../events/eventsSlice';
import { selectSettings } from '../../settings/settingsSlice';
import { selectEntrants } from '../entrantsSlice';

export const selectEntryDirection = state => selectSettings(state).entryDirection;

/** Takes (state, eventId, query), and returns event data with only the matching entrants. */
const selectMatchingEventData = createSelector(
  [selectEvent, selectEntrants, (state, eventId, query) => query],
  (event, entrants, query) => ({ event, entrants: filterEntrants(entrants, query) }),
);

/** Takes (state, eventId, query). The array keeps its identity while the ids are the same. */
export const selectMatchingEntrantIds = createSelector(
  [selectMatchingEventData],
  ({ entrants }) => entrants.map(entrant => entrant.id),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** Takes (state, eventId, query, round). */
export const selectSuggestedCell = createSelector(
  [selectMatchingEventData, (state, eventId, query, round) => round, selectEntryDirection],
  findFirstEmptyCell,
);

export function selectNextEmptyCell(state, eventId, query, cell) {
  const eventData = selectMatchingEventData(state, eventId, query);
  return findNextEmptyCell(eventData, cell, selectEntryDirection(state));
}

/** Takes (state, eventId, round). */
export const selectRoundProgressText = createSelector(
  [selectEvent, selectEntrants, (state, eventId, round) => round],
  (event, entrants, round) => {
    const recordedCount = countRecordedCells({ event, entrants }, round);
    if (event.rankingMethod === 'bestLap') {
      return formatCount(recordedCount, 'time');
    }
    const { count: missingCount } = summarizeMissingCells(
      { event, entrants },
      { firstRound: round, lastRound: round },
    );
    return `${formatInteger(recordedCount)} of ${formatCount(recordedCount + missingCount, 'time')}`;
  },
);
