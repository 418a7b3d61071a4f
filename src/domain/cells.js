import sumBy from 'lodash/sumBy';
import { usesLaps } from './event';
import { countRoundLaps, findEmptyLap, putLapTime } from './lapEdits';
import { MIN_LAP_MS } from './limits';
import { putScore } from './scores';

// A cell is `{ entrantId, round, lap }`. A score event has one cell a round, whose `lap` is null.

function isCompeting(entrant) {
  return entrant.finishStatus === 'classified';
}

function countRoundValues(event, entrant, round) {
  return usesLaps(event)
    ? countRoundLaps(entrant.lapTimes, round)
    : entrant.scores.filter(score => score.round === round).length;
}

/** Returns the entrant's first empty cell from `cell.lap` onward, or null. */
function findEntrantEmptyCell(event, entrant, { round, lap: firstLap }) {
  const lap = usesLaps(event) ? findEmptyLap(entrant.lapTimes, { round, lap: firstLap }) : null;
  const hasEmptyCell = usesLaps(event)
    ? lap <= event.laps
    : countRoundValues(event, entrant, round) === 0;
  return hasEmptyCell && isCompeting(entrant) ? { entrantId: entrant.id, round, lap } : null;
}

/** Returns the first empty cell of `entrants` from `cell.lap` onward, in the order of `direction`. */
function findEmptyCell({ event, entrants }, cell, direction) {
  let firstCell = null;
  for (const entrant of entrants) {
    const emptyCell = findEntrantEmptyCell(event, entrant, cell);
    if (emptyCell && (direction === 'lap' || emptyCell.lap === cell.lap)) {
      return emptyCell;
    }
    if (emptyCell && (!firstCell || emptyCell.lap < firstCell.lap)) {
      firstCell = emptyCell;
    }
  }
  return firstCell;
}

/** `direction` is 'entrant' (down a column) or 'lap' (along a row). DNF, DNS and DSQ are skipped. */
export function findFirstEmptyCell(eventData, round, direction) {
  return findEmptyCell(eventData, { round, lap: usesLaps(eventData.event) ? 1 : null }, direction);
}

/** Returns `entrant` with a placeholder value in `cell`, so that a search passes over it. */
function fillCell(entrant, { round, lap }) {
  return lap === null
    ? { ...entrant, scores: putScore(entrant.scores, round, 0) }
    : { ...entrant, lapTimes: putLapTime(entrant.lapTimes, { round, lap, ms: MIN_LAP_MS }) };
}

/** Returns the empty cell that follows `cell` in its round, wrapping around, or null. */
export function findNextEmptyCell({ event, entrants }, cell, direction) {
  const { round } = cell;
  const rowIndex = entrants.findIndex(entrant => entrant.id === cell.entrantId);
  const filledEntrant = fillCell(entrants[rowIndex], cell);
  const allRows = { event, entrants: entrants.toSpliced(rowIndex, 1, filledEntrant) };
  const laterRows = { event, entrants: entrants.slice(rowIndex + 1) };

  let nextCell;
  if (direction === 'lap' || !usesLaps(event)) {
    nextCell =
      findEntrantEmptyCell(event, filledEntrant, cell) ??
      findFirstEmptyCell(laterRows, round, 'lap');
  } else {
    const cellBelow = findEmptyCell(laterRows, cell, direction);
    nextCell =
      cellBelow?.lap === cell.lap
        ? cellBelow
        : findEmptyCell(allRows, { round, lap: cell.lap + 1 }, direction);
  }
  return nextCell ?? findFirstEmptyCell(allRows, round, direction);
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
