import {
  buildEventCollections,
  buildLapTimes,
  EVENT_ID,
  mergeCollections,
} from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { selectToast } from '../../store/toastSlice';
import { selectEvent } from '../events/eventsSlice';
import { reopenEvent } from '../events/eventStatusThunks';
import { loadEventData } from '../events/loadEventData';
import { addToRoster } from '../roster/rosterThunks';
import { selectTeam } from '../teams/teamsSlice';
import { selectEntrants } from '../timing/entrantsSlice';
import { selectResultRows } from '../timing/standingsSelectors';
import { selectParticipant } from './participantsSlice';
import { deleteParticipant, saveParticipant, saveRosterParticipant } from './participantThunks';

const WINNER_LAP_TIMES = buildLapTimes([60_000, 61_000]);
const EVENT_OPTIONS = {
  teams: { Apex: ['Mika', 'Ines'] },
  timing: { Mika: { lapTimes: WINNER_LAP_TIMES } },
};
const RENAME = { participantId: 'mika', fields: { displayName: 'Mika T' } };

function createEventStore(status) {
  const collections = mergeCollections(
    buildEventCollections({ ...EVENT_OPTIONS, status }),
    buildEventCollections({ ...EVENT_OPTIONS, id: 'next' }),
  );
  return createTestStore({ collections });
}

async function readStoredState(services) {
  const store = await loadStore(services);
  await store.dispatch(loadEventData(EVENT_ID));
  return store.getState();
}

describe('saveParticipant', () => {
  test('stores a new participant', async () => {
    const { store, services } = await createEventStore();
    const fields = { displayName: 'Sam', gamerTag: 'slipstream', contactNote: 'Seat 4' };

    const { value } = await store.dispatch(saveParticipant({ fields }));

    expect(selectParticipant(await readStoredState(services), value.id)).toMatchObject(fields);
  });

  test('renames a live entrant without touching its unloaded lap times', async () => {
    const { store, services } = await createEventStore('live');

    await store.dispatch(saveParticipant(RENAME));

    expect(selectEntrants(await readStoredState(services), EVENT_ID)[0]).toMatchObject({
      name: 'Mika T',
      lapTimes: WINNER_LAP_TIMES,
    });
  });
});

describe('saveRosterParticipant', () => {
  const payload = { ...RENAME, eventId: EVENT_ID, roleIds: ['host'], teamId: null };

  test('stores roleIds and teamId in the given event', async () => {
    const { store, services } = await createEventStore();

    await store.dispatch(saveRosterParticipant(payload));

    const { roster } = selectEvent(await readStoredState(services), EVENT_ID);
    expect(roster[0]).toMatchObject({ roleIds: ['host'], teamId: null });
  });

  test('renames the entrant in other events', async () => {
    const { store, services } = await createEventStore();

    await store.dispatch(saveRosterParticipant(payload));

    expect(selectEntrants(await readStoredState(services), 'next')[0].name).toBe('Mika T');
  });

  test('stores no field when the roster change is refused', async () => {
    const { store, services } = await createEventStore('finished');

    await store.dispatch(saveRosterParticipant(payload));

    expect(selectParticipant(await readStoredState(services), 'mika').displayName).toBe('Mika');
  });
});

describe('deleteParticipant', () => {
  const deleteMika = deleteParticipant({ participantId: 'mika' });

  test('is refused while the participant is in a live event', async () => {
    const { store } = await createEventStore('live');

    await store.dispatch(deleteMika);

    expect(selectToast(store.getState()).message).toContain('Friday Kart Cup is live');
    expect(selectParticipant(store.getState(), 'mika')).toBeDefined();
  });

  test('removes the team membership', async () => {
    const { store, services } = await createEventStore();

    await store.dispatch(deleteMika);

    const { members } = selectTeam(await readStoredState(services), 'apex');
    expect(members).toMatchObject([{ participantId: 'ines' }]);
  });

  test.each([EVENT_ID, 'next'])('removes the roster member of event "%s"', async eventId => {
    const { store, services } = await createEventStore('finished');

    await store.dispatch(deleteMika);

    const { roster } = selectEvent(await readStoredState(services), eventId);
    expect(roster).toMatchObject([{ participantId: 'ines' }]);
  });

  test('changes only participantId in the result rows of a past winner', async () => {
    const { store, services } = await createEventStore('finished');
    const [winnerRow, runnerUpRow] = selectResultRows(await readStoredState(services), EVENT_ID);

    await store.dispatch(deleteMika);

    expect(selectResultRows(await readStoredState(services), EVENT_ID)).toEqual([
      { ...winnerRow, participantId: null },
      runnerUpRow,
    ]);
  });

  test('keeps the entrant and lap times through Reopen and a roster change', async () => {
    const { store, services } = await createEventStore('finished');

    await store.dispatch(deleteMika);
    await store.dispatch(reopenEvent({ eventId: EVENT_ID }));
    await store.dispatch(addToRoster({ eventId: EVENT_ID, displayName: 'Sam' }));

    expect(selectEntrants(await readStoredState(services), EVENT_ID)).toMatchObject([
      { name: 'Mika', lapTimes: WINNER_LAP_TIMES },
      { name: 'Ines' },
      { name: 'Sam' },
    ]);
  });
});
