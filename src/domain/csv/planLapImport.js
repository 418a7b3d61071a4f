import sortBy from 'lodash/sortBy';
import { updateEntrants } from '../entrant';
import { isBeforeStart, usesLaps } from '../event';
import { assertLive } from '../eventStatus';
import { assertLapTimeLimit } from '../lapEdits';
import { compareCells } from '../lapTime';
import { findOutliers } from '../outliers';
import { RuleError } from '../RuleError';
import { formatCount } from '../text';
import { createEntrantMatcher } from './matchEntrant';
import { createLapError, describeRepeatedLap } from './parseLapTimesCsv';

function getCellKey({ round, lap }) {
  return `${round}:${lap}`;
}

function findRoundError(event, round) {
  return round > event.rounds
    ? `This event has ${formatCount(event.rounds, 'round')}, so round ${round} doesn’t fit. Edit the event to add rounds.`
    : null;
}

function findLapError(event, row, cell) {
  if (row.lap > event.laps) {
    return `This event has ${formatCount(event.laps, 'lap')} a round, so lap ${row.lap} doesn’t fit. Edit the event to add laps.`;
  }
  return cell?.lineNumber ? describeRepeatedLap(row, cell.lineNumber) : null;
}

function createItem(entrant, { lineNumber, lap, ms, isInvalid }, round, previousLapTime) {
  const lapTime = { round, lap, ms, isInvalid: isInvalid ?? previousLapTime?.isInvalid ?? false };
  let action = 'add';
  if (previousLapTime) {
    const isSame = previousLapTime.ms === ms && previousLapTime.isInvalid === lapTime.isInvalid;
    action = isSame ? 'keep' : 'replace';
  }
  return { lineNumber, entrant, lapTime, previousLapTime, action };
}

function listItems(eventData, sheet, defaultRound) {
  const matchEntrant = createEntrantMatcher(eventData);
  // A cell is a recorded `{ lapTime }` until an item replaces it.
  const cellsByEntrantId = new Map(
    eventData.entrants.map(({ id, lapTimes }) => [
      id,
      new Map(lapTimes.map(lapTime => [getCellKey(lapTime), { lapTime }])),
    ]),
  );
  const items = [];
  const errors = [];
  let skippedLineNumber = null;

  for (const row of sheet.rows) {
    const { lineNumber, lap } = row;
    if (lineNumber === skippedLineNumber) {
      continue;
    }
    const round = sheet.hasRoundColumn ? row.round : defaultRound;
    const match = matchEntrant(row);
    const lineError = match.message ?? findRoundError(eventData.event, round);
    if (lineError) {
      errors.push({ lineNumber, message: lineError });
      skippedLineNumber = lineNumber;
      continue;
    }
    const cells = cellsByEntrantId.get(match.entrant.id);
    const cellKey = getCellKey({ round, lap });
    const cell = cells.get(cellKey);
    const lapError = findLapError(eventData.event, row, cell);
    if (lapError) {
      errors.push(createLapError(row, lapError, sheet.hasNumberedLaps));
    } else {
      const item = createItem(match.entrant, row, round, cell?.lapTime);
      cells.set(cellKey, item);
      items.push(item);
    }
  }
  return { items, errors, cellsByEntrantId };
}

/**
 * Plans the import of a parseLapTimesCsv result. `defaultRound` applies without a Round column.
 *
 * - `items` is `[{ lineNumber, entrant, lapTime, previousLapTime, action }]`, where `action` is
 *   add, replace or keep. `outliers` are the added or replaced items that have an `outlierKind`.
 * - `errors` is everything that will be skipped, and `after` is the event data with the items.
 */
export function planLapImport(eventData, sheet, defaultRound) {
  const { items, errors, cellsByEntrantId } = listItems(eventData, sheet, defaultRound);
  const isChange = ({ action }) => action === 'add' || action === 'replace';
  const after = updateEntrants(eventData, entrant => {
    const cells = [...cellsByEntrantId.get(entrant.id).values()];
    return cells.some(isChange)
      ? { lapTimes: cells.map(cell => cell.lapTime).sort(compareCells) }
      : null;
  });
  const outliers = findOutliers(after.entrants)
    .map(outlier => ({
      ...cellsByEntrantId.get(outlier.entrant.id).get(getCellKey(outlier)),
      outlierKind: outlier.kind,
    }))
    .filter(isChange);
  return {
    items,
    changeCount: items.filter(isChange).length,
    outliers: sortBy(outliers, 'lineNumber'),
    errors: sortBy([...sheet.errors, ...errors], 'lineNumber'),
    after,
  };
}

function assertAcceptsLapTimes(event) {
  if (!usesLaps(event)) {
    throw new RuleError('This event is ranked by score, so it has no lap times');
  }
  if (isBeforeStart(event)) {
    throw new RuleError('Start the event before you import lap times');
  }
  assertLive(event);
}

/** Returns the event data of a planLapImport result, or throws a RuleError. */
export function applyLapImport({ after }) {
  assertAcceptsLapTimes(after.event);
  assertLapTimeLimit(after.entrants);
  return after;
}
