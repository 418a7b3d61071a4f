import { getField, openApp, tapButton } from '../support/app';
import { test } from '../support/fixtures';
import { openParticipants } from '../support/roster';
import { captureScreen } from './captureScreen';
import { buildCrowdedCup, buildKartNight, LONG_NAME } from './rosterCollections';

test('no participants', async ({ page }) => {
  await openApp(page);
  await openParticipants(page);
  await captureScreen(page, 'participants-empty');
  await tapButton(page, 'New participant');
  await tapButton(page, 'Save participant');
  await captureScreen(page, 'participants-editor-invalid');
});

test('participants of a live event', async ({ page }) => {
  await openApp(page, { collections: buildKartNight({ status: 'live' }) });
  await openParticipants(page);
  await captureScreen(page, 'participants-full');
  await tapButton(page, /^Dev Rao/);
  await captureScreen(page, 'participants-editor-live');
  await tapButton(page, 'Close');
  await getField(page, /^Search by/).fill('quinn');
  await captureScreen(page, 'participants-no-match');
});

test('participant with the longest name', async ({ page }) => {
  await openApp(page, { collections: buildCrowdedCup() });
  await openParticipants(page);
  await getField(page, /^Search by/).fill('an');
  await captureScreen(page, 'participants-long');
  await tapButton(page, new RegExp(`^${LONG_NAME}`));
  await captureScreen(page, 'participants-long-editor');
  await tapButton(page, 'Delete participant');
  await captureScreen(page, 'participants-long-delete');
});
