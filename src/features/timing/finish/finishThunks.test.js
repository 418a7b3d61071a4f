import {
  buildEventCollections,
  buildLapTimes,
  EVENT_ID,
  toEntrantId,
} from '../../../../test/builders';
import { createTestStore } from '../../../../test/createTestStore';
import { selectToast } from '../../../store/toastSlice';
import { selectEvent } from '../../events/eventsSlice';
import { finishEvent } from '../../events/eventStatusThunks';
import { selectEntrants } from '../entrantsSlice';
import { undoLastChange } from '../undoLastChange';
import { markDidNotStart, saveEventPointsScheme } from './finishThunks';

const eventId = EVENT_ID;
const UNRECORDED_IDS = [toEntrantId('Ben'), toEntrantId('Cleo')];

async function createRaceStore(options) {
  const collections = buildEventCollections({
    status: 'live',
    players: ['Ana', 'Ben', 'Cleo'],
    timing: { Ana: { lapTimes: buildLapTimes([60_000]) } },
    ...options,
  });
  return (await createTestStore({ collections })).store;
}

async function finishAndListResults(store) {
  await store.dispatch(finishEvent({ eventId }));
  return selectEvent(store.getState(), eventId).results;
}

describe('markDidNotStart', () => {
  test('leaves entrantIds without a medal at Finish', async () => {
    const store = await createRaceStore();
    await store.dispatch(markDidNotStart({ eventId, entrantIds: UNRECORDED_IDS }));
    expect((await finishAndListResults(store)).map(({ medal }) => medal)).toEqual([
      'gold',
      null,
      null,
    ]);
  });

  test('is undone in one step', async () => {
    const store = await createRaceStore();
    await store.dispatch(markDidNotStart({ eventId, entrantIds: UNRECORDED_IDS }));
    await store.dispatch(undoLastChange({ eventId }));
    expect(selectEntrants(store.getState(), eventId)).toMatchObject(
      Array(3).fill({ finishStatus: 'classified' }),
    );
  });
});

describe('saveEventPointsScheme', () => {
  test('sets the points that Finish awards', async () => {
    const store = await createRaceStore({ players: ['Ana', 'Ben'] });
    await store.dispatch(saveEventPointsScheme({ eventId, pointsScheme: [10, 6] }));
    expect((await finishAndListResults(store)).map(({ points }) => points)).toEqual([10, 6]);
  });

  test('refuses a finished event', async () => {
    const store = await createRaceStore({ players: ['Ana', 'Ben'], status: 'finished' });
    await store.dispatch(saveEventPointsScheme({ eventId, pointsScheme: [10, 6] }));
    expect(selectToast(store.getState()).message).toBe('Reopen the event to change its results');
  });
});
