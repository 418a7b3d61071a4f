import { buildEventCollections, buildLapTimes, EVENT_ID } from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { SAVE_FAILURE_MESSAGE } from '../../store/createWriteThunk';
import { selectToast } from '../../store/toastSlice';
import { saveSettings } from '../settings/settingsSlice';
import { selectCanUndo, undoStepPushed } from '../timing/undoSlice';
import { selectEvent } from './eventsSlice';
import * as statusThunks from './eventStatusThunks';

const PAYLOAD = { eventId: EVENT_ID };

function createStoreWithStatus(status, settings) {
  const isStarted = status !== 'draft' && status !== 'ready';
  const collections = buildEventCollections({
    status: isStarted ? status : undefined,
    rounds: 2,
    players: status === 'draft' ? ['Mika'] : ['Mika', 'Zoë'],
    timing: { Mika: { lapTimes: buildLapTimes([67_000]) } },
  });
  return createTestStore({ collections, settings });
}

async function readStoredEvent(services) {
  return selectEvent((await loadStore(services)).getState(), EVENT_ID);
}

describe.each([
  ['startEvent', 'ready', { status: 'live' }, 'Event started'],
  ['startNextRound', 'live', { currentRound: 2 }, 'Round 2 started'],
  ['finishEvent', 'live', { results: [{ medal: 'gold' }, { medal: 'silver' }] }, 'Event finished'],
  ['reopenEvent', 'finished', { status: 'live', results: [] }, 'Event reopened'],
  ['cancelEvent', 'draft', { status: 'cancelled' }, 'Event cancelled'],
  ['cancelEvent', 'ready', { status: 'cancelled' }, 'Event cancelled'],
  ['cancelEvent', 'live', { status: 'cancelled' }, 'Event cancelled'],
])('%s on a %s event', (thunkName, status, expectedFields, message) => {
  test('stores the transition and confirms it', async () => {
    const { store, services } = await createStoreWithStatus(status);

    await store.dispatch(statusThunks[thunkName](PAYLOAD));

    expect(await readStoredEvent(services)).toMatchObject(expectedFields);
    expect(selectToast(store.getState())).toEqual({ tone: 'success', message });
  });

  test('changes nothing when a statement fails', async () => {
    silenceErrorLog();
    const { store, services } = await createStoreWithStatus(status);
    const event = selectEvent(store.getState(), EVENT_ID);
    services.database.injectFailure(2);

    await store.dispatch(statusThunks[thunkName](PAYLOAD));

    expect(selectEvent(store.getState(), EVENT_ID)).toBe(event);
    expect(await readStoredEvent(services)).toEqual(event);
    expect(selectToast(store.getState()).message).toBe(SAVE_FAILURE_MESSAGE);
  });
});

test.each([
  ['startEvent', 'draft', 'An event needs at least 2 entrants to start'],
  ['startEvent', 'cancelled', 'This event is already cancelled'],
  ['startNextRound', 'finished', 'Reopen the event to change its results'],
  ['finishEvent', 'ready', 'This event is not live'],
  ['reopenEvent', 'cancelled', 'Only a finished event can be reopened'],
  ['cancelEvent', 'finished', 'This event is already finished'],
])('%s refuses a %s event', async (thunkName, status, message) => {
  const { store, services } = await createStoreWithStatus(status);

  await store.dispatch(statusThunks[thunkName](PAYLOAD));

  expect((await readStoredEvent(services)).status).toBe(status);
  expect(selectToast(store.getState())).toEqual({ tone: 'error', message });
});

test('only the first of two concurrent startEvent calls succeeds', async () => {
  const { store } = await createStoreWithStatus('ready');

  const results = await Promise.all([
    store.dispatch(statusThunks.startEvent(PAYLOAD)),
    store.dispatch(statusThunks.startEvent(PAYLOAD)),
  ]);

  expect(results).toMatchObject([{ isSuccess: true }, { isSuccess: false }]);
});

test('a started event keeps the pointsScheme that the settings had at the start', async () => {
  const { store, services } = await createStoreWithStatus('ready', { pointsScheme: [3, 1] });
  await store.dispatch(statusThunks.startEvent(PAYLOAD));

  await store.dispatch(saveSettings({ fields: { pointsScheme: [10, 5] } }));

  expect((await readStoredEvent(services)).pointsScheme).toEqual([3, 1]);
});

test.each(['startNextRound', 'finishEvent', 'cancelEvent'])(
  '%s clears the undo history',
  async thunkName => {
    const { store } = await createStoreWithStatus('live');
    store.dispatch(undoStepPushed({ eventId: EVENT_ID, step: { patches: [] } }));

    await store.dispatch(statusThunks[thunkName](PAYLOAD));

    expect(selectCanUndo(store.getState(), EVENT_ID)).toBe(false);
  },
);
