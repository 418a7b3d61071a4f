import {
  buildEventCollections,
  buildLapTimes,
  EVENT_DETAILS,
  EVENT_ID,
} from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { DELETE_FAILURE_MESSAGE } from '../../store/createWriteThunk';
import { selectToast } from '../../store/toastSlice';
import { selectParticipantCount } from '../participants/participantsSlice';
import { selectTeamCount } from '../teams/teamsSlice';
import { selectEvents } from './eventsSlice';
import { deleteEvent, duplicateEvent, saveEvent } from './eventThunks';
import { loadEventData } from './loadEventData';

function createRaceStore(status) {
  const collections = buildEventCollections({
    status,
    teams: { Apex: ['Mika', 'Zoë'] },
    timing: { Zoë: { lapTimes: buildLapTimes([67_000, 68_000]) } },
  });
  return createTestStore({ collections });
}

async function readStoredEvents(services) {
  return selectEvents((await loadStore(services)).getState());
}

describe('saveEvent', () => {
  test('stores a new draft without eventId', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(saveEvent({ details: EVENT_DETAILS }));

    expect(await readStoredEvents(services)).toMatchObject([{ ...EVENT_DETAILS, status: 'draft' }]);
    expect(selectToast(store.getState()).message).toBe('Event created');
  });

  test('stores an edit with a new updatedAt', async () => {
    const { store, services } = await createRaceStore('live');
    services.clock.advanceTime(60_000);

    await store.dispatch(saveEvent({ eventId: EVENT_ID, details: { ...EVENT_DETAILS, laps: 9 } }));

    expect(await readStoredEvents(services)).toMatchObject([
      { laps: 9, status: 'live', updatedAt: '2027-01-15T18:25:00.000Z' },
    ]);
    expect(selectToast(store.getState()).message).toBe('Event saved');
  });

  test('refuses to hide a lap time that was not loaded yet', async () => {
    const { store, services } = await createRaceStore('live');

    await store.dispatch(saveEvent({ eventId: EVENT_ID, details: { ...EVENT_DETAILS, laps: 1 } }));

    expect(await readStoredEvents(services)).toMatchObject([{ laps: 3 }]);
    expect(selectToast(store.getState()).message).toContain('Zoë’s time in round 1, lap 2');
  });
});

describe('duplicateEvent', () => {
  test('stores the copy that it resolves', async () => {
    const { store, services } = await createRaceStore('finished');

    const { value: copy } = await store.dispatch(duplicateEvent({ eventId: EVENT_ID }));

    const restartedStore = await loadStore(services);
    expect(await restartedStore.dispatch(loadEventData(copy.event.id))).toEqual(copy);
    expect(selectToast(store.getState()).message).toBe('Event duplicated');
  });

  test('leaves the original unchanged', async () => {
    const { store, services } = await createRaceStore('finished');
    const original = await store.dispatch(loadEventData(EVENT_ID));

    await store.dispatch(duplicateEvent({ eventId: EVENT_ID }));

    const restartedStore = await loadStore(services);
    expect(await restartedStore.dispatch(loadEventData(EVENT_ID))).toEqual(original);
  });
});

describe('deleteEvent', () => {
  test('deletes a finished event', async () => {
    const { store, services } = await createRaceStore('finished');

    await store.dispatch(deleteEvent({ eventId: EVENT_ID }));

    expect(await readStoredEvents(services)).toEqual([]);
    expect(selectToast(store.getState()).message).toBe('Event deleted');
  });

  test('deletes lap times that were never loaded', async () => {
    const { store, services } = await createRaceStore('finished');

    await store.dispatch(deleteEvent({ eventId: EVENT_ID }));

    const connection = await services.database.openConnection();
    expect(await connection.executeSql('SELECT * FROM lap_times')).toEqual([]);
  });

  test('keeps the participants and teams', async () => {
    const { store, services } = await createRaceStore('cancelled');

    await store.dispatch(deleteEvent({ eventId: EVENT_ID }));

    const state = (await loadStore(services)).getState();
    expect([selectParticipantCount(state), selectTeamCount(state)]).toEqual([2, 1]);
  });

  test('refuses a live event', async () => {
    const { store, services } = await createRaceStore('live');

    await store.dispatch(deleteEvent({ eventId: EVENT_ID }));

    expect(await readStoredEvents(services)).toHaveLength(1);
    expect(selectToast(store.getState()).message).toContain('A live event can’t be deleted');
  });

  test('refuses an unknown eventId', async () => {
    const { store } = await createTestStore();

    await store.dispatch(deleteEvent({ eventId: EVENT_ID }));

    expect(selectToast(store.getState()).message).toBe('This event no longer exists');
  });

  test('keeps the event when the write fails', async () => {
    silenceErrorLog();
    const { store, services } = await createRaceStore('finished');
    services.database.injectFailure(2);

    await store.dispatch(deleteEvent({ eventId: EVENT_ID }));

    expect(await readStoredEvents(services)).toHaveLength(1);
    expect(selectToast(store.getState()).message).toBe(DELETE_FAILURE_MESSAGE);
  });
});
