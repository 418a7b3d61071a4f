import {
  buildEventCollections,
  buildLapTimes,
  EVENT_ID,
  TEST_NOW,
  toEntrantId,
} from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { getLapSummary } from '../../domain/standings';
import { selectToast } from '../../store/toastSlice';
import { finishEvent, reopenEvent, startNextRound } from '../events/eventStatusThunks';
import { loadEventData } from '../events/loadEventData';
import { selectEntrants } from './entrantsSlice';
import { setFinishStatus, setPenalty } from './entrantThunks';
import { clearLapTime, saveLapTime, setLapValidity } from './lapThunks';
import { selectResultRows, selectStanding } from './standingsSelectors';
import { undoLastChange } from './undoLastChange';
import { selectCanUndo } from './undoSlice';

const EVENT = { eventId: EVENT_ID };
const ANA = { ...EVENT, entrantId: toEntrantId('Ana') };
const ANA_LAP = { ...ANA, round: 1, lap: 1 };

async function createRaceStore(anaFields) {
  const timing = {
    Ana: { lapTimes: buildLapTimes([60_000]), ...anaFields },
    Bo: { lapTimes: buildLapTimes([67_000]) },
  };
  const collections = buildEventCollections({
    status: 'live',
    players: ['Ana', 'Bo'],
    rounds: 2,
    laps: 1,
    timing,
  });
  const { store, services } = await createTestStore({ collections });
  await store.dispatch(loadEventData(EVENT_ID));
  const readState = (selector, ...parameters) =>
    selector(store.getState(), EVENT_ID, ...parameters);
  return { dispatch: store.dispatch, readState, services };
}

describe('saveLapTime', () => {
  test('toasts the time and the new position', async () => {
    const { dispatch, readState } = await createRaceStore();

    await dispatch(saveLapTime({ ...ANA_LAP, ms: 67_500 }));

    expect(readState(selectToast).message).toBe('Saved 01:07.500 · Ana is P2');
  });

  test('survives a restart', async () => {
    const { dispatch, services } = await createRaceStore();
    await dispatch(saveLapTime({ ...ANA_LAP, ms: 67_500 }));

    const { entrants } = await (await loadStore(services)).dispatch(loadEventData(EVENT_ID));

    expect(entrants[0].lapTimes).toEqual(buildLapTimes([67_500]));
  });

  test('keeps both of two concurrent saves', async () => {
    const { dispatch, readState } = await createRaceStore();

    await Promise.all([1, 2].map(round => dispatch(saveLapTime({ ...ANA_LAP, round, ms: 1000 }))));

    expect(readState(selectStanding, ANA.entrantId).totalMs).toBe(2000);
  });

  test('takes at most 6 statements when it also clears a tie-break', async () => {
    const { dispatch, services } = await createRaceStore({ tieBreakIndex: 0 });
    const previousCount = services.database.executedSql.length;

    await dispatch(saveLapTime({ ...ANA_LAP, ms: 1000 }));

    expect(services.database.executedSql.length - previousCount).toBeLessThanOrEqual(6);
  });

  test('does not recompute the summary of another entrant', async () => {
    const { dispatch, readState } = await createRaceStore();
    const previousSummary = getLapSummary(readState(selectEntrants)[1].lapTimes);

    await dispatch(saveLapTime({ ...ANA_LAP, ms: 1000 }));

    expect(getLapSummary(readState(selectEntrants)[1].lapTimes)).toBe(previousSummary);
  });

  test('keeps the invalid mark of a corrected lap', async () => {
    const { dispatch, readState } = await createRaceStore();
    await dispatch(setLapValidity({ ...ANA_LAP, isInvalid: true }));

    await dispatch(saveLapTime({ ...ANA_LAP, ms: 1000 }));

    expect(readState(selectStanding, ANA.entrantId).bestLapMs).toBeNull();
  });

  test('is refused in a finished event', async () => {
    const { dispatch, readState } = await createRaceStore();
    await dispatch(finishEvent(EVENT));

    await dispatch(saveLapTime({ ...ANA_LAP, ms: 1000 }));

    expect(readState(selectToast).message).toBe('Reopen the event to change its results');
  });

  test('a correction after Reopen reaches totals, order and medals', async () => {
    const { dispatch, readState } = await createRaceStore();
    await dispatch(finishEvent(EVENT));
    await dispatch(reopenEvent(EVENT));

    await dispatch(saveLapTime({ ...ANA_LAP, ms: 70_000 }));
    await dispatch(finishEvent(EVENT));

    expect(readState(selectResultRows)).toMatchObject([
      { name: 'Bo', medal: 'gold' },
      { name: 'Ana', medal: 'silver', totalMs: 70_000 },
    ]);
  });
});

test('clearLapTime on the final lap does not restart the stopwatch', async () => {
  const { dispatch, readState } = await createRaceStore({
    clockStartedAt: TEST_NOW,
    lapStartedAt: TEST_NOW,
  });

  await dispatch(clearLapTime(ANA_LAP));

  expect(readState(selectStanding, ANA.entrantId).lapStartedAt).toBeNull();
});

test('setPenalty saved twice applies the penalty once', async () => {
  const { dispatch, readState } = await createRaceStore();
  const penalty = { ...ANA, penaltyMs: 5000, penaltyReason: 'Track limits' };

  await Promise.all([dispatch(setPenalty(penalty)), dispatch(setPenalty(penalty))]);

  expect(readState(selectStanding, ANA.entrantId)).toMatchObject({
    position: 1,
    penaltyMs: 5000,
    totalMs: 60_000,
  });
});

describe('undoLastChange', () => {
  test('restores a cleared lap', async () => {
    const { dispatch, readState } = await createRaceStore();
    await dispatch(clearLapTime(ANA_LAP));

    await dispatch(undoLastChange(EVENT));

    expect(readState(selectStanding, ANA.entrantId).totalMs).toBe(60_000);
  });

  test('steps back through several kinds of change', async () => {
    const { dispatch, readState } = await createRaceStore();
    const expectedEntrants = readState(selectEntrants);
    const thunks = [
      saveLapTime({ ...ANA_LAP, ms: 1000 }),
      setPenalty({ ...ANA, penaltyMs: 5000, penaltyReason: 'Contact' }),
      setFinishStatus({ ...ANA, finishStatus: 'dsq' }),
    ];
    await Promise.all(thunks.map(thunk => dispatch(thunk)));

    await Promise.all(thunks.map(() => dispatch(undoLastChange(EVENT))));

    expect(readState(selectEntrants)).toEqual(expectedEntrants);
  });

  test('says what it undid', async () => {
    const { dispatch, readState } = await createRaceStore();
    await dispatch(clearLapTime(ANA_LAP));

    await dispatch(undoLastChange(EVENT));

    expect(readState(selectToast).message).toBe('Undid clearing lap 1 for Ana');
  });

  test.each([
    ['startNextRound', startNextRound],
    ['finishEvent', finishEvent],
  ])('has no history after %s', async (name, createThunk) => {
    const { dispatch, readState } = await createRaceStore();
    await dispatch(saveLapTime({ ...ANA_LAP, ms: 1000 }));

    await dispatch(createThunk(EVENT));

    expect(readState(selectCanUndo)).toBe(false);
  });
});
