import { getButton, getText, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { buildLargeRace, KART_CUP, KART_CUP_ORDER } from './support/resultEvents';
import { expectVerticalOrder, openFinishedResults } from './support/results';
import { getCenter, startTouch } from './support/touch';

async function openReplay(page, options) {
  await openFinishedResults(page, options);
  await tapButton(page, 'Replay');
}

function getReplayRow(page, name) {
  return page.getByRole('radio', { name: `, ${name},` });
}

test('Replay plays through the rounds and ends on the final result', async ({ page }) => {
  await openReplay(page, KART_CUP);
  await expect(getText(page, 'Standings after round 1')).toBeVisible();
  await expectVerticalOrder(page, ['Mika Tanaka', 'Zoë Laurent', 'Dev Rao']);

  await tapButton(page, 'Play');

  await expect(getButton(page, 'Play again')).toBeVisible();
  await expect(getText(page, 'Standings after round 3')).toBeVisible();
  await expectVerticalOrder(page, KART_CUP_ORDER);
});

test('a step shows the positions gained and the gap', async ({ page }) => {
  await openReplay(page, KART_CUP);

  await tapButton(page, 'Next round');

  await expect(getReplayRow(page, 'Kofi Mensah')).toHaveAccessibleName(
    'Position 3, Kofi Mensah, up 2 places, +6.255',
  );
});

test('the slider selects a lap of a one-round event', async ({ page }) => {
  await openReplay(page, buildLargeRace(12, 24));
  const slider = page.getByRole('slider');
  const { width, height } = await slider.boundingBox();

  await slider.tap({ position: { x: width - 2, y: height / 2 } });

  await expect(getText(page, 'Standings after lap 24')).toBeVisible();
});

test('the slider follows a drag, also beyond its bounds', async ({ page }) => {
  await openReplay(page, buildLargeRace(12, 24));
  const slider = page.getByRole('slider');
  const { x, y } = await getCenter(slider);
  const { width } = await slider.boundingBox();
  const touch = await startTouch(page, [{ x: x + width / 4, y }]);

  await touch.moveTo([{ x: x - width / 4, y }]);
  await expect(getText(page, 'Standings after lap 6')).toBeVisible();
  await touch.moveTo([{ x: x + width / 2 + 10, y: y + 100 }]);
  await touch.release();

  await expect(getText(page, 'Standings after lap 24')).toBeVisible();
});

test('the chart follows a highlighted entrant below the leading positions', async ({ page }) => {
  await openReplay(page, buildLargeRace(12, 4));
  await tapButton(page, 'Show lap 4');
  const chart = page.getByTestId('fixed-size-chart');
  await expect(chart).not.toContainText('Driver 12');

  await getReplayRow(page, 'Driver 12').tap();

  await expect(getReplayRow(page, 'Driver 12')).toBeChecked();
  await expect(chart).toContainText('Driver 12');
});
