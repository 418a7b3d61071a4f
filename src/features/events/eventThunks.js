import { createEventData } from '../../domain/event';
import { copyEventData } from '../../domain/eventCopy';
import { editEventDetails, findDeleteRefusal } from '../../domain/eventEdits';
import { RuleError } from '../../domain/RuleError';
import { createId } from '../../store/createId';
import { createWriteThunk, DELETE_FAILURE_MESSAGE } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { createEventThunk } from './createEventThunk';
import { getEventData, selectDirectory } from './eventsSlice';

// Duplicating and deleting read no lap times, so they do not wait for loadEventData.
function getExistingEventData(state, eventId) {
  const eventData = getEventData(state, eventId);
  if (!eventData.event) {
    throw new RuleError('This event no longer exists');
  }
  return eventData;
}

const insertEvent = createWriteThunk(async ({ details }, { dispatch, commitChanges, now }) => {
  const after = createEventData(createId(), details, now);
  await commitChanges([{ collection: 'events', before: null, after }]);
  dispatch(toastShown({ message: 'Event created' }));
  return after;
});

const updateEvent = createEventThunk(
  (eventData, { details }, state) => editEventDetails(eventData, details, selectDirectory(state)),
  () => 'Event saved',
);

/**
 * Saves `details` (see createEventData) to `eventId`, or to a new event without it.
 * The result's `value` is the saved event data.
 */
export function saveEvent({ eventId, details }) {
  return eventId ? updateEvent({ eventId, details }) : insertEvent({ details });
}

/** The result's `value` is the event data of the copy. */
export const duplicateEvent = createWriteThunk(
  async ({ eventId }, { dispatch, getState, commitChanges, now }) => {
    const after = copyEventData(getExistingEventData(getState(), eventId), {
      id: createId(),
      now,
      directory: selectDirectory(getState()),
    });
    await commitChanges([{ collection: 'events', before: null, after }]);
    dispatch(toastShown({ message: 'Event duplicated' }));
    return after;
  },
);

export const deleteEvent = createWriteThunk(
  async ({ eventId }, { dispatch, getState, commitChanges }) => {
    const before = getExistingEventData(getState(), eventId);
    const refusal = findDeleteRefusal(before.event);
    if (refusal) {
      throw new RuleError(refusal);
    }
    await commitChanges([{ collection: 'events', before, after: null }]);
    dispatch(toastShown({ message: 'Event deleted' }));
  },
  DELETE_FAILURE_MESSAGE,
);
