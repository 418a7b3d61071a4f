import omit from 'lodash/omit';
import { backUpToText, createCompleteBackupText, restoreFromText } from '../../../test/backupSteps';
import { buildCompleteCollections } from '../../../test/buildCompleteCollections';
import { buildEventCollections, EVENT_ID, TEST_NOW } from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { readAllData } from '../../../test/readAllData';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { STOPPED_CLOCK } from '../../domain/entrant';
import { selectToast } from '../../store/toastSlice';
import { selectEvents } from '../events/eventsSlice';
import { selectSettings } from '../settings/settingsSlice';
import { selectEntrants } from '../timing/entrantsSlice';
import { startAllClocks } from '../timing/stopwatch/stopwatchThunks';
import { selectCanUndo } from '../timing/undoSlice';
import { eraseAllData } from './replaceDataThunks';

async function createStoreWithRunningClocks() {
  const app = await createTestStore({
    collections: buildEventCollections({ status: 'live', players: ['Lena', 'Sam'] }),
    settings: { theme: 'light' },
  });
  await app.store.dispatch(startAllClocks({ eventId: EVENT_ID, instant: TEST_NOW }));
  return app;
}

function getDataState(store) {
  return omit(store.getState(), 'toast');
}

async function restoreCompleteBackup(app) {
  await restoreFromText(app, await createCompleteBackupText({ timeFormat: '12h' }));
}

describe.each([
  ['restoreBackup', restoreCompleteBackup, /^Couldn’t write the backup to this phone/],
  ['eraseAllData', ({ store }) => store.dispatch(eraseAllData()), /^Couldn’t erase/],
])('%s', (thunkName, replaceData, failurePattern) => {
  async function countStatements() {
    const app = await createStoreWithRunningClocks();
    const { executedSql } = app.services.database;
    const initialCount = executedSql.length;
    await replaceData(app);
    return executedSql.length - initialCount;
  }

  test('leaves the store equal to one loaded after a restart', async () => {
    const app = await createStoreWithRunningClocks();

    await replaceData(app);

    expect(getDataState(app.store)).toEqual(getDataState(await loadStore(app.services)));
  });

  test('clears the undo history', async () => {
    const app = await createStoreWithRunningClocks();
    expect(selectCanUndo(app.store.getState(), EVENT_ID)).toBe(true);

    await replaceData(app);

    expect(selectCanUndo(app.store.getState(), EVENT_ID)).toBe(false);
  });

  test('changes nothing when any one of its statements fails', async () => {
    silenceErrorLog();
    const statementCount = await countStatements();
    const { store, services } = await createStoreWithRunningClocks();
    const expectedData = await readAllData(services.database);
    const expectedState = getDataState(store);

    for (let offset = 0; offset < statementCount; offset += 1) {
      services.database.injectFailure(offset);
      await replaceData({ store, services });

      expect(await readAllData(services.database)).toEqual(expectedData);
      expect(getDataState(store)).toEqual(expectedState);
    }
    expect(selectToast(store.getState()).message).toMatch(failurePattern);
    expect(services.settingsStorage.writeSettings).not.toHaveBeenCalled();
  });

  test('reports a settings failure after the commit and keeps the old settings', async () => {
    silenceErrorLog();
    const { store, services } = await createStoreWithRunningClocks();
    const previousEvents = selectEvents(store.getState());
    services.settingsStorage.writeSettings.mockRejectedValue(new Error('ENOSPC'));

    await replaceData({ store, services });

    expect(selectEvents(store.getState())).not.toEqual(previousEvents);
    expect(selectSettings(store.getState()).theme).toBe('light');
    expect(selectToast(store.getState())).toMatchObject({
      tone: 'warning',
      detail: expect.stringContaining('settings couldn’t be saved'),
    });
  });
});

test('restoreBackup replaces existing records instead of merging', async () => {
  const app = await createStoreWithRunningClocks();

  await restoreCompleteBackup(app);

  const { participants } = await readAllData(app.services.database);
  expect(participants).toEqual(buildCompleteCollections().participants);
});

test('restoreBackup does not restore running stopwatch laps', async () => {
  const app = await createStoreWithRunningClocks();

  await restoreFromText(app, await backUpToText(app));

  expect(selectEntrants(app.store.getState(), EVENT_ID)).toMatchObject([
    STOPPED_CLOCK,
    STOPPED_CLOCK,
  ]);
});

test('eraseAllData yields the state of a fresh install', async () => {
  const { store } = await createTestStore({
    collections: buildCompleteCollections(),
    settings: { timeFormat: '12h' },
  });
  const { store: freshStore } = await createTestStore();

  await store.dispatch(eraseAllData());

  expect(getDataState(store)).toEqual(getDataState(freshStore));
});
