import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import { buildLapTimes, SCORE_EVENT_DETAILS } from '../test/builders';
import { expectToast, getButton, getField, getText, restartApp, tapButton } from './support/app';
import { resumeEvent } from './support/events';
import { expect, test } from './support/fixtures';
import {
  dragEntrant,
  expectPositions,
  finishEvent,
  getFinishReview,
  getPositionRow,
  openFinishReview,
  openPositions,
} from './support/positions';
import { expectResultOrder, expectResults } from './support/results';
import { openLiveControl } from './support/timing';
import { dragVertically, getCenter } from './support/touch';

const TOTALS_MS = { Ana: 69_000, Ben: 67_000, Cleo: 70_000, Dev: 68_000 };
const TIED_TOTALS_MS = { Ana: 68_000, Ben: 67_000, Cleo: 68_000 };
const LARGE_TOTALS_MS = Object.fromEntries(
  range(1, 513).map(number => [`Driver ${number}`, 60_000 + number]),
);

async function openEditor(page, options) {
  await openLiveControl(page, options);
  await openPositions(page);
}

/** Opens a one-lap race. `totalsMs` maps each name to its lap, in roster order. */
function openRace(page, totalsMs, timingOverrides) {
  const timing = {
    ...mapValues(totalsMs, ms => ({ lapTimes: buildLapTimes([ms]) })),
    ...timingOverrides,
  };
  return openEditor(page, { laps: 1, players: Object.keys(totalsMs), timing });
}

test('acceptance 6: Auto-order and Finish award the medals with 25, 18 and 15 points', async ({
  page,
}) => {
  await openRace(page, TOTALS_MS);
  await getPositionRow(page, 'Cleo').tap();
  await page.getByRole('radio', { name: 'Position 1' }).tap();
  await expectPositions(page, ['Cleo', 'Ben', 'Dev', 'Ana']);

  await tapButton(page, 'Auto-order');
  await expectPositions(page, ['Ben', 'Dev', 'Ana', 'Cleo']);
  await finishEvent(page);

  await expectResults(page, [
    { position: 1, name: 'Ben', medal: 'gold', points: 25 },
    { position: 2, name: 'Dev', medal: 'silver', points: 18 },
    { position: 3, name: 'Ana', medal: 'bronze', points: 15 },
    { position: 4, name: 'Cleo', medal: null, points: 12 },
  ]);
});

test('touch drags set a manual order that survives a restart', async ({ page }) => {
  await openRace(page, TOTALS_MS);

  await dragEntrant(page, 'Ana', 'Ben');
  await expectPositions(page, ['Ana', 'Ben', 'Dev', 'Cleo']);
  await dragEntrant(page, 'Ben', 'Cleo');
  await expectToast(page, 'Ben moved to P4');

  await restartApp(page);
  await resumeEvent(page);
  await openPositions(page);
  await expectPositions(page, ['Ana', 'Dev', 'Cleo', 'Ben']);
  await expect(getText(page, 'Ordered by hand')).toBeVisible();
});

test('a row dropped below a disqualified entrant returns to its position', async ({ page }) => {
  await openRace(page, TOTALS_MS, { Cleo: { finishStatus: 'dsq' } });
  const initialCenter = await getCenter(getPositionRow(page, 'Ana'));

  await dragEntrant(page, 'Ana', 'Cleo');

  await expectToast(page, 'Entrants marked DNS or DSQ always rank last');
  await expect.poll(() => getCenter(getPositionRow(page, 'Ana'))).toEqual(initialCenter);
});

test('a tie blocks Finish until a drag settles it', async ({ page }) => {
  await openRace(page, TIED_TOTALS_MS);
  await openFinishReview(page);
  await expect(getButton(getFinishReview(page), 'Finish')).toBeDisabled();

  await tapButton(getFinishReview(page), /Ana and Cleo are tied/);
  await dragEntrant(page, 'Cleo', 'Ana');
  await expectToast(page, 'Cleo moved to P2');
  await expect(getText(page, 'Automatic order')).toBeVisible();

  await finishEvent(page);
  await expectResultOrder(page, ['Ben', 'Cleo', 'Ana']);
});

test('an event without scores finishes in the dragged order', async ({ page }) => {
  await openEditor(page, { ...SCORE_EVENT_DETAILS, players: ['Ana', 'Ben', 'Cleo'] });

  await dragEntrant(page, 'Cleo', 'Ana');
  await expectToast(page, 'Cleo moved to P1');
  await finishEvent(page);

  await expectResultOrder(page, ['Cleo', 'Ana', 'Ben']);
});

test('a drag outside the handle scrolls without reordering', async ({ page }) => {
  await openRace(page, LARGE_TOTALS_MS);

  await dragVertically(page, getPositionRow(page, 'Driver 8'), -360);

  await expect(getPositionRow(page, 'Driver 1')).not.toBeInViewport();
  await expect(getButton(page, 'Undo last change')).toBeDisabled();
});

test('a drag in a scrolled list moves the entrant to the targeted row', async ({ page }) => {
  await openRace(page, LARGE_TOTALS_MS);
  await getPositionRow(page, 'Driver 1').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getPositionRow(page, 'Driver 56')).toBeInViewport();

  await dragEntrant(page, 'Driver 56', 'Driver 53');

  await expectToast(page, 'Driver 56 moved to P53');
});

test('a searched entrant moves to a typed position among 512', async ({ page }) => {
  await openRace(page, LARGE_TOTALS_MS);

  await tapButton(page, 'Search');
  await getField(page, 'Search entrants').fill('Driver 480');
  await getPositionRow(page, 'Driver 480').tap();
  await getField(page, 'Another position').fill('4');
  await tapButton(page, 'Move');
  await tapButton(page, 'Close search');

  await expectPositions(page, ['Driver 1', 'Driver 2', 'Driver 3', 'Driver 480', 'Driver 4']);
  expect(await page.getByTestId('drag-handle').count()).toBeLessThan(40);
});
