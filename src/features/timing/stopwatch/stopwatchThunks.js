import { stopClocks } from '../../../domain/entrant';
import { applyStopwatchTap, findLastLap, startIdleClocks } from '../../../domain/stopwatch';
import { createTimingThunk } from '../createTimingThunk';
import { describeSavedLap } from '../describeSavedLap';

// The caller reads `instant` at the touch, because a thunk can wait behind other writes.

/** Takes `{ eventId, instant }`. */
export const startAllClocks = createTimingThunk(startIdleClocks, () => ({
  message: 'Clock started',
  undoDescription: 'starting the clock',
}));

/** Takes `{ eventId, entrantId, round, instant }`. */
export const recordStopwatchTap = createTimingThunk(
  applyStopwatchTap,
  ({ round, instant }, standing, entrants) => {
    const { name, clockStartedAt } = standing;
    return clockStartedAt === instant
      ? { message: `Clock started for ${name}`, undoDescription: `the start for ${name}` }
      : describeSavedLap(findLastLap(standing, round), standing, entrants);
  },
);

export const stopAllClocks = createTimingThunk(stopClocks, () => ({
  message: 'Clock stopped',
  undoDescription: 'stopping the clock',
}));
