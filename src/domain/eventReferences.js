import isEqual from 'lodash/isEqual';
import { isClosed } from './event';
import { reviseEvent } from './reviseEvent';
import { omitTeam } from './roster';
import { RuleError } from './RuleError';

// A `reference` is `{ participantId }` or `{ teamId }`. `directory` is as in reviseEvent.

function matchesReference(record, { participantId, teamId }) {
  return teamId ? record.teamId === teamId : record.participantId === participantId;
}

/** True if the participant is on the roster of `event`, or the team is linked to it. */
export function hasReference(event, reference) {
  return reference.teamId
    ? event.teamIds.includes(reference.teamId)
    : event.roster.some(member => matchesReference(member, reference));
}

/** Returns why one of `events`, being live, blocks deleting the participant or team, or null. */
export function findLiveEventRefusal(events, reference) {
  const liveEvent = events.find(event => event.status === 'live' && hasReference(event, reference));
  const noun = reference.teamId ? 'team' : 'participant';
  return liveEvent ? `You can’t delete this ${noun} while ${liveEvent.name} is live` : null;
}

function listReferringEvents(eventDataList, reference) {
  return eventDataList.filter(
    ({ event, entrants }) =>
      hasReference(event, reference) ||
      entrants.some(entrant => matchesReference(entrant, reference)),
  );
}

/** Returns `[{ before, after }]` that copy a saved record to the entrants of unclosed events. */
export function refreshReferences(eventDataList, reference, directory) {
  const openEvents = eventDataList.filter(({ event }) => !isClosed(event));
  return listReferringEvents(openEvents, reference)
    .map(before => ({ before, after: reviseEvent(before, {}, directory) }))
    .filter(({ before, after }) => !isEqual(before.entrants, after.entrants));
}

function detachReference(eventData, reference, directory) {
  const fields = reference.teamId
    ? omitTeam(eventData.event, reference.teamId)
    : { roster: eventData.event.roster.filter(member => !matchesReference(member, reference)) };
  // A closed event keeps every entrant, so it bypasses reviseEvent, which would refuse the change.
  const { event, entrants } = isClosed(eventData.event)
    ? { ...eventData, event: { ...eventData.event, ...fields } }
    : reviseEvent(eventData, fields, directory);
  return {
    event,
    entrants: entrants.map(entrant =>
      matchesReference(entrant, reference)
        ? { ...entrant, participantId: null, teamId: null }
        : entrant,
    ),
  };
}

/** Returns `[{ before, after }]` that remove a deleted record from every event, unless one is live. */
export function detachReferences(eventDataList, reference, directory) {
  const referringEvents = listReferringEvents(eventDataList, reference);
  const refusal = findLiveEventRefusal(
    referringEvents.map(({ event }) => event),
    reference,
  );
  if (refusal) {
    throw new RuleError(refusal);
  }
  return referringEvents.map(before => ({
    before,
    after: detachReference(before, reference, directory),
  }));
}
