import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../limits';
import { RuleError } from '../RuleError';
import { DEFAULT_SETTINGS, settingsSchema } from '../settings';
import { countUtf8Bytes } from '../text';
import { assertEventInvariants } from './assertEventInvariants';
import { assertReferences } from './assertReferences';
import { isTimestamp } from './predicates';
import { readCollections } from './readCollections';

// A backup is `{ createdAt, settings, collections }`, where `collections.events` holds packed
// events. Its file omits the built-in catalog items, which every installation has.

const APP_NAME = 'Lapcrown';
const FORMAT_VERSION = 1;
const HEADER_PATTERN = new RegExp(`^\\{\\s*"app"\\s*:\\s*"${APP_NAME}"`);
const COLLECTIONS_WITH_BUILT_INS = ['categories', 'modes', 'roles'];

const FOREIGN_FILE_CAUSE = 'This file isn’t a Lapcrown backup.';
export const OVERSIZED_FILE_CAUSE = `The file is over the ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB limit for a backup.`;

function mapCatalogItems(collections, mapItems) {
  return { ...collections, ...mapValues(pick(collections, COLLECTIONS_WITH_BUILT_INS), mapItems) };
}

function parseJson(text) {
  // trim also removes a byte-order mark, which JSON.parse rejects.
  const jsonText = text.trim();
  if (jsonText === '') {
    throw new RuleError('The file is empty.');
  }
  try {
    return JSON.parse(jsonText);
  } catch {
    throw new RuleError(
      HEADER_PATTERN.test(jsonText)
        ? 'The file is cut short or damaged. Copy it to this phone again.'
        : FOREIGN_FILE_CAUSE,
    );
  }
}

function assertHeader(json) {
  if (json?.app !== APP_NAME || !Number.isInteger(json.formatVersion) || json.formatVersion < 1) {
    throw new RuleError(FOREIGN_FILE_CAUSE);
  }
  if (json.formatVersion > FORMAT_VERSION) {
    throw new RuleError('It was made by a newer Lapcrown. Update the app to restore it.');
  }
  if (!isTimestamp(json.createdAt)) {
    throw new RuleError('Its date is missing or invalid.');
  }
}

function readSettings(json) {
  const settings = {
    ...DEFAULT_SETTINGS,
    ...pick(json.settings, Object.keys(DEFAULT_SETTINGS)),
    lastBackupAt: json.createdAt,
  };
  if (!isPlainObject(json.settings) || !settingsSchema.isValidSync(settings)) {
    throw new RuleError('Its settings are missing or invalid.');
  }
  return settings;
}

/**
 * Returns the backup in `text`, or throws a RuleError with the cause.
 * `catalog` is `{ categories, modes, roles }`, of which only the built-in items are read.
 */
export function parseBackup(text, catalog) {
  const json = parseJson(text);
  assertHeader(json);
  const settings = readSettings(json);
  const collections = mapCatalogItems(readCollections(json), (customItems, collection) => [
    ...catalog[collection].filter(item => item.builtIn),
    ...customItems.map(item => ({ ...item, builtIn: false })),
  ]);
  assertReferences(collections);
  assertEventInvariants(collections);
  return { createdAt: json.createdAt, settings, collections };
}

/** Returns the text of a backup file, or throws a RuleError if Restore would refuse that file. */
export function serializeBackup({ createdAt, settings, collections }) {
  const text = JSON.stringify({
    app: APP_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    settings: omit(settings, 'lastBackupAt'),
    ...mapCatalogItems(collections, items =>
      items.filter(item => !item.builtIn).map(item => omit(item, 'builtIn')),
    ),
  });
  if (countUtf8Bytes(text) > MAX_BACKUP_BYTES) {
    throw new RuleError(`${OVERSIZED_FILE_CAUSE} Delete some old events, then try again.`);
  }
  parseBackup(text, collections);
  return text;
}
