import { listDroppedEntrants } from '../../domain/roster';
import { createWriteThunk } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { createEventChange } from '../events/createEventThunk';
import { selectDirectory } from '../events/eventsSlice';
import { loadEventData } from '../events/loadEventData';
import { undoHistoryCleared } from '../timing/undoSlice';

/**
 * Returns the thunk creator of a change to one event's roster. Its payload has `eventId`.
 *
 * `planChange(eventData, payload, { directory, state, now })` throws a RuleError or returns
 * `{ after, toast, otherChanges }`: the new event data, the toast, and changes to other records.
 *
 * A change that drops entrants of a live event is saved only if the payload has `isDropConfirmed`.
 * Otherwise the thunk's value lists them as `unconfirmedDrops`, which useRosterChange asks about.
 * Only a dropped entrant clears the undo history.
 */
export function createRosterThunk(planChange) {
  return createWriteThunk(async (payload, { dispatch, getState, commitChanges, now }) => {
    const before = await dispatch(loadEventData(payload.eventId));
    const state = getState();
    const context = { directory: selectDirectory(state), state, now };
    const { after, toast, otherChanges = [] } = planChange(before, payload, context);

    const droppedEntrants = listDroppedEntrants(before, after);
    const dropsLiveEntrant = before.event.status === 'live' && droppedEntrants.length > 0;
    if (dropsLiveEntrant && !payload.isDropConfirmed) {
      return { unconfirmedDrops: droppedEntrants };
    }

    await commitChanges([...otherChanges, createEventChange(before, after, now)]);
    if (dropsLiveEntrant) {
      dispatch(undoHistoryCleared(payload.eventId));
    }
    dispatch(toastShown(toast));
    return { unconfirmedDrops: [] };
  });
}
