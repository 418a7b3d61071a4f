import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { buildLapTimes, buildScores, SCORE_EVENT_DETAILS } from '../../../../test/builders';
import { renderLiveControl } from '../../../../test/renderLiveControl';
import { getButton } from '../../../../test/screenQueries';

const STEADY_LAPS = { lapTimes: buildLapTimes([60_000, 60_000]) };
const UNEVEN_LAPS = { lapTimes: buildLapTimes([59_000, 65_000]) };

async function renderEditor(options) {
  const app = await renderLiveControl({ players: ['Ana', 'Ben'], ...options });
  await app.pressButtons('Positions');
  return app;
}

describe('PositionEditor', () => {
  test('labels a row with its medal, total, gap and penalty', async () => {
    await renderEditor({ timing: { Ana: { ...STEADY_LAPS, penaltyMs: 5000 }, Ben: UNEVEN_LAPS } });
    expect(
      getButton('P2, Ana, silver, 2 laps · 02:05.000, +1.000, +5 s penalty'),
    ).toBeOnTheScreen();
  });

  test('shows scores and no times in a score event', async () => {
    await renderEditor({
      ...SCORE_EVENT_DETAILS,
      timing: { Ana: { scores: buildScores(7) }, Ben: { scores: buildScores(12) } },
    });
    expect(getButton('P2, Ana, silver, Score 7, −5')).toBeOnTheScreen();
  });

  test('reorders the rows when Rank by changes to best lap', async () => {
    const { user } = await renderEditor({ timing: { Ana: STEADY_LAPS, Ben: UNEVEN_LAPS } });
    await user.press(getButton(/Rank by total time/));
    await user.press(screen.getByRole('radio', { name: /Best lap/ }));
    expect(getButton(/^P1, Ben, gold, Best 00:59\.000/)).toBeOnTheScreen();
  });

  test('removes the tie banner after Keep this order', async () => {
    const { user } = await renderEditor({ timing: { Ana: STEADY_LAPS, Ben: STEADY_LAPS } });
    expect(screen.getByText('Ana and Ben are tied')).toBeOnTheScreen();
    await user.press(getButton('Keep this order'));
    expect(screen.queryByText('Ana and Ben are tied')).toBeNull();
  });

  test('shows no tie for entrants with nothing recorded', async () => {
    await renderEditor();
    expect(screen.queryByText(/TIE|are tied/)).toBeNull();
  });

  test('adds no undo step for Auto-order on an automatic order', async () => {
    const { user } = await renderEditor();
    await user.press(getButton('Auto-order'));
    expect(getButton('Undo last change')).toBeDisabled();
  });

  test('shows an inline error for a typed position beyond the field', async () => {
    const { user } = await renderEditor({
      players: range(1, 21).map(number => `Driver ${number}`),
    });
    await user.press(getButton(/^P1, Driver 1,/));
    await user.type(screen.getByLabelText('Another position'), '21');
    await user.press(getButton('Move'));
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a position from 1 to 20');
  });
});
