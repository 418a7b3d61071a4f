import once from 'lodash/once';
import set from 'lodash/set';
import { parseBackup } from '../src/domain/backup/backupFile';
import { createInMemoryDatabase } from './createInMemoryDatabase';
import { readAllData } from './readAllData';
import { VERSION_1_BACKUP_TEXT } from './version1Fixtures';

export const loadBuiltInCatalog = once(async () => readAllData(await createInMemoryDatabase()));

/** Parses the version 1 backup after setting each path of `valuesByPath`. Undefined removes it. */
export async function parseEditedBackup(valuesByPath = {}) {
  const json = JSON.parse(VERSION_1_BACKUP_TEXT);
  for (const [path, value] of Object.entries(valuesByPath)) {
    set(json, path, value);
  }
  return parseBackup(JSON.stringify(json), await loadBuiltInCatalog());
}
