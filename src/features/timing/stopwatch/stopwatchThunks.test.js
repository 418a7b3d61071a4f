import {
  buildEventCollections,
  buildLapTimes,
  EVENT_ID,
  TEST_NOW,
  toEntrantId,
} from '../../../../test/builders';
import { createTestStore, loadStore } from '../../../../test/createTestStore';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';
import { selectToast } from '../../../store/toastSlice';
import { selectEntrants } from '../entrantsSlice';
import { undoLastChange } from '../undoLastChange';
import { recordStopwatchTap, startAllClocks, stopAllClocks } from './stopwatchThunks';

const eventId = EVENT_ID;

async function createStartedRace() {
  const testStore = await createTestStore({
    collections: buildEventCollections({ status: 'live', players: ['Ana', 'Ben'] }),
  });
  await testStore.store.dispatch(startAllClocks({ eventId, instant: TEST_NOW }));
  return testStore;
}

function tapEntrant(store, name, offsetMs) {
  return store.dispatch(
    recordStopwatchTap({
      eventId,
      entrantId: toEntrantId(name),
      round: 1,
      instant: TEST_NOW + offsetMs,
    }),
  );
}

function getFirstEntrant(store) {
  return selectEntrants(store.getState(), eventId)[0];
}

describe('recordStopwatchTap', () => {
  test('reports the lap time and the new position', async () => {
    const { store } = await createStartedRace();
    await tapEntrant(store, 'Ben', 67_500);
    expect(selectToast(store.getState()).message).toBe('Saved 01:07.500 · Ben is P1');
  });

  test('warns about a lap that spans a missed tap', async () => {
    const { store } = await createStartedRace();
    await tapEntrant(store, 'Ben', 67_500);
    await tapEntrant(store, 'Ana', 135_000);
    expect(selectToast(store.getState())).toMatchObject({
      tone: 'warning',
      detail: 'That lap is unusually slow',
    });
  });

  test('records one lap for a double tap whose first write is still pending', async () => {
    const { store } = await createStartedRace();
    await Promise.all([tapEntrant(store, 'Ana', 67_500), tapEntrant(store, 'Ana', 67_620)]);
    expect(getFirstEntrant(store).lapTimes).toEqual(buildLapTimes([67_500]));
  });

  test('measures from the stored instant after a restart', async () => {
    const { store, services } = await createStartedRace();
    await tapEntrant(store, 'Ana', 67_500);
    const restartedStore = await loadStore(services);
    await tapEntrant(restartedStore, 'Ana', 134_000);
    expect(getFirstEntrant(restartedStore).lapTimes).toEqual(buildLapTimes([67_500, 66_500]));
  });

  test('measures from the original instant after an undone tap', async () => {
    const { store } = await createStartedRace();
    await tapEntrant(store, 'Ana', 20_000);
    await store.dispatch(undoLastChange({ eventId }));
    await tapEntrant(store, 'Ana', 67_500);
    expect(getFirstEntrant(store).lapTimes).toEqual(buildLapTimes([67_500]));
  });

  test('keeps lapStartedAt after a failed write', async () => {
    silenceErrorLog();
    const { store, services } = await createStartedRace();
    services.database.injectFailure(1);
    await tapEntrant(store, 'Ana', 67_500);
    expect(getFirstEntrant(store)).toMatchObject({ lapTimes: [], lapStartedAt: TEST_NOW });
  });
});

describe('stopAllClocks', () => {
  test('discards the running lap and keeps recorded laps', async () => {
    const { store } = await createStartedRace();
    await tapEntrant(store, 'Ana', 67_500);
    await store.dispatch(stopAllClocks({ eventId }));
    expect(getFirstEntrant(store)).toMatchObject({
      lapTimes: buildLapTimes([67_500]),
      lapStartedAt: null,
    });
  });

  test('restores the start instants when undone', async () => {
    const { store } = await createStartedRace();
    await store.dispatch(stopAllClocks({ eventId }));
    await store.dispatch(undoLastChange({ eventId }));
    expect(getFirstEntrant(store)).toMatchObject({
      clockStartedAt: TEST_NOW,
      lapStartedAt: TEST_NOW,
    });
  });
});
