import { buildLapTimes } from '../test/builders';
import { dismissToast, getField, openApp, tapButton } from './support/app';
import { createEvent, startEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { finishEvent } from './support/positions';
import { expectResultOrder, expectResults, getResultRow, reopenEvent } from './support/results';
import { addPlayers } from './support/roster';
import {
  enterLapTime,
  fillRound,
  getCell,
  getEntrantCell,
  getSheet,
  openLiveControl,
  setEntrantStatus,
} from './support/timing';

const KART_PLAYERS = [
  'Ana',
  'Bo',
  'Cy',
  'Di',
  'Ed',
  'Flo',
  'Gus',
  'Hal',
  'Ida',
  'Jo',
  'Kit',
  'Lou',
];

async function createLiveEvent(page, fields, playerNames) {
  await openApp(page);
  await createEvent(page, fields);
  await addPlayers(page, playerNames);
  await startEvent(page);
}

/** Returns keypad digits for `count` times, each a second slower than the one before. */
function listAscendingTimes(count) {
  return Array.from({ length: count }, (item, index) => String(101_000 + index * 1000));
}

test('a kart night with a departure, a late arrival and a correction after Finish', async ({
  page,
}) => {
  await createLiveEvent(page, { name: 'Kart Night', rounds: 4, laps: 1 }, KART_PLAYERS);
  // Ana's first time is mistyped: 01:07.000 instead of 01:01.000.
  await fillRound(page, 'Ana', { round: 1, lap: 1 }, listAscendingTimes(12).with(0, '107000'));
  await tapButton(page, 'Next round');
  await addPlayers(page, ['Max']);
  await fillRound(page, 'Ana', { round: 2, lap: 1 }, listAscendingTimes(13));
  await setEntrantStatus(page, 'Cy', 'DNF');
  for (const round of [3, 4]) {
    await tapButton(page, 'Next round');
    await fillRound(page, 'Ana', { round, lap: 1 }, listAscendingTimes(12));
  }
  await finishEvent(page);
  const remainingOrder = [...KART_PLAYERS.slice(3), 'Max', 'Cy'];
  await expectResultOrder(page, ['Bo', 'Ana', ...remainingOrder]);

  await reopenEvent(page);
  await page.getByRole('radio', { name: 'Round 1' }).tap();
  await enterLapTime(page, 'Ana', { round: 1, lap: 1 }, '01:01.000');
  await finishEvent(page);

  await expectResults(page, [
    { name: 'Ana', medal: 'gold', points: 25 },
    { name: 'Bo', medal: 'silver', points: 18 },
    ...remainingOrder.map(name => ({ name })),
  ]);
});

test('a qualifying event ignores an invalid lap', async ({ page }) => {
  await createLiveEvent(page, { name: 'Hot Lap Hour', mode: 'Qualifying', rounds: 1, laps: 2 }, [
    'Ana',
    'Bo',
  ]);
  await fillRound(page, 'Ana', { lap: 1 }, ['105000', '107000', '108000', '109000']);
  await getCell(page, 'Ana', { lap: 1 }).tap();
  await tapButton(page, 'Mark invalid');
  await tapButton(page, 'Done');

  await finishEvent(page);

  await expectResultOrder(page, ['Bo', 'Ana']);
  await expect(getResultRow(page, 'Ana')).toContainText('01:08.000');
});

test('a race with a penalty, a DNF and a DSQ', async ({ page }) => {
  const timing = {
    Ana: { lapTimes: buildLapTimes([60_000, 60_000]) },
    Bo: { lapTimes: buildLapTimes([61_000, 61_000]) },
    Cy: { lapTimes: buildLapTimes([59_000]) },
    Di: { lapTimes: buildLapTimes([58_000, 58_000]) },
  };
  await openLiveControl(page, { players: Object.keys(timing), laps: 2, timing });
  await getEntrantCell(page, 'Ana').tap();
  await tapButton(page, /^Time penalty/);
  await getField(page, 'Penalty in seconds').fill('5');
  await tapButton(page, 'Save penalty');
  await setEntrantStatus(page, 'Cy', 'DNF');
  await setEntrantStatus(page, 'Di', 'DSQ');

  await finishEvent(page);

  await expectResults(page, [
    { name: 'Bo', medal: 'gold', points: 25 },
    { name: 'Ana', medal: 'silver', points: 18, label: expect.stringContaining('02:05.000') },
    { name: 'Cy', medal: 'bronze', points: 15 },
    { name: 'Di', medal: null, points: 0 },
  ]);
});

test('a lapless cup is scored by finishing order', async ({ page }) => {
  async function enterFinishingOrder(round, names) {
    await dismissToast(page);
    await tapButton(page, 'Tap in finishing order');
    for (const name of names) {
      await getSheet(page).getByRole('checkbox', { name }).tap();
    }
    await tapButton(page, `Save round ${round} scores`);
  }

  await createLiveEvent(page, { name: 'Frag Cup', category: 'FPS', rounds: 2 }, [
    'Ana',
    'Bo',
    'Cy',
  ]);
  await enterFinishingOrder(1, ['Cy', 'Ana', 'Bo']);
  await tapButton(page, 'Next round');
  await enterFinishingOrder(2, ['Bo', 'Cy', 'Ana']);
  await expect(getEntrantCell(page, 'Cy')).toHaveAccessibleName('Cy, position 1, 43');

  await finishEvent(page);

  await expectResultOrder(page, ['Cy', 'Bo', 'Ana']);
});
