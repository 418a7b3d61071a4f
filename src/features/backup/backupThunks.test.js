import { backUpToText, createCompleteBackupText, restoreFromText } from '../../../test/backupSteps';
import {
  buildEventCollections,
  buildParticipant,
  EVENT_ID,
  toEntrantId,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { readAllData } from '../../../test/readAllData';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import { selectToast } from '../../store/toastSlice';
import { saveLapTime } from '../timing/lapThunks';
import { createBackupFile, pickBackup } from './backupThunks';

function createStoreWithLiveEvent() {
  return createTestStore({
    collections: buildEventCollections({ status: 'live', players: ['Lena', 'Sam'] }),
  });
}

function createRefusalToast(cause) {
  return {
    tone: 'error',
    message: 'Backup file not valid',
    detail: expect.stringContaining(cause),
  };
}

describe('createBackupFile', () => {
  test('names the file after the date and time', async () => {
    const { store } = await createTestStore();

    const { uri } = await store.dispatch(createBackupFile());

    expect(uri).toBe('file:///cache/Lapcrown-backup-2027-01-15-1824.json');
  });

  test('includes a write that was pending when it started', async () => {
    const app = await createStoreWithLiveEvent();
    const cell = { eventId: EVENT_ID, entrantId: toEntrantId('Lena'), round: 1, lap: 1 };
    app.store.dispatch(saveLapTime({ ...cell, ms: 67_500 }));

    const { events } = JSON.parse(await backUpToText(app));

    expect(events[0].entrants[0].lapTimes).toEqual([[67_500]]);
  });

  test('writes no file that Restore would refuse', async () => {
    const participants = [buildParticipant('Lena', { id: 'unsafe.id' })];
    const { store, services } = await createTestStore({ collections: { participants } });

    await store.dispatch(createBackupFile());

    expect(services.files.writeCacheFile).not.toHaveBeenCalled();
    expect(selectToast(store.getState())).toMatchObject({
      message: 'Couldn’t back up',
      detail: expect.stringContaining('Lena'),
    });
  });

  test('shows an error toast when the file cannot be written', async () => {
    silenceErrorLog();
    const { store, services } = await createTestStore();
    services.files.writeCacheFile.mockRejectedValue(new Error('ENOSPC'));

    expect(await store.dispatch(createBackupFile())).toBeNull();
    expect(selectToast(store.getState()).message).toMatch(/^Couldn’t back up/);
  });
});

describe('pickBackup', () => {
  test.each([
    ['truncated', text => text.slice(0, text.length / 2), 'cut short'],
    ['foreign', () => '{"events":[]}', 'isn’t a Lapcrown backup'],
    [
      'newer-version',
      text => text.replace('"formatVersion":1', '"formatVersion":2'),
      'newer Lapcrown',
    ],
    [
      'duplicate-id',
      text => text.replace('"id":"dev-rao"', '"id":"ana-ruiz"'),
      'same participant twice',
    ],
    [
      'dangling-reference',
      text => text.replace('"id":"dev-rao"', '"id":"other"'),
      'needs a participant that isn’t in the file',
    ],
  ])('a %s file leaves the data unchanged and names the cause', async (kind, corrupt, cause) => {
    const { store, services } = await createStoreWithLiveEvent();
    const expectedData = await readAllData(services.database);

    await restoreFromText({ store, services }, corrupt(await createCompleteBackupText()));

    expect(selectToast(store.getState())).toEqual(createRefusalToast(cause));
    expect(await readAllData(services.database)).toEqual(expectedData);
    expect(services.settingsStorage.writeSettings).not.toHaveBeenCalled();
  });

  test.each([
    ['tooLarge', '64 MB limit'],
    ['notUtf8', 'isn’t UTF-8'],
  ])('the picker status %s yields no backup and names the cause', async (status, cause) => {
    const { store, services } = await createTestStore();
    services.documentPicker.pickTextFile.mockResolvedValue({ status });

    expect(await store.dispatch(pickBackup())).toBeNull();
    expect(selectToast(store.getState())).toEqual(createRefusalToast(cause));
  });

  test('passes MAX_BACKUP_BYTES to the picker', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(pickBackup());

    expect(services.documentPicker.pickTextFile).toHaveBeenCalledWith({
      maxBytes: MAX_BACKUP_BYTES,
    });
  });

  test('shows no toast when the picker is cancelled', async () => {
    const { store } = await createTestStore();

    expect(await store.dispatch(pickBackup())).toBeNull();
    expect(selectToast(store.getState())).toBeNull();
  });

  test('shows an error toast for an unreadable file', async () => {
    silenceErrorLog();
    const { store, services } = await createTestStore();
    services.documentPicker.pickTextFile.mockRejectedValue(new Error('ENOENT'));

    expect(await store.dispatch(pickBackup())).toBeNull();
    expect(selectToast(store.getState()).message).toMatch(/^Couldn’t read that file/);
  });
});
