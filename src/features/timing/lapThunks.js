import { getEntrant, STOPPED_CLOCK, updateEntrant } from '../../domain/entrant';
import {
  assertLapTimeLimit,
  findLapTime,
  getLapTime,
  mergeWithNextLap,
  putLapTime,
  removeLapTime,
  splitLap,
} from '../../domain/lapEdits';
import { createTimingThunk } from './createTimingThunk';
import { describeSavedLap } from './describeSavedLap';

// Every payload here has the cell: `{ eventId, entrantId, round, lap }`.

function updateLapTimes(eventData, entrantId, update) {
  const lapTimes = update(getEntrant(eventData, entrantId).lapTimes);
  const updatedData = updateEntrant(eventData, entrantId, { lapTimes });
  assertLapTimeLimit(updatedData.entrants);
  return updatedData;
}

/** Saves `ms`, keeping the cell's invalid mark. */
export const saveLapTime = createTimingThunk(
  (eventData, { entrantId, round, lap, ms }) =>
    updateLapTimes(eventData, entrantId, lapTimes => {
      const isInvalid = findLapTime(lapTimes, { round, lap })?.isInvalid ?? false;
      return putLapTime(lapTimes, { round, lap, ms, isInvalid });
    }),
  describeSavedLap,
);

export const clearLapTime = createTimingThunk(
  (eventData, cell) => {
    const { event } = eventData;
    const lapTimes = removeLapTime(getEntrant(eventData, cell.entrantId).lapTimes, cell);
    // A full round keeps its last instant, from which the emptied lap must not start running.
    const isFinalLap = cell.round === event.currentRound && cell.lap === event.laps;
    return updateEntrant(eventData, cell.entrantId, { lapTimes, ...(isFinalLap && STOPPED_CLOCK) });
  },
  ({ lap }, { name, position }) => ({
    message: `Cleared lap ${lap} · ${name} is P${position}`,
    undoDescription: `clearing lap ${lap} for ${name}`,
  }),
);

export const setLapValidity = createTimingThunk(
  (eventData, { isInvalid, ...cell }) =>
    updateLapTimes(eventData, cell.entrantId, lapTimes =>
      putLapTime(lapTimes, { ...getLapTime(lapTimes, cell), isInvalid }),
    ),
  ({ lap, isInvalid }, { name, position }) => {
    const validity = isInvalid ? 'invalid' : 'valid';
    return {
      message: `Lap ${lap} marked ${validity} · ${name} is P${position}`,
      undoDescription: `marking lap ${lap} ${validity} for ${name}`,
    };
  },
);

export const splitLapTime = createTimingThunk(
  (eventData, cell) =>
    updateLapTimes(eventData, cell.entrantId, lapTimes =>
      splitLap(lapTimes, cell, eventData.event.laps),
    ),
  ({ lap }, { name, position }) => ({
    message: `Split lap ${lap} in two · ${name} is P${position}`,
    undoDescription: `splitting lap ${lap} for ${name}`,
  }),
);

export const mergeLapTimes = createTimingThunk(
  (eventData, cell) =>
    updateLapTimes(eventData, cell.entrantId, lapTimes => mergeWithNextLap(lapTimes, cell)),
  ({ lap }, { name, position }) => ({
    message: `Merged laps ${lap} and ${lap + 1} · ${name} is P${position}`,
    undoDescription: `merging laps ${lap} and ${lap + 1} for ${name}`,
  }),
);
