import capitalize from 'lodash/capitalize';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import range from 'lodash/range';
import { usesLaps } from '../event';
import { formatDuration, MS_PER_SECOND } from '../lapTime';
import { RESULT_COLUMNS } from '../resultColumns';
import { listResultRows } from '../results';
import { RuleError } from '../RuleError';
import { FINISH_STATUSES, getAppliedPenaltyMs, getAppliedPenaltyReason } from '../standingLabels';
import { calculateStandings } from '../standings';
import { formatCsv } from './formatCsv';

// Counts are written as numbers, and a missing value as an empty cell, so that a spreadsheet can
// calculate with them.
const { laps, bestLap, totalTime, score, points } = RESULT_COLUMNS;

function formatDurationCell(ms) {
  return ms ? formatDuration(ms) : '';
}

function listEntrantColumns(event) {
  const nameColumn = { header: 'Entrant', getValue: row => row.name };
  return event.entrantType === 'team'
    ? [nameColumn]
    : [nameColumn, { header: 'Gamer tag', getValue: row => row.gamerTag }];
}

function createClassificationColumn(event) {
  const classification = event.status === 'finished' ? 'Final' : 'Provisional';
  return { header: 'Classification', getValue: () => classification };
}

function listTimeColumns({ rankingMethod }) {
  return [
    { header: laps.title, getValue: row => row.lapCount },
    { header: bestLap.title, getValue: row => formatDurationCell(row.bestLapMs) },
    {
      header: totalTime.title,
      getValue: row => (row.totalMs === null ? '' : totalTime.formatValue(row, { rankingMethod })),
    },
    {
      header: 'Penalty included (s)',
      getValue: row => getAppliedPenaltyMs(row, rankingMethod) / MS_PER_SECOND || '',
    },
    { header: 'Penalty reason', getValue: row => getAppliedPenaltyReason(row, rankingMethod) },
  ];
}

function listScoreColumns({ rounds }) {
  return [
    ...range(1, rounds + 1).map(round => ({
      header: `Round ${round}`,
      getValue: row => row.scores.find(cell => cell.round === round)?.score,
    })),
    { header: score.title, getValue: row => row.totalScore },
  ];
}

export function formatResultsCsv({ event, entrants }) {
  if (entrants.length === 0) {
    throw new RuleError('There are no results to export yet');
  }
  const columns = [
    { header: 'Position', getValue: row => row.position },
    { header: 'Medal', getValue: row => capitalize(row.medal) },
    ...listEntrantColumns(event),
    { header: 'Team tag', getValue: row => row.tag },
    { header: 'Status', getValue: row => FINISH_STATUSES[row.finishStatus].code },
    ...(usesLaps(event) ? listTimeColumns(event) : listScoreColumns(event)),
    { header: points.title, getValue: row => row.points },
    createClassificationColumn(event),
  ];
  const standings = calculateStandings(entrants, event.rankingMethod);
  return formatCsv(columns, listResultRows(event, standings));
}

function listRoundRows({ name, gamerTag, lapTimes }) {
  return Object.values(groupBy(lapTimes, 'round')).map(roundLapTimes => ({
    name,
    gamerTag,
    round: roundLapTimes[0].round,
    lastLap: roundLapTimes.at(-1).lap,
    lapTimesByLap: keyBy(roundLapTimes, 'lap'),
    invalidLaps: roundLapTimes.filter(({ isInvalid }) => isInvalid).map(({ lap }) => lap),
  }));
}

/**
 * Formats one line per entrant and round. A line per lap would repeat every name, which puts the
 * largest events over MAX_CSV_BYTES, so that they could not be imported again.
 */
export function formatLapTimesCsv({ event, entrants }) {
  const rows = entrants.flatMap(listRoundRows);
  if (rows.length === 0) {
    throw new RuleError('There are no lap times to export yet');
  }
  const lastLap = max(rows.map(row => row.lastLap));
  const columns = [
    ...listEntrantColumns(event),
    { header: 'Round', getValue: row => row.round },
    ...range(1, lastLap + 1).map(lap => ({
      header: `Lap ${lap}`,
      getValue: row => formatDurationCell(row.lapTimesByLap[lap]?.ms),
    })),
    { header: 'Invalid laps', getValue: row => row.invalidLaps.join(', ') },
    createClassificationColumn(event),
  ];
  return formatCsv(columns, rows);
}
