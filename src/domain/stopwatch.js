import min from 'lodash/min';
import { getEntrant, updateEntrant, updateEntrants } from './entrant';
import { assertLapTimeLimit, findLapTime, listRoundLaps, putLapTime } from './lapEdits';
import { formatLapTime, MS_PER_SECOND } from './lapTime';
import { MAX_LAP_MS } from './limits';
import { RuleError } from './RuleError';
import { FINISH_STATUSES } from './standingLabels';

// An `instant` is wall-clock epoch milliseconds, which stay valid across a restart of the app.

const REPEAT_TAP_INTERVAL_MS = MS_PER_SECOND;

/**
 * Returns 'excluded' (DNF, DNS or DSQ), 'full', 'running' or 'idle' for the current round.
 * A full entrant keeps `lapStartedAt`, so a merge that frees the last cell resumes their lap.
 */
export function getClockState(entrant, event) {
  if (entrant.finishStatus !== 'classified') {
    return 'excluded';
  }
  if (findLapTime(entrant.lapTimes, { round: event.currentRound, lap: event.laps })) {
    return 'full';
  }
  return entrant.lapStartedAt === null ? 'idle' : 'running';
}

function filterByClockState({ event, entrants }, clockState) {
  return entrants.filter(entrant => getClockState(entrant, event) === clockState);
}

export function countRunningLaps(eventData) {
  return filterByClockState(eventData, 'running').length;
}

/** Counts the entrants by clock state. `startedAt` is the earliest running start, or null. */
export function summarizeClocks(eventData) {
  const runningEntrants = filterByClockState(eventData, 'running');
  return {
    idleCount: filterByClockState(eventData, 'idle').length,
    runningCount: runningEntrants.length,
    fullCount: filterByClockState(eventData, 'full').length,
    startedAt: min(runningEntrants.map(entrant => entrant.clockStartedAt)) ?? null,
  };
}

export function findLastLap(entrant, round) {
  return listRoundLaps(entrant.lapTimes, round).at(-1);
}

export function isRepeatTap({ lapStartedAt }, instant) {
  // The difference is negative when a tile was touched just before "Start all" and released after.
  return lapStartedAt !== null && Math.abs(instant - lapStartedAt) < REPEAT_TAP_INTERVAL_MS;
}

function createStartedClock(instant) {
  return { clockStartedAt: instant, lapStartedAt: instant };
}

export function startIdleClocks(eventData, { instant }) {
  const idleEntrants = new Set(filterByClockState(eventData, 'idle'));
  if (idleEntrants.size === 0) {
    throw new RuleError('Nobody is waiting to start');
  }
  return updateEntrants(eventData, entrant =>
    idleEntrants.has(entrant) ? createStartedClock(instant) : null,
  );
}

function recordRunningLap(eventData, entrant, { round, instant }) {
  const ms = instant - entrant.lapStartedAt;
  if (ms < 0 || ms > MAX_LAP_MS) {
    const reason =
      ms < 0
        ? 'The phone’s clock was set back during this lap'
        : `A lap can’t be longer than ${formatLapTime(MAX_LAP_MS)}`;
    throw new RuleError(`${reason}. Stop the clock and start again.`);
  }
  const lap = (findLastLap(entrant, round)?.lap ?? 0) + 1;
  const updatedData = updateEntrant(eventData, entrant.id, {
    lapTimes: putLapTime(entrant.lapTimes, { round, lap, ms, isInvalid: false }),
    lapStartedAt: instant,
  });
  assertLapTimeLimit(updatedData.entrants);
  return updatedData;
}

/** Starts an idle entrant's lap, or records a running entrant's lap and starts their next one. */
export function applyStopwatchTap(eventData, { entrantId, round, instant }) {
  const entrant = getEntrant(eventData, entrantId);
  if (round !== eventData.event.currentRound) {
    throw new RuleError(`Round ${round} is over`);
  }
  if (isRepeatTap(entrant, instant)) {
    throw new RuleError(`Double tap ignored for ${entrant.name}`);
  }
  switch (getClockState(entrant, eventData.event)) {
    case 'idle':
      return updateEntrant(eventData, entrantId, createStartedClock(instant));
    case 'running':
      return recordRunningLap(eventData, entrant, { round, instant });
    case 'full':
      throw new RuleError(`${entrant.name} has finished round ${round}`);
    default:
      throw new RuleError(
        `${entrant.name} is marked ${FINISH_STATUSES[entrant.finishStatus].code}`,
      );
  }
}
