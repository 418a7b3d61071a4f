import times from 'lodash/times';
import { buildEventCollections, mergeCollections } from '../../test/builders';
import { VERSION_1_BACKUP_TEXT } from '../../test/version1Fixtures';
import { expectToast, getButton, openApp, openTab, tapButton } from '../support/app';
import { pickBackupFile } from '../support/backup';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONGEST_EVENT_NAME = 'The Wolfeschlegelsteinhausen Memorial Endurance Championship';

test('restore and erase with a live event', async ({ page }) => {
  const players = times(12, index => `Player ${index}`);
  const collections = buildEventCollections({ status: 'live', players });
  await openApp(page, { collections, settings: { lastBackupAt: '2027-01-12T17:00:00.000Z' } });
  await openTab(page, 'Settings');
  await getButton(page, 'Erase all data').scrollIntoViewIfNeeded();

  await pickBackupFile(page, VERSION_1_BACKUP_TEXT.slice(0, 900));
  await expectToast(page, 'Backup file not valid');
  await captureScreen(page, 'backup-invalid-file');

  await pickBackupFile(page, VERSION_1_BACKUP_TEXT);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'backup-restore');

  await tapButton(page, 'Cancel');
  await tapButton(page, 'Erase all data');
  await captureScreen(page, 'backup-erase');
});

test('restore on a fresh install', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pickBackupFile(page, VERSION_1_BACKUP_TEXT);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'backup-restore-empty');

  // A file chooser that is never answered keeps the progress dialog open.
  await tapButton(page, 'Cancel');
  await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Restore from a backup')]);
  await captureScreen(page, 'backup-progress');
});

test('restore with the longest names and counts', async ({ page }) => {
  const collectionsList = times(4, eventIndex =>
    buildEventCollections({
      id: `event-${eventIndex}`,
      name: LONGEST_EVENT_NAME,
      status: 'live',
      players: times(300, index => `Player ${eventIndex} ${index}`),
    }),
  );
  await openApp(page, { collections: mergeCollections(...collectionsList) });
  await openTab(page, 'Settings');
  await pickBackupFile(page, VERSION_1_BACKUP_TEXT);
  await expect(getButton(page, 'Restore')).toBeVisible();
  await captureScreen(page, 'backup-restore-longest');
});
