import { createWriteThunk } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { undoHistoryCleared } from '../timing/undoSlice';
import { loadEventData } from './loadEventData';

/** Returns the change record for revised event data, with `updatedAt` set to `now`. */
export function createEventChange(before, after, now) {
  const event = { ...after.event, updatedAt: new Date(now).toISOString() };
  return { collection: 'events', before, after: { ...after, event } };
}

/**
 * Returns the thunk creator of a change to one event that clears its undo history. Its payload has
 * `eventId`.
 *
 * - `update(eventData, payload, state)` returns the new event data, or throws a RuleError.
 * - `describe(eventData, payload)` returns the success toast's message for the new event data.
 */
export function createEventThunk(update, describe) {
  return createWriteThunk(async (payload, { dispatch, getState, commitChanges, now }) => {
    const before = await dispatch(loadEventData(payload.eventId));
    const change = createEventChange(before, update(before, payload, getState()), now);
    await commitChanges([change]);
    dispatch(undoHistoryCleared(payload.eventId));
    dispatch(toastShown({ message: describe(change.after, payload) }));
    return change.after;
  });
}
