import { parseSheetMilliseconds, parseSheetTime } from './parseSheetTime';
import { quoteValue, readText } from './readSheet';

// A lap cell is `{ lap, ms, isInvalid }`, or `{ message }` if it cannot be read.
// `isInvalid` is null when the sheet does not say.

// "2", "2.0", "R2" or "Lap 2".
const ORDINAL_PATTERN = /^(?:round|lap|[rl#])? ?0*([1-9]\d*)(?:[.,]0{1,2})?$/i;
const NO_TIME_PATTERN = /^(?:[-–—]*|n\/?a)$/i;
const YES_PATTERN = /^(?:yes|y|true|1|x)$/i;
const NO_PATTERN = /^(?:no|n|false|0)$/i;

/** Returns the round or lap number in `text`, or null. */
export function parseOrdinal(text) {
  const match = ORDINAL_PATTERN.exec(text);
  return match && Number(match[1]);
}

export function describeOrdinalError(text, noun) {
  const cause = text ? `${quoteValue(text)} isn’t a ${noun} number` : `The ${noun} is missing`;
  return `${cause}. Write a whole number from 1 up.`;
}

/** True if a time without a fraction may continue in the next cell, as in `Zoë,1:07,5`. */
function mayHaveSplitFraction({ cells }, columnIndex, { delimiter, header }) {
  const nextIndex = columnIndex + 1;
  const isFollowedByDigits =
    delimiter === ',' &&
    /^[\d:]+$/.test(cells[columnIndex]) &&
    /^\d+$/.test(cells[nextIndex] ?? '') &&
    nextIndex !== header.columns.lap &&
    nextIndex !== header.columns.round;
  const fitsHeader = cells.length === header.cells.length && header.cells[nextIndex] !== '';
  return isFollowedByDigits && (cells[columnIndex].includes(':') || !fitsHeader);
}

/** Returns a message if one of the times in `columnIndexes` may hold an unquoted decimal comma. */
export function findDecimalCommaError(row, columnIndexes, sheet) {
  const splitIndex = columnIndexes.find(index => mayHaveSplitFraction(row, index, sheet));
  if (splitIndex === undefined) {
    return null;
  }
  const [whole, fraction] = row.cells.slice(splitIndex);
  return `“${whole},${fraction}” could be one time or two values. Write the time with a point: ${whole}.${fraction} or ${whole}.0.`;
}

function readValidity(row, columns) {
  const hasInvalidColumn = 'isInvalid' in columns;
  const text = readText(row, columns.isInvalid ?? columns.isValid);
  if (text === '') {
    return { isInvalid: hasInvalidColumn ? false : null };
  }
  if (YES_PATTERN.test(text)) {
    return { isInvalid: hasInvalidColumn };
  }
  return NO_PATTERN.test(text)
    ? { isInvalid: !hasInvalidColumn }
    : { message: `${quoteValue(text)} doesn’t say whether the lap is valid. Write yes or no.` };
}

/** Reads the lap cell of a row with Lap and Time columns. */
export function readSingleLap(row, columns) {
  const lapText = readText(row, columns.lap);
  const lap = parseOrdinal(lapText);
  if (lap === null) {
    return { message: describeOrdinalError(lapText, 'lap') };
  }
  const timeText = readText(row, columns.milliseconds ?? columns.time);
  if (timeText === '') {
    return { message: 'The time is missing. Fill it in, or remove the line.' };
  }
  const parseTime = 'milliseconds' in columns ? parseSheetMilliseconds : parseSheetTime;
  const time = parseTime(timeText);
  const validity = readValidity(row, columns);
  const message = time.message ?? validity.message;
  return message ? { message } : { lap, ms: time.ms, isInvalid: validity.isInvalid };
}

/** Reads the lap cells of a row with a column per lap. An unreadable time keeps its `lap`. */
export function readNumberedLaps(row, columns, lapColumns) {
  const invalidLapsText = readText(row, columns.invalidLaps);
  const invalidLaps = invalidLapsText.split(/[,; ]/).filter(Boolean).map(parseOrdinal);
  if (invalidLaps.includes(null)) {
    return [
      {
        message: `${quoteValue(invalidLapsText)} isn’t a list of invalid laps. Write it like 2, 5.`,
      },
    ];
  }
  return lapColumns
    .filter(({ columnIndex }) => !NO_TIME_PATTERN.test(row.cells[columnIndex] ?? ''))
    .map(({ lap, columnIndex }) => {
      const { ms, message } = parseSheetTime(row.cells[columnIndex]);
      const isInvalid = 'invalidLaps' in columns ? invalidLaps.includes(lap) : null;
      return message ? { lap, message } : { lap, ms, isInvalid };
    });
}
