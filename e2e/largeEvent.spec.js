import range from 'lodash/range';
import { MAX_ENTRANTS, MAX_LAPS } from '../src/domain/limits';
import { buildLapTimes } from '../test/builders';
import { expectToast, getField, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { openPositions } from './support/positions';
import { enterLapTime, getCell, getEntrantCell, openLiveControl } from './support/timing';

const MAX_MOUNTED_CELLS = 200;

test.use({ viewport: { width: 430, height: 932 } });

async function expectFewMountedCells(page) {
  expect(await page.getByTestId('grid-rows').getByRole('button').count()).toBeLessThanOrEqual(
    MAX_MOUNTED_CELLS,
  );
}

test('the largest event scrolls, searches, takes a time and reorders with few cells mounted', async ({
  page,
}) => {
  const players = range(1, MAX_ENTRANTS + 1).map(number => `Driver ${number}`);
  const timing = Object.fromEntries(
    players.map((name, index) => [
      name,
      { lapTimes: buildLapTimes(range(MAX_LAPS).map(lapIndex => 60_000 + index + lapIndex)) },
    ]),
  );
  await openLiveControl(page, { players, laps: MAX_LAPS, timing });

  await page
    .getByTestId('grid-rows')
    .evaluate(element => element.scroll(0, element.scrollHeight / 2));
  await page
    .getByTestId('grid-columns')
    .evaluate(element => element.scroll(element.scrollWidth / 2, 0));
  await expect(getCell(page, 'Driver 258', { lap: 101 })).toBeInViewport();
  await expect(getEntrantCell(page, 'Driver 258')).toBeInViewport();
  await expectFewMountedCells(page);

  await tapButton(page, 'Search');
  await getField(page, 'Search entrants').fill('driver 500');
  await enterLapTime(page, 'Driver 500', { lap: 101 }, '01:00.098');
  await expectToast(page, 'Driver 500 is P498');

  await openPositions(page);
  await tapButton(page, /^P1, Driver 1,/);
  await getField(page, 'Another position').fill('512');
  await tapButton(page, 'Move');
  await tapButton(page, 'Laps');
  await expect(getEntrantCell(page, 'Driver 1')).toContainText('P512');
  await expectFewMountedCells(page);
});
