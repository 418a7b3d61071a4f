import sortBy from 'lodash/sortBy';
import { createEventData, createRosterMember } from './event';
import { getDefaultStartsAt } from './eventSchedule';
import { MAX_EVENT_NAME_LENGTH } from './limits';
import { getSourceId, reviseEvent } from './reviseEvent';

const COPY_SUFFIX = ' (copy)';
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function createCopyName(name) {
  const baseName = name
    .slice(0, MAX_EVENT_NAME_LENGTH - COPY_SUFFIX.length)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .trimEnd();
  return `${baseName}${COPY_SUFFIX}`;
}

/** Returns a Map from each participant or team id to its final position. Empty unless finished. */
function mapFinalPositions({ event, entrants }) {
  const sourceIds = new Map(entrants.map(entrant => [entrant.id, getSourceId(entrant)]));
  return new Map(event.results.map(result => [sourceIds.get(result.entrantId), result.position]));
}

/**
 * Returns a new, unstarted event with the details, roster and teams of `eventData`. The entrants of
 * a finished event are copied in finishing order, after the roster members who did not compete.
 */
export function copyEventData(eventData, { id, now, directory }) {
  const { id: originalId, ...original } = eventData.event;
  const details = {
    ...original,
    name: createCopyName(original.name),
    startsAt: getDefaultStartsAt(now),
  };
  const positions = mapFinalPositions(eventData);
  const roster = sortBy(original.roster, member => positions.get(member.participantId) ?? 0);
  const teamIds = sortBy(original.teamIds, teamId => positions.get(teamId) ?? Infinity);
  return reviseEvent(
    createEventData(id, details, now),
    { roster: roster.map(createRosterMember), teamIds },
    directory,
  );
}
