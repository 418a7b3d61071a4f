import { getButton, getField, openApp, openTab, tapButton, tapDialogButton } from '../support/app';
import { fillEventForm, openEvent } from '../support/events';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import {
  FINISHED_EVENT_COLLECTIONS,
  LIVE_HEAT_COLLECTIONS,
  LONGEST_EVENT_NAME,
  LONGEST_NAME_COLLECTIONS,
  SEASON_COLLECTIONS,
} from './eventCollections';

// Runs in the page. The repository parses stored laps as a JSON array that starts at round 1, lap 1.
function injectLapTimeReadFailure() {
  const parseJson = JSON.parse;
  JSON.parse = (text, reviver) => {
    if (String(text).startsWith('[1,1,')) {
      throw new Error('Injected read failure');
    }
    return parseJson(text, reviver);
  };
  console.error = () => {};
}

test('Home, Events and Event Editor on a fresh install', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-empty');
  await openTab(page, 'Events');
  await captureScreen(page, 'events-upcoming-empty');
  await tapButton(page, 'Past');
  await captureScreen(page, 'events-past-empty');

  await tapButton(page, 'New event');
  await captureScreen(page, 'event-editor-new');
  await fillEventForm(page, { category: 'FPS', rounds: 0, maxParticipants: 1 });
  await tapButton(page, 'Save event');
  await captureScreen(page, 'event-editor-invalid');
  await tapButton(page, /^Date: /);
  await captureScreen(page, 'event-editor-date');
});

test('Home and Events with no upcoming event', async ({ page }) => {
  await openApp(page, { collections: FINISHED_EVENT_COLLECTIONS });
  await captureScreen(page, 'home-none-upcoming');
  await openTab(page, 'Events');
  await captureScreen(page, 'events-none-upcoming');

  await openEvent(page, 'New Year Sprint');
  await captureScreen(page, 'event-detail-finished');
  await tapButton(page, 'Edit event');
  await captureScreen(page, 'event-editor-finished');
  await tapButton(page, 'Delete event');
  await captureScreen(page, 'event-editor-delete');
});

test('Home and Events with events in every status', async ({ page }) => {
  await openApp(page, { collections: SEASON_COLLECTIONS });
  await captureScreen(page, 'home');
  await openTab(page, 'Events');
  await captureScreen(page, 'events-upcoming');
  await tapButton(page, 'Past');
  await captureScreen(page, 'events-past');
  await tapButton(page, /^Sort by/);
  await captureScreen(page, 'events-sort');
});

test('Home and Events with five live events', async ({ page }) => {
  await openApp(page, { collections: LIVE_HEAT_COLLECTIONS });
  await captureScreen(page, 'home-many-live');
  await tapButton(page, '2 more live events');
  await captureScreen(page, 'events-many-live');
});

test('Home and Event Editor when the lap times fail to load', async ({ page }) => {
  await page.addInitScript(injectLapTimeReadFailure);
  await openApp(page, { collections: SEASON_COLLECTIONS });
  await captureScreen(page, 'home-load-error');
  await tapButton(page, /^Live: /);
  await tapButton(page, 'Edit event');
  await captureScreen(page, 'event-editor-load-error');
});

test('Event Detail before the start', async ({ page }) => {
  await openApp(page, { collections: SEASON_COLLECTIONS });
  await openEvent(page, 'Campus Arena Clash');
  await captureScreen(page, 'event-detail-draft');
  await tapButton(page, 'Back');

  await openEvent(page, 'GT3 Hot Lap Shootout');
  await captureScreen(page, 'event-detail-ready');
  await tapButton(page, 'Start event');
  await captureScreen(page, 'event-detail-host-warning');
  await tapDialogButton(page, 'Not yet');
  await tapButton(page, /^Track: /);
  await captureScreen(page, 'event-detail-notes');
});

test('Event Detail and Event Editor after the start', async ({ page }) => {
  await openApp(page, { collections: SEASON_COLLECTIONS });
  await openEvent(page, 'Empire Builders Open');
  await captureScreen(page, 'event-detail-cancelled');
  await tapButton(page, 'Back');

  await openEvent(page, 'Friday Kart Cup');
  await captureScreen(page, 'event-detail-live');
  await tapButton(page, 'Edit event');
  await getField(page, 'Laps per round').fill('1');
  await captureScreen(page, 'event-editor-refused');
  await getButton(page, 'Delete event').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-editor-live');
  await tapButton(page, 'Close');
  await tapDialogButton(page, 'Discard');
  await tapButton(page, 'Event options');
  await captureScreen(page, 'event-detail-menu');
});

test('Home, Events, Event Detail and Event Editor with the longest names', async ({ page }) => {
  await openApp(page, { collections: LONGEST_NAME_COLLECTIONS, settings: { timeFormat: '12h' } });
  await captureScreen(page, 'home-longest');
  await openTab(page, 'Events');
  await captureScreen(page, 'events-longest');
  await openEvent(page, LONGEST_EVENT_NAME);
  await captureScreen(page, 'event-detail-longest');
  await tapButton(page, 'Edit event');
  await captureScreen(page, 'event-editor-longest');
});
