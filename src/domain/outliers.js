import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { listRoundLaps } from './lapEdits';

const FAST_RATIO = 0.5;
const SLOW_RATIO = 1.75;
// With fewer laps in the round than this, an entrant is compared with the whole field.
const MIN_OWN_LAP_COUNT = 3;

function calculateMedianMs(lapTimes) {
  if (lapTimes.length === 0) {
    return null;
  }
  const sortedMs = new Int32Array(lapTimes.map(lapTime => lapTime.ms)).sort();
  const middleIndex = (sortedMs.length - 1) / 2;
  return (sortedMs[Math.floor(middleIndex)] + sortedMs[Math.ceil(middleIndex)]) / 2;
}

function listFieldLaps(entrants, round) {
  return [].concat(...entrants.map(entrant => listRoundLaps(entrant.lapTimes, round)));
}

/** Returns 'fast' or 'slow' when `ms` is implausibly far from `medianMs`, otherwise null. */
export function getOutlierKind(ms, medianMs) {
  if (medianMs === null) {
    return null;
  }
  if (ms < medianMs * FAST_RATIO) {
    return 'fast';
  }
  return ms > medianMs * SLOW_RATIO ? 'slow' : null;
}

/** Returns the median that a new time for `cell` is compared with, ignoring the time it replaces. */
export function getReferenceMedianMs(entrants, { entrantId, round, lap }) {
  const { lapTimes } = entrants.find(entrant => entrant.id === entrantId);
  const ownLaps = listRoundLaps(lapTimes, round).filter(lapTime => lapTime.lap !== lap);
  if (ownLaps.length >= MIN_OWN_LAP_COUNT) {
    return calculateMedianMs(ownLaps);
  }
  const otherEntrants = entrants.filter(entrant => entrant.id !== entrantId);
  return calculateMedianMs(ownLaps.concat(listFieldLaps(otherEntrants, round)));
}

/** True when no lap is an outlier against any other, which saves sorting for their median. */
function hasSteadyPace(lapTimes) {
  const lapsMs = lapTimes.map(lapTime => lapTime.ms);
  const [minMs, maxMs] = [Math.min(...lapsMs), Math.max(...lapsMs)];
  return getOutlierKind(minMs, maxMs) === null && getOutlierKind(maxMs, minMs) === null;
}

/** Returns every flagged lap as `{ entrant, round, lap, ms, kind }`. */
export function findOutliers(entrants) {
  const getFieldMedianMs = memoize(round => calculateMedianMs(listFieldLaps(entrants, round)));

  function findRoundOutliers(entrant, round) {
    const ownLaps = listRoundLaps(entrant.lapTimes, round);
    const usesOwnMedian = ownLaps.length >= MIN_OWN_LAP_COUNT;
    if (usesOwnMedian && hasSteadyPace(ownLaps)) {
      return [];
    }
    const medianMs = usesOwnMedian ? calculateMedianMs(ownLaps) : getFieldMedianMs(round);
    return ownLaps
      .filter(({ ms }) => getOutlierKind(ms, medianMs) !== null)
      .map(({ lap, ms }) => ({ entrant, round, lap, ms, kind: getOutlierKind(ms, medianMs) }));
  }

  return entrants.flatMap(entrant => {
    const lastRound = entrant.lapTimes.at(-1)?.round ?? 0;
    return range(1, lastRound + 1).flatMap(round => findRoundOutliers(entrant, round));
  });
}
