import map from 'lodash/map';
import { RuleError } from '../RuleError';
import { toNameKey } from '../text';

function assertDistinct(subject, values, noun) {
  if (new Set(values).size < values.length) {
    throw new RuleError(`${subject} lists the same ${noun} twice.`);
  }
}

/** An index is `{ noun, ids }`: the records of one kind that a reference may name. */
function createIndex(noun, records) {
  const ids = map(records, 'id');
  assertDistinct('The file', ids, noun);
  return { noun, ids: new Set(ids) };
}

function createIndexes({ categories, modes, roles, customFields, participants, teams, events }) {
  const listRoles = scope => roles.filter(role => role.scope === scope);
  return {
    categories: createIndex('category', categories),
    modes: createIndex('mode', modes),
    roles: createIndex('role', roles),
    eventRoles: createIndex('role', listRoles('event')),
    teamRoles: createIndex('team role', listRoles('team')),
    customFields: createIndex('custom field', customFields),
    participants: createIndex('participant', participants),
    teams: createIndex('team', teams),
    events: createIndex('event', events),
  };
}

function assertKnownIds(subject, ids, index) {
  if (ids.some(id => id !== null && !index.ids.has(id))) {
    throw new RuleError(`${subject} needs a ${index.noun} that isn’t in the file.`);
  }
}

function assertDistinctKnownIds(subject, ids, index) {
  assertDistinct(subject, ids, index.noun);
  assertKnownIds(subject, ids, index);
}

function assertTeamReferences({ name, members }, indexes) {
  const subject = `Team “${name}”`;
  assertDistinctKnownIds(subject, map(members, 'participantId'), indexes.participants);
  assertKnownIds(subject, map(members, 'roleId'), indexes.teamRoles);
}

function assertEventReferences({ roster, entrants, ...event }, indexes) {
  const subject = `Event “${event.name}”`;
  assertKnownIds(subject, [event.categoryId], indexes.categories);
  assertKnownIds(subject, [event.modeId], indexes.modes);
  assertKnownIds(subject, Object.keys(event.customValues), indexes.customFields);
  assertDistinctKnownIds(subject, event.teamIds, indexes.teams);

  const linkedTeams = { noun: 'team link', ids: new Set(event.teamIds) };
  assertDistinctKnownIds(subject, map(roster, 'participantId'), indexes.participants);
  assertKnownIds(subject, map(roster, 'teamId'), linkedTeams);
  roster.forEach(member => assertDistinctKnownIds(subject, member.roleIds, indexes.eventRoles));

  assertDistinct(subject, map(entrants, 'id'), 'entrant');
  assertKnownIds(subject, map(entrants, 'participantId'), indexes.participants);
  assertKnownIds(subject, map(entrants, 'teamId'), indexes.teams);
}

/** Throws a RuleError for a repeated id or team name, or a reference to a missing record. */
export function assertReferences(collections) {
  const indexes = createIndexes(collections);
  const teamNameKeys = collections.teams.map(team => toNameKey(team.name));
  assertDistinct('The file', teamNameKeys, 'team name');
  for (const field of collections.customFields) {
    assertKnownIds(`Custom field “${field.label}”`, [field.categoryId], indexes.categories);
  }
  collections.teams.forEach(team => assertTeamReferences(team, indexes));
  collections.events.forEach(event => assertEventReferences(event, indexes));
}
