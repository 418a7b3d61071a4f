import { summarizeMissingCells } from './cells';
import { getEntrant } from './entrant';
import { findRecordedTies, hasAnyRankingValue } from './ordering';
import { findOutliers } from './outliers';
import { awardPointsAndMedals, hasRankingValue, isRanked, rankEntrants } from './standings';
import { countRunningLaps } from './stopwatch';

/** Returns the ranked entrants with nothing recorded, unless the organizer has kept their order. */
function findUnrecorded(standings, rankingMethod) {
  const group = standings.filter(
    standing => isRanked(standing) && !hasRankingValue(standing, rankingMethod),
  );
  return group.some(standing => standing.tieBreakIndex === null) ? group : [];
}

/** Values can be typed or imported for a round that "Next round" has not reached. */
function findLastPlayedRound({ event, entrants }) {
  const lastRounds = entrants.map(
    ({ lapTimes, scores }) => (lapTimes.at(-1) ?? scores.at(-1))?.round ?? 1,
  );
  return Math.max(event.currentRound, ...lastRounds);
}

/** Returns `{ count, firstCell, entrant }`, or null. Entrants in `unrecorded` are not counted. */
function findMissingCells({ event, entrants }, lastRound, unrecorded) {
  const unrecordedIds = new Set(unrecorded.map(standing => standing.id));
  const recordedData = { event, entrants: entrants.filter(({ id }) => !unrecordedIds.has(id)) };
  const { count, firstCell } = summarizeMissingCells(recordedData, { firstRound: 1, lastRound });
  return count === 0
    ? null
    : { count, firstCell, entrant: getEntrant(recordedData, firstCell.entrantId) };
}

/** Returns the first entrant whom a manual order ranks above their values, or null. */
function findOrderConflict(standings, rankingMethod) {
  // The sort is stable, so entrants with equal values keep their positions.
  const rankedEntrants = rankEntrants(standings, rankingMethod);
  const standing = standings.find(
    (candidate, index) => isRanked(candidate) && candidate.id !== rankedEntrants[index].id,
  );
  if (!standing) {
    return null;
  }
  const { position } = rankedEntrants.find(({ id }) => id === standing.id);
  return { standing, automaticPosition: position };
}

/** Returns the podium that Finish would award, and everything to check first. */
export function createFinishReview(eventData, standings) {
  const { rankingMethod, pointsScheme, rounds } = eventData.event;
  const ties = findRecordedTies(standings, rankingMethod);
  const unrecorded = findUnrecorded(standings, rankingMethod);
  // An event that is only ordered by hand has no cells or rounds to complete.
  const hasRecordedValues = hasAnyRankingValue(standings, rankingMethod);
  const lastRound = findLastPlayedRound(eventData);
  return {
    podium: awardPointsAndMedals(standings, pointsScheme).filter(({ medal }) => medal !== null),
    isBlocked: standings.some(standing => standing.isTied),
    hasRecordedValues,
    ties,
    unrecorded,
    missingCells: hasRecordedValues ? findMissingCells(eventData, lastRound, unrecorded) : null,
    outliers: findOutliers(standings.filter(isRanked)),
    orderConflict: findOrderConflict(standings, rankingMethod),
    runningLapCount: countRunningLaps(eventData),
    unplayedRoundCount: hasRecordedValues ? rounds - lastRound : 0,
  };
}
