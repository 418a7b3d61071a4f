import { buildEventData, buildLapTimes, toEntrantId } from '../../test/builders';
import { updateEntrant } from './entrant';
import { mergeWithNextLap } from './lapEdits';
import { MAX_LAP_MS, MAX_LAP_TIMES_PER_EVENT } from './limits';
import {
  applyStopwatchTap,
  countRunningLaps,
  getClockState,
  startIdleClocks,
  summarizeClocks,
} from './stopwatch';

const START = 1_000_000;
const RUNNING = { clockStartedAt: START, lapStartedAt: START };
const FULL = { lapTimes: buildLapTimes([60_000, 60_000, 60_000]) };
const ANA_ID = toEntrantId('Ana');

function buildRace(timing, eventFields) {
  return buildEventData({
    status: 'live',
    players: ['Ana', 'Ben', 'Cleo'],
    timing,
    ...eventFields,
  });
}

/** Taps Ana's tile at each of `offsetsMs` from START. */
function applyTaps(eventData, ...offsetsMs) {
  const round = eventData.event.currentRound;
  return offsetsMs.reduce(
    (data, offsetMs) =>
      applyStopwatchTap(data, { entrantId: ANA_ID, round, instant: START + offsetMs }),
    eventData,
  );
}

function getFirstClockState({ event, entrants }) {
  return getClockState(entrants[0], event);
}

describe('startIdleClocks', () => {
  test('starts every idle entrant at the same instant', () => {
    const { entrants } = startIdleClocks(buildRace(), { instant: START });
    expect(entrants).toMatchObject([RUNNING, RUNNING, RUNNING]);
  });

  test.each([
    ['running', RUNNING],
    ['full', FULL],
    ['dnf', { finishStatus: 'dnf' }],
    ['dns', { finishStatus: 'dns' }],
    ['dsq', { finishStatus: 'dsq' }],
  ])('skips a %s entrant', (description, fields) => {
    const race = buildRace({ Ana: fields });
    expect(startIdleClocks(race, { instant: START + 5000 }).entrants[0]).toBe(race.entrants[0]);
  });

  test('refuses when no entrant is idle', () => {
    const race = buildRace({ Ana: RUNNING, Ben: RUNNING, Cleo: FULL });
    expect(() => startIdleClocks(race, { instant: START })).toThrow('Nobody is waiting to start');
  });
});

describe('applyStopwatchTap', () => {
  test('starts only the tapped entrant when their lap is not running', () => {
    expect(applyTaps(buildRace(), 0).entrants).toMatchObject([
      { ...RUNNING, lapTimes: [] },
      { lapStartedAt: null },
      { lapStartedAt: null },
    ]);
  });

  test('records the interval between consecutive taps', () => {
    const { entrants } = applyTaps(buildRace(), 0, 67_500, 134_000);
    expect(entrants[0].lapTimes).toEqual(buildLapTimes([67_500, 66_500]));
  });

  test('keeps a three-lap round running after two laps', () => {
    expect(getFirstClockState(applyTaps(buildRace(), 0, 60_000, 120_000))).toBe('running');
  });

  test('fills a three-lap round on the third lap', () => {
    expect(getFirstClockState(applyTaps(buildRace(), 0, 60_000, 120_000, 180_000))).toBe('full');
  });

  test('records after the last filled cell, leaving an earlier gap', () => {
    const race = buildRace({ Ana: { ...RUNNING, lapTimes: buildLapTimes([null, 61_000]) } });
    expect(applyTaps(race, 62_000).entrants[0].lapTimes).toEqual(
      buildLapTimes([null, 61_000, 62_000]),
    );
  });

  test('records into the current round', () => {
    const race = buildRace({ Ana: { ...RUNNING, ...FULL } }, { rounds: 2, currentRound: 2 });
    expect(applyTaps(race, 62_000).entrants[0].lapTimes.at(-1)).toMatchObject({ round: 2, lap: 1 });
  });

  test('resumes a full round from its last instant after a merge', () => {
    const fullRace = applyTaps(buildRace(), 0, 20_000, 60_000, 120_000);
    const lapTimes = mergeWithNextLap(fullRace.entrants[0].lapTimes, { round: 1, lap: 1 });
    const { entrants } = applyTaps(updateEntrant(fullRace, ANA_ID, { lapTimes }), 181_000);
    expect(entrants[0].lapTimes).toEqual(buildLapTimes([60_000, 60_000, 61_000]));
  });

  test.each([
    ['after the start', [999]],
    ['before the start', [-200]],
    ['after a lap', [60_000, 60_999]],
    ['after the final lap', [60_000, 120_000, 180_000, 180_150]],
  ])('refuses a tap less than a second %s', (description, offsetsMs) => {
    expect(() => applyTaps(buildRace({ Ana: RUNNING }), ...offsetsMs)).toThrow(
      'Double tap ignored for Ana',
    );
  });

  test.each([1000, MAX_LAP_MS])('records a lap of %i ms', ms => {
    expect(applyTaps(buildRace(), 0, ms).entrants[0].lapTimes).toEqual(buildLapTimes([ms]));
  });

  test('refuses a lap above MAX_LAP_MS', () => {
    expect(() => applyTaps(buildRace(), 0, MAX_LAP_MS + 1)).toThrow('longer than 99:59.998');
  });

  test('refuses a negative lap', () => {
    expect(() => applyTaps(buildRace(), 0, -60_000)).toThrow('clock was set back');
  });

  test('refuses a lap beyond MAX_LAP_TIMES_PER_EVENT', () => {
    const lapTimes = Array(MAX_LAP_TIMES_PER_EVENT).fill(FULL.lapTimes[0]);
    expect(() => applyTaps(buildRace({ Ben: { lapTimes } }), 0, 60_000)).toThrow('at most 200,000');
  });

  test('refuses a full entrant', () => {
    expect(() => applyTaps(buildRace({ Ana: FULL }), 0)).toThrow('Ana has finished round 1');
  });

  test('refuses an entrant with a status', () => {
    expect(() => applyTaps(buildRace({ Ana: { finishStatus: 'dnf' } }), 0)).toThrow(
      'Ana is marked DNF',
    );
  });

  test('refuses a tap made in a previous round', () => {
    const race = buildRace({}, { rounds: 2, currentRound: 2 });
    expect(() => applyStopwatchTap(race, { entrantId: ANA_ID, round: 1, instant: START })).toThrow(
      'Round 1 is over',
    );
  });
});

test('countRunningLaps excludes a full entrant who keeps lapStartedAt', () => {
  expect(countRunningLaps(buildRace({ Ana: { ...RUNNING, ...FULL }, Ben: RUNNING }))).toBe(1);
});

test('summarizeClocks takes startedAt from the earliest running entrant', () => {
  const race = buildRace({
    Ana: { ...RUNNING, ...FULL, clockStartedAt: START - 9000 },
    Ben: RUNNING,
    Cleo: { ...RUNNING, clockStartedAt: START - 4000 },
  });
  expect(summarizeClocks(race)).toEqual({
    idleCount: 0,
    runningCount: 2,
    fullCount: 1,
    startedAt: START - 4000,
  });
});
