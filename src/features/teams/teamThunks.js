import { createParticipant } from '../../domain/participant';
import { RuleError } from '../../domain/RuleError';
import { createTeam } from '../../domain/team';
import { formatCount } from '../../domain/text';
import { createId } from '../../store/createId';
import { createWriteThunk, DELETE_FAILURE_MESSAGE } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { listReferenceChanges } from '../roster/listReferenceChanges';
import { selectTeam, selectTeams } from './teamsSlice';

function getTeam(state, teamId) {
  const team = selectTeam(state, teamId);
  if (!team) {
    throw new RuleError('This team no longer exists');
  }
  return team;
}

function listParticipantCreations(team, newParticipants) {
  const memberIds = new Set(team.members.map(member => member.participantId));
  return newParticipants
    .filter(({ id }) => memberIds.has(id))
    .map(fields => ({
      collection: 'participants',
      before: null,
      after: createParticipant(fields.id, fields),
    }));
}

/**
 * Saves `fields` to `teamId`, or to a new team. Its value is the saved record.
 * Those of `newParticipants`, `[{ id, displayName }]`, who are members are created with it.
 */
export const saveTeam = createWriteThunk(
  async ({ teamId, fields, newParticipants = [] }, { dispatch, getState, commitChanges, now }) => {
    const state = getState();
    const before = teamId ? getTeam(state, teamId) : null;
    const team = createTeam(teamId ?? createId(), fields, selectTeams(state));
    const change = { collection: 'teams', before, after: team };
    const creations = listParticipantCreations(team, newParticipants);
    await commitChanges([...creations, change, ...listReferenceChanges(state, change, now)]);

    const detail =
      creations.length > 0 ? `${formatCount(creations.length, 'new participant')} added` : '';
    dispatch(toastShown({ message: `${team.name} saved`, detail }));
    return team;
  },
);

export const deleteTeam = createWriteThunk(
  async ({ teamId }, { dispatch, getState, commitChanges, now }) => {
    const team = getTeam(getState(), teamId);
    const change = { collection: 'teams', before: team, after: null };
    await commitChanges([change, ...listReferenceChanges(getState(), change, now)]);
    dispatch(toastShown({ message: `${team.name} deleted` }));
  },
  DELETE_FAILURE_MESSAGE,
);
