import { buildEventCollections, buildLapTimes, mergeCollections } from '../test/builders';
import { getSheetFixturePath, readSheetFixture } from '../test/sheetFixtures';
import { expectToast, getText, openApp, restartApp, tapButton } from './support/app';
import { openEvent, openResults, resumeEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { chooseSheetFile, previewPastedLines } from './support/import';
import { chooseResultsAction } from './support/results';
import { getCell } from './support/timing';

const LIVE_OPTIONS = { status: 'live', players: ['Zoë Laurent', 'Dev Rao'] };

async function previewLapFile(page, file) {
  await resumeEvent(page);
  await tapButton(page, 'Import lap times');
  await chooseSheetFile(page, file);
}

test('a pasted sign-up sheet becomes a roster that survives a restart', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections() });
  await openEvent(page, 'Friday Kart Cup');
  await tapButton(page, 'Import roster');
  await previewPastedLines(page, [readSheetFixture('roster-pasted.tsv')]);
  await expect(getText(page, 'Apex, Inc')).toBeVisible();
  await tapButton(page, 'Import 3 people');
  await expectToast(page, '3 people imported');

  await restartApp(page);
  await openEvent(page, 'Friday Kart Cup');
  for (const namePattern of [/^Zoë Laurent\s+zoomz/, /^Łukasz Wójcik\s+007/, /^李明\s+ming/]) {
    await expect(getText(page, namePattern)).toBeVisible();
  }
});

test('a lap file lists its problems by line and imports the other lines', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections(LIVE_OPTIONS) });
  await previewLapFile(page, getSheetFixturePath('laps-with-errors.csv'));
  await expect(getText(page, /^Line \d/)).toHaveText(['Line 3', 'Line 4', 'Line 5']);
  await expect(getText(page, /“1:7.5” could mean 07 or 70 seconds/)).toBeVisible();
  await expect(getText(page, '3 lines will be skipped')).toBeVisible();

  await tapButton(page, 'Import 1 lap time');
  await expect(getCell(page, 'Zoë Laurent', { lap: 1 })).toContainText('01:07.500');
});

test('a lap file without a Round column imports into the chosen round', async ({ page }) => {
  await openApp(page, {
    collections: buildEventCollections({ ...LIVE_OPTIONS, rounds: 3, currentRound: 2 }),
  });
  await previewLapFile(page, getSheetFixturePath('laps-wide-decimal-comma.csv'));
  await expect(page.getByRole('radio', { name: 'Round 2' })).toBeChecked();
  await page.getByRole('radio', { name: 'Round 1' }).tap();
  await tapButton(page, 'Import 4 lap times');
  await expectToast(page, '4 lap times imported');

  await page.getByRole('radio', { name: 'Round 1' }).tap();
  await expect(getCell(page, 'Dev Rao', { round: 1, lap: 2 })).toContainText('00:59.902');
});

test('exported lap times import into another event unchanged', async ({ page }) => {
  const players = ['O\'Neil, "Ace"', '=1+1'];
  const timing = {
    [players[0]]: { lapTimes: buildLapTimes([67_500, 3_723_004]) },
    [players[1]]: { lapTimes: [{ round: 1, lap: 1, ms: 59_902, isInvalid: true }] },
  };
  const collections = mergeCollections(
    buildEventCollections({ id: 'heat', name: 'Heat', status: 'finished', players, timing }),
    buildEventCollections({ status: 'live', players }),
  );
  await openApp(page, { collections });
  await openResults(page, 'Heat');
  const downloadPromise = page.waitForEvent('download');
  await chooseResultsAction(page, 'Export lap times CSV');
  const filePath = await (await downloadPromise).path();

  await restartApp(page);
  await previewLapFile(page, filePath);
  await tapButton(page, 'Import 3 lap times');
  await expect(getCell(page, players[0], { lap: 1 })).toContainText('01:07.500');
  await expect(getCell(page, players[0], { lap: 2 })).toContainText('1:02:03.004');
  await expect(getCell(page, players[1], { lap: 1 })).toHaveAccessibleName(/00:59\.902.*invalid/i);
});
