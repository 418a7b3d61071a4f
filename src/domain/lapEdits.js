// V8's own Array#slice takes a slow path on the frozen arrays of the store.
import slice from 'lodash/slice';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sumBy from 'lodash/sumBy';
import { formatLapTime, isValidLapMs } from './lapTime';
import { MAX_LAP_MS, MAX_LAP_TIMES_PER_EVENT, MAX_LAPS, MIN_LAP_MS } from './limits';
import { RuleError } from './RuleError';
import { formatInteger } from './text';

// These functions take one entrant's chronological `lapTimes` and a `{ round, lap }` cell.

function getCellOrdinal({ round, lap }) {
  return round * MAX_LAPS + lap;
}

/** Returns the index at which `cell` is stored, or would be inserted. */
function findCellIndex(lapTimes, cell) {
  return sortedIndexBy(lapTimes, cell, getCellOrdinal);
}

export function findLapTime(lapTimes, cell) {
  const lapTime = lapTimes[findCellIndex(lapTimes, cell)];
  return lapTime?.round === cell.round && lapTime.lap === cell.lap ? lapTime : undefined;
}

export function getLapTime(lapTimes, cell) {
  const lapTime = findLapTime(lapTimes, cell);
  if (!lapTime) {
    throw new RuleError(`Lap ${cell.lap} has no time yet`);
  }
  return lapTime;
}

function findRoundStartIndex(lapTimes, round) {
  return findCellIndex(lapTimes, { round, lap: 1 });
}

export function listRoundLaps(lapTimes, round) {
  return slice(
    lapTimes,
    findRoundStartIndex(lapTimes, round),
    findRoundStartIndex(lapTimes, round + 1),
  );
}

export function countRoundLaps(lapTimes, round) {
  return findRoundStartIndex(lapTimes, round + 1) - findRoundStartIndex(lapTimes, round);
}

/** Returns the first lap number from `cell` onward that has no time. It can exceed the round's laps. */
export function findEmptyLap(lapTimes, cell) {
  // A binary search for the end of the run of consecutive laps that starts at `cell`.
  const startIndex = findCellIndex(lapTimes, cell);
  let lowIndex = startIndex;
  let highIndex = lapTimes.length;
  while (lowIndex < highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    const { round, lap } = lapTimes[index];
    if (round === cell.round && lap - cell.lap === index - startIndex) {
      lowIndex = index + 1;
    } else {
      highIndex = index;
    }
  }
  return cell.lap + lowIndex - startIndex;
}

/** Inserts `lapTime`, or replaces the time in its cell. */
export function putLapTime(lapTimes, lapTime) {
  if (!isValidLapMs(lapTime.ms)) {
    throw new RuleError(
      `A lap must be between ${formatLapTime(MIN_LAP_MS)} and ${formatLapTime(MAX_LAP_MS)}`,
    );
  }
  const deleteCount = findLapTime(lapTimes, lapTime) ? 1 : 0;
  return lapTimes.toSpliced(findCellIndex(lapTimes, lapTime), deleteCount, lapTime);
}

export function removeLapTime(lapTimes, cell) {
  const removedLapTime = getLapTime(lapTimes, cell);
  return lapTimes.filter(lapTime => lapTime !== removedLapTime);
}

/** Adds `offset` to the lap numbers that follow `cell` in its round, up to `lastLap`. */
function shiftLaterLaps(lapTimes, cell, offset, lastLap = MAX_LAPS) {
  return lapTimes.map(lapTime =>
    lapTime.round === cell.round && lapTime.lap > cell.lap && lapTime.lap <= lastLap
      ? { ...lapTime, lap: lapTime.lap + offset }
      : lapTime,
  );
}

/** Halves a lap that spans two, shifting later laps right into the round's next empty cell. */
export function splitLap(lapTimes, cell, lapsPerRound) {
  const lapTime = getLapTime(lapTimes, cell);
  const emptyLap = findEmptyLap(lapTimes, cell);
  if (emptyLap > lapsPerRound) {
    throw new RuleError(`Round ${cell.round} has no empty lap after this one. Clear one first.`);
  }
  const secondMs = Math.floor(lapTime.ms / 2);
  const halves = [
    { ...lapTime, ms: lapTime.ms - secondMs },
    { ...lapTime, lap: cell.lap + 1, ms: secondMs },
  ];
  return halves.reduce(putLapTime, shiftLaterLaps(lapTimes, cell, 1, emptyLap));
}

/** Adds the next lap to this one, shifting later laps left. */
export function mergeWithNextLap(lapTimes, cell) {
  const lapTime = getLapTime(lapTimes, cell);
  const nextLapTime = findLapTime(lapTimes, { round: cell.round, lap: cell.lap + 1 });
  if (!nextLapTime) {
    throw new RuleError('There is no next lap to merge with');
  }
  const remainingLapTimes = shiftLaterLaps(removeLapTime(lapTimes, nextLapTime), cell, -1);
  return putLapTime(remainingLapTimes, {
    ...lapTime,
    ms: lapTime.ms + nextLapTime.ms,
    isInvalid: lapTime.isInvalid || nextLapTime.isInvalid,
  });
}

export function assertLapTimeLimit(entrants) {
  if (sumBy(entrants, entrant => entrant.lapTimes.length) > MAX_LAP_TIMES_PER_EVENT) {
    throw new RuleError(
      `An event can hold at most ${formatInteger(MAX_LAP_TIMES_PER_EVENT)} lap times`,
    );
  }
}
