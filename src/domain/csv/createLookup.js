import groupBy from 'lodash/groupBy';
import { toNameKey } from '../text';

/** Returns `findRecords(text)`: the records whose `field` has the same `toKey` value as `text`. */
export function createLookup(records, field, toKey = toNameKey) {
  const recordsByKey = new Map(Object.entries(groupBy(records, record => toKey(record[field]))));
  return text => recordsByKey.get(toKey(text)) ?? [];
}

export function filterByGamerTag(records, gamerTag) {
  return records.filter(record => toNameKey(record.gamerTag) === toNameKey(gamerTag));
}
