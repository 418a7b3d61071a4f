import { buildLapTimes } from '../../test/builders';
import {
  assertLapTimeLimit,
  listRoundLaps,
  mergeWithNextLap,
  putLapTime,
  splitLap,
} from './lapEdits';
import { MAX_LAP_MS, MAX_LAP_TIMES_PER_EVENT, MAX_LAPS } from './limits';

const FIRST_CELL = { round: 1, lap: 1 };

test('putLapTime inserts in chronological order', () => {
  const lapTime = { round: 1, lap: 2, ms: 20, isInvalid: false };

  expect(putLapTime(buildLapTimes([10, null, 30], [40]), lapTime)).toEqual(
    buildLapTimes([10, 20, 30], [40]),
  );
});

test('putLapTime replaces the time in a filled cell', () => {
  expect(putLapTime(buildLapTimes([10, 20]), { ...FIRST_CELL, ms: 11, isInvalid: false })).toEqual(
    buildLapTimes([11, 20]),
  );
});

test('listRoundLaps separates the last possible lap from the next round', () => {
  expect(listRoundLaps(buildLapTimes(Array(MAX_LAPS).fill(10), [20]), 1)).toHaveLength(MAX_LAPS);
});

describe('splitLap', () => {
  test('keeps the total of an odd time and shifts only its own round', () => {
    expect(splitLap(buildLapTimes([101, 60], [70, 80]), FIRST_CELL, 3)).toEqual(
      buildLapTimes([51, 50, 60], [70, 80]),
    );
  });

  test('shifts no further than the next empty cell', () => {
    expect(splitLap(buildLapTimes([100, 60, null, 70]), FIRST_CELL, 4)).toEqual(
      buildLapTimes([50, 50, 60, 70]),
    );
  });

  test('keeps isInvalid on both halves', () => {
    expect(splitLap([{ ...FIRST_CELL, ms: 100, isInvalid: true }], FIRST_CELL, 2)).toMatchObject([
      { isInvalid: true },
      { isInvalid: true },
    ]);
  });

  test('is refused in a full round', () => {
    expect(() => splitLap(buildLapTimes([100, 60]), FIRST_CELL, 2)).toThrow('no empty lap');
  });

  test('is refused when a half would be zero', () => {
    expect(() => splitLap(buildLapTimes([1]), FIRST_CELL, 2)).toThrow('A lap must be between');
  });
});

describe('mergeWithNextLap', () => {
  test('adds the next lap and shifts only its own round', () => {
    expect(mergeWithNextLap(buildLapTimes([20, 40, 61], [70, 80]), FIRST_CELL)).toEqual(
      buildLapTimes([60, 61], [70, 80]),
    );
  });

  test('is invalid when the next lap was', () => {
    const [firstLap, secondLap] = buildLapTimes([20, 40]);

    expect(
      mergeWithNextLap([firstLap, { ...secondLap, isInvalid: true }], FIRST_CELL),
    ).toMatchObject([{ isInvalid: true }]);
  });

  test('is refused for the last lap of a round', () => {
    expect(() => mergeWithNextLap(buildLapTimes([20], [40]), FIRST_CELL)).toThrow('no next lap');
  });

  test('is refused when the sum exceeds MAX_LAP_MS', () => {
    expect(() => mergeWithNextLap(buildLapTimes([MAX_LAP_MS, 1]), FIRST_CELL)).toThrow(
      'A lap must be between',
    );
  });
});

test('assertLapTimeLimit names the limit', () => {
  const entrants = [{ lapTimes: Array(MAX_LAP_TIMES_PER_EVENT + 1) }];

  expect(() => assertLapTimeLimit(entrants)).toThrow('at most 200,000 lap times');
});
