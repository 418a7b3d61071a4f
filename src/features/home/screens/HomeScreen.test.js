import { screen } from '@testing-library/react-native';
import { buildEventCollections, buildLapTimes, mergeCollections } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';

const PAST_COLLECTIONS = buildEventCollections({
  id: 'past',
  name: 'Autumn Cup',
  startsAt: '2026-10-01T12:00:00.000Z',
  teams: { Apex: ['Mika', 'Zoë', 'Dev'] },
});
const SEASON_COLLECTIONS = mergeCollections(
  PAST_COLLECTIONS,
  buildEventCollections({ id: 'later', name: 'Spring Cup', startsAt: '2027-04-01T12:00:00.000Z' }),
  buildEventCollections(),
);
const LIVE_COLLECTIONS = buildEventCollections({
  status: 'live',
  rounds: 3,
  players: ['Mika', 'Zoë'],
  timing: {
    Mika: { lapTimes: buildLapTimes([67_497]) },
    Zoë: { lapTimes: buildLapTimes([67_000]) },
  },
});

test.each([
  ['2 Upcoming events', 'Events'],
  ['3 Participants', 'Participants'],
  ['1 Team', 'Teams'],
])('the stat "%s" opens %s', async (label, title) => {
  const { user } = await renderApp({ collections: SEASON_COLLECTIONS });

  await user.press(getButton(label));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('shows a card for only the soonest upcoming event', async () => {
  await renderApp({ collections: SEASON_COLLECTIONS });

  expect(screen.getByText(/ Cup$/)).toHaveTextContent('Friday Kart Cup');
});

test('shows "Nothing coming up" when every event is past', async () => {
  await renderApp({ collections: PAST_COLLECTIONS });

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
});

test('"All events" opens the Past segment when every event is past', async () => {
  const { user } = await renderApp({ collections: PAST_COLLECTIONS });

  await user.press(getButton('All events'));

  expect(await screen.findByText('Autumn Cup')).toBeOnTheScreen();
});

test('the live card loads the lap times and shows the round and gap', async () => {
  await renderApp({ collections: LIVE_COLLECTIONS });

  expect(await screen.findByText('+0.497')).toBeOnTheScreen();
  expect(screen.getByText('Round 1 of 3')).toBeOnTheScreen();
});

test('an event started ahead of startsAt is not repeated under Next up', async () => {
  await renderApp({ collections: LIVE_COLLECTIONS });

  expect(screen.getAllByText('Friday Kart Cup')).toHaveLength(1);
  expect(screen.getByText('Nothing else coming up')).toBeOnTheScreen();
});

test('shows 3 of 5 live events and counts the rest', async () => {
  const collections = mergeCollections(
    ...[...'abcde'].map(id =>
      buildEventCollections({ id, status: 'live', players: ['Mika', 'Zoë'] }),
    ),
  );

  await renderApp({ collections });

  expect(screen.getAllByRole('button', { name: /^Resume/ })).toHaveLength(3);
  expect(getButton('2 more live events')).toBeOnTheScreen();
});

test('Resume opens Live Control', async () => {
  const { user } = await renderApp({ collections: LIVE_COLLECTIONS });

  await user.press(getButton('Resume Friday Kart Cup'));

  expect(await screen.findByRole('button', { name: 'Next round' })).toBeOnTheScreen();
});

test('the refresh button replaces the tip', async () => {
  const { user } = await renderApp();
  const [firstTip] = screen.getByTestId('tip').children;

  await user.press(getButton('Show another tip'));

  expect(screen.getByTestId('tip')).not.toHaveTextContent(firstTip);
});

test('hides the tip when tipsEnabled is false', async () => {
  await renderApp({ settings: { tipsEnabled: false } });

  expect(screen.queryByTestId('tip')).not.toBeOnTheScreen();
});
