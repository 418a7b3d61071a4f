import { array, object, string } from 'yup';
import { MAX_DISPLAY_NAME_LENGTH, MAX_GAMER_TAG_LENGTH } from './limits';
import { toNameKey } from './text';

export const participantSchema = object({
  displayName: string()
    .trim()
    .required('Enter a name')
    .max(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters`),
  gamerTag: string()
    .trim()
    .max(MAX_GAMER_TAG_LENGTH, `Use at most ${MAX_GAMER_TAG_LENGTH} characters`)
    .default(''),
  contactNote: string().trim().default(''),
});

/** A participant's fields together with their roles and team in one event. */
export const rosterParticipantSchema = participantSchema.shape({
  roleIds: array(string().required()).min(1, 'Choose at least one role').required(),
  teamId: string().nullable().defined(),
});

/** Returns a participant record with trimmed fields. Only `displayName` is required. */
export function createParticipant(id, fields) {
  return { id, ...participantSchema.validateSync(fields, { stripUnknown: true }) };
}

export function getParticipantSearchText({ displayName, gamerTag }) {
  return `${displayName} ${gamerTag}`;
}

// findNamesakes scans every participant per keystroke, so each immutable record's key is cached.
const nameKeysByParticipant = new WeakMap();

function getNameKey(participant) {
  if (!nameKeysByParticipant.has(participant)) {
    nameKeysByParticipant.set(participant, toNameKey(participant.displayName));
  }
  return nameKeysByParticipant.get(participant);
}

/** Returns the participants named `displayName`, ignoring case and extra spaces. */
export function findNamesakes(participants, displayName) {
  const nameKey = toNameKey(displayName);
  return participants.filter(participant => getNameKey(participant) === nameKey);
}

function listParticipantTeams(teams, participantId) {
  return teams.filter(team => team.members.some(member => member.participantId === participantId));
}

/** Returns `[{ before, after }]` for each team that loses the participant as a member. */
export function detachFromTeams(teams, participantId) {
  return listParticipantTeams(teams, participantId).map(team => ({
    before: team,
    after: {
      ...team,
      members: team.members.filter(member => member.participantId !== participantId),
    },
  }));
}
