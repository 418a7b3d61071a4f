import { buildEventCollections, buildLapTimes, EVENT_DETAILS } from '../../test/builders';
import {
  dismissToast,
  getField,
  openApp,
  openTab,
  tapButton,
  tapDialogButton,
} from '../support/app';
import { openEvent } from '../support/events';
import { test } from '../support/fixtures';
import { enterNames, openMemberSheet } from '../support/roster';
import { closeSheet } from '../support/timing';
import { captureScreen } from './captureScreen';
import { buildCrowdedCup, buildKartNight, LONG_NAME } from './rosterCollections';

const WINNER_TIMING = { 'Mika Tanaka': { lapTimes: buildLapTimes([67_500, 66_900, 67_100]) } };

async function openRoster(page, collections) {
  await openApp(page, { collections });
  await openEvent(page, EVENT_DETAILS.name);
  await openTab(page, 'Roster');
}

test('empty roster', async ({ page }) => {
  await openRoster(page, buildEventCollections());
  await captureScreen(page, 'roster-empty');
  await tapButton(page, 'Add people');
  await captureScreen(page, 'roster-add-empty');
  await tapButton(page, 'Done');
  await openTab(page, 'Teams');
  await captureScreen(page, 'roster-teams-empty');
});

test('full roster', async ({ page }) => {
  await openRoster(page, buildKartNight());
  await captureScreen(page, 'roster-full');
  await openMemberSheet(page, 'Mika Tanaka');
  await captureScreen(page, 'roster-member');
  await tapButton(page, 'Edit details');
  await captureScreen(page, 'roster-member-editor');
  await tapButton(page, 'Close');

  await tapButton(page, 'Add people');
  await enterNames(page, ['Noor Haddad']);
  await captureScreen(page, 'roster-add');
  await dismissToast(page);
  await getField(page, 'Name').fill('Mika Tanaka');
  await captureScreen(page, 'roster-add-namesake');
  await enterNames(page, ['Tom Becker']);
  await page.keyboard.type('Yara Nasser\n');
  await captureScreen(page, 'roster-add-limit');
});

test('linked teams', async ({ page }) => {
  await openRoster(page, buildKartNight());
  await openTab(page, 'Teams');
  await captureScreen(page, 'roster-teams');
  await tapButton(page, 'Link teams');
  await page.getByRole('checkbox', { name: 'Red Raiders' }).tap();
  await captureScreen(page, 'roster-teams-link');
  await closeSheet(page);
  await tapButton(page, /^Apex Drifters/);
  await captureScreen(page, 'roster-teams-menu');
  await tapButton(page, /^Assign participants/);
  await captureScreen(page, 'roster-teams-assign');
});

test('removal of a live entrant', async ({ page }) => {
  await openRoster(page, buildKartNight({ status: 'live', timing: WINNER_TIMING }));
  await openMemberSheet(page, 'Mika Tanaka');
  await tapButton(page, 'Remove from roster');
  await captureScreen(page, 'roster-remove-live');
});

test('finished roster', async ({ page }) => {
  const options = { teams: {}, players: ['Mika Tanaka', 'Dev Rao'], timing: WINNER_TIMING };
  await openRoster(page, buildKartNight({ ...options, status: 'finished' }));
  await captureScreen(page, 'roster-finished');
  await openMemberSheet(page, 'Mika Tanaka');
  await captureScreen(page, 'roster-finished-member');
});

test('roster with the longest names', async ({ page }) => {
  await openRoster(page, buildCrowdedCup());
  await captureScreen(page, 'roster-long');
  await openMemberSheet(page, LONG_NAME);
  await captureScreen(page, 'roster-long-member');
  await closeSheet(page);
  await getField(page, 'Search roster').fill('quinn');
  await captureScreen(page, 'roster-no-match');

  await tapButton(page, 'Add people');
  await getField(page, 'Name').fill(LONG_NAME);
  await captureScreen(page, 'roster-long-add');
  await tapButton(page, /^Team: /);
  await captureScreen(page, 'roster-long-team-picker');
  await closeSheet(page);
  await tapButton(page, 'Done');
  await tapDialogButton(page, 'Discard');
  await openTab(page, 'Teams');
  await captureScreen(page, 'roster-long-teams');
});
