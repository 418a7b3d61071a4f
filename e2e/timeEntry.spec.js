import { buildLapTimes } from '../test/builders';
import { expectToast, getField, getText, restartApp, tapButton } from './support/app';
import { resumeEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { openPositions } from './support/positions';
import {
  enterLapTime,
  fillRound,
  getCell,
  getEntrantCell,
  getSheet,
  openLiveControl,
  tapDigits,
} from './support/timing';

const PLAYERS = ['Ana', 'Bo', 'Cy'];

test('acceptance 5: "1:7.5" is rejected, and "01:07.500" saves and updates the total', async ({
  page,
}) => {
  await openLiveControl(page, {
    players: PLAYERS,
    timing: { Ana: { lapTimes: buildLapTimes([60_000]) } },
  });
  await getCell(page, 'Ana', { lap: 2 }).tap();

  await getField(page, 'Lap time').pressSequentially('1:7.5');
  await tapButton(page, 'Save');
  await expect(getSheet(page).getByRole('alert')).toHaveText(
    'Enter the time as mm:ss.SSS, like 01:07.500',
  );
  await expect(getEntrantCell(page, 'Ana')).toContainText('01:00.000');

  await getField(page, 'Lap time').fill('01:07.500');
  await tapButton(page, 'Save');
  await expectToast(page, 'Saved 01:07.500');
  await expect(getEntrantCell(page, 'Ana')).toContainText('02:07.500');
});

test('a round of times takes 7 taps each', async ({ page }) => {
  const times = ['107500', '108350', '109410', '106391', '107902', '110236'];
  await openLiveControl(page, { players: PLAYERS, laps: 2 });
  await getCell(page, 'Ana', { lap: 1 }).tap();
  const touches = await page.evaluateHandle(() => {
    const events = [];
    document.addEventListener('touchstart', event => events.push(event), true);
    return events;
  });

  for (const digits of times) {
    await tapDigits(page, digits);
    await tapButton(page, 'Save and next');
  }

  await expect(getSheet(page)).toBeHidden();
  expect(await touches.evaluate(events => events.length)).toBe(times.length * 7);
  await expect(getEntrantCell(page, 'Ana')).toContainText('02:13.891');
  await expect(getEntrantCell(page, 'Bo')).toContainText('02:16.252');
  await expect(getEntrantCell(page, 'Cy')).toContainText('02:19.646');
});

test('a restart in mid-race keeps the times, round and order', async ({ page }) => {
  await openLiveControl(page, { players: PLAYERS, rounds: 3, laps: 1 });
  await fillRound(page, 'Ana', { lap: 1 }, ['107500', '108350', '109410']);
  await tapButton(page, 'Next round');
  await enterLapTime(page, 'Ana', { round: 2, lap: 1 }, '01:06.391');
  await openPositions(page);
  await tapButton(page, /^P3, Cy,/);
  await page.getByRole('radio', { name: 'Position 1' }).tap();
  await expectToast(page, 'Cy moved to P1');

  await restartApp(page);
  await resumeEvent(page);

  await expect(getText(page, 'Round 2 of 3')).toBeVisible();
  await expect(getEntrantCell(page, 'Cy')).toHaveAccessibleName('Cy, position 1, 01:09.410');
  await expect(getEntrantCell(page, 'Ana')).toHaveAccessibleName('Ana, position 2, 02:13.891');
  await expect(getEntrantCell(page, 'Bo')).toHaveAccessibleName('Bo, position 3, 01:08.350');
});

test('Undo in the toast restores a cleared lap', async ({ page }) => {
  await openLiveControl(page, {
    players: PLAYERS,
    timing: { Ana: { lapTimes: buildLapTimes([60_000]) } },
  });
  await getCell(page, 'Ana', { lap: 1 }).tap();
  await tapButton(page, 'Clear');
  await expect(getCell(page, 'Ana', { lap: 1 })).toHaveAccessibleName(/empty$/);

  await tapButton(page, 'Undo');

  await expect(getCell(page, 'Ana', { lap: 1 })).toHaveText('01:00.000');
});
