import { createParticipant, detachFromTeams } from '../../domain/participant';
import { putRosterMembers } from '../../domain/roster';
import { RuleError } from '../../domain/RuleError';
import { createWriteThunk, DELETE_FAILURE_MESSAGE } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { createRosterThunk } from '../roster/createRosterThunk';
import { getDirectoryAfter, listReferenceChanges } from '../roster/listReferenceChanges';
import { selectTeams } from '../teams/teamsSlice';
import { createParticipantId } from './createParticipantId';
import { selectLatestParticipantId, selectParticipant } from './participantsSlice';

function getParticipant(state, participantId) {
  const participant = selectParticipant(state, participantId);
  if (!participant) {
    throw new RuleError('This participant no longer exists');
  }
  return participant;
}

function createSaveChange(state, { participantId, fields }) {
  return {
    collection: 'participants',
    before: participantId ? getParticipant(state, participantId) : null,
    after: createParticipant(
      participantId ?? createParticipantId(selectLatestParticipantId(state)),
      fields,
    ),
  };
}

/** Saves `fields` to `participantId`, or to a new participant. Its value is the saved record. */
export const saveParticipant = createWriteThunk(
  async (payload, { dispatch, getState, commitChanges, now }) => {
    const change = createSaveChange(getState(), payload);
    await commitChanges([change, ...listReferenceChanges(getState(), change, now)]);
    dispatch(toastShown({ message: `${change.after.displayName} saved` }));
    return change.after;
  },
);

/** saveParticipant that also puts them on the roster of `eventId` with `roleIds` and `teamId`. */
export const saveRosterParticipant = createRosterThunk((eventData, payload, { state, now }) => {
  const { eventId, roleIds, teamId } = payload;
  const change = createSaveChange(state, payload);
  const member = { participantId: change.after.id, roleIds, teamId };
  const otherEventChanges = listReferenceChanges(state, change, now).filter(
    ({ before }) => before.event.id !== eventId,
  );
  return {
    after: putRosterMembers(eventData, [member], getDirectoryAfter(state, change)),
    otherChanges: [change, ...otherEventChanges],
    toast: { message: `${change.after.displayName} saved` },
  };
});

export const deleteParticipant = createWriteThunk(
  async ({ participantId }, { dispatch, getState, commitChanges, now }) => {
    const state = getState();
    const participant = getParticipant(state, participantId);
    const change = { collection: 'participants', before: participant, after: null };
    const teamChanges = detachFromTeams(selectTeams(state), participantId).map(revision => ({
      collection: 'teams',
      ...revision,
    }));
    await commitChanges([change, ...teamChanges, ...listReferenceChanges(state, change, now)]);
    dispatch(toastShown({ message: `${participant.displayName} deleted` }));
  },
  DELETE_FAILURE_MESSAGE,
);
