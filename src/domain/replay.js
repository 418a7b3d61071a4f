import memoize from 'lodash/memoize';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { INITIAL_TIMING_FIELDS } from './entrant';
import { calculateStandings, summarizeLapTimes } from './standings';

const EMPTY_LAP_SUMMARY = summarizeLapTimes([]);

/** Returns the distinct values of `field`, "round" or "lap", that have a lap time, ascending. */
function listRecordedNumbers(entrants, field) {
  const numbers = new Set();
  entrants.forEach(({ lapTimes }) => lapTimes.forEach(lapTime => numbers.add(lapTime[field])));
  return [...numbers].sort((first, second) => first - second);
}

/** Returns the total and the best valid lap (Infinity while there is none) after each lap time. */
function calculateRunningTotals(lapTimes) {
  const totalsMs = new Float64Array(lapTimes.length);
  const bestLapsMs = new Float64Array(lapTimes.length);
  let totalMs = 0;
  let bestLapMs = Infinity;
  lapTimes.forEach(({ ms, isInvalid }, index) => {
    totalMs += ms;
    if (ms < bestLapMs && !isInvalid) {
      bestLapMs = ms;
    }
    totalsMs[index] = totalMs;
    bestLapsMs[index] = bestLapMs;
  });
  return { totalsMs, bestLapsMs };
}

/** Returns the summary of the first `lapCount` lap times, in constant time. */
function getRunningSummary({ totalsMs, bestLapsMs }, lapCount) {
  if (lapCount === 0) {
    return EMPTY_LAP_SUMMARY;
  }
  const bestLapMs = bestLapsMs[lapCount - 1];
  return {
    lapCount,
    totalMs: totalsMs[lapCount - 1],
    bestLapMs: bestLapMs === Infinity ? null : bestLapMs,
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
  const runningTotals = entrants.map(entrant => calculateRunningTotals(entrant.lapTimes));

  function getStandings(stepIndex) {
    if (stepIndex === stepNumbers.length - 1) {
      return calculateStandings(entrants, rankingMethod);
    }
    const lastCell = { [stepUnit]: stepNumbers[stepIndex] };
    const stepEntrants = entrants.map((entrant, index) => {
      const lapCount = sortedLastIndexBy(entrant.lapTimes, lastCell, cell => cell[stepUnit]);
      const lapSummary = getRunningSummary(runningTotals[index], lapCount);
      return { ...entrant, ...INITIAL_TIMING_FIELDS, lapSummary };
    });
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
