import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildEventCollections,
  buildLapTimes,
  EVENT_ID,
  TEST_NOW,
} from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';
import { SAVE_FAILURE_MESSAGE } from '../../../store/createWriteThunk';

function renderNewEventEditor() {
  return renderApp({ route: { name: 'EventEditor' } });
}

function renderEditor(options) {
  return renderApp({
    route: { name: 'EventEditor', params: { eventId: EVENT_ID } },
    collections: buildEventCollections({ players: ['Mika', 'Zoë'], ...options }),
  });
}

test('Save shows an inline error for an empty name', async () => {
  const { user } = await renderNewEventEditor();

  await user.press(getButton('Save event'));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name for the event.');
});

test('saving a new event replaces the editor with Event Detail', async () => {
  const { user } = await renderNewEventEditor();
  await user.paste(screen.getByLabelText('Name'), 'Sprint');

  await user.press(getButton('Save event'));
  await user.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Next up')).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  silenceErrorLog();
  const { user, services } = await renderNewEventEditor();
  await user.paste(screen.getByLabelText('Name'), 'Sprint');
  services.database.injectFailure(1);

  await user.press(getButton('Save event'));

  expect(await screen.findByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sprint');
});

test('closing a changed form asks first', async () => {
  const { user } = await renderNewEventEditor();
  await user.press(getButton('Increase rounds'));

  await user.press(getButton('Close'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('choosing Score sets laps to 0', async () => {
  const { user } = await renderNewEventEditor();

  await user.press(getButton('Score'));

  expect(screen.getByLabelText('Laps per round')).toHaveDisplayValue('0');
});

test.each([
  ['racing', 'custom', 1],
  ['fps', 'race', 1],
  ['fps', 'custom', 0],
])('category %s with mode %s has %i laps fields', async (categoryId, modeId, fieldCount) => {
  await renderEditor({ categoryId, modeId, laps: 0, rankingMethod: 'totalScore' });

  expect(await screen.findByLabelText('Rounds')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText('Laps per round')).toHaveLength(fieldCount);
});

test('a dialog picker changes only the date and closes', async () => {
  const { user } = await renderNewEventEditor();
  await user.press(getButton(/^Date: /));

  fireEvent(screen.getByTestId('date-picker'), 'change', new Date('2027-01-02T03:04:00.000Z'));

  expect(await screen.findByRole('button', { name: 'Date: Sat 2 Jan' })).toBeOnTheScreen();
  expect(getButton('Time: 20:00')).toBeOnTheScreen();
  expect(screen.queryByTestId('date-picker')).not.toBeOnTheScreen();
});

test('a ranking that would hide a lap time shows its refusal before Save', async () => {
  const timing = { Zoë: { lapTimes: buildLapTimes([67_000]) } };
  const { user } = await renderEditor({ status: 'live', timing });

  await user.press(getButton('Score'));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This would hide Zoë’s time in round 1, lap 1.',
  );
});

test('removing the round of a running lap asks before stopping the clock', async () => {
  const timing = { Zoë: { clockStartedAt: TEST_NOW, lapStartedAt: TEST_NOW } };
  const { user } = await renderEditor({ status: 'live', rounds: 2, currentRound: 2, timing });
  await user.press(getButton('Decrease rounds'));

  await user.press(getButton('Save event'));

  expect(await screen.findByText('Stop the clock?')).toBeOnTheScreen();
});

test('deleting from a changed form returns to the tabs without a discard prompt', async () => {
  const { user } = await renderEditor();
  await user.press(getButton('Increase rounds'));

  await user.press(getButton('Delete event'));
  await user.press(getButton('Delete'));

  expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
});
