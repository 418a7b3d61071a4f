import isMatch from 'lodash/isMatch';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import { usesLaps } from './event';
import { countRoundLaps, findEmptyLap, findLapTime } from './lapEdits';
import { findScore } from './scores';

// A cell is `{ entrantId, round, lap }`. A score event has one cell a round, whose `lap` is null.
// A `direction` is 'entrant' (down a column) or 'lap' (along a row). Searches skip DNF, DNS and DSQ.

function isCompeting(entrant) {
  return entrant.finishStatus === 'classified';
}

function countRoundValues(event, entrant, round) {
  return usesLaps(event)
    ? countRoundLaps(entrant.lapTimes, round)
    : entrant.scores.filter(score => score.round === round).length;
}

export function isCellFilled(entrant, cell) {
  return cell.lap === null
    ? findScore(entrant.scores, cell.round) !== null
    : findLapTime(entrant.lapTimes, cell) !== undefined;
}

/** Returns the first empty cell in one column, or null. */
function searchColumn(entrants, { round, lap }) {
  const entrant = entrants.find(
    candidate => isCompeting(candidate) && !isCellFilled(candidate, { round, lap }),
  );
  return entrant ? { entrantId: entrant.id, round, lap } : null;
}

/** Returns the first empty cell in one row from `start.lap` onward, or null. */
function searchRow(event, entrant, start) {
  const lap = findEmptyLap(entrant.lapTimes, start);
  return isCompeting(entrant) && lap <= event.laps
    ? { entrantId: entrant.id, round: start.round, lap }
    : null;
}

/** Returns the first empty cell, column by column from `start.lap` onward, or null. */
function searchColumns(event, entrants, start) {
  const cells = entrants.map(entrant => searchRow(event, entrant, start));
  return minBy(cells.filter(Boolean), 'lap') ?? null;
}

/** Returns the first empty cell of `round`, row by row, or null. */
function searchRows(event, entrants, round) {
  for (const entrant of entrants) {
    const cell = searchRow(event, entrant, { round, lap: 1 });
    if (cell) {
      return cell;
    }
  }
  return null;
}

export function findFirstEmptyCell({ event, entrants }, round, direction) {
  if (!usesLaps(event)) {
    return searchColumn(entrants, { round, lap: null });
  }
  return direction === 'lap'
    ? searchRows(event, entrants, round)
    : searchColumns(event, entrants, { round, lap: 1 });
}

function findLaterEmptyCell({ event, entrants }, cell, direction) {
  const rowIndex = entrants.findIndex(entrant => entrant.id === cell.entrantId);
  const laterEntrants = entrants.slice(rowIndex + 1);
  if (!usesLaps(event)) {
    return searchColumn(laterEntrants, cell);
  }
  const nextLap = { round: cell.round, lap: cell.lap + 1 };
  return direction === 'lap'
    ? (searchRow(event, entrants[rowIndex], nextLap) ??
        searchRows(event, laterEntrants, cell.round))
    : (searchColumn(laterEntrants, cell) ?? searchColumns(event, entrants, nextLap));
}

/** Returns the empty cell that follows `cell` in its round, wrapping around, or null. */
export function findNextEmptyCell(eventData, cell, direction) {
  const nextCell =
    findLaterEmptyCell(eventData, cell, direction) ??
    findFirstEmptyCell(eventData, cell.round, direction);
  return isMatch(nextCell, cell) ? null : nextCell;
}

/** findNextEmptyCell, except that under best lap an entrant with one time in the round lacks none. */
export function findNextMissingCell({ event, entrants }, cell, direction) {
  if (event.rankingMethod !== 'bestLap') {
    return findNextEmptyCell({ event, entrants }, cell, direction);
  }
  const untimedEntrants = entrants.filter(
    ({ id, lapTimes }) => id !== cell.entrantId && countRoundLaps(lapTimes, cell.round) === 0,
  );
  return searchColumn(untimedEntrants, { round: cell.round, lap: 1 });
}

export function countRecordedCells({ event, entrants }, round) {
  return sumBy(entrants, entrant => countRoundValues(event, entrant, round));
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
      const valueCount = countRoundValues(event, entrant, round);
      if (valueCount < expectedCount) {
        summary.count += expectedCount - valueCount;
        summary.firstCell ??= {
          entrantId: entrant.id,
          round,
          lap: usesLaps(event) ? findEmptyLap(entrant.lapTimes, { round, lap: 1 }) : null,
        };
      }
    }
  }
  return summary;
}
