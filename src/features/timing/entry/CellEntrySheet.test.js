import { screen, userEvent } from '@testing-library/react-native';
import { buildLapTimes, SCORE_EVENT_DETAILS } from '../../../../test/builders';
import { renderLiveControl } from '../../../../test/renderLiveControl';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';

const FIRST_CELL = /^Ana, round 1, lap 1,/;
const ONE_LAP = { timing: { Ana: { lapTimes: buildLapTimes([67_500]) } } };

function getDisplay() {
  return screen.getByTestId('fixed-size-entry-display');
}

// The modal sheet hides the toast from accessibility queries.
async function pressToastUndo() {
  await userEvent.press(screen.getByText('Undo', { includeHiddenElements: true }));
}

test('the system keyboard stays closed until the keyboard key is pressed', async () => {
  const { pressButtons } = await renderLiveControl();
  await pressButtons(FIRST_CELL);
  expect(screen.getByLabelText('Lap time')).toHaveProp('showSoftInputOnFocus', false);

  await pressButtons('Use the keyboard');

  expect(screen.getByLabelText('Lap time')).toHaveProp('showSoftInputOnFocus', true);
});

test('the first digit replaces the time of a filled cell', async () => {
  const { pressButtons } = await renderLiveControl(ONE_LAP);

  await pressButtons(FIRST_CELL, '9');

  expect(getDisplay()).toHaveTextContent('00:00.009');
});

test('Save and next follows the chosen direction', async () => {
  const { pressButtons } = await renderLiveControl();

  await pressButtons(FIRST_CELL, 'Next: entrant', '9', 'Save and next');

  expect(screen.getByText('Round 1 · Lap 2 of 3')).toBeOnTheScreen();
});

test('a repeated Save and next does not skip an entrant', async () => {
  const { pressButtons } = await renderLiveControl();

  await pressButtons(FIRST_CELL, '9', 'Save and next', 'Save and next');

  expect(screen.getByRole('heading', { name: 'Bo' })).toBeOnTheScreen();
});

test('an outlier is flagged before it is saved', async () => {
  const { pressButtons } = await renderLiveControl(ONE_LAP);

  await pressButtons(/^Bo, round 1, lap 1,/, '9');

  expect(await screen.findByText('Unusually fast')).toBeOnTheScreen();
});

test('a failed write returns to the cell with the typed time', async () => {
  silenceErrorLog();
  const { pressButtons, services } = await renderLiveControl();
  await pressButtons(FIRST_CELL, '9');
  services.database.injectFailure(1);

  await pressButtons('Save and next', 'Keep editing');

  expect(screen.getByRole('heading', { name: 'Ana' })).toBeOnTheScreen();
  expect(getDisplay()).toHaveTextContent('00:00.009');
});

test('Save again after a failed write saves the time in its own cell', async () => {
  silenceErrorLog();
  const { pressButtons, services } = await renderLiveControl();
  await pressButtons(FIRST_CELL, '9');
  services.database.injectFailure(1);

  await pressButtons('Save and next', 'Save again');

  expect(screen.getByText('Saved 00:00.009 · Ana is P1')).toBeOnTheScreen();
});

test('Undo in the toast returns to the cell that it emptied', async () => {
  const { pressButtons } = await renderLiveControl();
  await pressButtons(FIRST_CELL, '9', 'Save and next');

  await pressToastUndo();

  expect(screen.getByRole('heading', { name: 'Ana' })).toBeOnTheScreen();
});

test('Undo in the toast keeps a time being typed for the next cell', async () => {
  const { pressButtons } = await renderLiveControl();
  await pressButtons(FIRST_CELL, '9', 'Save and next', '8');

  await pressToastUndo();

  expect(getDisplay()).toHaveTextContent('00:00.008');
});

test('a filled cell of over an hour also shows its time with hours', async () => {
  const timing = { Ana: { lapTimes: buildLapTimes([3_723_004]) } };
  const { pressButtons } = await renderLiveControl({ timing });

  await pressButtons(FIRST_CELL);

  expect(screen.getByText('Type to replace 1:02:03.004')).toBeOnTheScreen();
});

test('dismissing the sheet with a typed time asks first', async () => {
  const { pressButtons } = await renderLiveControl();

  await pressButtons(FIRST_CELL, '9', 'Close sheet');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Split in two fills the next cell', async () => {
  const { pressButtons } = await renderLiveControl(ONE_LAP);

  await pressButtons(FIRST_CELL, 'Split in two', 'Done');

  expect(screen.getByLabelText(/^Ana, round 1, lap 2, 00:33.750/)).toBeOnTheScreen();
});

test('the sign key enters a negative score', async () => {
  const { pressButtons } = await renderLiveControl(SCORE_EVENT_DETAILS);

  await pressButtons('Ana, round 1, empty', '7', 'Change sign', 'Save');

  expect(screen.getByLabelText('Ana, round 1, −7')).toBeOnTheScreen();
});
