import xor from 'lodash/xor';
import { getEntrant } from '../../domain/entrant';
import { countPlayers } from '../../domain/event';
import { createParticipant, findNamesakes } from '../../domain/participant';
import {
  addTeamLinks,
  dropEntrant,
  dropRosterMember,
  dropTeamLink,
  dropTeamWithPlayers,
  findRosterMember,
  getRosterMember,
  patchRosterMember,
  putRosterMembers,
} from '../../domain/roster';
import { formatCount } from '../../domain/text';
import { selectRolesById } from '../catalog/catalogSlice';
import { createParticipantId } from '../participants/createParticipantId';
import {
  selectLatestParticipantId,
  selectParticipant,
  selectParticipants,
} from '../participants/participantsSlice';
import { createRosterThunk } from './createRosterThunk';
import { getDirectoryAfter } from './listReferenceChanges';

const INVITE_STATUS_PHRASES = { none: 'not invited', invited: 'invited', confirmed: 'confirmed' };

/** Returns the saved participant that the payload of addToRoster means, if there is one. */
function findSavedParticipant(state, event, { participantId, displayName, isNew }) {
  if (participantId) {
    return selectParticipant(state, participantId);
  }
  const namesakes = isNew ? [] : findNamesakes(selectParticipants(state), displayName);
  return namesakes.find(({ id }) => !findRosterMember(event, id));
}

/**
 * Adds one participant, with optional `roleIds` and `teamId`. The payload has `participantId` or
 * `displayName`. A name means the saved participant of that name who is not on the roster yet; if
 * there is none, or with `isNew`, it creates one.
 */
export const addToRoster = createRosterThunk((eventData, payload, { state }) => {
  const { event } = eventData;
  const { displayName, roleIds, teamId } = payload;
  const savedParticipant = findSavedParticipant(state, event, payload);
  const participant =
    savedParticipant ??
    createParticipant(createParticipantId(selectLatestParticipantId(state)), { displayName });
  const creation = { collection: 'participants', before: null, after: participant };
  const directory = getDirectoryAfter(state, creation);

  const otherParticipants = event.roster
    .map(member => directory.participants[member.participantId])
    .filter(({ id }) => id !== participant.id);
  const hasNamesake = findNamesakes(otherParticipants, participant.displayName).length > 0;
  const message = `${participant.displayName} added`;
  const member = { participantId: participant.id, roleIds, teamId };
  return {
    after: putRosterMembers(eventData, [member], directory),
    otherChanges: savedParticipant ? [] : [creation],
    toast: hasNamesake
      ? {
          message,
          tone: 'warning',
          detail: 'That name was already on the roster. A gamer tag tells them apart.',
        }
      : { message },
  };
});

export const toggleMemberRole = createRosterThunk(
  (eventData, { participantId, roleId }, { directory, state }) => {
    const roleIds = xor(getRosterMember(eventData.event, participantId).roleIds, [roleId]);
    const { displayName } = directory.participants[participantId];
    const roleName = selectRolesById(state)[roleId].name;
    const verb = roleIds.includes(roleId) ? 'given to' : 'removed from';
    return {
      after: patchRosterMember(eventData, { participantId, roleIds }, directory),
      toast: { message: `${roleName} role ${verb} ${displayName}` },
    };
  },
);

export const setMemberTeam = createRosterThunk(
  (eventData, { participantId, teamId }, { directory }) => {
    const after = patchRosterMember(eventData, { participantId, teamId }, directory);
    const { displayName } = directory.participants[participantId];
    const outcome = teamId === null ? 'now has no team' : `joined ${directory.teams[teamId].name}`;
    return { after, toast: { message: `${displayName} ${outcome}` } };
  },
);

export const setInviteStatus = createRosterThunk(
  (eventData, { participantId, inviteStatus }, { directory }) => {
    const after = patchRosterMember(eventData, { participantId, inviteStatus }, directory);
    const { displayName } = directory.participants[participantId];
    const message = `${displayName} marked as ${INVITE_STATUS_PHRASES[inviteStatus]}`;
    return { after, toast: { message } };
  },
);

export const removeFromRoster = createRosterThunk(
  (eventData, { participantId }, { directory }) => ({
    after: dropRosterMember(eventData, participantId, directory),
    toast: { message: `${directory.participants[participantId].displayName} removed` },
  }),
);

export const removeEntrant = createRosterThunk((eventData, { entrantId }, { directory }) => ({
  after: dropEntrant(eventData, entrantId, directory),
  toast: { message: `${getEntrant(eventData, entrantId).name} removed` },
}));

export const linkTeams = createRosterThunk((eventData, { teamIds }, { directory }) => {
  const after = addTeamLinks(eventData, teamIds, directory);
  const subject =
    teamIds.length === 1 ? directory.teams[teamIds[0]].name : formatCount(teamIds.length, 'team');
  const addedCount = countPlayers(after.event) - countPlayers(eventData.event);
  const detail = addedCount > 0 ? `${formatCount(addedCount, 'player')} added to the roster` : '';
  return { after, toast: { message: `${subject} linked`, detail } };
});

export const unlinkTeam = createRosterThunk((eventData, { teamId }, { directory }) => ({
  after: dropTeamLink(eventData, teamId, directory),
  toast: { message: `${directory.teams[teamId].name} unlinked` },
}));

export const removeTeamWithPlayers = createRosterThunk((eventData, { teamId }, { directory }) => ({
  after: dropTeamWithPlayers(eventData, teamId, directory),
  toast: { message: `${directory.teams[teamId].name} and its players removed` },
}));
