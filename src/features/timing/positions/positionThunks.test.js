import {
  buildEventCollections,
  buildLapTimes,
  EVENT_ID,
  SCORE_EVENT_DETAILS,
  toEntrantId,
} from '../../../../test/builders';
import { createTestStore, loadStore } from '../../../../test/createTestStore';
import { selectToast } from '../../../store/toastSlice';
import { loadEventData } from '../../events/loadEventData';
import { selectStandings } from '../standingsSelectors';
import { undoLastChange } from '../undoLastChange';
import { autoOrderEntrants, moveEntrant, setRankingMethod } from './positionThunks';

const eventId = EVENT_ID;
const TIMING = {
  Ana: { lapTimes: buildLapTimes([60_000, 60_000]) },
  Ben: { lapTimes: buildLapTimes([59_000, 65_000]) },
};
const BEN_TO_FIRST = { eventId, entrantId: toEntrantId('Ben'), position: 1 };

async function createRaceStore(options) {
  const collections = buildEventCollections({
    status: 'live',
    players: ['Ana', 'Ben'],
    timing: TIMING,
    ...options,
  });
  return (await createTestStore({ collections })).store;
}

function listNames(store) {
  return selectStandings(store.getState(), eventId).map(({ name }) => name);
}

test('moveEntrant stores a tie-break in the database', async () => {
  const collections = buildEventCollections({
    status: 'live',
    players: ['Ana', 'Ben'],
    timing: { Ana: TIMING.Ana, Ben: TIMING.Ana },
  });
  const { store, services } = await createTestStore({ collections });
  await store.dispatch(moveEntrant(BEN_TO_FIRST));
  const restartedStore = await loadStore(services);
  await restartedStore.dispatch(loadEventData(eventId));
  expect(listNames(restartedStore)).toEqual(['Ben', 'Ana']);
});

test('moveEntrant refuses a finished event', async () => {
  const store = await createRaceStore({ status: 'finished' });
  await store.dispatch(moveEntrant(BEN_TO_FIRST));
  expect(selectToast(store.getState()).message).toBe('Reopen the event to change its results');
});

test('undoing autoOrderEntrants restores the manual order', async () => {
  const store = await createRaceStore();
  await store.dispatch(moveEntrant(BEN_TO_FIRST));
  await store.dispatch(autoOrderEntrants({ eventId }));
  await store.dispatch(undoLastChange({ eventId }));
  expect(listNames(store)).toEqual(['Ben', 'Ana']);
});

test.each([
  ['a score event to totalTime', { ...SCORE_EVENT_DETAILS, timing: {} }, 'totalTime'],
  ['a lap event to totalScore', {}, 'totalScore'],
  ['a finished event', { status: 'finished' }, 'bestLap'],
])('setRankingMethod refuses to switch %s', async (description, options, rankingMethod) => {
  const store = await createRaceStore(options);
  expect(await store.dispatch(setRankingMethod({ eventId, rankingMethod }))).toEqual({
    isSuccess: false,
    isRefusal: true,
  });
});
