import { buildScores, SCORE_EVENT_DETAILS } from '../../test/builders';
import { dismissToast, getButton, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { buildLargeRace, buildTiming, KART_CUP } from '../support/resultEvents';
import { openFinishedResults, openResultsTab } from '../support/results';
import { captureScreen } from './captureScreen';

test('finished race', async ({ page }) => {
  await openResultsTab(page, { ...KART_CUP, status: 'finished' });
  await captureScreen(page, 'results-tab-finished');
  await tapButton(page, 'View results');
  await captureScreen(page, 'results-final');
  await tapButton(page, 'Replay');
  await tapButton(page, 'Next round');
  await page.getByRole('radio', { name: 'Kofi Mensah' }).tap();
  await captureScreen(page, 'results-replay');
  await tapButton(page, 'Next round');
  await captureScreen(page, 'results-replay-last-step');
  await tapButton(page, 'Laps');
  await captureScreen(page, 'results-laps');
  await tapButton(page, 'Screenshot');
  await captureScreen(page, 'poster-final');
  await tapButton(page, 'Save to photos');
  await expect(getButton(page, 'Share instead')).toBeVisible();
  await captureScreen(page, 'poster-permission-denied');
  await tapButton(page, 'Close');
  await dismissToast(page);
  await tapButton(page, 'Results actions');
  await captureScreen(page, 'results-menu');
  await tapButton(page, /^Reopen event/);
  await captureScreen(page, 'results-reopen');
});

test('live qualifying', async ({ page }) => {
  await openResultsTab(page, { ...KART_CUP, status: 'live', rankingMethod: 'bestLap' });
  await captureScreen(page, 'results-tab-live');
  await tapButton(page, 'Full results');
  await captureScreen(page, 'results-provisional-best-lap');
  await tapButton(page, 'Screenshot');
  await captureScreen(page, 'poster-provisional');
});

test('live race with entrants who have no time yet', async ({ page }) => {
  const timing = buildTiming({ 'Dev Rao': [65_100], 'Sam Okoro': [66_204] });
  await openResultsTab(page, { ...KART_CUP, status: 'live', timing });
  await tapButton(page, 'Full results');
  await captureScreen(page, 'results-provisional-first-lap');
});

test('event before its start', async ({ page }) => {
  await openResultsTab(page, KART_CUP);
  await captureScreen(page, 'results-tab-empty');
});

test('cancelled event', async ({ page }) => {
  await openResultsTab(page, { ...KART_CUP, status: 'cancelled' });
  await tapButton(page, 'Full results');
  await captureScreen(page, 'results-cancelled');
});

test('two teams ranked by score', async ({ page }) => {
  await openFinishedResults(page, {
    ...SCORE_EVENT_DETAILS,
    rounds: 3,
    entrantType: 'team',
    teams: { Apex: ['Mika Tanaka'], 'Nova Racing': ['Zoë Laurent'] },
    timing: {
      Apex: { scores: buildScores(13, 7, 11) },
      'Nova Racing': { scores: buildScores(9, 13, 13) },
    },
  });
  await captureScreen(page, 'results-team-scores');
  await tapButton(page, 'Replay');
  await captureScreen(page, 'results-replay-unavailable');
});

test('longest names', async ({ page }) => {
  const players = [
    'Maximiliana Wolfeschlegelsteinhausenberg',
    'Juan Sebastián de la Cruz y Montemayor V',
    'Oluwaseun Adebayo-Williamson of Richmond',
    'Bartholomew Featherstonehaugh-Montgomery',
  ];
  const timing = buildTiming(
    Object.fromEntries(
      players.map((name, index) => [name, [2_400_000 + index * 61_000, 2_412_345]]),
    ),
  );
  Object.assign(timing[players[1]], {
    gamerTag: 'xX_the_longest_gamer_tag_30_Xx',
    penaltyMs: 12_500,
    penaltyReason: 'Ignored blue flags and caused a collision at the last corner',
  });
  timing[players[3]].finishStatus = 'dsq';
  const name = 'The Northern Hemisphere Endurance Championship Grand Final 2';
  await openFinishedResults(page, {
    name,
    laps: 2,
    players,
    timing,
    pointsScheme: [1000, 750, 500],
  });
  await captureScreen(page, 'results-long-names');
  await tapButton(page, 'Screenshot');
  await captureScreen(page, 'poster-long-names');
  await tapButton(page, 'Close');
  await tapButton(page, 'Replay');
  await tapButton(page, 'Next lap');
  await captureScreen(page, 'results-replay-long-names');
});

test('one ranked entrant', async ({ page }) => {
  const timing = buildTiming({ 'Mika Tanaka': [66_204], 'Dev Rao': [65_100], 'Sam Okoro': [] });
  timing['Dev Rao'].finishStatus = 'dsq';
  timing['Sam Okoro'].finishStatus = 'dns';
  await openFinishedResults(page, { laps: 1, players: Object.keys(timing), timing });
  await captureScreen(page, 'results-one-medal');
});

test('large field', async ({ page }) => {
  await openFinishedResults(page, buildLargeRace(45, 24));
  await tapButton(page, 'Screenshot');
  await tapButton(page, 'Next image');
  await captureScreen(page, 'poster-second-page');
  await tapButton(page, 'Close');
  await tapButton(page, 'Replay');
  await page.getByRole('slider').tap();
  await captureScreen(page, 'results-replay-laps');
});
