import { buildEntrant, buildLapTimes, buildScores } from '../../test/builders';
import { formatGap, formatRankingValue, formatTotalTime, NO_VALUE } from './standingLabels';
import { summarizeEntrant } from './standings';

function buildStanding(name, { lapsMs = [], score = null, ...fields } = {}) {
  return summarizeEntrant(
    buildEntrant(name, { lapTimes: buildLapTimes(lapsMs), scores: buildScores(score), ...fields }),
  );
}

describe('formatTotalTime', () => {
  const standing = buildStanding('Ana', { lapsMs: [60_000, 61_000], penaltyMs: 5000 });

  test('adds penaltyMs once under totalTime', () => {
    expect(formatTotalTime(standing, 'totalTime')).toBe('02:06.000');
  });

  test('ignores penaltyMs under bestLap', () => {
    expect(formatTotalTime(standing, 'bestLap')).toBe('02:01.000');
  });

  test('returns NO_VALUE for a penalty without a lap time', () => {
    expect(formatTotalTime(buildStanding('Ana', { penaltyMs: 5000 }), 'totalTime')).toBe(NO_VALUE);
  });
});

describe('formatRankingValue', () => {
  test.each([
    ['totalTime', '02:01.000'],
    ['bestLap', '01:00.000'],
    ['totalScore', '−4'],
  ])('formats the %s value as %s', (rankingMethod, expected) => {
    const standing = buildStanding('Ana', { lapsMs: [60_000, 61_000], score: -4 });

    expect(formatRankingValue(standing, rankingMethod)).toBe(expected);
  });

  test.each(['totalTime', 'bestLap', 'totalScore'])(
    'returns NO_VALUE under %s when nothing is recorded',
    rankingMethod => {
      expect(formatRankingValue(buildStanding('Ana'), rankingMethod)).toBe(NO_VALUE);
    },
  );
});

describe('formatGap', () => {
  const leader = buildStanding('Ana', { lapsMs: [60_000, 60_000, 60_000], score: 20 });

  test('returns "Leader" for the leader', () => {
    expect(formatGap(leader, leader, 'totalTime')).toBe('Leader');
  });

  test.each([
    ['totalTime', { lapsMs: [60_000, 60_000, 61_425] }, '+1.425'],
    ['totalTime', { lapsMs: [60_000, 60_000, 59_000], penaltyMs: 5000 }, '+4.000'],
    ['totalTime', { lapsMs: [60_000, 60_000, 59_000] }, '−1.000'],
    ['totalTime', { lapsMs: [60_000, 60_000] }, '+1 lap'],
    ['totalTime', { lapsMs: [60_000], finishStatus: 'dnf' }, '+2 laps'],
    ['bestLap', { lapsMs: [60_497] }, '+0.497'],
    ['totalScore', { score: 8 }, '−12'],
    ['totalScore', { score: 20 }, 'Level'],
  ])('formats the %s gap of %j as %s', (rankingMethod, fields, expected) => {
    expect(formatGap(buildStanding('Ben', fields), leader, rankingMethod)).toBe(expected);
  });

  test('is empty for a disqualified entrant', () => {
    const standing = buildStanding('Ben', { lapsMs: [60_000], finishStatus: 'dsq' });

    expect(formatGap(standing, leader, 'totalTime')).toBe('');
  });

  test('is empty when the leader of a manual order has no ranking value', () => {
    expect(formatGap(leader, buildStanding('Ben'), 'totalTime')).toBe('');
  });
});
