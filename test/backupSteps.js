import { createBackupFile, pickBackup } from '../src/features/backup/backupThunks';
import { restoreBackup } from '../src/features/backup/replaceDataThunks';
import { buildCompleteCollections } from './buildCompleteCollections';
import { createTestStore } from './createTestStore';

/** Backs up the result of createTestStore and resolves the file's text. */
export async function backUpToText({ store, services }) {
  if (!(await store.dispatch(createBackupFile()))) {
    throw new Error(`createBackupFile failed: ${JSON.stringify(store.getState().toast)}`);
  }
  const [, text] = services.files.writeCacheFile.mock.lastCall;
  return text;
}

export async function createCompleteBackupText(settings) {
  return backUpToText(await createTestStore({ collections: buildCompleteCollections(), settings }));
}

export function setPickedText(services, text) {
  services.documentPicker.pickTextFile.mockResolvedValue({
    status: 'picked',
    fileName: 'backup.json',
    text,
  });
}

/** Picks a file that holds `text`, and restores it if it is valid. */
export async function restoreFromText({ store, services }, text) {
  setPickedText(services, text);
  const backup = await store.dispatch(pickBackup());
  if (backup) {
    await store.dispatch(restoreBackup(backup));
  }
}
