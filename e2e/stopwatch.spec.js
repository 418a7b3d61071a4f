import range from 'lodash/range';
import {
  advanceClock,
  expectToast,
  getButton,
  getField,
  restartApp,
  tapButton,
} from './support/app';
import { resumeEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { getFinishReview, openFinishReview, openPositions } from './support/positions';
import { getTile, openStopwatch, recordLap, startAll } from './support/stopwatch';
import { getSheet, openLiveControl } from './support/timing';
import { dragVertically, getCenter, startTouch } from './support/touch';

// Laps last minutes, so the seconds that a test itself takes never change the asserted digits.
const LAP_MS = 600_000;
const LARGE_FIELD = range(1, 41).map(number => `Driver ${number}`);

async function openRace(page, options) {
  await openLiveControl(page, { players: ['Ana', 'Ben', 'Cleo'], ...options });
  await openStopwatch(page);
}

test('a three-lap race takes three taps an entrant, then offers Finish event', async ({ page }) => {
  await openRace(page, { players: ['Ana', 'Ben'] });
  await startAll(page);
  for (const lap of [1, 2, 3]) {
    await expect(getTile(page, 'Ana')).toHaveAccessibleName(new RegExp(`running, ${lap - 1} of 3`));
    await recordLap(page, 'Ben', LAP_MS);
    await recordLap(page, 'Ana', 2000);
  }
  await expect(getTile(page, 'Ben')).toHaveAccessibleName(/P1, finished, 3 of 3 laps/);
  await expect(getTile(page, 'Ana')).toHaveAccessibleName(/P2, finished, 3 of 3 laps/);
  await expect(getButton(page, 'Finish event')).toBeVisible();
});

test('a restart in mid-lap keeps the clock and the running lap', async ({ page }) => {
  await openRace(page);
  await startAll(page);
  await recordLap(page, 'Ana', LAP_MS);
  await advanceClock(page, LAP_MS);

  await restartApp(page);
  await resumeEvent(page);

  await expect(page.getByRole('timer')).toHaveText(/^20:/);
  await recordLap(page, 'Ana', LAP_MS / 2);
  await expect(getTile(page, 'Ana')).toHaveAccessibleName(/2 of 3 laps, last lap 15:/);
});

test('two tiles touched at once both record a lap', async ({ page }) => {
  await openRace(page);
  await startAll(page);
  await advanceClock(page, LAP_MS);

  const points = [await getCenter(getTile(page, 'Ana')), await getCenter(getTile(page, 'Ben'))];
  const touch = await startTouch(page, points);
  await touch.release();

  await expect(getTile(page, 'Ana')).toHaveAccessibleName(/1 of 3 laps/);
  await expect(getTile(page, 'Ben')).toHaveAccessibleName(/1 of 3 laps/);
});

test('scrolling the tiles records nothing', async ({ page }) => {
  await openRace(page, { players: LARGE_FIELD });
  await startAll(page);
  await advanceClock(page, LAP_MS);

  await dragVertically(page, getTile(page, 'Driver 9'), -360);

  await expect(getTile(page, 'Driver 1')).not.toBeInViewport();
  await tapButton(page, 'Undo last change');
  await expectToast(page, 'Undid starting the clock');
});

test('the toast of a recorded lap is above the first row of tiles', async ({ page }) => {
  await openRace(page, { players: LARGE_FIELD });
  await startAll(page);
  await recordLap(page, 'Driver 1', LAP_MS);

  const toastBox = await page.getByRole('status').boundingBox();
  const tileBox = await getTile(page, 'Driver 1').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(tileBox.y);
});

test('a long press opens the entrant sheet without recording', async ({ page }) => {
  await openRace(page);
  await startAll(page);
  await advanceClock(page, LAP_MS);

  const touch = await startTouch(page, [await getCenter(getTile(page, 'Ben'))]);
  await expect(getSheet(page).getByRole('heading', { name: 'Ben' })).toBeVisible();
  await touch.release();

  await expect(getTile(page, 'Ben')).toHaveAccessibleName(/running, 0 of 3 laps/);
});

test('a searched entrant runs a time trial while the rest wait', async ({ page }) => {
  await openRace(page, { players: LARGE_FIELD, rankingMethod: 'bestLap' });
  await tapButton(page, 'Search');
  await getField(page, 'Search entrants').fill('driver 37');

  await getTile(page, 'Driver 37').tap();
  await expectToast(page, 'Clock started for Driver 37');
  await recordLap(page, 'Driver 37', LAP_MS);

  await expect(getTile(page, 'Driver 37')).toHaveAccessibleName(/P1, running, .*fastest lap/);
  await tapButton(page, 'Close search');
  await expect(getTile(page, 'Driver 1')).toHaveAccessibleName(/waiting to start/);
});

test('the Finish review raises a forgotten tap, and Split restores the winner', async ({
  page,
}) => {
  await openRace(page, { players: ['Ana', 'Ben'] });
  await startAll(page);
  await recordLap(page, 'Ana', LAP_MS);
  await recordLap(page, 'Ben', 2000);
  await recordLap(page, 'Ben', LAP_MS);
  await recordLap(page, 'Ana', LAP_MS);
  await recordLap(page, 'Ben', 2000);

  await openPositions(page);
  await openFinishReview(page);
  await expect(getButton(getFinishReview(page), /1 time is missing.*Ana/)).toBeVisible();
  await tapButton(getFinishReview(page), /Unusually slow lap.*Ana/);
  await tapButton(getSheet(page), /^Split/);

  await expectToast(page, 'Ana is P1');
});
