import {
  buildEventCollections,
  buildLapTimes,
  EVENT_ID,
  toEntrantId,
} from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { loadEventData } from '../events/loadEventData';
import { saveLapTime } from '../timing/lapThunks';
import { selectLeaderRows } from './homeSelectors';

const TIMING = {
  Mika: { lapTimes: buildLapTimes([67_500, 67_000]) },
  Zoë: { lapTimes: buildLapTimes([67_000, 67_000]) },
  Dev: { lapTimes: buildLapTimes([66_000]) },
};

async function loadLiveEvent(timing) {
  const players = ['Mika', 'Zoë', 'Dev', 'Kofi'];
  const collections = buildEventCollections({ status: 'live', players, timing });
  const { store } = await createTestStore({ collections });
  const { event } = await store.dispatch(loadEventData(EVENT_ID));
  return { store, getRows: () => selectLeaderRows(store.getState(), event) };
}

test('selectLeaderRows lists the top three with their gaps', async () => {
  const { getRows } = await loadLiveEvent(TIMING);

  expect(getRows()).toMatchObject([
    { position: 1, name: 'Zoë', gap: 'Leader' },
    { position: 2, name: 'Mika', gap: '+0.500' },
    { position: 3, name: 'Dev', gap: '+1 lap' },
  ]);
});

test('selectLeaderRows omits entrants with nothing recorded', async () => {
  const { getRows } = await loadLiveEvent({ Dev: TIMING.Dev });

  expect(getRows()).toMatchObject([{ name: 'Dev' }]);
});

test('selectLeaderRows follows a manual order without times', async () => {
  const { getRows } = await loadLiveEvent({
    Kofi: { manualPosition: 1 },
    Dev: { manualPosition: 2 },
    Zoë: { manualPosition: 3 },
    Mika: { manualPosition: 4 },
  });

  expect(getRows().map(row => row.name)).toEqual(['Kofi', 'Dev', 'Zoë']);
});

test('selectLeaderRows is deeply equal after a lap saved outside the top three', async () => {
  const { store, getRows } = await loadLiveEvent(TIMING);
  const rows = getRows();

  const { isSuccess } = await store.dispatch(
    saveLapTime({
      eventId: EVENT_ID,
      entrantId: toEntrantId('Kofi'),
      round: 1,
      lap: 1,
      ms: 70_000,
    }),
  );

  expect(isSuccess).toBe(true);
  expect(getRows()).toEqual(rows);
});
