import { detachReferences, refreshReferences } from '../../domain/eventReferences';
import { createEventChange } from '../events/createEventThunk';
import { getEventData, selectDirectory, selectEvents } from '../events/eventsSlice';

/** Returns the directory that includes the saved participant or team of `change`. */
export function getDirectoryAfter(state, { collection, after }) {
  const directory = selectDirectory(state);
  return { ...directory, [collection]: { ...directory[collection], [after.id]: after } };
}

/**
 * Returns the event changes to commit together with `change`, which saves or deletes a participant
 * or a team. Throws a RuleError if a live event blocks the deletion.
 */
export function listReferenceChanges(state, change, now) {
  const { id } = change.after ?? change.before;
  const reference = change.collection === 'teams' ? { teamId: id } : { participantId: id };
  const eventDataList = selectEvents(state).map(event => getEventData(state, event.id));
  const revisions = change.after
    ? refreshReferences(eventDataList, reference, getDirectoryAfter(state, change))
    : detachReferences(eventDataList, reference, selectDirectory(state));
  return revisions.map(({ before, after }) => createEventChange(before, after, now));
}
