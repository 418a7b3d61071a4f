import memoize from 'lodash/memoize';
import { INITIAL_TIMING_FIELDS } from './entrant';
import { calculateStandings } from './standings';

// The loops over lap times are indexed, which is several times faster on an engine without a JIT.

/** Returns the distinct values of `field`, "round" or "lap", that have a lap time, ascending. */
function listRecordedNumbers(entrants, field) {
  const isRecordedByNumber = [];
  for (const { lapTimes } of entrants) {
    for (let index = 0; index < lapTimes.length; index += 1) {
      isRecordedByNumber[lapTimes[index][field]] = true;
    }
  }
  return Object.keys(isRecordedByNumber).map(Number);
}

/** Returns one entrant's lap count, total and best valid lap after each step, in one pass. */
function calculateRunningTotals(lapTimes, stepUnit, stepNumbers) {
  const lapCounts = new Uint16Array(stepNumbers.length);
  const totalsMs = new Float64Array(stepNumbers.length);
  const bestLapsMs = new Float64Array(stepNumbers.length);
  let lapCount = 0;
  let totalMs = 0;
  let bestLapMs = Infinity;
  for (let stepIndex = 0; stepIndex < stepNumbers.length; stepIndex += 1) {
    while (lapCount < lapTimes.length && lapTimes[lapCount][stepUnit] <= stepNumbers[stepIndex]) {
      const { ms, isInvalid } = lapTimes[lapCount];
      lapCount += 1;
      totalMs += ms;
      if (ms < bestLapMs && !isInvalid) {
        bestLapMs = ms;
      }
    }
    lapCounts[stepIndex] = lapCount;
    totalsMs[stepIndex] = totalMs;
    bestLapsMs[stepIndex] = bestLapMs;
  }
  return { lapCounts, totalsMs, bestLapsMs };
}

/** Returns what summarizeLapTimes would for the lap times up to `stepIndex`, in constant time. */
function getStepSummary({ lapCounts, totalsMs, bestLapsMs }, stepIndex) {
  return {
    lapCount: lapCounts[stepIndex],
    totalMs: lapCounts[stepIndex] === 0 ? null : totalsMs[stepIndex],
    bestLapMs: bestLapsMs[stepIndex] === Infinity ? null : bestLapsMs[stepIndex],
  };
}

/**
 * Returns the replay of an event's `entrants`, or null when no lap time is recorded.
 *
 * - `stepUnit` is "lap" when one round holds every lap time, otherwise "round".
 * - `stepNumbers` holds the lap or round number of each step.
 * - `getStandings(stepIndex)` calculates one step. Statuses, penalties, tie-breaks and a manual
 *   order apply only in the last, which therefore equals the event's standings.
 * - `getOrder(stepIndex)` returns the entrant ids of that step in order, memoized.
 */
export function createReplay(entrants, rankingMethod) {
  const roundNumbers = listRecordedNumbers(entrants, 'round');
  if (roundNumbers.length === 0) {
    return null;
  }
  const stepUnit = roundNumbers.length === 1 ? 'lap' : 'round';
  const stepNumbers = stepUnit === 'lap' ? listRecordedNumbers(entrants, 'lap') : roundNumbers;
  const runningTotals = entrants.map(entrant =>
    calculateRunningTotals(entrant.lapTimes, stepUnit, stepNumbers),
  );
  const initialEntrants = entrants.map(entrant => ({ ...entrant, ...INITIAL_TIMING_FIELDS }));

  function getStandings(stepIndex) {
    if (stepIndex === stepNumbers.length - 1) {
      return calculateStandings(entrants, rankingMethod);
    }
    const stepEntrants = initialEntrants.map((entrant, index) => ({
      ...entrant,
      lapSummary: getStepSummary(runningTotals[index], stepIndex),
    }));
    return calculateStandings(stepEntrants, rankingMethod);
  }

  const getOrder = memoize(stepIndex => getStandings(stepIndex).map(standing => standing.id));
  return { stepUnit, stepNumbers, getStandings, getOrder };
}

/** Returns the standings of a step, each with `positionsGained` since the step before. */
export function listReplayRows(replay, stepIndex) {
  const previousOrder = replay.getOrder(Math.max(stepIndex - 1, 0));
  const previousPositions = new Map(previousOrder.map((id, index) => [id, index + 1]));
  return replay.getStandings(stepIndex).map(standing => ({
    ...standing,
    positionsGained: previousPositions.get(standing.id) - standing.position,
  }));
}
