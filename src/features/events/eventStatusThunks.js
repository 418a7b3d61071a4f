import {
  advanceRound,
  markCancelled,
  markFinished,
  markLive,
  markReopened,
} from '../../domain/eventStatus';
import { selectSettings } from '../settings/settingsSlice';
import { createEventThunk } from './createEventThunk';

export const startEvent = createEventThunk(
  (eventData, payload, state) => markLive(eventData, selectSettings(state).pointsScheme),
  () => 'Event started',
);

export const startNextRound = createEventThunk(
  advanceRound,
  ({ event }) => `Round ${event.currentRound} started`,
);

export const finishEvent = createEventThunk(markFinished, () => 'Event finished');

export const reopenEvent = createEventThunk(markReopened, () => 'Event reopened');

export const cancelEvent = createEventThunk(markCancelled, () => 'Event cancelled');
