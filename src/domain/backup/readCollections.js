import mapValues from 'lodash/mapValues';
import upperFirst from 'lodash/upperFirst';
import { RuleError } from '../RuleError';
import { COLLECTION_SCHEMAS } from './recordSchemas';

/** Returns `event “Friday Kart Cup”`, or `event 3` when the record has no valid name. */
function describeRecord(value, index, { noun, nameField, fields }) {
  const [, isValidName] = fields[nameField] ?? [];
  const name = value?.[nameField];
  return isValidName?.(name) ? `${noun} “${name}”` : `${noun} ${index + 1}`;
}

function readRecord(value, { fields, lists }, subject) {
  const record = mapValues(fields, ([label, isValid], fieldName) => {
    if (!isValid(value?.[fieldName])) {
      throw new RuleError(`${upperFirst(subject)} has a missing or invalid ${label}.`);
    }
    return value[fieldName];
  });
  return lists ? { ...record, ...readLists(value, lists, ` in ${subject}`) } : record;
}

function readLists(parent, schemasByListName, location) {
  return mapValues(schemasByListName, (schema, listName) => {
    if (!Array.isArray(parent[listName])) {
      throw new RuleError(`The ${schema.noun} list${location} is missing.`);
    }
    return parent[listName].map((value, index) =>
      readRecord(value, schema, `${describeRecord(value, index, schema)}${location}`),
    );
  });
}

/**
 * Returns the collections of a parsed backup file without any unknown field.
 * Throws a RuleError that names the first value of the wrong type or range.
 */
export function readCollections(json) {
  return readLists(json, COLLECTION_SCHEMAS, '');
}
