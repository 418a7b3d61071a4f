import { HOST_ROLE_ID, PLAYER_ROLE_ID } from './catalog';

/**
 * Returns the event data of a new draft. Event data, `{ event, entrants }`, is the immutable unit
 * that domain functions transform and the repository saves.
 *
 * `details` holds Event Editor's fields: name, categoryId, modeId, rounds, laps, rankingMethod,
 * startsAt, maxParticipants, visibility, entrantType, notes and customValues.
 */
export function createEventData(id, details, now) {
  const timestamp = new Date(now).toISOString();
  const event = {
    id,
    ...details,
    status: 'draft',
    currentRound: 1,
    // Copied from the settings at Start.
    pointsScheme: [],
    roster: [],
    teamIds: [],
    results: [],
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return { event, entrants: [] };
}

export function createRosterMember({ participantId, roleIds = [PLAYER_ROLE_ID], teamId = null }) {
  return { participantId, roleIds, teamId, inviteStatus: 'none' };
}

export function isPlayer(rosterMember) {
  return rosterMember.roleIds.includes(PLAYER_ROLE_ID);
}

export function countPlayers(event) {
  return event.roster.filter(isPlayer).length;
}

export function hasHost(event) {
  return event.roster.some(member => member.roleIds.includes(HOST_ROLE_ID));
}

export function usesLaps(event) {
  return event.rankingMethod !== 'totalScore';
}

export function isBeforeStart(event) {
  return event.status === 'draft' || event.status === 'ready';
}

export function isClosed(event) {
  return event.status === 'finished' || event.status === 'cancelled';
}

export function isUpcoming(event, now) {
  return !isClosed(event) && Date.parse(event.startsAt) >= now;
}
