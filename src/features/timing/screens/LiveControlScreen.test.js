import { screen } from '@testing-library/react-native';
import { buildLapTimes, SCORE_EVENT_DETAILS, TEST_NOW } from '../../../../test/builders';
import { renderLiveControl } from '../../../../test/renderLiveControl';

const TIMING = {
  Ana: { lapTimes: buildLapTimes([61_000, 60_000]) },
  Bo: { lapTimes: buildLapTimes([62_000, 63_000]) },
};

// A component that re-renders gives its host element a new props object.
function listCellProps() {
  return screen
    .getAllByLabelText(/, round 1, lap \d/, { includeHiddenElements: true })
    .map(cell => cell.props);
}

test.each([
  'Ana, round 1, lap 2, 01:00.000, fastest lap',
  'Bo, round 1, lap 1, 01:02.000, personal best',
])('a cell is labelled "%s"', async label => {
  await renderLiveControl({ timing: TIMING });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a save re-renders only the cells whose value or highlight changed', async () => {
  const { pressButtons } = await renderLiveControl({ timing: TIMING });
  await pressButtons(/^Bo, round 1, lap 3/, '9');
  const previousProps = listCellProps();

  await pressButtons('Save and next');

  const changedProps = listCellProps().filter(props => !previousProps.includes(props));
  expect(changedProps.map(props => props.accessibilityLabel)).toEqual([
    'Ana, round 1, lap 2, 01:00.000, personal best',
    'Bo, round 1, lap 1, 01:02.000',
    'Bo, round 1, lap 3, 00:00.009, fastest lap',
  ]);
});

test('search filters the rows, ignoring case and accents', async () => {
  const { pressButtons, user } = await renderLiveControl({ players: ['Ana', 'Zoë'] });
  await pressButtons('Search');

  await user.type(screen.getByLabelText('Search entrants'), 'ZOE');

  expect(screen.getByLabelText(/, position \d/)).toHaveTextContent(/Zoë/);
});

test('Next round mentions the missing times', async () => {
  const { pressButtons } = await renderLiveControl({ rounds: 2, timing: TIMING });

  await pressButtons('Next round');

  expect(screen.getByText('2 times are missing')).toBeOnTheScreen();
});

test('Next round is absent in the last round', async () => {
  const { pressButtons } = await renderLiveControl({ rounds: 2 });

  await pressButtons('Next round', 'Start round 2');

  expect(screen.queryByRole('button', { name: 'Next round' })).toBeNull();
});

test('a score event has no lap grid or stopwatch', async () => {
  await renderLiveControl(SCORE_EVENT_DETAILS);

  expect(screen.getByLabelText('Ana, round 1, empty')).toBeOnTheScreen();
  expect(screen.queryByText(/lap|stopwatch/i)).toBeNull();
});

test('an event with a running lap opens on the stopwatch', async () => {
  await renderLiveControl({
    timing: { Ana: { clockStartedAt: TEST_NOW, lapStartedAt: TEST_NOW } },
  });

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

test('the screen stays awake until Live Control is left', async () => {
  const { pressButtons, services } = await renderLiveControl();
  expect(services.keepAwake.activateKeepAwake).toHaveBeenCalledTimes(1);

  await pressButtons('Back');

  expect(services.keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
