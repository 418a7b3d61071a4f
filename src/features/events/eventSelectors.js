import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import { selectCategory, selectMode } from '../catalog/catalogSlice';
import { selectEvents } from './eventsSlice';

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
