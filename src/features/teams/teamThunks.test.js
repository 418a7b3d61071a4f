import { buildEventCollections, buildLapTimes, EVENT_ID } from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { selectToast } from '../../store/toastSlice';
import { selectEvent } from '../events/eventsSlice';
import { reopenEvent } from '../events/eventStatusThunks';
import { loadEventData } from '../events/loadEventData';
import { selectParticipantCount, selectParticipants } from '../participants/participantsSlice';
import { selectEntrants } from '../timing/entrantsSlice';
import { selectResultRows } from '../timing/standingsSelectors';
import { selectTeam, selectTeams } from './teamsSlice';
import { deleteTeam, saveTeam } from './teamThunks';

const NEW_TEAM_PAYLOAD = {
  fields: {
    name: 'Volt',
    color: '#42E0B0',
    tag: 'VLT',
    members: [{ participantId: 'ines', roleId: 'captain' }],
  },
  newParticipants: [
    { id: 'ines', displayName: 'Ines' },
    { id: 'jun', displayName: 'Jun' },
  ],
};
const RENAMED_FIELDS = { name: 'Zenith', color: '#A8E05F', tag: 'ZEN' };

function createTeamEventStore(status) {
  return createTestStore({
    collections: buildEventCollections({
      status,
      entrantType: 'team',
      teams: { Apex: ['Mika'], Nova: ['Zoe'] },
      timing: {
        Apex: { lapTimes: buildLapTimes([60_000]) },
        Nova: { lapTimes: buildLapTimes([61_000]) },
      },
    }),
  });
}

function editApex(store, fields) {
  const team = selectTeam(store.getState(), 'apex');
  return store.dispatch(saveTeam({ teamId: 'apex', fields: { ...team, ...fields } }));
}

async function readStoredState(services) {
  return (await loadStore(services)).getState();
}

async function readResultRows(services) {
  const store = await loadStore(services);
  await store.dispatch(loadEventData(EVENT_ID));
  return selectResultRows(store.getState(), EVENT_ID).map(({ teamId, ...row }) => row);
}

describe('saveTeam', () => {
  test('stores a new team with its members and their roles', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(saveTeam(NEW_TEAM_PAYLOAD));

    expect(selectTeams(await readStoredState(services))).toMatchObject([NEW_TEAM_PAYLOAD.fields]);
  });

  test('creates only the newParticipants who are members', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(saveTeam(NEW_TEAM_PAYLOAD));

    expect(selectParticipants(await readStoredState(services))).toMatchObject([
      { displayName: 'Ines' },
    ]);
  });

  test('rolls back the new participants when the team insert fails', async () => {
    silenceErrorLog();
    const { store, services } = await createTestStore();
    // The statements are BEGIN, the participant insert, then the team insert.
    services.database.injectFailure(2);

    await store.dispatch(saveTeam(NEW_TEAM_PAYLOAD));

    expect(selectParticipantCount(await readStoredState(services))).toBe(0);
  });

  test('refuses the second of two concurrent saves of one name', async () => {
    const { store } = await createTestStore();
    const saveZenith = () => store.dispatch(saveTeam({ fields: RENAMED_FIELDS }));

    const results = await Promise.all([saveZenith(), saveZenith()]);

    expect(results.map(result => result.isSuccess)).toEqual([true, false]);
  });

  test('refreshes a live event’s entrant and keeps its lap times', async () => {
    const { store, services } = await createTeamEventStore('live');

    await editApex(store, RENAMED_FIELDS);

    expect((await readResultRows(services))[0]).toMatchObject({
      ...RENAMED_FIELDS,
      totalMs: 60_000,
    });
  });

  test('leaves a finished event’s results unchanged', async () => {
    const { store, services } = await createTeamEventStore('finished');
    const expectedRows = await readResultRows(services);

    await editApex(store, RENAMED_FIELDS);

    expect(await readResultRows(services)).toEqual(expectedRows);
  });

  test('leaves a linked event’s roster unchanged when members change', async () => {
    const { store } = await createTeamEventStore();
    const { roster } = selectEvent(store.getState(), EVENT_ID);

    await editApex(store, { members: [{ participantId: 'zoe', roleId: 'member' }] });

    expect(selectEvent(store.getState(), EVENT_ID).roster).toEqual(roster);
  });
});

describe('deleteTeam', () => {
  test('is refused while the team is in a live event', async () => {
    const { store } = await createTeamEventStore('live');

    await store.dispatch(deleteTeam({ teamId: 'apex' }));

    expect(selectTeam(store.getState(), 'apex')).toBeDefined();
    expect(selectToast(store.getState())).toEqual({
      tone: 'error',
      message: 'You can’t delete this team while Friday Kart Cup is live',
    });
  });

  test('removes the team and keeps its participants', async () => {
    const { store, services } = await createTeamEventStore();

    await store.dispatch(deleteTeam({ teamId: 'apex' }));

    const state = await readStoredState(services);
    expect(selectTeams(state)).toMatchObject([{ id: 'nova' }]);
    expect(selectParticipantCount(state)).toBe(2);
  });

  test('removes the team’s event links and roster assignments', async () => {
    const { store, services } = await createTeamEventStore();

    await store.dispatch(deleteTeam({ teamId: 'apex' }));

    expect(selectEvent(await readStoredState(services), EVENT_ID)).toMatchObject({
      teamIds: ['nova'],
      roster: [{ teamId: null }, { teamId: 'nova' }],
    });
  });

  test('leaves the results of a finished event that the team won unchanged', async () => {
    const { store, services } = await createTeamEventStore('finished');
    const expectedRows = await readResultRows(services);

    const { isSuccess } = await store.dispatch(deleteTeam({ teamId: 'apex' }));

    expect(isSuccess).toBe(true);
    expect(await readResultRows(services)).toEqual(expectedRows);
  });

  test('keeps the deleted team’s entrant after Reopen', async () => {
    const { store } = await createTeamEventStore('finished');
    await store.dispatch(deleteTeam({ teamId: 'apex' }));

    await store.dispatch(reopenEvent({ eventId: EVENT_ID }));

    expect(selectEntrants(store.getState(), EVENT_ID)[0]).toMatchObject({
      name: 'Apex',
      teamId: null,
    });
  });
});
