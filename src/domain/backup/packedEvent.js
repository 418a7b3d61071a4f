import omit from 'lodash/omit';
import { STOPPED_CLOCK } from '../entrant';

// A packed event is event data as a backup stores it. docs/backup-format.md describes the encoding.

export const EMPTY_LAP_CELL = 0;

function packLapTimes(lapTimes) {
  const rounds = [];
  for (const { round, lap, ms, isInvalid } of lapTimes) {
    while (rounds.length < round) {
      rounds.push([]);
    }
    const cells = rounds[round - 1];
    while (cells.length < lap - 1) {
      cells.push(EMPTY_LAP_CELL);
    }
    cells.push(isInvalid ? -ms : ms);
  }
  return rounds;
}

export function unpackLapTimes(rounds) {
  const lapTimes = [];
  rounds.forEach((cells, roundIndex) => {
    cells.forEach((cell, lapIndex) => {
      if (cell !== EMPTY_LAP_CELL) {
        const ms = Math.abs(cell);
        lapTimes.push({ round: roundIndex + 1, lap: lapIndex + 1, ms, isInvalid: cell < 0 });
      }
    });
  });
  return lapTimes;
}

function packScores(scores) {
  const cells = Array(scores.at(-1)?.round ?? 0).fill(null);
  for (const { round, score } of scores) {
    cells[round - 1] = score;
  }
  return cells;
}

function unpackScores(cells) {
  return cells
    .map((score, index) => ({ round: index + 1, score }))
    .filter(({ score }) => score !== null);
}

/** `lapTimesByEntrantId` is the result of repository.listLapTimes. Stopwatch instants are dropped. */
export function packEvent({ event, entrants }, lapTimesByEntrantId) {
  return {
    ...event,
    entrants: entrants.map(entrant => ({
      ...omit(entrant, Object.keys(STOPPED_CLOCK)),
      lapTimes: packLapTimes(lapTimesByEntrantId[entrant.id] ?? []),
      scores: packScores(entrant.scores),
    })),
  };
}

/** Returns event data. With `skipLapTimes`, each `lapTimes` is null, as it is after start-up. */
export function unpackEvent({ entrants, ...event }, { skipLapTimes = false } = {}) {
  return {
    event,
    entrants: entrants.map(entrant => ({
      ...entrant,
      ...STOPPED_CLOCK,
      lapTimes: skipLapTimes ? null : unpackLapTimes(entrant.lapTimes),
      scores: unpackScores(entrant.scores),
    })),
  };
}
