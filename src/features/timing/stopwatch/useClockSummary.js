import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { summarizeClocks } from '../../../domain/stopwatch';
import { selectEvent } from '../../events/eventsSlice';
import { selectStandings } from '../standingsSelectors';

const selectClockSummary = createSelector([selectEvent, selectStandings], (event, entrants) =>
  summarizeClocks({ event, entrants }),
);

export function useClockSummary(eventId) {
  return useSelector(state => selectClockSummary(state, eventId), shallowEqual);
}
