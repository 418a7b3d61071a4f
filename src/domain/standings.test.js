import { buildEntrant, buildLapTimes, buildScores } from '../../test/builders';
import {
  awardPointsAndMedals,
  calculateStandings,
  findFastestLapMs,
  getLapSummary,
  summarizeLapTimes,
} from './standings';

function buildRacer(name, lapsMs, fields) {
  return buildEntrant(name, { lapTimes: buildLapTimes(lapsMs), ...fields });
}

function listRankedIds(entrants, rankingMethod = 'totalTime') {
  return calculateStandings(entrants, rankingMethod).map(standing => standing.id);
}

function listTiedIds(entrants) {
  return calculateStandings(entrants, 'totalTime')
    .filter(standing => standing.isTied)
    .map(standing => standing.id);
}

describe('summarizeLapTimes', () => {
  test('returns null times without laps', () => {
    expect(summarizeLapTimes([])).toEqual({ lapCount: 0, totalMs: null, bestLapMs: null });
  });

  test('sums the laps of every round', () => {
    expect(summarizeLapTimes(buildLapTimes([30, 20], [40]))).toEqual({
      lapCount: 3,
      totalMs: 90,
      bestLapMs: 20,
    });
  });

  test('counts an invalid lap toward the total but not the best lap', () => {
    const [firstLap, secondLap] = buildLapTimes([10, 20]);

    expect(summarizeLapTimes([{ ...firstLap, isInvalid: true }, secondLap])).toEqual({
      lapCount: 2,
      totalMs: 30,
      bestLapMs: 20,
    });
  });

  test('getLapSummary reuses the summary of an unchanged array', () => {
    const lapTimes = buildLapTimes([10]);

    expect(getLapSummary(lapTimes)).toBe(getLapSummary(lapTimes));
  });
});

describe('ranking methods', () => {
  test('totalTime ranks a higher lapCount before a lower totalMs', () => {
    expect(
      listRankedIds([buildRacer('A', [10]), buildRacer('B', [50, 50]), buildRacer('C', [40, 40])]),
    ).toEqual(['C', 'B', 'A']);
  });

  test('totalTime adds a penalty once', () => {
    expect(
      listRankedIds([
        buildRacer('A', [100], { penaltyMs: 10 }),
        buildRacer('B', [105]),
        buildRacer('C', [115]),
      ]),
    ).toEqual(['B', 'A', 'C']);
  });

  test('bestLap ranks the lowest lap first and entrants without one last', () => {
    expect(
      listRankedIds(
        [buildRacer('A', []), buildRacer('B', [30, 31]), buildRacer('C', [29])],
        'bestLap',
      ),
    ).toEqual(['C', 'B', 'A']);
  });

  test('bestLap ignores penalties', () => {
    expect(
      listRankedIds([buildRacer('A', [30]), buildRacer('B', [29], { penaltyMs: 10 })], 'bestLap'),
    ).toEqual(['B', 'A']);
  });

  test('totalScore ranks the highest sum first and a negative sum before no score', () => {
    const entrants = [
      buildEntrant('A'),
      buildEntrant('B', { scores: buildScores(-5) }),
      buildEntrant('C', { scores: buildScores(2, 3) }),
    ];

    expect(listRankedIds(entrants, 'totalScore')).toEqual(['C', 'B', 'A']);
  });
});

describe('finish statuses', () => {
  test('a DNF ranks by its laps', () => {
    expect(
      listRankedIds([buildRacer('A', [10]), buildRacer('B', [10, 10], { finishStatus: 'dnf' })]),
    ).toEqual(['B', 'A']);
  });

  test('DNS and then DSQ rank after an entrant with nothing recorded', () => {
    expect(
      listRankedIds([
        buildRacer('A', [10], { finishStatus: 'dsq' }),
        buildRacer('B', [], { finishStatus: 'dns' }),
        buildRacer('C', []),
      ]),
    ).toEqual(['C', 'B', 'A']);
  });

  test('a DSQ does not hold the fastest lap', () => {
    const entrants = [buildRacer('A', [10], { finishStatus: 'dsq' }), buildRacer('B', [20])];

    expect(findFastestLapMs(calculateStandings(entrants, 'totalTime'))).toBe(20);
  });
});

describe('ties', () => {
  test('equal values tie in roster order', () => {
    expect(
      listTiedIds([buildRacer('B', [10]), buildRacer('C', [11]), buildRacer('A', [10])]),
    ).toEqual(['B', 'A']);
  });

  test('entrants with nothing recorded tie', () => {
    expect(listTiedIds([buildRacer('A', []), buildRacer('B', [], { penaltyMs: 5 })])).toEqual([
      'A',
      'B',
    ]);
  });

  test('DNS entrants never tie', () => {
    expect(
      listTiedIds(['A', 'B'].map(name => buildRacer(name, [], { finishStatus: 'dns' }))),
    ).toEqual([]);
  });

  test('tieBreakIndex orders and resolves a tie', () => {
    const entrants = [
      buildRacer('A', [10], { tieBreakIndex: 1 }),
      buildRacer('B', [10], { tieBreakIndex: 0 }),
    ];

    expect(calculateStandings(entrants, 'totalTime')).toMatchObject([
      { id: 'B', position: 1, isTied: false },
      { id: 'A', position: 2, isTied: false },
    ]);
  });

  test('a new member reopens a resolved tie', () => {
    const entrants = [
      buildRacer('A', [10], { tieBreakIndex: 1 }),
      buildRacer('B', [10], { tieBreakIndex: 0 }),
      buildRacer('C', [10]),
    ];

    expect(listTiedIds(entrants)).toEqual(['A', 'B', 'C']);
  });
});

describe('manual order', () => {
  test('overrides the times', () => {
    expect(
      listRankedIds([
        buildRacer('A', [10], { manualPosition: 2 }),
        buildRacer('B', [20], { manualPosition: 1 }),
      ]),
    ).toEqual(['B', 'A']);
  });

  test('keeps a DSQ last', () => {
    expect(
      listRankedIds([
        buildRacer('A', [10], { manualPosition: 1, finishStatus: 'dsq' }),
        buildRacer('B', [20], { manualPosition: 2 }),
      ]),
    ).toEqual(['B', 'A']);
  });
});

describe('awardPointsAndMedals', () => {
  function listAwards(entrants, pointsScheme) {
    return awardPointsAndMedals(calculateStandings(entrants, 'totalTime'), pointsScheme).map(
      ({ points, medal }) => [points, medal],
    );
  }

  test('awards three medals, and 0 points beyond the scheme', () => {
    const entrants = ['A', 'B', 'C', 'D'].map((name, index) => buildRacer(name, [10 + index]));

    expect(listAwards(entrants, [25, 18])).toEqual([
      [25, 'gold'],
      [18, 'silver'],
      [0, 'bronze'],
      [0, null],
    ]);
  });

  test('awards nothing to a DSQ in a medal position', () => {
    const entrants = [buildRacer('A', [10]), buildRacer('B', [9], { finishStatus: 'dsq' })];

    expect(listAwards(entrants, [25, 18])).toEqual([
      [25, 'gold'],
      [0, null],
    ]);
  });
});
