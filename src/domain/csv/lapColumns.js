import range from 'lodash/range';
import { formatNameList } from '../text';
import { createColumnFinder, hasAnyColumn, IDENTITY_HEADERS, NAME_FIELDS } from './columns';

// Higher than any event's lap count, so that a surplus lap column is reported instead of ignored.
const MAX_LAP_COLUMN = 999;

const NUMBERED_LAP_FIELDS = range(1, MAX_LAP_COLUMN + 1).map(lap => ({ lap, field: `lap${lap}` }));

const LAP_HEADERS = {
  ...IDENTITY_HEADERS,
  round: ['round', 'roundnumber', 'roundno', 'roundnum', 'roundnr', 'rnd'],
  lap: ['lapnumber', 'lapno', 'lapnum', 'lapnr', 'lap'],
  time: [
    'laptime',
    'laptimes',
    'laptm',
    'laptimesec',
    'laptimeseconds',
    'lapduration',
    'duration',
    'time',
    'times',
    'seconds',
  ],
  milliseconds: [
    'laptimems',
    'laptimemilliseconds',
    'timems',
    'timemilliseconds',
    'milliseconds',
    'ms',
  ],
  isInvalid: ['invalid', 'isinvalid', 'invalidlap', 'lapinvalid'],
  isValid: ['valid', 'isvalid', 'validlap', 'lapvalid'],
  invalidLaps: ['invalidlaps'],
};

export function createLapColumnFinder() {
  const numberedHeaders = NUMBERED_LAP_FIELDS.map(({ lap, field }) => [
    field,
    [`lap${lap}time`, `laptime${lap}`, `lap${lap}`, `l${lap}`],
  ]);
  const findColumns = createColumnFinder({
    ...LAP_HEADERS,
    ...Object.fromEntries(numberedHeaders),
  });
  return function findLapColumns(cells) {
    const columns = findColumns(cells);
    // Kart timing sheets head their lap columns 1, 2, 3. In a row without a name header, those are data.
    return hasAnyColumn(columns, NAME_FIELDS) && !('lap' in columns)
      ? findColumns(cells.map(cell => cell.replace(/^\d+$/, 'Lap $&')))
      : columns;
  };
}

/** Returns `[{ lap, columnIndex }]` for the columns Lap 1, Lap 2 and so on. */
export function listNumberedLapColumns(columns) {
  return NUMBERED_LAP_FIELDS.filter(({ field }) => field in columns).map(({ lap, field }) => ({
    lap,
    columnIndex: columns[field],
  }));
}

/** Returns a message that names the required columns absent from `columns`, otherwise null. */
export function findMissingColumnError(columns) {
  const hasNumberedLaps = listNumberedLapColumns(columns).length > 0;
  const missingHeaders = [
    !hasAnyColumn(columns, Object.keys(IDENTITY_HEADERS)) && 'Name',
    !hasNumberedLaps && !hasAnyColumn(columns, ['lap']) && 'Lap',
    !hasNumberedLaps && !hasAnyColumn(columns, ['time', 'milliseconds']) && 'Time',
  ].filter(Boolean);
  if (missingHeaders.length === 0) {
    return null;
  }
  const noun = missingHeaders.length === 1 ? 'column' : 'columns';
  return `Couldn’t find the ${formatNameList(missingHeaders)} ${noun}. The header row needs Name, Lap and Time, or Name, Lap 1, Lap 2 and so on.`;
}
