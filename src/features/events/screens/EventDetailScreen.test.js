import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildEventCollections, buildLapTimes, EVENT_ID } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';

const TIMING = { Zoë: { lapTimes: buildLapTimes([67_000]) } };

const findButton = name => screen.findByRole('button', { name });

function renderDetail(options) {
  return renderApp({
    route: { name: 'EventDetail', params: { eventId: EVENT_ID } },
    collections: buildEventCollections({ players: ['Mika', 'Zoë'], timing: TIMING, ...options }),
  });
}

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await findButton(name));
  }
}

async function emitKeyboardEvent(type) {
  await act(async () => DeviceEventEmitter.emit(type, { endCoordinates: { height: 300 } }));
}

test('Start is disabled with the reason in a draft', async () => {
  await renderDetail({ players: ['Mika'] });

  expect(await findButton('Start event')).toBeDisabled();
  expect(screen.getByText('Add 1 more player to start')).toBeOnTheScreen();
});

test('Start opens Live Control without a warning when a host is assigned', async () => {
  const { user } = await renderDetail({ hosts: ['Ravi'] });

  await pressButtons(user, 'Start event');

  expect(await findButton('Finish event')).toBeOnTheScreen();
});

test('declining the host warning leaves the event ready', async () => {
  const { user } = await renderDetail();

  await pressButtons(user, 'Start event', 'Not yet');

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

test.each([
  ['live', 'Resume'],
  ['finished', 'View results'],
  ['cancelled', 'Duplicate event'],
])('the main action of a %s event is %s', async (status, label) => {
  await renderDetail({ status });

  expect(await findButton(label)).toBeEnabled();
});

test('a finished event opens on the Results tab', async () => {
  await renderDetail({ status: 'finished' });

  expect(await screen.findByRole('tab', { name: 'Results' })).toBeSelected();
});

test('the menu of a finished event has no Cancel action', async () => {
  const { user } = await renderDetail({ status: 'finished' });

  await pressButtons(user, 'Event options');

  expect(await findButton(/^Delete event/)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel event')).not.toBeOnTheScreen();
});

test('Cancel sets the status after confirmation', async () => {
  const { user } = await renderDetail();

  await pressButtons(user, 'Event options', /^Cancel event/, 'Cancel event');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('Delete returns to the tabs after confirmation', async () => {
  const { user } = await renderDetail();

  await pressButtons(user, 'Event options', /^Delete event/, 'Delete');

  expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
});

test('declining the Delete confirmation keeps the event', async () => {
  const { user } = await renderDetail();

  await pressButtons(user, 'Event options', /^Delete event/, 'Keep event');

  expect(screen.getByRole('heading', { name: 'Friday Kart Cup' })).toBeOnTheScreen();
});

test('saving an edit returns to Event Detail with a toast', async () => {
  const { user } = await renderDetail();

  await pressButtons(user, 'Edit event', 'Increase rounds', 'Save event');

  expect(await screen.findByText('2 rounds × 3 laps')).toBeOnTheScreen();
  expect(screen.getByText('Event saved')).toBeOnTheScreen();
});

test('Retry opens the editor after the lap times failed to load', async () => {
  silenceErrorLog();
  const { user, services } = await renderDetail({ status: 'cancelled' });
  services.database.injectFailure();

  await pressButtons(user, 'Edit event', 'Retry');

  expect(await findButton('Save event')).toBeOnTheScreen();
});

test('closing the editor of a duplicate shows the copy', async () => {
  const { user } = await renderDetail({ status: 'cancelled' });

  await pressButtons(user, 'Duplicate event', 'Close');

  expect(await screen.findByRole('heading', { name: 'Friday Kart Cup (copy)' })).toBeOnTheScreen();
});

test('the header is hidden while the keyboard is open', async () => {
  await renderDetail();

  await emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryByRole('heading', { name: 'Friday Kart Cup' })).not.toBeOnTheScreen();
  expect(screen.getByText('Mika')).toBeOnTheScreen();
});

test('the header returns when the keyboard closes', async () => {
  await renderDetail();
  await emitKeyboardEvent('keyboardDidShow');

  await emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByRole('heading', { name: 'Friday Kart Cup' })).toBeOnTheScreen();
});
