import snakeCase from 'lodash/snakeCase';

// A codec converts between a field's value in memory and its column's value in SQLite.
const PLAIN = { encode: value => value, decode: null };
const BOOLEAN = { encode: value => (value ? 1 : 0), decode: value => value === 1 };
const JSON_TEXT = { encode: value => JSON.stringify(value), decode: text => JSON.parse(text) };
// The iOS driver can bind an empty string as NULL, so empty text is stored as NULL everywhere.
const OPTIONAL_TEXT = { encode: text => text || null, decode: text => text ?? '' };

/** A table without `keyFields` is keyed by `id`, and only such tables are referenced by others. */
function defineTable(name, codecsByField, keyFields) {
  const columns = Object.entries(codecsByField).map(([field, codec]) => ({
    field,
    name: snakeCase(field),
    ...codec,
  }));
  const keyColumns = (keyFields ?? ['id']).map(field =>
    columns.find(column => column.field === field),
  );
  return { name, columns, keyColumns, isReferenced: !keyFields };
}

/** Every table, each after the tables that it references. */
export const TABLES = {
  categories: defineTable('categories', { id: PLAIN, name: PLAIN, icon: PLAIN, builtIn: BOOLEAN }),
  modes: defineTable('modes', { id: PLAIN, name: PLAIN, usesLaps: BOOLEAN, builtIn: BOOLEAN }),
  roles: defineTable('roles', { id: PLAIN, name: PLAIN, scope: PLAIN, builtIn: BOOLEAN }),
  customFields: defineTable('custom_fields', {
    id: PLAIN,
    label: PLAIN,
    type: PLAIN,
    categoryId: PLAIN,
  }),
  participants: defineTable('participants', {
    id: PLAIN,
    displayName: PLAIN,
    gamerTag: OPTIONAL_TEXT,
    contactNote: OPTIONAL_TEXT,
  }),
  teams: defineTable('teams', { id: PLAIN, name: PLAIN, color: PLAIN, tag: OPTIONAL_TEXT }),
  teamMembers: defineTable(
    'team_members',
    { teamId: PLAIN, participantId: PLAIN, roleId: PLAIN, memberIndex: PLAIN },
    ['teamId', 'participantId'],
  ),
  events: defineTable('events', {
    id: PLAIN,
    name: PLAIN,
    categoryId: PLAIN,
    modeId: PLAIN,
    rounds: PLAIN,
    laps: PLAIN,
    rankingMethod: PLAIN,
    startsAt: PLAIN,
    maxParticipants: PLAIN,
    visibility: PLAIN,
    status: PLAIN,
    entrantType: PLAIN,
    notes: OPTIONAL_TEXT,
    customValues: JSON_TEXT,
    currentRound: PLAIN,
    pointsScheme: JSON_TEXT,
    createdAt: PLAIN,
    updatedAt: PLAIN,
  }),
  eventTeams: defineTable('event_teams', { eventId: PLAIN, teamId: PLAIN, teamIndex: PLAIN }, [
    'eventId',
    'teamId',
  ]),
  eventParticipants: defineTable(
    'event_participants',
    {
      eventId: PLAIN,
      participantId: PLAIN,
      roleIds: JSON_TEXT,
      teamId: PLAIN,
      inviteStatus: PLAIN,
      rosterIndex: PLAIN,
    },
    ['eventId', 'participantId'],
  ),
  entrants: defineTable('entrants', {
    id: PLAIN,
    eventId: PLAIN,
    participantId: PLAIN,
    teamId: PLAIN,
    name: PLAIN,
    gamerTag: OPTIONAL_TEXT,
    tag: OPTIONAL_TEXT,
    color: PLAIN,
    rosterIndex: PLAIN,
    finishStatus: PLAIN,
    penaltyMs: PLAIN,
    penaltyReason: OPTIONAL_TEXT,
    tieBreakIndex: PLAIN,
    manualPosition: PLAIN,
    clockStartedAt: PLAIN,
    lapStartedAt: PLAIN,
  }),
  lapTimes: defineTable(
    'lap_times',
    { eventId: PLAIN, entrantId: PLAIN, round: PLAIN, lap: PLAIN, ms: PLAIN, isInvalid: BOOLEAN },
    ['entrantId', 'round', 'lap'],
  ),
  scores: defineTable('scores', { entrantId: PLAIN, round: PLAIN, score: PLAIN }, [
    'entrantId',
    'round',
  ]),
  results: defineTable(
    'results',
    {
      eventId: PLAIN,
      entrantId: PLAIN,
      position: PLAIN,
      totalMs: PLAIN,
      bestLapMs: PLAIN,
      points: PLAIN,
      medal: PLAIN,
    },
    ['entrantId'],
  ),
};
