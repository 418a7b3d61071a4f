import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { buildEventCollections, EVENT_ID, TEST_NOW } from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { getEventData } from '../events/eventsSlice';
import { finishEvent, reopenEvent, startNextRound } from '../events/eventStatusThunks';
import { loadEventData } from '../events/loadEventData';
import { addToRoster, removeEntrant } from '../roster/rosterThunks';
import { selectEntrants } from './entrantsSlice';
import { setFinishStatus, setPenalty } from './entrantThunks';
import {
  clearLapTime,
  mergeLapTimes,
  saveLapTime,
  setLapValidity,
  splitLapTime,
} from './lapThunks';
import { autoOrderEntrants, keepTieOrder, moveEntrant } from './positions/positionThunks';
import { selectStandings } from './standingsSelectors';
import { recordStopwatchTap, startAllClocks } from './stopwatch/stopwatchThunks';
import { undoLastChange } from './undoLastChange';
import { selectCanUndo } from './undoSlice';

const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 80 };

const UNDOABLE_THUNKS = {
  saveLapTime,
  clearLapTime,
  setLapValidity,
  splitLapTime,
  mergeLapTimes,
  setFinishStatus,
  setPenalty,
  moveEntrant,
  autoOrderEntrants,
  keepTieOrder,
  startAllClocks,
  recordStopwatchTap,
};
const ALL_THUNKS = {
  ...UNDOABLE_THUNKS,
  undoLastChange,
  addToRoster,
  removeEntrant,
  startNextRound,
  finishEvent,
  reopenEvent,
};

// An operation carries the payload fields of every thunk. Few distinct times make ties frequent.
function createSequenceArbitrary(thunksByName) {
  const operation = fc.record({
    thunkName: fc.oneof(
      { weight: 1, arbitrary: fc.constant('saveLapTime') },
      { weight: 2, arbitrary: fc.constantFrom(...Object.keys(thunksByName)) },
    ),
    entrantIndex: fc.nat(20),
    positionIndex: fc.nat(20),
    round: fc.integer({ min: 1, max: 2 }),
    lap: fc.integer({ min: 1, max: 3 }),
    ms: fc.constantFrom(1, 60_000, 65_000, 5_999_998),
    isInvalid: fc.boolean(),
    finishStatus: fc.constantFrom('classified', 'dnf', 'dns', 'dsq'),
    penaltyMs: fc.constantFrom(0, 5000),
  });
  return fc.array(operation, { minLength: 10, maxLength: 50, size: 'max' });
}

async function runSequence(operations) {
  const collections = buildEventCollections({
    status: 'live',
    rounds: 2,
    laps: 3,
    players: ['Ana', 'Bo', 'Cy', 'Di'],
  });
  const { store, services } = await createTestStore({ collections });
  const initialData = await store.dispatch(loadEventData(EVENT_ID));
  for (const [
    index,
    { thunkName, entrantIndex, positionIndex, ...fields },
  ] of operations.entries()) {
    const entrantIds = selectEntrants(store.getState(), EVENT_ID).map(entrant => entrant.id);
    if (entrantIds.length === 0) {
      break;
    }
    const payload = {
      ...fields,
      eventId: EVENT_ID,
      entrantIds,
      entrantId: entrantIds[entrantIndex % entrantIds.length],
      position: (positionIndex % entrantIds.length) + 1,
      instant: TEST_NOW + index * 5000,
      displayName: `Late entrant ${index}`,
      penaltyReason: '',
      isDropConfirmed: true,
    };
    await store.dispatch(ALL_THUNKS[thunkName](payload));
  }
  return { store, services, initialData, standings: selectStandings(store.getState(), EVENT_ID) };
}

function assertAfterAnySequence(thunksByName, checkOutcome) {
  const property = fc.asyncProperty(createSequenceArbitrary(thunksByName), async operations =>
    checkOutcome(await runSequence(operations)),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

test('positions are exactly 1 to n after any sequence', () =>
  assertAfterAnySequence(ALL_THUNKS, ({ store, standings }) => {
    const entrantCount = selectEntrants(store.getState(), EVENT_ID).length;
    expect(standings.map(standing => standing.position)).toEqual(range(1, entrantCount + 1));
    expect(new Set(standings.map(standing => standing.id)).size).toBe(entrantCount);
  }));

test('totals equal the sum of the laps after any sequence', () =>
  assertAfterAnySequence(ALL_THUNKS, ({ standings }) => {
    expect(standings.map(standing => standing.totalMs ?? 0)).toEqual(
      standings.map(standing => sumBy(standing.lapTimes, 'ms')),
    );
  }));

test('a store reloaded from the database equals the one in memory after any sequence', () =>
  assertAfterAnySequence(ALL_THUNKS, async ({ store, services }) => {
    const reloadedStore = await loadStore(services);
    await reloadedStore.dispatch(loadEventData(EVENT_ID));
    expect(reloadedStore.getState()).toEqual({ ...store.getState(), toast: null, undo: {} });
  }));

test('undoing every step of any undoable sequence restores the initial event', () =>
  assertAfterAnySequence(UNDOABLE_THUNKS, async ({ store, initialData }) => {
    while (selectCanUndo(store.getState(), EVENT_ID)) {
      await store.dispatch(undoLastChange({ eventId: EVENT_ID }));
    }
    expect(getEventData(store.getState(), EVENT_ID)).toEqual(initialData);
  }));
