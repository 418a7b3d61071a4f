import {
  buildEventCollections,
  buildLapTimes,
  buildScores,
  EVENT_ID,
  SCORE_EVENT_DETAILS,
  TEST_NOW,
  toEntrantId,
} from '../../../test/builders';
import { createTestStore, loadStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { SAVE_FAILURE_MESSAGE } from '../../store/createWriteThunk';
import { finishEvent, startNextRound } from '../events/eventStatusThunks';
import { loadEventData } from '../events/loadEventData';
import { removeEntrant } from '../roster/rosterThunks';
import { setFinishStatus, setPenalty } from './entrantThunks';
import { markDidNotStart } from './finish/finishThunks';
import {
  clearLapTime,
  mergeLapTimes,
  saveLapTime,
  setLapValidity,
  splitLapTime,
} from './lapThunks';
import { autoOrderEntrants, keepTieOrder, moveEntrant } from './positions/positionThunks';
import { saveFinishingOrder, saveScore } from './scoreThunks';
import { recordStopwatchTap, startAllClocks, stopAllClocks } from './stopwatch/stopwatchThunks';
import { undoLastChange } from './undoLastChange';

// Holds the payload fields of every thunk.
const PAYLOAD = {
  eventId: EVENT_ID,
  isDropConfirmed: true,
  entrantId: toEntrantId('Ana'),
  entrantIds: [toEntrantId('Bo'), toEntrantId('Ana')],
  round: 1,
  lap: 1,
  ms: 59_000,
  score: 7,
  position: 2,
  isInvalid: true,
  finishStatus: 'dnf',
  penaltyMs: 5000,
  penaltyReason: 'Contact',
  instant: TEST_NOW + 60_000,
};

const RACE = {
  timing: {
    Ana: {
      lapTimes: buildLapTimes([60_000, 61_000]),
      clockStartedAt: TEST_NOW,
      lapStartedAt: TEST_NOW,
    },
  },
};
const TIED_RACE = { timing: {} };
const SCORE_CUP = { ...SCORE_EVENT_DETAILS, timing: { Ana: { scores: buildScores(3) } } };

function listCases(thunksByName, eventOptions, setupThunk) {
  return Object.entries(thunksByName).map(([name, createThunk]) => ({
    name,
    createThunk,
    eventOptions,
    setupThunk,
  }));
}

const CASES = [
  ...listCases({ saveLapTime, clearLapTime, setLapValidity, splitLapTime, mergeLapTimes }, RACE),
  ...listCases({ startAllClocks, recordStopwatchTap, stopAllClocks }, RACE),
  ...listCases({ setFinishStatus, setPenalty, moveEntrant, removeEntrant }, RACE),
  ...listCases({ startNextRound, finishEvent }, RACE),
  ...listCases({ keepTieOrder, markDidNotStart }, TIED_RACE),
  ...listCases({ saveScore, saveFinishingOrder }, SCORE_CUP),
  ...listCases({ autoOrderEntrants }, RACE, moveEntrant),
  ...listCases({ undoLastChange }, RACE, splitLapTime),
];

async function createCaseStore({ eventOptions, setupThunk }) {
  const collections = buildEventCollections({
    status: 'live',
    rounds: 2,
    players: ['Ana', 'Bo'],
    ...eventOptions,
  });
  const { store, services } = await createTestStore({ collections });
  if (setupThunk) {
    await store.dispatch(setupThunk(PAYLOAD));
  }
  return { store, services, eventData: await store.dispatch(loadEventData(EVENT_ID)) };
}

async function countStatements(testCase) {
  const { store, services } = await createCaseStore(testCase);
  const previousCount = services.database.executedSql.length;
  await store.dispatch(testCase.createThunk(PAYLOAD));
  return services.database.executedSql.length - previousCount;
}

test.each(CASES)(
  'a failure at any statement of $name changes nothing but the toast',
  async testCase => {
    silenceErrorLog();
    const statementCount = await countStatements(testCase);
    const { store, services, eventData } = await createCaseStore(testCase);
    const expectedState = {
      ...store.getState(),
      toast: { tone: 'error', message: SAVE_FAILURE_MESSAGE },
    };

    // More than BEGIN and COMMIT.
    expect(statementCount).toBeGreaterThan(2);
    for (let offset = 0; offset < statementCount; offset += 1) {
      services.database.injectFailure(offset);
      await store.dispatch(testCase.createThunk(PAYLOAD));

      expect(store.getState()).toEqual(expectedState);
      const reloadedStore = await loadStore(services);
      expect(await reloadedStore.dispatch(loadEventData(EVENT_ID))).toEqual(eventData);
    }
  },
);
