import { buildEventCollections, buildLapTimes, mergeCollections } from '../test/builders';
import {
  expectToast,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  restartApp,
  tapButton,
  tapDialogButton,
} from './support/app';
import { createEvent, getEventCard, openEvent, saveEventForm, startEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/touch';

const PLAYERS = ['Mika', 'Zoë', 'Dev'];

/** Compares on-screen order, because a recycling list does not keep its elements in order. */
async function expectVerticalOrder(names, getLocator) {
  await expect(async () => {
    const boxes = await Promise.all(names.map(name => getLocator(name).boundingBox()));
    const offsets = boxes.map(box => box.y);
    expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
  }).toPass({ timeout: 15_000 });
}

async function sortEvents(page, label) {
  await tapButton(page, /^Sort by/);
  await page.getByRole('radio', { name: label }).tap();
}

test('acceptance 1: a fresh install shows zero stats, the empty event card and a tip', async ({
  page,
}) => {
  await openApp(page);

  await expect(getButton(page, '0 Upcoming events')).toBeVisible();
  await expect(getButton(page, '0 Participants')).toBeVisible();
  await expect(getButton(page, '0 Teams')).toBeVisible();
  await expect(getText(page, 'Create your first event')).toBeVisible();
  await expect(page.getByTestId('tip')).toHaveText(/\w+/);
});

test('acceptance 2: a new private event is listed under Upcoming with a lock', async ({ page }) => {
  await openApp(page);

  await createEvent(page, {
    name: 'Friday Kart Cup',
    category: 'Racing',
    mode: 'Race',
    rounds: 3,
    laps: 5,
    maxParticipants: 8,
    visibility: 'Private',
  });

  await expectToast(page, 'Event created');
  await expect(getText(page, '3 rounds × 5 laps')).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Events');
  const card = getEventCard(page.getByTestId('upcoming-events'), 'Friday Kart Cup');
  await expect(card).toContainText('Racing · Race');
  await expect(card).toContainText('0/8');
  await expect(card.getByRole('img', { name: 'Private' })).toBeVisible();
});

test('acceptance 4: "Start anyway" starts a ready event that has no host', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections({ players: PLAYERS }) });
  await openEvent(page, 'Friday Kart Cup');

  await tapButton(page, 'Start event');
  await expect(page.getByRole('alertdialog', { name: 'Start anyway?' })).toContainText('No host');
  await tapDialogButton(page, 'Start anyway');

  await expect(getButton(page, 'Finish event')).toBeVisible();
  await restartApp(page);
  await openTab(page, 'Events');
  await expect(getEventCard(page, 'Friday Kart Cup')).toContainText('Live');
});

test('acceptance 11: events sort by name and by date', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Events');
  const datesByName = { B: '2027-02-03', A: '2027-03-01', C: '2027-01-20' };
  for (const [name, date] of Object.entries(datesByName)) {
    await createEvent(page, { name, date });
    await tapButton(page, 'Back');
  }

  await sortEvents(page, 'Name');
  await expectVerticalOrder(['A', 'B', 'C'], name => getEventCard(page, name));

  await sortEvents(page, 'Date');
  await expectVerticalOrder(['C', 'B', 'A'], name => getEventCard(page, name));
});

test('events sort by descending player count', async ({ page }) => {
  const collections = mergeCollections(
    buildEventCollections({ id: 'a', name: 'A', players: ['Mika'] }),
    buildEventCollections({ id: 'b', name: 'B', players: PLAYERS }),
  );
  await openApp(page, { collections });
  await openTab(page, 'Events');

  await sortEvents(page, 'Participants');

  await expectVerticalOrder(['B', 'A'], name => getEventCard(page, name));
});

test('acceptance 12: Delete is disabled while the event is live', async ({ page }) => {
  await openApp(page, { collections: buildEventCollections({ players: PLAYERS, status: 'live' }) });
  await openEvent(page, 'Friday Kart Cup');

  await tapButton(page, 'Edit event');
  await expect(getButton(page, 'Delete event')).toBeDisabled();
  await expect(page.getByText('A live event can’t be deleted')).toBeVisible();
  await tapButton(page, 'Close');
  await tapButton(page, 'Event options');
  await expect(getButton(page, /^Delete event/)).toBeDisabled();
});

test('a finished qualifying is duplicated into a race in finishing order', async ({ page }) => {
  const collections = buildEventCollections({
    name: 'Spa Qualifying',
    modeId: 'qualifying',
    rankingMethod: 'bestLap',
    status: 'finished',
    players: PLAYERS,
    timing: {
      Mika: { lapTimes: buildLapTimes([69_000, 68_000]) },
      Zoë: { lapTimes: buildLapTimes([70_000, 71_000]) },
      Dev: { lapTimes: buildLapTimes([66_000]) },
    },
  });
  await openApp(page, { collections });
  await openEvent(page, 'Spa Qualifying');

  await tapButton(page, 'Event options');
  await tapButton(page, /^Duplicate event/);
  await expect(getField(page, 'Name')).toHaveValue('Spa Qualifying (copy)');
  await saveEventForm(page, { name: 'Spa Race', mode: 'Race', laps: 10 });

  await expect(getText(page, 'Racing · Race')).toBeVisible();
  await expect(getText(page, '1 round × 10 laps')).toBeVisible();
  await startEvent(page);
  await expectVerticalOrder(['Dev', 'Mika', 'Zoë'], name => getText(page, name));
});

test('a lapless event keeps its date, time, custom values and notes after a restart', async ({
  page,
}) => {
  const customFields = [
    { id: 'map', label: 'Map', type: 'text', categoryId: 'fps' },
    { id: 'streamed', label: 'Streamed', type: 'bool', categoryId: null },
  ];
  await openApp(page, { collections: { customFields } });
  await createEvent(page, {
    name: 'Winter Frag Night',
    category: 'FPS',
    date: '2027-01-09',
    time: '17:45',
    customValues: { Map: 'Harbour', Streamed: false },
    notes: 'Bring a headset',
  });

  await restartApp(page);
  await openEvent(page, 'Winter Frag Night');

  await expect(getText(page, 'FPS · Custom')).toBeVisible();
  await expect(getText(page, 'Sat 9 Jan, 17:45')).toBeVisible();
  await expect(getText(page, 'Map: Harbour · Streamed: No · Bring a headset')).toBeVisible();
});

test('changing the sort scrolls a long list back to its first event', async ({ page }) => {
  const collections = mergeCollections(
    ...Array.from({ length: 40 }, (_, index) =>
      buildEventCollections({ id: `cup-${index + 1}`, name: `Cup ${index + 1}` }),
    ),
  );
  await openApp(page, { collections });
  await openTab(page, 'Events');
  await getEventCard(page, 'Cup 2').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getEventCard(page, 'Cup 1')).not.toBeInViewport();

  await sortEvents(page, 'Name');

  await expect(getEventCard(page, 'Cup 1')).toBeInViewport();
});

test('a double tap on Save event does not start the event beneath it', async ({ page }) => {
  await openApp(page, {
    collections: buildEventCollections({ players: PLAYERS, hosts: ['Ravi'] }),
  });
  await openEvent(page, 'Friday Kart Cup');
  await tapButton(page, 'Edit event');

  await doubleTap(page, getButton(page, 'Save event'));

  await expectToast(page, 'saved');
  await expect(getButton(page, 'Start event')).toBeVisible();
});
