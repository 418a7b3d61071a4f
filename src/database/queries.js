import { compareCells } from '../domain/lapTime';
import { TABLES } from './tables';

const VALUES_PER_LAP = 4;

function buildSelect(table, orderBy) {
  return `SELECT ${table.columns.map(column => column.name).join(', ')} FROM ${table.name} ORDER BY ${orderBy}`;
}

function decodeRow(row, columns) {
  const record = {};
  for (const { field, name, decode } of columns) {
    record[field] = decode ? decode(row[name]) : row[name];
  }
  return record;
}

async function readRecords(connection, table) {
  const rows = await connection.executeSql(buildSelect(table, 'rowid'));
  return rows.map(row => decodeRow(row, table.columns));
}

/**
 * Reads a child table and returns a function from a parent's id to its ordered records.
 * The records omit `parentColumn` and `indexColumn`, which their location in memory expresses.
 */
async function readChildren(
  connection,
  table,
  { parentColumn, indexColumn, orderBy = indexColumn },
) {
  const columns = table.columns.filter(({ name }) => name !== parentColumn && name !== indexColumn);
  const recordsByParentId = new Map();
  for (const row of await connection.executeSql(buildSelect(table, orderBy))) {
    const parentId = row[parentColumn];
    if (!recordsByParentId.has(parentId)) {
      recordsByParentId.set(parentId, []);
    }
    recordsByParentId.get(parentId).push(decodeRow(row, columns));
  }
  return parentId => recordsByParentId.get(parentId) ?? [];
}

async function readTeams(connection) {
  const getMembers = await readChildren(connection, TABLES.teamMembers, {
    parentColumn: 'team_id',
    indexColumn: 'member_index',
  });
  const teams = await readRecords(connection, TABLES.teams);
  return teams.map(team => ({ ...team, members: getMembers(team.id) }));
}

async function readEvents(connection) {
  const readEventChildren = (table, options) =>
    readChildren(connection, table, { parentColumn: 'event_id', ...options });
  const getRoster = await readEventChildren(TABLES.eventParticipants, {
    indexColumn: 'roster_index',
  });
  const getTeamLinks = await readEventChildren(TABLES.eventTeams, { indexColumn: 'team_index' });
  const getResults = await readEventChildren(TABLES.results, { orderBy: 'position' });
  const getEntrants = await readEventChildren(TABLES.entrants, { indexColumn: 'roster_index' });
  const getScores = await readChildren(connection, TABLES.scores, {
    parentColumn: 'entrant_id',
    orderBy: 'round',
  });
  const events = await readRecords(connection, TABLES.events);
  return events.map(event => ({
    event: {
      ...event,
      roster: getRoster(event.id),
      teamIds: getTeamLinks(event.id).map(link => link.teamId),
      results: getResults(event.id),
    },
    entrants: getEntrants(event.id).map(entrant => ({
      ...entrant,
      scores: getScores(entrant.id),
      lapTimes: null,
    })),
  }));
}

export async function readCollections(connection) {
  return {
    categories: await readRecords(connection, TABLES.categories),
    modes: await readRecords(connection, TABLES.modes),
    roles: await readRecords(connection, TABLES.roles),
    customFields: await readRecords(connection, TABLES.customFields),
    participants: await readRecords(connection, TABLES.participants),
    teams: await readTeams(connection),
    events: await readEvents(connection),
  };
}

function unpackLapTimes(packedLaps) {
  const values = JSON.parse(`[${packedLaps}]`);
  const lapTimes = [];
  for (let index = 0; index < values.length; index += VALUES_PER_LAP) {
    lapTimes.push({
      round: values[index],
      lap: values[index + 1],
      ms: values[index + 2],
      isInvalid: values[index + 3] === 1,
    });
  }
  // group_concat does not guarantee an order.
  return lapTimes.sort(compareCells);
}

export async function readLapTimes(connection, eventId) {
  // One aggregated row per entrant crosses the native bridge much faster than one row per lap.
  const rows = await connection.executeSql(
    `SELECT entrant_id, group_concat(round || ',' || lap || ',' || ms || ',' || is_invalid) AS packed_laps
     FROM lap_times
     WHERE entrant_id IN (SELECT id FROM entrants WHERE event_id = ?)
     GROUP BY entrant_id`,
    [eventId],
  );
  return Object.fromEntries(rows.map(row => [row.entrant_id, unpackLapTimes(row.packed_laps)]));
}
