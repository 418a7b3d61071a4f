import union from 'lodash/union';
import without from 'lodash/without';
import { PLAYER_ROLE_ID } from './catalog';
import { getEntrant } from './entrant';
import { createRosterMember } from './event';
import { assertLive } from './eventStatus';
import { reviseEvent } from './reviseEvent';
import { RuleError } from './RuleError';

// A function that takes `directory` returns new event data from reviseEvent, or throws its refusal.

export function findRosterMember(event, participantId) {
  return event.roster.find(member => member.participantId === participantId);
}

export function getRosterMember(event, participantId) {
  const member = findRosterMember(event, participantId);
  if (!member) {
    throw new RuleError('This participant is no longer on the roster');
  }
  return member;
}

/**
 * Adds `members`, each `{ participantId, roleIds?, teamId?, inviteStatus? }`, as one batch.
 * A participant who is already on the roster takes the given fields and keeps the others.
 * A `teamId` that is not linked yet becomes linked, without the team's other members.
 */
export function putRosterMembers(eventData, members, directory) {
  const { event } = eventData;
  const membersById = new Map(event.roster.map(member => [member.participantId, member]));
  for (const fields of members) {
    const member = membersById.get(fields.participantId) ?? createRosterMember(fields);
    const {
      roleIds = member.roleIds,
      teamId = member.teamId,
      inviteStatus = member.inviteStatus,
    } = fields;
    if (roleIds.length === 0) {
      throw new RuleError('Everyone needs a role. Choose the new one first.');
    }
    membersById.set(member.participantId, { ...member, roleIds, teamId, inviteStatus });
  }
  const teamIds = union(event.teamIds, members.map(member => member.teamId).filter(Boolean));
  return reviseEvent(eventData, { roster: [...membersById.values()], teamIds }, directory);
}

/** putRosterMembers for one participant, who must already be on the roster. */
export function patchRosterMember(eventData, fields, directory) {
  const member = getRosterMember(eventData.event, fields.participantId);
  return putRosterMembers(eventData, [{ ...member, ...fields }], directory);
}

export function dropRosterMember(eventData, participantId, directory) {
  const member = getRosterMember(eventData.event, participantId);
  return reviseEvent(eventData, { roster: without(eventData.event.roster, member) }, directory);
}

/**
 * Links teams as one batch and makes their members their players. A participant has one team per
 * event, so a member who already has one is left unchanged.
 */
export function addTeamLinks(eventData, teamIds, directory) {
  const { event } = eventData;
  const membersById = new Map(event.roster.map(member => [member.participantId, member]));
  for (const teamId of teamIds) {
    for (const { participantId } of directory.teams[teamId].members) {
      const member = membersById.get(participantId) ?? createRosterMember({ participantId });
      if (member.teamId === null) {
        const roleIds = union([PLAYER_ROLE_ID], member.roleIds);
        membersById.set(participantId, { ...member, roleIds, teamId });
      }
    }
  }
  const fields = { roster: [...membersById.values()], teamIds: union(event.teamIds, teamIds) };
  return reviseEvent(eventData, fields, directory);
}

/** Returns the `roster` and `teamIds` of `event` with no reference to `teamId`. */
export function omitTeam({ roster, teamIds }, teamId) {
  return {
    roster: roster.map(member => (member.teamId === teamId ? { ...member, teamId: null } : member)),
    teamIds: without(teamIds, teamId),
  };
}

/** Unlinks a team. Its participants stay on the roster without a team. */
export function dropTeamLink(eventData, teamId, directory) {
  return reviseEvent(eventData, omitTeam(eventData.event, teamId), directory);
}

/** Unlinks a team and removes its players. One who has another role stays in that role. */
export function dropTeamWithPlayers(eventData, teamId, directory) {
  const { event } = eventData;
  const roster = event.roster
    .map(member =>
      member.teamId === teamId
        ? { ...member, roleIds: without(member.roleIds, PLAYER_ROLE_ID) }
        : member,
    )
    .filter(member => member.roleIds.length > 0);
  return reviseEvent(eventData, omitTeam({ ...event, roster }, teamId), directory);
}

/** Removes a player, a team with its players, or an entrant whose record has been deleted. */
export function dropEntrant(eventData, entrantId, directory) {
  assertLive(eventData.event);
  const entrant = getEntrant(eventData, entrantId);
  const remainingData = { ...eventData, entrants: without(eventData.entrants, entrant) };
  if (entrant.participantId !== null) {
    return dropRosterMember(remainingData, entrant.participantId, directory);
  }
  if (entrant.teamId !== null) {
    return dropTeamWithPlayers(remainingData, entrant.teamId, directory);
  }
  return remainingData;
}

/** Returns the entrants of the event data `before` that `after` lacks. */
export function listDroppedEntrants(before, after) {
  const keptIds = new Set(after.entrants.map(entrant => entrant.id));
  return before.entrants.filter(entrant => !keptIds.has(entrant.id));
}
