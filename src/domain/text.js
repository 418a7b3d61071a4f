import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

const SORT_NUMBER_LENGTH = 12;

/** Returns the key under which two names count as equal: trimmed and case-insensitive. */
export function toNameKey(name) {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the name key without accents. A text matches when its key includes the query's key. */
export const toSearchKey = memoize(text => deburr(toNameKey(text).normalize('NFD')));

/** Returns the `items` whose `getText(item)` contains `query`, ignoring case and accents. */
export function filterByQuery(items, query, getText) {
  const queryKey = toSearchKey(query);
  return queryKey === ''
    ? items
    : items.filter(item => toSearchKey(getText(item)).includes(queryKey));
}

// Intl.Collator would make a native call per comparison on Hermes, and differs between platforms.
const toSortKey = memoize(name =>
  toSearchKey(name).replace(/\d+/g, digits => digits.padStart(SORT_NUMBER_LENGTH, '0')),
);

/** Returns `items` sorted by `getName(item)`, ignoring case and accents: "team 2" before "Team 10". */
export function sortByName(items, getName = item => item.name) {
  return sortBy(items, item => toSortKey(getName(item)));
}

// A UTF-16 code unit is one byte below U+0080, two below U+0800 or as a surrogate, otherwise three.
export function countUtf8Bytes(text) {
  const countCodeUnits = pattern => text.length - text.replace(pattern, '').length;
  return (
    text.length +
    countCodeUnits(/[\u0080-\uFFFF]+/g) +
    countCodeUnits(/[\u0800-\uD7FF\uE000-\uFFFF]+/g)
  );
}

export function formatInteger(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a count with its noun: "1 lap", "1,200 laps". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats "Ines", "Ines and Lena", "Ines, Lena and Sam" or "Ines, Lena and 4 others". */
export function formatNameList(names) {
  const items =
    names.length > 3 ? [names[0], names[1], formatCount(names.length - 2, 'other')] : names;
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
