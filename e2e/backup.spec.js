import { buildCompleteCollections } from '../test/buildCompleteCollections';
import { expectToast, getText, openApp, openTab, restartApp, tapButton } from './support/app';
import { downloadSharedFile, pickBackupFile } from './support/backup';
import { openResults } from './support/events';
import { expect, test } from './support/fixtures';
import { expectResults } from './support/results';

async function downloadBackupText(page) {
  await openTab(page, 'Settings');
  return (await downloadSharedFile(page, /^Back up/)).text;
}

async function expectStoredData(page, expectedBackupText) {
  await restartApp(page);
  expect(JSON.parse(await downloadBackupText(page))).toEqual({
    ...JSON.parse(expectedBackupText),
    createdAt: expect.any(String),
  });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { collections: buildCompleteCollections(), settings: { timeFormat: '12h' } });
});

test('acceptance 10: a corrupted backup shows an error toast and leaves the data unchanged', async ({
  page,
}) => {
  const backupText = await downloadBackupText(page);

  await pickBackupFile(page, backupText.slice(0, -200));

  await expect(getText(page.getByRole('status'), 'Backup file not valid')).toBeVisible();
  await expectToast(page, 'The file is cut short or damaged');
  await expectStoredData(page, backupText);
});

test('a UTF-16 backup is refused with the cause', async ({ page }) => {
  const backupText = await downloadBackupText(page);

  await pickBackupFile(page, Buffer.from(`\uFEFF${backupText}`, 'utf16le'));

  await expectToast(page, 'It isn’t UTF-8 text');
  await expectStoredData(page, backupText);
});

test('backup, erase and restore returns all data across restarts', async ({ page }) => {
  const backupText = await downloadBackupText(page);
  await expect(getText(page, 'Last backup just now')).toBeVisible();

  await tapButton(page, 'Erase all data');
  await tapButton(page, 'Erase');
  await expectToast(page, 'All data erased');
  await restartApp(page);
  await expect(getText(page, 'Create your first event')).toBeVisible();

  await openTab(page, 'Settings');
  await pickBackupFile(page, backupText);
  await tapButton(page, 'Restore');
  await expectToast(page, 'Backup restored');
  await expect(getText(page, 'Forest Relay').first()).toBeVisible();

  await openResults(page, 'Friday Kart Cup');
  await expectResults(page, [
    { name: 'Zoë Laurent', medal: 'gold', points: 25 },
    { name: 'Mika Tanaka', medal: 'silver', points: 18 },
    { name: 'Kofi Mensah', medal: 'bronze', points: 15 },
    { name: 'Dev Rao', medal: null, points: 12 },
  ]);
  await expectStoredData(page, backupText);
});
