import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import { listSegmentEvents } from '../../domain/eventList';
import { selectCategory, selectMode } from '../catalog/catalogSlice';
import { selectEntrants } from '../timing/entrantsSlice';
import { selectEvents } from './eventsSlice';

/** Takes `(state, options)`, with the options of listSegmentEvents. */
export const selectSegmentEvents = createSelector(
  [
    selectEvents,
    (state, options) => options.segment,
    (state, options) => options.now,
    (state, options) => options.sortKey,
  ],
  (events, segment, now, sortKey) => listSegmentEvents(events, { segment, now, sortKey }),
);

/** Returns the live events, latest start first. */
export const selectLiveEvents = createSelector([selectEvents], events =>
  orderBy(
    events.filter(event => event.status === 'live'),
    'startsAt',
    'desc',
  ),
);

/** Returns the names of the category and mode of `event`: "Racing · Qualifying". */
export function selectCategoryModeLabel(state, event) {
  return `${selectCategory(state, event.categoryId).name} · ${selectMode(state, event.modeId).name}`;
}

/** Returns the name of the entrant with the gold medal, or null. It needs no lap times. */
export function selectWinnerName(state, event) {
  const [firstResult] = event.results;
  if (firstResult?.medal !== 'gold') {
    return null;
  }
  return (
    selectEntrants(state, event.id).find(({ id }) => id === firstResult.entrantId)?.name ?? null
  );
}
