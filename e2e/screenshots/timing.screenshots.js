import { buildLapTimes, buildScores, SCORE_EVENT_DETAILS } from '../../test/builders';
import { dismissToast, getField, tapButton, tapDialogButton } from '../support/app';
import { test } from '../support/fixtures';
import { closeSheet, getCell, getEntrantCell, openLiveControl, tapDigits } from '../support/timing';
import { captureScreen } from './captureScreen';

const RACE_TIMING = {
  'Dev Rao': {
    lapTimes: buildLapTimes([68_350, 67_902]),
    penaltyMs: 5000,
    penaltyReason: 'Contact',
  },
  'Mika Tanaka': { lapTimes: buildLapTimes([67_912, 66_204]) },
  'Zoë Laurent': { lapTimes: buildLapTimes([67_480, 67_133]) },
  'Ines Duarte': { lapTimes: buildLapTimes([68_021]) },
  'Kofi Mensah': { lapTimes: buildLapTimes([68_644]) },
  'Sam Okoro': { lapTimes: buildLapTimes([70_236]) },
  'Lena Vogel': { lapTimes: buildLapTimes([69_108]) },
  'Noor Haddad': { lapTimes: buildLapTimes([71_590]), finishStatus: 'dnf' },
};
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen III';

async function openRace(page, timing, eventFields) {
  const players = Object.keys(timing);
  await openLiveControl(page, { rounds: 3, laps: 5, players, timing, ...eventFields });
}

test('lap grid and time entry', async ({ page }) => {
  await openRace(page, RACE_TIMING);
  await captureScreen(page, 'timing-grid');
  await getCell(page, 'Ines Duarte', { lap: 2 }).tap();
  await tapDigits(page, '109410');
  await tapButton(page, 'Save and next');
  await tapDigits(page, '107500');
  await captureScreen(page, 'timing-entry');
  await getField(page, 'Lap time').fill('1:7.5');
  await tapButton(page, 'Save');
  await dismissToast(page);
  await captureScreen(page, 'timing-entry-error');
});

test('corrections, entrant sheet and search', async ({ page }) => {
  await openRace(page, RACE_TIMING);
  await getCell(page, 'Dev Rao', { lap: 1 }).tap();
  await captureScreen(page, 'timing-entry-filled');
  await closeSheet(page);
  await getEntrantCell(page, 'Dev Rao').tap();
  await captureScreen(page, 'timing-entrant');
  await tapButton(page, /^Time penalty/);
  await captureScreen(page, 'timing-penalty');
  await closeSheet(page);
  await tapButton(page, 'Next round');
  await captureScreen(page, 'timing-next-round');
  await tapDialogButton(page, 'Stay in round 1');
  await tapButton(page, 'Search');
  await getField(page, 'Search entrants').fill('xyz');
  await captureScreen(page, 'timing-no-match');
});

test('scores', async ({ page }) => {
  const timing = {
    'Dev Rao': { scores: buildScores(25) },
    'Mika Tanaka': { scores: buildScores(-3) },
    'Zoë Laurent': {},
    'Sam Okoro': {},
  };
  await openRace(page, timing, { ...SCORE_EVENT_DETAILS, rounds: 2 });
  await captureScreen(page, 'timing-scores');
  await getCell(page, 'Dev Rao', {}).tap();
  await captureScreen(page, 'timing-score-entry');
  await closeSheet(page);
  await tapButton(page, 'Tap in finishing order');
  await page.getByRole('checkbox', { name: 'Zoë Laurent' }).tap();
  await page.getByRole('checkbox', { name: 'Dev Rao' }).tap();
  await captureScreen(page, 'timing-finishing-order');
});

test('longest names', async ({ page }) => {
  const timing = {
    [LONG_NAME]: { lapTimes: buildLapTimes([3_723_004, 3_512_345]), penaltyMs: 12_500 },
    Bo: {},
  };
  await openRace(page, timing, {
    name: 'International Midwinter Endurance Karting Championship Final',
  });
  await captureScreen(page, 'timing-long-grid');
  await getEntrantCell(page, LONG_NAME).tap();
  await captureScreen(page, 'timing-long-entrant');
  await closeSheet(page);
  await getCell(page, LONG_NAME, { lap: 1 }).tap();
  await captureScreen(page, 'timing-long-entry');
});
