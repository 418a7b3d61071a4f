import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildEventCollections, buildLapTimes, mergeCollections } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../../domain/lapTime';

const PLAYERS = ['Mika', 'Zoë'];

async function renderSegment(segment, options) {
  const app = await renderApp({ tab: 'Events', ...options });
  await app.user.press(getButton(segment));
  return app;
}

async function emitForegroundEvent() {
  const subscriptions = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => subscriptions.forEach(([, listener]) => listener('active')));
}

test.each([
  ['Upcoming', 'No events yet'],
  ['Past', 'No past events yet'],
])('the empty %s segment shows "%s" with a create button', async (segment, title) => {
  await renderSegment(segment);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(getButton('New event')).toBeOnTheScreen();
});

test('a card is labelled with its visibility, date, player count and status', async () => {
  const collections = buildEventCollections({
    players: PLAYERS,
    hosts: ['Ravi'],
    maxParticipants: 8,
    visibility: 'private',
  });
  await renderSegment('Upcoming', { collections, settings: { timeFormat: '12h' } });

  expect(getButton(/^Friday Kart Cup, /)).toHaveAccessibleName(
    'Friday Kart Cup, private, Racing · Race, Fri 15 Jan, 7:00 PM, 2 of 8 players, ready',
  );
});

test('the card of a public event has no lock', async () => {
  await renderSegment('Upcoming', { collections: buildEventCollections() });

  expect(screen.queryByLabelText('Private')).not.toBeOnTheScreen();
});

test('the card of a finished event names the winner', async () => {
  const timing = { Zoë: { lapTimes: buildLapTimes([67_000]) } };
  const collections = buildEventCollections({ status: 'finished', players: PLAYERS, timing });
  await renderSegment('Past', { collections });

  expect(screen.getByText('Won by Zoë')).toBeOnTheScreen();
});

test.each(['Upcoming', 'Past'])('a live event is pinned above %s', async segment => {
  const collections = buildEventCollections({ status: 'live', players: PLAYERS });
  await renderSegment(segment, { collections });

  expect(getButton('Resume Friday Kart Cup')).toBeOnTheScreen();
});

test('an event whose start passed in the background leaves Upcoming on foreground', async () => {
  const { services } = await renderSegment('Upcoming', { collections: buildEventCollections() });

  services.clock.advanceTime(MS_PER_HOUR);
  await emitForegroundEvent();

  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

test('an event whose start passes leaves Upcoming on the next minute', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const { services } = await renderSegment('Upcoming', { collections: buildEventCollections() });
  const minuteTimers = setIntervalSpy.mock.calls.filter(([, delayMs]) => delayMs === MS_PER_MINUTE);

  services.clock.advanceTime(MS_PER_HOUR);
  await act(async () => minuteTimers.forEach(([callback]) => callback()));

  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

test('the floating add button opens Event Editor', async () => {
  const { user } = await renderSegment('Upcoming', { collections: buildEventCollections() });

  await user.press(getButton('New event'));

  expect(getButton('Save event')).toBeOnTheScreen();
});

test('mounts fewer than 30 cards for 200 events', async () => {
  const collections = mergeCollections(
    ...Array.from({ length: 200 }, (_, index) => buildEventCollections({ id: `event-${index}` })),
  );
  await renderSegment('Upcoming', { collections });

  expect(screen.getAllByText('Friday Kart Cup').length).toBeLessThan(30);
});
