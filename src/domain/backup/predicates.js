// A backup can hold millions of values, which is too many to validate through yup.

const ID_PATTERN = /^[\w-]{1,64}$/;
const COLOR_PATTERN = /^#[0-9A-F]{6}$/i;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

export function isString(value) {
  return typeof value === 'string';
}

export function isBoolean(value) {
  return typeof value === 'boolean';
}

/** Ids are used as object keys and form field paths, so inherited keys and dots are refused. */
export function isId(value) {
  return isString(value) && ID_PATTERN.test(value) && !(value in Object.prototype);
}

export function isColor(value) {
  return isString(value) && COLOR_PATTERN.test(value);
}

export function isTimestamp(value) {
  return isString(value) && TIMESTAMP_PATTERN.test(value) && new Date(value).toJSON() === value;
}

// Each function below returns a predicate.

/** `maxLength` counts code points, as SQLite does. A code point has one or two UTF-16 units. */
export function allowText(maxLength) {
  return value =>
    isString(value) && value.length <= 2 * maxLength && [...value].length <= maxLength;
}

export function allowName(maxLength) {
  const isText = allowText(maxLength);
  return value => isText(value) && value.trim() !== '';
}

export function allowInteger(min, max = Number.MAX_SAFE_INTEGER) {
  return value => Number.isInteger(value) && value >= min && value <= max;
}

export function allowOneOf(allowedValues) {
  return value => allowedValues.includes(value);
}

export function allowNullOr(isValid) {
  return value => value === null || isValid(value);
}

export function allowArrayOf(isValidItem, maxLength = Infinity) {
  return value => Array.isArray(value) && value.length <= maxLength && value.every(isValidItem);
}
