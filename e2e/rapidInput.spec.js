import { buildLapTimes, SCORE_EVENT_DETAILS } from '../test/builders';
import { advanceClock, expectToast, getButton, getText, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getFinishReview } from './support/positions';
import { openStopwatch, recordLap, startAll } from './support/stopwatch';
import { getCell, getSheet, openLiveControl, tapDigits } from './support/timing';
import { doubleTap, tapWithOverlap } from './support/touch';

const PLAYERS = ['Ana', 'Bo'];
const BO_LAP = { Bo: { lapTimes: buildLapTimes([60_000]) } };

test('overlapping touches on the keys enter every digit in order', async ({ page }) => {
  await openLiveControl(page, { players: PLAYERS });
  await getCell(page, 'Ana', { lap: 1 }).tap();

  const labels = [...'107532', 'Save and next', ...'108460', 'Save and next'];
  await tapWithOverlap(
    page,
    labels.map(label => getButton(getSheet(page), label)),
  );

  await expect(getCell(page, 'Ana', { lap: 1 })).toHaveText('01:07.532');
  await expect(getCell(page, 'Bo', { lap: 1 })).toHaveText('01:08.460');
});

test('a hardware keyboard keeps typing after taps on the sheet', async ({ page }) => {
  await openLiveControl(page, { players: PLAYERS });
  await getCell(page, 'Ana', { lap: 1 }).tap();

  await tapDigits(page, '10');
  await page.keyboard.type('75');
  await tapButton(page, 'Next: entrant');
  await page.keyboard.type('00\n');

  await expect(getCell(page, 'Ana', { lap: 1 })).toHaveText('01:07.500');
});

test('a double tap on Merge with next merges once', async ({ page }) => {
  const timing = { Ana: { lapTimes: buildLapTimes([20_000, 40_000, 61_000]) } };
  await openLiveControl(page, { players: PLAYERS, timing });
  await getCell(page, 'Ana', { lap: 1 }).tap();

  await doubleTap(page, getButton(page, 'Merge with next'));

  await expect(getCell(page, 'Ana', { lap: 2 })).toHaveText('01:01.000');
});

test('a double tap that saves the last cell does not start the next round', async ({ page }) => {
  await openLiveControl(page, { players: PLAYERS, rounds: 2, laps: 1, timing: BO_LAP });
  await getCell(page, 'Ana', { lap: 1 }).tap();
  await tapDigits(page, '107500');

  await doubleTap(page, getButton(page, 'Save and next'));

  await expect(getSheet(page)).toBeHidden();
  await expect(getText(page, 'Round 1 of 2')).toBeVisible();
});

test('a double tap that saves a finishing order does not start the next round', async ({
  page,
}) => {
  await openLiveControl(page, { ...SCORE_EVENT_DETAILS, players: PLAYERS, rounds: 2 });
  await tapButton(page, 'Tap in finishing order');
  await page.getByRole('checkbox', { name: 'Bo' }).tap();
  await page.getByRole('checkbox', { name: 'Ana' }).tap();

  await doubleTap(page, getButton(page, 'Save round 1 scores'), { offsetX: 100 });

  await expect(getSheet(page)).toBeHidden();
  await expect(getText(page, 'Round 1 of 2')).toBeVisible();
});

test('a double tap on Start all leaves the tiles uncovered', async ({ page }) => {
  await openLiveControl(page, { players: PLAYERS });
  await openStopwatch(page);

  await doubleTap(page, getButton(page, 'Start all'));
  await recordLap(page, 'Bo', 60_000);

  await expectToast(page, 'Bo is P1');
});

test('a double tap on Finish event stops at the review', async ({ page }) => {
  // Without its slide, the review's Finish button is under the finger at once.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openLiveControl(page, { players: PLAYERS, timing: BO_LAP });

  await doubleTap(page, getButton(page, 'Finish event'), { offsetX: 100 });

  await expect(getFinishReview(page)).toBeVisible();
});

test('a double tap on a dialog button records no lap on the tile beneath', async ({ page }) => {
  await openLiveControl(page, { players: [...'ABCDEFGHIJ'] });
  await openStopwatch(page);
  await startAll(page);
  await advanceClock(page, 60_000);
  await tapButton(page, 'Stop clock');

  await doubleTap(page, getButton(page, 'Keep running'), { offsetX: 60 });

  await expect(getButton(page, /running, 0 of 3 laps/)).toHaveCount(10);
});
