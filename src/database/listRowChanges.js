import keyBy from 'lodash/keyBy';
import { TABLES } from './tables';

// Each mapping is [table, toRows], where toRows(record) returns the record's rows in that table.
const TEAM_MAPPINGS = [
  [TABLES.teams, team => [team]],
  [
    TABLES.teamMembers,
    team =>
      team.members.map((member, memberIndex) => ({ ...member, teamId: team.id, memberIndex })),
  ],
];

const EVENT_MAPPINGS = [
  [TABLES.events, event => [event]],
  [
    TABLES.eventTeams,
    event => event.teamIds.map((teamId, teamIndex) => ({ eventId: event.id, teamId, teamIndex })),
  ],
  [
    TABLES.eventParticipants,
    event =>
      event.roster.map((member, rosterIndex) => ({ ...member, eventId: event.id, rosterIndex })),
  ],
  [TABLES.results, event => event.results.map(result => ({ ...result, eventId: event.id }))],
];

// Records are immutable, so an unchanged reference means unchanged rows.
function mapRecordChange(mappings, before, after) {
  if (before === after) {
    return [];
  }
  return mappings.map(([table, toRows]) => ({
    table,
    beforeRows: before ? toRows(before) : [],
    afterRows: after ? toRows(after) : [],
  }));
}

function mapRecordedValueChanges(eventId, previousEntrant, entrant) {
  const entrantId = entrant.id;
  const toLapRows = lapTimes =>
    lapTimes.map(({ round, lap, ms, isInvalid }) => ({
      eventId,
      entrantId,
      round,
      lap,
      ms,
      isInvalid,
    }));
  const toScoreRows = scores => scores.map(score => ({ ...score, entrantId }));
  return [
    ...mapRecordChange([[TABLES.lapTimes, toLapRows]], previousEntrant?.lapTimes, entrant.lapTimes),
    ...mapRecordChange([[TABLES.scores, toScoreRows]], previousEntrant?.scores, entrant.scores),
  ];
}

function mapEntrantChanges(eventId, beforeEntrants, afterEntrants) {
  const listChangedRows = (entrants, otherEntrants) =>
    entrants.flatMap((entrant, rosterIndex) =>
      entrant === otherEntrants[rosterIndex] ? [] : [{ ...entrant, eventId, rosterIndex }],
    );
  const beforeRows = listChangedRows(beforeEntrants, afterEntrants);
  const afterRows = listChangedRows(afterEntrants, beforeEntrants);
  const beforeRowsById = keyBy(beforeRows, 'id');
  // The lap times and scores of a removed entrant are deleted by ON DELETE CASCADE.
  return [
    { table: TABLES.entrants, beforeRows, afterRows },
    ...afterRows.flatMap(row => mapRecordedValueChanges(eventId, beforeRowsById[row.id], row)),
  ];
}

/** Translates one record change into `[{ table, beforeRows, afterRows }]`. */
export function listRowChanges({ collection, before, after }) {
  if (collection === 'events') {
    const eventId = (after ?? before).event.id;
    return [
      ...mapRecordChange(EVENT_MAPPINGS, before?.event, after?.event),
      ...mapEntrantChanges(eventId, before?.entrants ?? [], after?.entrants ?? []),
    ];
  }
  const mappings = collection === 'teams' ? TEAM_MAPPINGS : [[TABLES[collection], row => [row]]];
  return mapRecordChange(mappings, before, after);
}
