import { screen, waitFor } from '@testing-library/react-native';
import {
  buildEventCollections,
  buildLapTimes,
  buildScores,
  EVENT_ID,
  SCORE_EVENT_DETAILS,
  toRecordId,
} from '../../../../test/builders';
import { createTestStore } from '../../../../test/createTestStore';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';
import { deleteParticipant } from '../../participants/participantThunks';

const ROUTE = { name: 'Results', params: { eventId: EVENT_ID } };
const RACE = {
  status: 'finished',
  players: ['Ana', 'Ben', 'Cleo'],
  timing: {
    Ana: { lapTimes: buildLapTimes([59_000, 60_000]), penaltyMs: 5000, penaltyReason: 'Contact' },
    Ben: { lapTimes: buildLapTimes([61_000, 61_000]), tag: 'NVA', gamerTag: 'benzine' },
    Cleo: { lapTimes: buildLapTimes([50_000, 50_000]), finishStatus: 'dsq' },
  },
};
const SCORE_CUP = {
  ...SCORE_EVENT_DETAILS,
  players: ['Ana', 'Ben'],
  timing: { Ana: { scores: buildScores(9) }, Ben: { scores: buildScores(4) } },
};

function renderResults(options) {
  return renderApp({ route: ROUTE, collections: buildEventCollections({ ...RACE, ...options }) });
}

describe('results table', () => {
  test('labels each row with its medal, tags, marks, times and points', async () => {
    await renderResults();

    expect(screen.getAllByTestId('result-row').map(row => row.props['aria-label'])).toEqual([
      'Position 1, gold medal, Ben, NVA · benzine, Best lap 01:01.000, Total time 02:02.000, 2 laps, 25 points',
      'Position 2, silver medal, Ana, +5 s penalty, Penalty: Contact, Best lap 00:59.000, fastest lap, Total time 02:04.000, +2.000, 18 points',
      'Position 3, Cleo, Disqualified, Best lap 00:50.000, Total time 01:40.000, 2 laps, 0 points',
    ]);
  });

  test('excludes a disqualified entrant from the podium', async () => {
    await renderResults();

    expect(screen.getByLabelText('Podium: gold Ben, silver Ana')).toBeOnTheScreen();
  });

  test.each([
    ['live', /^Provisional results/],
    ['cancelled', /^Event cancelled/],
  ])('states that a %s event is not final, and shows no medal', async (status, expectedText) => {
    await renderResults({ status });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/gold/)).toBeNull();
  });

  test('has no points column in a cancelled event', async () => {
    await renderResults({ status: 'cancelled' });

    expect(screen.queryByText('Pts')).toBeNull();
  });

  test('notes a manual order', async () => {
    const timing = { Ana: { manualPosition: 2 }, Ben: { ...RACE.timing.Ben, manualPosition: 1 } };
    await renderResults({ players: ['Ana', 'Ben'], timing });

    expect(screen.getByText('Order set by the organizer')).toBeOnTheScreen();
  });

  test('shows scores and no lap segment or time column for a score event', async () => {
    await renderResults(SCORE_CUP);

    expect(getButton('Scores')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Laps|Best lap|Total time)$/)).toBeNull();
  });
});

describe('Replay segment', () => {
  test.each([
    ['this event is ranked by score', SCORE_CUP],
    ['none were recorded', { status: 'live', timing: {} }],
  ])('is unavailable because %s', async (reason, options) => {
    const { user } = await renderResults(options);

    await user.press(getButton('Replay'));

    expect(screen.getByText(`A replay needs lap times, and ${reason}.`)).toBeOnTheScreen();
  });

  test('disables Play when there is one step', async () => {
    const { user } = await renderResults({
      status: 'live',
      timing: { Ana: { lapTimes: buildLapTimes([59_000]) } },
    });

    await user.press(getButton('Replay'));

    expect(getButton('Play')).toBeDisabled();
  });

  test('keeps the name of a winner whose participant was deleted', async () => {
    const { store, services } = await createTestStore({ collections: buildEventCollections(RACE) });
    const { isSuccess } = await store.dispatch(
      deleteParticipant({ participantId: toRecordId('Ben') }),
    );
    const { user } = await renderApp({ route: ROUTE, services });

    await user.press(getButton('Replay'));
    await user.press(getButton('Next lap'));

    expect(isSuccess).toBe(true);
    expect(screen.getByRole('radio', { name: /^Position 1, Ben/ })).toBeOnTheScreen();
  });
});

describe('Results menu', () => {
  test.each([
    ['Export results CSV', /results\.csv$/],
    ['Export lap times CSV', /lap.*\.csv$/],
  ])('%s shares its file', async (name, expectedUri) => {
    const { user, services } = await renderResults();

    await user.press(getButton('Results actions'));
    await user.press(getButton(name));

    await waitFor(() => expect(services.sharing.shareFiles).toHaveBeenCalled());
    expect(services.sharing.shareFiles.mock.calls[0][0].uris[0]).toMatch(expectedUri);
  });

  test('keeps the medals when the Reopen write fails', async () => {
    silenceErrorLog();
    const { user, services } = await renderResults();
    await user.press(getButton('Results actions'));
    await user.press(getButton(/Reopen event/));

    services.database.injectFailure();
    await user.press(getButton('Reopen'));

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Podium: gold Ben/)).toBeOnTheScreen();
  });
});
