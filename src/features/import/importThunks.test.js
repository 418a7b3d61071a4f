import memoize from 'lodash/memoize';
import omit from 'lodash/omit';
import range from 'lodash/range';
import {
  buildEventCollections,
  buildLapTimes,
  EVENT_ID,
  mergeCollections,
  toEntrantId,
} from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { readSheetFixture } from '../../../test/sheetFixtures';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { createId } from '../../store/createId';
import { selectToast } from '../../store/toastSlice';
import { loadEventData } from '../events/loadEventData';
import { selectTeams } from '../teams/teamsSlice';
import { selectEntrants } from '../timing/entrantsSlice';
import { setFinishStatus } from '../timing/entrantThunks';
import { selectCanUndo } from '../timing/undoSlice';
import { IMPORT_KINDS } from './importKinds';
import { importSheet, previewImport } from './importThunks';

const LIVE_OPTIONS = { status: 'live', players: ['Zoë Laurent', 'Dev Rao'] };
const SHEET_TEXTS = {
  roster: readSheetFixture('roster-clean.csv'),
  lapTimes: readSheetFixture('laps-clean.csv'),
};

function createRequest(kind, text = SHEET_TEXTS[kind]) {
  const sheet = IMPORT_KINDS[kind].parseSheet(text);
  return { eventId: EVENT_ID, kind, sheet, round: 1, getNewId: memoize(createId) };
}

function createEventStore(options) {
  return createTestStore({ collections: buildEventCollections(options) });
}

async function readStoredState(services) {
  const store = await loadStore(services);
  await store.dispatch(loadEventData(EVENT_ID));
  return omit(store.getState(), 'toast');
}

test('importSheet stores a roster with its roles, teams and derived status', async () => {
  const { store, services } = await createEventStore();
  await store.dispatch(importSheet(createRequest('roster')));

  const state = await readStoredState(services);
  const [nova, apex] = selectTeams(state);
  expect([nova.name, apex.name]).toEqual(['Nova Racing', 'Apex, Inc']);
  expect(state.events.entities[EVENT_ID]).toMatchObject({
    status: 'ready',
    teamIds: [nova.id, apex.id],
    roster: [
      { roleIds: ['player'], teamId: nova.id },
      { roleIds: ['player'], teamId: apex.id },
      { roleIds: ['host'], teamId: nova.id },
    ],
  });
});

test('importSheet stores lap times', async () => {
  const { store, services } = await createEventStore(LIVE_OPTIONS);
  await store.dispatch(importSheet(createRequest('lapTimes')));
  expect(selectEntrants(await readStoredState(services), EVENT_ID)).toMatchObject([
    { lapTimes: buildLapTimes([67_500, 66_391]) },
    { lapTimes: buildLapTimes([68_350, 59_902]) },
  ]);
});

test('importSheet copies a gained gamer tag to the entrant in another event', async () => {
  const collections = mergeCollections(
    buildEventCollections(),
    buildEventCollections({ ...LIVE_OPTIONS, id: 'other' }),
  );
  const { store } = await createTestStore({ collections });
  await store.dispatch(importSheet(createRequest('roster')));
  expect(selectEntrants(store.getState(), 'other')[0].gamerTag).toBe('zoomz');
});

test('importSheet toasts the imported and skipped counts', async () => {
  const { store } = await createEventStore(LIVE_OPTIONS);
  await store.dispatch(
    importSheet(createRequest('lapTimes', readSheetFixture('laps-with-errors.csv'))),
  );
  expect(selectToast(store.getState())).toMatchObject({
    message: '1 lap time imported',
    detail: '3 lines skipped',
  });
});

test.each([
  ['the cap', { maxParticipants: 2 }, 3, 'Participant limit reached'],
  ['MAX_ENTRANTS', {}, 513, 'An event can have at most 512 entrants'],
])(
  'importSheet adds nobody from a batch over %s',
  async (limitName, options, nameCount, message) => {
    const { store, services } = await createEventStore(options);
    const initialState = await readStoredState(services);
    const text = range(nameCount)
      .map(index => `Guest ${index}`)
      .join('\n');
    await store.dispatch(importSheet(createRequest('roster', text)));
    expect(selectToast(store.getState())).toMatchObject({ tone: 'error', message });
    expect(await readStoredState(services)).toEqual(initialState);
  },
);

test('previewImport resolves the refusal of new entrants in a cancelled event', async () => {
  const { store } = await createEventStore({ ...LIVE_OPTIONS, status: 'cancelled' });
  const { refusal } = await store.dispatch(previewImport(createRequest('roster')));
  expect(refusal).toContain('This event is cancelled');
});

describe.each(['roster', 'lapTimes'])('with kind %s', kind => {
  test('previewImport writes nothing', async () => {
    const { store, services } = await createEventStore(LIVE_OPTIONS);
    const initialState = await readStoredState(services);
    await store.dispatch(previewImport(createRequest(kind)));
    expect(await readStoredState(services)).toEqual(initialState);
  });

  test('importSheet refuses the same sheet a second time', async () => {
    const { store } = await createEventStore(LIVE_OPTIONS);
    await store.dispatch(importSheet(createRequest(kind)));
    await store.dispatch(importSheet(createRequest(kind)));
    expect(selectToast(store.getState()).message).toBe('There is nothing new to import');
  });

  test('importSheet clears the undo history', async () => {
    const { store } = await createEventStore(LIVE_OPTIONS);
    const entrantId = toEntrantId('Dev Rao');
    await store.dispatch(setFinishStatus({ eventId: EVENT_ID, entrantId, finishStatus: 'dnf' }));
    await store.dispatch(importSheet(createRequest(kind)));
    expect(selectCanUndo(store.getState(), EVENT_ID)).toBe(false);
  });

  test('importSheet changes nothing when any one statement fails', async () => {
    silenceErrorLog();
    const { store, services } = await createEventStore(LIVE_OPTIONS);
    await store.dispatch(loadEventData(EVENT_ID));
    const initialState = await readStoredState(services);

    let failureCount = 0;
    services.database.injectFailure(0);
    while (!(await store.dispatch(importSheet(createRequest(kind)))).isSuccess) {
      expect(omit(store.getState(), 'toast')).toEqual(initialState);
      expect(await readStoredState(services)).toEqual(initialState);
      failureCount += 1;
      services.database.injectFailure(failureCount);
    }
    expect(failureCount).toBeGreaterThan(2);
  });
});
