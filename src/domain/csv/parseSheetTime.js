import { formatLapTime, isValidLapMs, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../lapTime';
import { MAX_LAP_MS, MIN_LAP_MS } from '../limits';
import { quoteValue } from './readSheet';

// [[hours:]minutes:]seconds[.fraction][s], with a decimal point or comma. Racing games write 1'07.500.
const TIME_PATTERN = /^(?:(?:(\d+):)?(\d+)[:'’])?(\d+)(?:[.,](\d+))? ?s?$/;
const TIME_EXAMPLES = 'Write it like 01:07.500 or 67.5.';

function rejectTime(text, reason) {
  return { message: `${quoteValue(text)} ${reason}` };
}

function checkRange(text, ms) {
  return isValidLapMs(ms)
    ? { ms }
    : rejectTime(
        text,
        `is out of range. A lap time runs from ${formatLapTime(MIN_LAP_MS)} to ${formatLapTime(MAX_LAP_MS)}.`,
      );
}

/** Returns why the digit groups of a time have no single reading, or null. */
function findAmbiguity(hours, minutes, seconds, fraction) {
  if (!minutes) {
    return !fraction && seconds.length > 3
      ? `could be seconds or milliseconds. ${TIME_EXAMPLES}`
      : null;
  }
  // 0:01:07 is accepted, because its other reading is an implausible lap of under ten seconds.
  const isWholeSecondTime = Number(hours) === 0 && Number(minutes) < 10 && seconds.length === 2;
  if (hours && !fraction && !isWholeSecondTime) {
    return 'could start with minutes or hours. Write it with a point, like 1:07.500 or 1:07:50.000.';
  }
  if (seconds.length === 1) {
    return `could mean 0${seconds} or ${seconds}0 seconds. Write the seconds with two digits, like 01:07.500.`;
  }
  if (seconds.length > 2 || Number(seconds) > 59) {
    return `has ${seconds} seconds. Write the seconds as 00 to 59.`;
  }
  return hours && (minutes.length !== 2 || Number(minutes) > 59)
    ? `has ${minutes} as its minutes. After the hours, write the minutes as 00 to 59.`
    : null;
}

/** Parses a lap time as spreadsheets and timing tools write it, into `{ ms }` or `{ message }`. */
export function parseSheetTime(text) {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return rejectTime(text, `isn’t a lap time. ${TIME_EXAMPLES}`);
  }
  const [, hours, minutes, seconds, fraction] = match;
  const ambiguity = findAmbiguity(hours, minutes, seconds, fraction);
  if (ambiguity) {
    return rejectTime(text, ambiguity);
  }
  const ms =
    Number(hours ?? 0) * MS_PER_HOUR +
    Number(minutes ?? 0) * MS_PER_MINUTE +
    Number(seconds) * MS_PER_SECOND +
    Math.round(Number(`0.${fraction ?? 0}`) * MS_PER_SECOND);
  return checkRange(text, ms);
}

/** Parses a cell of a column whose header says milliseconds, into `{ ms }` or `{ message }`. */
export function parseSheetMilliseconds(text) {
  return /^\d+$/.test(text)
    ? checkRange(text, Number(text))
    : rejectTime(text, 'isn’t a number of milliseconds. Write it like 67500.');
}
