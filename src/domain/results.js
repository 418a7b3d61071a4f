import keyBy from 'lodash/keyBy';
import { awardPointsAndMedals } from './standings';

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

/**
 * Returns the rows of a results table: standings with `points` and `medal`.
 * A finished event yields its locked results; any other yields provisional points and no medals.
 */
export function listResultRows(event, standings) {
  if (event.status !== 'finished') {
    return awardPointsAndMedals(standings, event.pointsScheme).map(row => ({
      ...row,
      medal: null,
    }));
  }
  const standingsById = keyBy(standings, 'id');
  return event.results.map(({ entrantId, ...result }) => ({
    ...standingsById[entrantId],
    ...result,
  }));
}
