import {
  buildEventCollections,
  buildLapTimes,
  buildParticipant,
  buildTeam,
  EVENT_ID,
  mergeCollections,
  toEntrantId,
} from '../../../test/builders';
import { listEntrantNames } from '../../../test/buildRosterFixture';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { selectToast } from '../../store/toastSlice';
import { loadEventData } from '../events/loadEventData';
import { selectParticipantCount } from '../participants/participantsSlice';
import { setPenalty } from '../timing/entrantThunks';
import { selectCanUndo } from '../timing/undoSlice';
import {
  addToRoster,
  linkTeams,
  removeEntrant,
  removeFromRoster,
  removeTeamWithPlayers,
  setInviteStatus,
  setMemberTeam,
  toggleMemberRole,
  unlinkTeam,
} from './rosterThunks';

const LIVE_TEAM_EVENT = {
  status: 'live',
  entrantType: 'team',
  teams: { Apex: ['Mika'], Nova: ['Ines'] },
  timing: { Apex: { lapTimes: buildLapTimes([60_000]) } },
};

async function createRosterStore(options) {
  const collections = mergeCollections(buildEventCollections(options), {
    participants: [buildParticipant('Sam'), buildParticipant('Lena')],
    teams: [buildTeam('Volt', ['Sam', 'Lena'])],
  });
  const { store, services } = await createTestStore({ collections });
  return {
    store,
    services,
    runThunk: (thunk, payload) => store.dispatch(thunk({ eventId: EVENT_ID, ...payload })),
    readStoredData: async () => (await loadStore(services)).dispatch(loadEventData(EVENT_ID)),
  };
}

describe('addToRoster', () => {
  test('gives 8 new players 8 different colors', async () => {
    const { runThunk, readStoredData } = await createRosterStore();

    await Promise.all([...'ABCDEFGH'].map(displayName => runThunk(addToRoster, { displayName })));

    const { entrants } = await readStoredData();
    expect(new Set(entrants.map(entrant => entrant.color)).size).toBe(8);
  });

  test('stores concurrent names in dispatch order', async () => {
    const { runThunk, readStoredData } = await createRosterStore();
    const names = ['Dev', 'Ana', 'Kofi'];

    await Promise.all(names.map(displayName => runThunk(addToRoster, { displayName })));

    expect(listEntrantNames(await readStoredData())).toEqual(names);
  });

  test('resolves a displayName to the saved participant of that name', async () => {
    const { runThunk, readStoredData } = await createRosterStore();

    await runThunk(addToRoster, { displayName: 'SAM' });

    expect((await readStoredData()).event.roster).toMatchObject([{ participantId: 'sam' }]);
  });

  test('creates a namesake of a saved participant with isNew', async () => {
    const { store, runThunk } = await createRosterStore();

    await runThunk(addToRoster, { displayName: 'Sam', isNew: true });

    expect(selectParticipantCount(store.getState())).toBe(3);
  });

  test('adds a name that is already on the roster, with a warning', async () => {
    const { store, runThunk, readStoredData } = await createRosterStore({ players: ['Mika'] });

    await runThunk(addToRoster, { displayName: 'Mika' });

    expect(listEntrantNames(await readStoredData())).toEqual(['Mika', 'Mika']);
    expect(selectToast(store.getState())).toMatchObject({ tone: 'warning', message: 'Mika added' });
  });

  test('creates no participant beyond maxParticipants', async () => {
    const options = { players: ['Sam', 'Lena'], maxParticipants: 2 };
    const { store, runThunk } = await createRosterStore(options);

    await runThunk(addToRoster, { displayName: 'Dev' });

    expect(selectToast(store.getState()).message).toBe('Participant limit reached');
    expect(selectParticipantCount(store.getState())).toBe(2);
  });

  test('rolls the new participant back when the roster write fails', async () => {
    silenceErrorLog();
    const { services, runThunk } = await createRosterStore();
    services.database.injectFailure(2);

    await runThunk(addToRoster, { displayName: 'Dev' });

    expect(selectParticipantCount((await loadStore(services)).getState())).toBe(2);
  });
});

test('concurrent toggleMemberRole calls both apply', async () => {
  const { runThunk, readStoredData } = await createRosterStore({ players: ['Mika'] });

  await Promise.all(
    ['host', 'player'].map(roleId => runThunk(toggleMemberRole, { participantId: 'mika', roleId })),
  );

  expect((await readStoredData()).event.roster[0].roleIds).toEqual(['host']);
});

test('linkTeams stores nothing from a batch beyond maxParticipants', async () => {
  const options = { players: ['Mika'], maxParticipants: 2 };
  const { runThunk, readStoredData } = await createRosterStore(options);
  const initialData = await readStoredData();

  await runThunk(linkTeams, { teamIds: ['volt'] });

  expect(await readStoredData()).toEqual(initialData);
});

describe.each([
  ['removeFromRoster', removeFromRoster, { participantId: 'mika' }],
  ['toggleMemberRole', toggleMemberRole, { participantId: 'mika', roleId: 'player' }],
  ['setMemberTeam', setMemberTeam, { participantId: 'mika', teamId: 'nova' }],
  ['unlinkTeam', unlinkTeam, { teamId: 'apex' }],
  ['removeTeamWithPlayers', removeTeamWithPlayers, { teamId: 'apex' }],
  ['removeEntrant', removeEntrant, { entrantId: toEntrantId('Apex') }],
])('%s that drops a live entrant', (name, thunk, payload) => {
  async function createLiveStore() {
    const context = await createRosterStore(LIVE_TEAM_EVENT);
    await context.runThunk(toggleMemberRole, { participantId: 'mika', roleId: 'host' });
    return context;
  }

  test('returns unconfirmedDrops instead of saving', async () => {
    const { runThunk, readStoredData } = await createLiveStore();

    const { value } = await runThunk(thunk, payload);

    expect(value.unconfirmedDrops).toMatchObject([{ name: 'Apex' }]);
    expect(listEntrantNames(await readStoredData())).toEqual(['Apex', 'Nova']);
  });

  test('saves with isDropConfirmed', async () => {
    const { runThunk, readStoredData } = await createLiveStore();

    await runThunk(thunk, { ...payload, isDropConfirmed: true });

    expect(listEntrantNames(await readStoredData())).toEqual(['Nova']);
  });
});

test.each([
  ['addToRoster', true, addToRoster, { displayName: 'Dev', teamId: 'apex' }],
  ['linkTeams', true, linkTeams, { teamIds: ['volt'] }],
  ['setInviteStatus', true, setInviteStatus, { participantId: 'mika', inviteStatus: 'invited' }],
  ['unlinkTeam', false, unlinkTeam, { teamId: 'apex', isDropConfirmed: true }],
])('after %s selectCanUndo is %s', async (name, expectedCanUndo, thunk, payload) => {
  const { store, runThunk } = await createRosterStore(LIVE_TEAM_EVENT);
  await runThunk(setPenalty, { entrantId: toEntrantId('Nova'), penaltyMs: 5, penaltyReason: '' });

  const { isSuccess } = await runThunk(thunk, payload);

  expect(isSuccess).toBe(true);
  expect(selectCanUndo(store.getState(), EVENT_ID)).toBe(expectedCanUndo);
});
