import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import {
  awardPointsAndMedals,
  findFastestLapMs,
  hasManualOrder,
  hasRankingValue,
  isRanked,
} from './standings';

const PODIUM_ORDER = ['silver', 'gold', 'bronze'];

/** Returns the result records that Finish locks. */
export function createResults(standings, pointsScheme) {
  return awardPointsAndMedals(standings, pointsScheme).map(
    ({ id, position, totalMs, bestLapMs, points, medal }) => ({
      entrantId: id,
      position,
      totalMs,
      bestLapMs,
      points,
      medal,
    }),
  );
}

function listProvisionalRows({ status, rankingMethod, pointsScheme }, standings) {
  // Without a ranking value or a manual position, a position is only the roster order.
  const earnsPoints = row =>
    status === 'live' && (hasRankingValue(row, rankingMethod) || row.manualPosition !== null);
  return awardPointsAndMedals(standings, pointsScheme).map(row => ({
    ...row,
    points: earnsPoints(row) ? row.points : null,
    medal: null,
  }));
}

/**
 * Returns the rows of a results table: standings with `points` and `medal`.
 * A finished event yields its locked results. In any other, `medal` is null, and `points` is null
 * unless the event is live and the entrant has a ranking value or a manual position.
 */
export function listResultRows(event, standings) {
  if (event.status !== 'finished') {
    return listProvisionalRows(event, standings);
  }
  const standingsById = keyBy(standings, 'id');
  return event.results.map(({ entrantId, ...result }) => ({
    ...standingsById[entrantId],
    ...result,
  }));
}

/** Returns the rows that have a medal, in the podium's order from left to right. */
export function listPodiumRows(rows) {
  return sortBy(
    rows.filter(row => row.medal),
    row => PODIUM_ORDER.indexOf(row.medal),
  );
}

export function hasRecordedValues(rows) {
  return rows.some(row => row.lapCount > 0 || row.totalScore !== null);
}

export function hasFastestLap(row, { fastestLapMs }) {
  return isRanked(row) && row.bestLapMs !== null && row.bestLapMs === fastestLapMs;
}

/** Returns what the cells and notes of a results table share. */
export function summarizeResults(rows, rankingMethod) {
  const fastestLapMs = findFastestLapMs(rows);
  return {
    rankingMethod,
    leader: rows[0],
    fastestLapMs,
    fastestLapNames: rows.filter(row => hasFastestLap(row, { fastestLapMs })).map(row => row.name),
    isManualOrder: hasManualOrder(rows),
    hasPoints: rows.some(row => row.points !== null),
  };
}
