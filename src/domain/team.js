import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import { array, object, string } from 'yup';
import { CAPTAIN_ROLE_ID } from './catalog';
import { MAX_TEAM_NAME_LENGTH, MAX_TEAM_TAG_LENGTH } from './limits';
import { createUniqueNameSchema } from './nameSchema';
import { PALETTE } from './palette';
import { sortByName } from './text';
import { validateFields } from './validateFields';

const SUGGESTED_TAG_LENGTH = 3;

/** Checks that the name is unique when validated with the context from getTeamSchemaContext. */
export const teamSchema = object({
  name: createUniqueNameSchema({
    maxLength: MAX_TEAM_NAME_LENGTH,
    duplicateMessage: 'You already have a team with this name',
  }),
  color: string()
    .matches(/^#[0-9A-F]{6}$/i, 'Choose a colour')
    .required('Choose a colour'),
  tag: string()
    .trim()
    .max(MAX_TEAM_TAG_LENGTH, `Use at most ${MAX_TEAM_TAG_LENGTH} characters`)
    .default(''),
  members: array(
    object({ participantId: string().required(), roleId: string().required() }),
  ).default([]),
});

export function getTeamSchemaContext(teams, teamId) {
  return { takenNames: teams.filter(team => team.id !== teamId).map(team => team.name) };
}

/** Returns a team record with trimmed fields, or throws a RuleError. `teams` is every saved team. */
export function createTeam(id, fields, teams) {
  return { id, ...validateFields(teamSchema, fields, getTeamSchemaContext(teams, id)) };
}

/** Abbreviates `name`: "Volt" to "VOL", "Nova Racing" to "NOR", "Late Night Crew" to "LNC". */
export function suggestTeamTag(name) {
  const [firstWord, ...otherWords] = name.trim().toUpperCase().split(/\s+/);
  // Spreading splits by code point, which keeps an emoji's surrogate pair intact.
  const initials = otherWords.slice(0, SUGGESTED_TAG_LENGTH - 1).map(word => [...word][0]);
  const prefix = [...firstWord].slice(0, SUGGESTED_TAG_LENGTH - initials.length);
  return [...prefix, ...initials].join('');
}

/** Returns `{ color, tag }` for a new team. The colour is the one that `teams` use least. */
export function createTeamDefaults(name, teams) {
  const teamCountsByColor = countBy(teams, 'color');
  const { color } = minBy(PALETTE, swatch => teamCountsByColor[swatch.color] ?? 0);
  return { color, tag: suggestTeamTag(name) };
}

export function findCaptainId(members) {
  return members.find(member => member.roleId === CAPTAIN_ROLE_ID)?.participantId;
}

/** Sorts by `sortKey`, 'name' or 'size'. Teams of equal size are in name order in both directions. */
export function sortTeams(teams, { sortKey, isDescending }) {
  const teamsByName = sortByName(teams);
  if (sortKey === 'size') {
    return orderBy(teamsByName, team => team.members.length, isDescending ? 'desc' : 'asc');
  }
  return isDescending ? teamsByName.reverse() : teamsByName;
}
