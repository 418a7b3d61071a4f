import { assertLive } from '../../domain/eventStatus';
import { createUndoStep } from '../../domain/undo';
import { createWriteThunk } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { loadEventData } from '../events/loadEventData';
import { selectStanding } from './standingsSelectors';
import { undoStepPushed } from './undoSlice';

/**
 * Returns the thunk creator of an undoable change to a live event's entrants. Its payload has
 * `eventId`, and `entrantId` where the change concerns one entrant.
 *
 * - `update(eventData, payload)` returns the new event data, or throws a RuleError.
 * - `describe(payload, standing, entrants)` returns a toast with an `undoDescription`, which
 *   completes the sentence "Undid …". `standing` and `entrants` are those after the change.
 */
export function createTimingThunk(update, describe) {
  return createWriteThunk(async (payload, { dispatch, getState, commitChanges }) => {
    const { eventId, entrantId } = payload;
    const before = await dispatch(loadEventData(eventId));
    assertLive(before.event);
    const after = update(before, payload);
    await commitChanges([{ collection: 'events', before, after }]);

    const { undoDescription, ...toast } = describe(
      payload,
      selectStanding(getState(), eventId, entrantId),
      after.entrants,
    );
    dispatch(undoStepPushed({ eventId, step: createUndoStep(before, after, undoDescription) }));
    dispatch(toastShown({ ...toast, action: { type: 'undo', eventId } }));
    return after;
  });
}
