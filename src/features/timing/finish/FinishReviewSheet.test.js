import { screen } from '@testing-library/react-native';
import { buildLapTimes, TEST_NOW } from '../../../../test/builders';
import { renderLiveControl } from '../../../../test/renderLiveControl';
import { getButton } from '../../../../test/screenQueries';

const ANA_LAPS = { lapTimes: buildLapTimes([60_000, 60_000, 60_000]) };
const BEN_LAPS = { lapTimes: buildLapTimes([61_000, 61_000]) };

async function renderReview(options) {
  const app = await renderLiveControl({ players: ['Ana', 'Ben'], ...options });
  await app.pressButtons('Laps', 'Finish event');
  return app;
}

describe('FinishReviewSheet', () => {
  test('disables Finish with the reason while a tie is unresolved', async () => {
    await renderReview({ timing: { Ana: ANA_LAPS, Ben: ANA_LAPS } });
    expect(getButton('Finish')).toBeDisabled();
    expect(screen.getByText('To finish, settle the tie.')).toBeOnTheScreen();
  });

  test.each(['Keep this order', 'Mark as did not start'])(
    'enables Finish after "%s" for unrecorded entrants',
    async label => {
      const { user } = await renderReview({
        players: ['Ana', 'Ben', 'Cleo'],
        timing: { Ana: ANA_LAPS },
      });
      await user.press(getButton(/Ben and Cleo have no times/));
      await user.press(getButton(label));
      expect(getButton('Finish')).toBeEnabled();
    },
  );

  test('opens time entry on the missing cell', async () => {
    const { user } = await renderReview({ timing: { Ana: ANA_LAPS, Ben: BEN_LAPS } });
    await user.press(getButton(/1 time is missing/));
    expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
    expect(screen.getByText(/Lap 3 of 3/)).toBeOnTheScreen();
  });

  test('returns after the only missing time of a bestLap event is saved', async () => {
    const { pressButtons } = await renderReview({
      rankingMethod: 'bestLap',
      rounds: 2,
      timing: { Ana: { lapTimes: buildLapTimes([60_000], [60_000]) }, Ben: BEN_LAPS },
    });
    await pressButtons(/1 time is missing/, ...'59000', 'Save and next');
    expect(screen.getByText('No ties and nothing missing')).toBeOnTheScreen();
  });

  test('lists three outliers until more are requested', async () => {
    const lapTimes = buildLapTimes([...Array(15).fill(60_000), ...Array(5).fill(200_000)]);
    const { user } = await renderReview({ laps: 20, timing: { Ana: { lapTimes } } });
    expect(screen.getAllByText('Unusually slow lap')).toHaveLength(3);
    await user.press(getButton(/2 more unusual laps/));
    expect(screen.getAllByText('Unusually slow lap')).toHaveLength(5);
  });

  test('asks before Finish discards a running lap', async () => {
    const runningLaps = { ...BEN_LAPS, clockStartedAt: TEST_NOW, lapStartedAt: TEST_NOW };
    const { user } = await renderReview({ timing: { Ana: ANA_LAPS, Ben: runningLaps } });
    await user.press(getButton('Finish'));
    expect(screen.getByText('Stop the clock?')).toBeOnTheScreen();
  });

  test('shows the podium points of an edited scheme', async () => {
    const { user } = await renderReview({ timing: { Ana: ANA_LAPS, Ben: BEN_LAPS } });
    await user.press(getButton(/^Edit points/));
    await user.press(screen.getByRole('radio', { name: 'Podium' }));
    await user.press(getButton('Save points'));
    expect(await screen.findByText('3 pts')).toBeOnTheScreen();
  });
});
