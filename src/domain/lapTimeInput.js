import { formatLapTime, parseLapTime } from './lapTime';
import { MAX_LAP_MS, MIN_LAP_MS } from './limits';

// An input is `{ text, isLiteral }`. Typed digits fill mm:ss.SSS from the right. Pasted text, and
// text with any other character, is literal: it is shown and validated exactly as it stands.
export const EMPTY_TIME_INPUT = { text: '', isLiteral: false };

const DIGIT_COUNT = 7;

/** Returns the input after the text field changed from `input.text` to `text`. */
export function changeTimeInput(input, text) {
  const isDeletion = text.length < input.text.length && input.text.startsWith(text);
  const isKeystroke = text.length <= 1 || (!input.isLiteral && text.slice(0, -1) === input.text);
  const hasOnlyDigits = /^\d*$/.test(text);
  const fitsMask = hasOnlyDigits && text.length <= DIGIT_COUNT;
  if (isKeystroke && hasOnlyDigits && !fitsMask) {
    return input;
  }
  return { text, isLiteral: !fitsMask || !(isKeystroke || isDeletion) };
}

/** Returns the text that the input shows, which is the text that it saves. */
export function formatTimeInput({ text, isLiteral }) {
  if (isLiteral) {
    return text.trim();
  }
  const digits = text.padStart(DIGIT_COUNT, '0');
  return `${digits.slice(0, 2)}:${digits.slice(2, 4)}.${digits.slice(4)}`;
}

/** Returns how many leading characters of the formatted input are padding, not typed digits. */
export function getPaddingLength(input) {
  if (input.isLiteral) {
    return 0;
  }
  const paddingPattern = new RegExp(`^(0[:.]?){${DIGIT_COUNT - input.text.length}}`);
  return paddingPattern.exec(formatTimeInput(input))[0].length;
}

function describeInvalidTime(text) {
  if (!/^\d\d:\d\d\.\d{3}$/.test(text)) {
    return 'Enter the time as mm:ss.SSS, like 01:07.500';
  }
  return /:[6-9]/.test(text)
    ? 'Seconds run from 00 to 59, like 01:07.500'
    : `Enter a time from ${formatLapTime(MIN_LAP_MS)} to ${formatLapTime(MAX_LAP_MS)}`;
}

/** Returns `{ value }` in milliseconds, or `{ error }` with the message to show. */
export function parseTimeInput(input) {
  const text = formatTimeInput(input);
  const value = parseLapTime(text);
  return value === null ? { error: describeInvalidTime(text) } : { value };
}
