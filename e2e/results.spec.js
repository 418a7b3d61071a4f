import { buildEventCollections } from '../test/builders';
import { getButton, getText, openApp, openTab, tapButton, tapDialogButton } from './support/app';
import { resumeEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { finishEvent } from './support/positions';
import { buildLargeRace, KART_CUP, KART_CUP_ORDER } from './support/resultEvents';
import {
  chooseResultsAction,
  expectResultOrder,
  expectResults,
  expectVerticalOrder,
  getResultRow,
  openFinishedResults,
  openResultsTab,
  reopenEvent,
} from './support/results';
import { enterLapTime } from './support/timing';

async function finishKartCup(page) {
  await openApp(page, { collections: buildEventCollections({ ...KART_CUP, status: 'live' }) });
  await resumeEvent(page);
  await finishEvent(page);
}

test('two views of one race show the same order', async ({ page }) => {
  await openResultsTab(page, { ...KART_CUP, status: 'finished' });
  await expectResultOrder(page, KART_CUP_ORDER);

  await tapButton(page, 'View results');
  await expectResultOrder(page, KART_CUP_ORDER);

  await tapButton(page, 'Replay');
  await tapButton(page, 'Show round 3');
  await expectVerticalOrder(page, KART_CUP_ORDER);

  await tapButton(page, 'Laps');
  await expectVerticalOrder(page, KART_CUP_ORDER);

  await tapButton(page, 'Screenshot');
  await expectVerticalOrder(page, KART_CUP_ORDER);
});

test('the Results tab has an empty state before the start', async ({ page }) => {
  await openResultsTab(page, KART_CUP);

  await expect(getText(page, 'No results yet')).toBeVisible();
});

test('the Results tab shows a lap time that was saved while it was unfocused', async ({ page }) => {
  await openResultsTab(page, { status: 'live', players: ['Ana', 'Ben'] });
  await expect(getText(page, 'No results yet')).toBeVisible();

  await resumeEvent(page);
  await enterLapTime(page, 'Ben', { lap: 1 }, '01:07.500');
  await tapButton(page, 'Back');

  await expect(getText(page, 'Provisional results')).toBeVisible();
  await expectResultOrder(page, ['Ben', 'Ana']);
});

test('Reopen keeps the order and clears the medals', async ({ page }) => {
  await openFinishedResults(page, KART_CUP);

  await reopenEvent(page);

  await expect(getButton(page, 'Finish event')).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Results');
  await expectResults(
    page,
    KART_CUP_ORDER.map(name => ({ name, medal: null })),
  );
});

test('cancelling the Reopen confirmation keeps the medals', async ({ page }) => {
  await openFinishedResults(page, KART_CUP);

  await chooseResultsAction(page, 'Reopen event');
  await expect(page.getByRole('alertdialog')).toContainText('clears the medals');
  await tapDialogButton(page, 'Cancel');

  await expect(getResultRow(page, 'Zoë Laurent')).toHaveAccessibleName(/gold medal/);
});

test('a table of 512 entrants mounts a bounded number of rows', async ({ page }) => {
  await openFinishedResults(page, buildLargeRace(512, 4));

  await expect(getResultRow(page, 'Driver 8')).toBeVisible();
  expect(
    await page.getByTestId('results-list').last().getByTestId('result-row').count(),
  ).toBeLessThan(40);
});

test('the podium is mounted when the confetti of Finish starts', async ({ page }) => {
  await finishKartCup(page);

  await page.getByTestId('confetti').waitFor();

  expect(await page.getByRole('img', { name: /^Podium/ }).count()).toBe(1);
});

test('the confetti of Finish blocks no touch and does not repeat', async ({ page }) => {
  await finishKartCup(page);
  await expect(page.getByTestId('confetti')).toHaveCSS('pointer-events', 'none');

  await tapButton(page, 'Replay');
  await tapButton(page, 'Results');

  await expect(page.getByRole('img', { name: /^Podium/ })).toBeVisible();
  expect(await page.getByTestId('confetti').count()).toBe(0);
});

test('Finish shows no confetti under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await finishKartCup(page);

  await expect(page.getByRole('img', { name: /^Podium/ })).toBeVisible();
  expect(await page.getByTestId('confetti').count()).toBe(0);
});
