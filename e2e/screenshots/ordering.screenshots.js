import range from 'lodash/range';
import { buildLapTimes, buildScores, SCORE_EVENT_DETAILS, TEST_NOW } from '../../test/builders';
import { getField, tapButton, tapDialogButton } from '../support/app';
import { test } from '../support/fixtures';
import {
  getDragHandle,
  getFinishReview,
  getPositionRow,
  openFinishReview,
  openPositions,
} from '../support/positions';
import { openStopwatch, recordLap } from '../support/stopwatch';
import { closeSheet, openLiveControl } from '../support/timing';
import { getCenter, startTouch } from '../support/touch';
import { captureScreen } from './captureScreen';

const RUNNING_CLOCK = { clockStartedAt: TEST_NOW - 260_000, lapStartedAt: TEST_NOW - 58_000 };

function buildRunningLaps(lapsMs, fields) {
  return { lapTimes: buildLapTimes(lapsMs), ...RUNNING_CLOCK, ...fields };
}

const RACE_TIMING = {
  'Dev Rao': buildRunningLaps([68_350, 68_410, 67_902], { penaltyMs: 5000 }),
  'Mika Tanaka': buildRunningLaps([67_912, 67_300, 67_450, 66_204]),
  'Ines Duarte': buildRunningLaps([68_021, 69_410, 69_000]),
  'Zoë Laurent': buildRunningLaps([67_480, 67_133, 66_900, 66_800, 66_391]),
  'Kofi Mensah': buildRunningLaps([68_644, 66_870, 67_800, 68_100]),
  'Sam Okoro': buildRunningLaps([70_236, 139_310]),
  'Lena Vogel': buildRunningLaps([69_000, 68_021, 69_410]),
  'Noor Haddad': { lapTimes: buildLapTimes([71_590]), finishStatus: 'dnf' },
};
const PLAYERS = Object.keys(RACE_TIMING);
const LONG_NAMES = range(100, 220).map(number => `Maximiliana Wolkenstein-Rodenegg Jr. ${number}`);

async function openLiveEvent(page, options) {
  await openLiveControl(page, { players: PLAYERS, ...options });
}

test('a race in progress', async ({ page }) => {
  await openLiveEvent(page, { laps: 5, timing: RACE_TIMING });
  await openStopwatch(page);
  await captureScreen(page, 'stopwatch-running');
  await tapButton(page, 'Stop clock');
  await captureScreen(page, 'stopwatch-stop-dialog');
  await tapDialogButton(page, 'Keep running');

  await openPositions(page);
  await captureScreen(page, 'positions-tie');
  await getPositionRow(page, 'Kofi Mensah').tap();
  await captureScreen(page, 'positions-move');
  await closeSheet(page);
  await tapButton(page, /Rank by total time/);
  await captureScreen(page, 'positions-rank-by');
  await closeSheet(page);
  await openFinishReview(page);
  await captureScreen(page, 'finish-blocked');
  await closeSheet(page);

  const { x, y } = await getCenter(getDragHandle(page, 'Kofi Mensah'));
  const touch = await startTouch(page, [{ x, y }]);
  await touch.moveTo([{ x, y: y - 24 }]);
  await captureScreen(page, 'positions-dragging');
  await touch.release();

  await openStopwatch(page);
  await recordLap(page, 'Ines Duarte', 0);
  await captureScreen(page, 'stopwatch-recorded');
  await recordLap(page, 'Dev Rao', 90_000);
  await captureScreen(page, 'stopwatch-outlier');
  await tapButton(page, 'Stop clock');
  await tapDialogButton(page, 'Stop clock');
  await captureScreen(page, 'stopwatch-stopped');
});

test('a race with nothing recorded', async ({ page }) => {
  await openLiveEvent(page, { laps: 5 });
  await openStopwatch(page);
  await captureScreen(page, 'stopwatch-idle');
  await openPositions(page);
  await captureScreen(page, 'positions-empty');
  await openFinishReview(page);
  await captureScreen(page, 'finish-nothing-recorded');
});

test('a completed round', async ({ page }) => {
  const timing = {
    'Dev Rao': { lapTimes: buildLapTimes([68_350, 68_410, 67_902]) },
    'Mika Tanaka': { lapTimes: buildLapTimes([67_912, 67_300, 66_204]) },
    'Ines Duarte': { lapTimes: buildLapTimes([68_021, 69_410, 69_000]) },
  };
  await openLiveEvent(page, { players: Object.keys(timing), timing });
  await openStopwatch(page);
  await captureScreen(page, 'stopwatch-complete');
  await openFinishReview(page);
  await captureScreen(page, 'finish-clean');
});

test('a score event', async ({ page }) => {
  const timing = {
    'Dev Rao': { scores: buildScores(18) },
    'Mika Tanaka': { scores: buildScores(31) },
    'Ines Duarte': { scores: buildScores(24) },
    'Zoë Laurent': { scores: buildScores(40), finishStatus: 'dsq' },
  };
  await openLiveEvent(page, { ...SCORE_EVENT_DETAILS, players: PLAYERS.slice(0, 6), timing });
  await openPositions(page);
  await captureScreen(page, 'positions-scores');
  await openFinishReview(page);
  await tapButton(getFinishReview(page), /have no score/);
  await captureScreen(page, 'finish-unrecorded-dialog');
});

test('a large endurance race with the longest names', async ({ page }) => {
  const timing = Object.fromEntries(
    LONG_NAMES.map((name, index) => [
      name,
      buildRunningLaps([...Array(120 - (index % 40)).fill(95_000), 3_700_000], {
        clockStartedAt: TEST_NOW - 15_000_000,
        penaltyMs: index % 40 === 1 ? 120_500 : 0,
        finishStatus: index === 1 ? 'dnf' : 'classified',
      }),
    ]),
  );
  const name = 'International Endurance Championship of the Northern Regions';
  await openLiveEvent(page, { name, players: LONG_NAMES, laps: 200, timing });
  await openStopwatch(page);
  await captureScreen(page, 'stopwatch-longest');
  await tapButton(page, 'Search');
  await getField(page, 'Search entrants').fill('nobody');
  await captureScreen(page, 'stopwatch-no-match');

  await openPositions(page);
  await captureScreen(page, 'positions-longest');
  await getPositionRow(page, LONG_NAMES[0]).tap();
  await tapButton(page, 'Move');
  await captureScreen(page, 'positions-move-longest');
  await closeSheet(page);
  await openFinishReview(page);
  await captureScreen(page, 'finish-longest');
});
