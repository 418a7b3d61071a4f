import { restoreFromText } from '../../../test/backupSteps';
import { createInMemoryDatabase } from '../../../test/createInMemoryDatabase';
import { createTestStore } from '../../../test/createTestStore';
import { readAllData } from '../../../test/readAllData';
import { readVersion1DatabaseFile, VERSION_1_BACKUP_TEXT } from '../../../test/version1Fixtures';
import { selectSettings } from '../settings/settingsSlice';

test('the version 1 backup restores the data that the version 1 database holds', async () => {
  const app = await createTestStore();
  const version1Database = await createInMemoryDatabase(readVersion1DatabaseFile());

  await restoreFromText(app, VERSION_1_BACKUP_TEXT);

  expect(await readAllData(app.services.database)).toEqual(await readAllData(version1Database));
});

test('the version 1 backup restores its settings', async () => {
  const app = await createTestStore();

  await restoreFromText(app, VERSION_1_BACKUP_TEXT);

  expect(selectSettings(app.store.getState())).toMatchObject({
    tipsEnabled: false,
    timeFormat: '12h',
    theme: 'dark',
    pointsScheme: [10, 6, 4],
    entryDirection: 'lap',
  });
});
