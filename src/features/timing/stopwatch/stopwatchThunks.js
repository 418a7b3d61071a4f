import { stopClocks } from '../../../domain/entrant';
import { formatDuration } from '../../../domain/lapTime';
import { applyStopwatchTap, findLastLap, startIdleClocks } from '../../../domain/stopwatch';
import { createTimingThunk } from '../createTimingThunk';

// The caller reads `instant` at the touch, because a thunk can wait behind other writes.

/** Takes `{ eventId, instant }`. */
export const startAllClocks = createTimingThunk(startIdleClocks, () => ({
  message: 'Clock started',
  undoDescription: 'starting the clock',
}));

/** Takes `{ eventId, entrantId, round, instant }`. */
export const recordStopwatchTap = createTimingThunk(
  applyStopwatchTap,
  ({ round, instant }, standing) => {
    const { name, position } = standing;
    if (standing.clockStartedAt === instant) {
      return { message: `Clock started for ${name}`, undoDescription: `the start for ${name}` };
    }
    const { lap, ms } = findLastLap(standing, round);
    return {
      message: `Saved ${formatDuration(ms)} · ${name} is P${position}`,
      undoDescription: `${formatDuration(ms)} for ${name}, lap ${lap}`,
    };
  },
);

export const stopAllClocks = createTimingThunk(stopClocks, () => ({
  message: 'Clock stopped',
  undoDescription: 'stopping the clock',
}));
