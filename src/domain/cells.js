import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { usesLaps } from './event';
import { listRoundLaps } from './lapEdits';

// A cell is `{ entrantId, round, lap }`. A score event has one cell a round, whose `lap` is null.

function isCompeting(entrant) {
  return entrant.finishStatus === 'classified';
}

function listRoundValues(event, entrant, round) {
  return usesLaps(event)
    ? listRoundLaps(entrant.lapTimes, round)
    : entrant.scores.filter(score => score.round === round);
}

/** Returns the first lap number from `firstLap` without a time. It can exceed the round's laps. */
function findEmptyLap(roundLaps, firstLap) {
  const hasNoGaps = roundLaps.at(-1)?.lap === roundLaps.length;
  if (hasNoGaps) {
    return Math.max(firstLap, roundLaps.length + 1);
  }
  return roundLaps.reduce((emptyLap, { lap }) => (lap === emptyLap ? lap + 1 : emptyLap), firstLap);
}

function findNextScoreCell({ event, entrants }, startRowIndex, round) {
  const followingEntrants = [
    ...entrants.slice(startRowIndex + 1),
    ...entrants.slice(0, Math.max(startRowIndex, 0)),
  ];
  const entrant = followingEntrants.find(
    candidate => isCompeting(candidate) && listRoundValues(event, candidate, round).length === 0,
  );
  return entrant ? { entrantId: entrant.id, round, lap: null } : null;
}

function findNextLapCell({ event, entrants }, startRowIndex, { round, lap: startLap }, direction) {
  const getOrdinal = (rowIndex, lap) =>
    direction === 'entrant' ? lap * entrants.length + rowIndex : rowIndex * event.laps + lap;
  const startOrdinal = getOrdinal(startRowIndex, startLap);
  const cellCount = entrants.length * event.laps;

  // An entrant's nearest empty cell is their first from lap 1, from `startLap`, or after it.
  const candidates = [];
  entrants.forEach((entrant, rowIndex) => {
    const roundLaps = listRoundLaps(entrant.lapTimes, round);
    for (const firstLap of [1, startLap, startLap + 1]) {
      const lap = findEmptyLap(roundLaps, firstLap);
      const offset = getOrdinal(rowIndex, lap) - startOrdinal;
      if (isCompeting(entrant) && lap <= event.laps && offset !== 0) {
        candidates.push({
          entrantId: entrant.id,
          lap,
          distance: offset > 0 ? offset : offset + cellCount,
        });
      }
    }
  });
  const nearest = minBy(candidates, 'distance');
  return nearest ? { entrantId: nearest.entrantId, round, lap: nearest.lap } : null;
}

/**
 * Returns the empty cell that follows `cell` in its round, wrapping around, or null.
 * `direction` is 'entrant' (down a column) or 'lap' (along a row). DNF, DNS and DSQ are skipped.
 */
export function findNextEmptyCell(eventData, cell, direction) {
  const rowIndex = eventData.entrants.findIndex(entrant => entrant.id === cell.entrantId);
  return usesLaps(eventData.event)
    ? findNextLapCell(eventData, rowIndex, cell, direction)
    : findNextScoreCell(eventData, rowIndex, cell.round);
}

export function findFirstEmptyCell(eventData, round, direction) {
  // An unknown entrant has row index -1, which precedes the first row.
  return findNextEmptyCell(eventData, { entrantId: null, round, lap: 1 }, direction);
}

export function countRecordedCells({ event, entrants }, round) {
  return sumBy(entrants, entrant => listRoundValues(event, entrant, round).length);
}

/**
 * Returns `{ count, firstCell }` of the values that competing entrants lack in the given rounds.
 * Under best lap, laps are attempts, so one time completes a round.
 */
export function summarizeMissingCells({ event, entrants }, { firstRound, lastRound }) {
  const expectedCount = event.rankingMethod === 'totalTime' ? event.laps : 1;
  const competingEntrants = entrants.filter(isCompeting);
  const summary = { count: 0, firstCell: null };
  for (let round = firstRound; round <= lastRound; round += 1) {
    for (const entrant of competingEntrants) {
      const values = listRoundValues(event, entrant, round);
      if (values.length < expectedCount) {
        summary.count += expectedCount - values.length;
        summary.firstCell ??= {
          entrantId: entrant.id,
          round,
          lap: usesLaps(event) ? findEmptyLap(values, 1) : null,
        };
      }
    }
  }
  return summary;
}
