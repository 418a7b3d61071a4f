import fc from 'fast-check';
import { buildEntrant, buildLapTimes } from '../../test/builders';
import { compareCells } from './lapTime';
import { createReplay, listReplayRows } from './replay';
import { calculateStandings } from './standings';

function buildTimedEntrant(name, roundsMs, fields) {
  return buildEntrant(name, { lapTimes: buildLapTimes(...roundsMs), ...fields });
}

/** Returns the order of each step of a two-round race in which Ana is always faster than Ben. */
function listStepOrders(anaFields, benFields) {
  const replay = createReplay(
    [
      buildTimedEntrant('Ana', [[60_000], [60_000]], anaFields),
      buildTimedEntrant('Ben', [[61_000], [61_000]], benFields),
    ],
    'totalTime',
  );
  return [replay.getOrder(0), replay.getOrder(1)];
}

describe('createReplay steps', () => {
  test('returns null when no lap time is recorded', () => {
    expect(createReplay([buildEntrant('Ana'), buildEntrant('Ben')], 'totalTime')).toBeNull();
  });

  test('has one step per round that has a lap time', () => {
    const entrants = [
      buildTimedEntrant('Ana', [[], [], [60_000], []]),
      buildTimedEntrant('Ben', [[61_000]]),
    ];

    expect(createReplay(entrants, 'totalTime')).toMatchObject({
      stepUnit: 'round',
      stepNumbers: [1, 3],
    });
  });

  test('has one step per recorded lap when one round holds every lap time', () => {
    const entrants = [buildTimedEntrant('Ana', [[60_000, 60_000, null, 60_000]])];

    expect(createReplay(entrants, 'totalTime')).toMatchObject({
      stepUnit: 'lap',
      stepNumbers: [1, 2, 4],
    });
  });
});

describe('createReplay standings', () => {
  const EQUAL_LAP_TIMES = buildLapTimes([60_000], [60_000]);

  test.each([
    ['a penalty', { penaltyMs: 5000 }, {}],
    ['a disqualification', { finishStatus: 'dsq' }, {}],
    ['a manual order', { manualPosition: 2 }, { manualPosition: 1 }],
    ['a tie-break', { tieBreakIndex: 1 }, { tieBreakIndex: 0, lapTimes: EQUAL_LAP_TIMES }],
  ])('applies %s only in the last step', (description, anaFields, benFields) => {
    expect(listStepOrders(anaFields, benFields)).toEqual([
      ['Ana', 'Ben'],
      ['Ben', 'Ana'],
    ]);
  });

  test('ranks a late entrant last until their first lap time', () => {
    const [firstOrder] = listStepOrders({ lapTimes: buildLapTimes([], [1000]) });

    expect(firstOrder).toEqual(['Ben', 'Ana']);
  });

  test('equals calculateStandings over the lap times up to each step', () => {
    const lapTimesArbitrary = fc
      .uniqueArray(
        fc.record({
          round: fc.integer({ min: 1, max: 3 }),
          lap: fc.integer({ min: 1, max: 4 }),
          ms: fc.integer({ min: 1, max: 9 }),
          isInvalid: fc.boolean(),
        }),
        { minLength: 1, selector: ({ round, lap }) => `${round}:${lap}` },
      )
      .map(lapTimes => [...lapTimes].sort(compareCells));
    const property = fc.property(
      fc.array(lapTimesArbitrary, { minLength: 1, maxLength: 5 }),
      fc.constantFrom('totalTime', 'bestLap'),
      (lapTimesList, rankingMethod) => {
        const entrants = lapTimesList.map((lapTimes, index) =>
          buildEntrant(`Entrant ${index}`, { lapTimes }),
        );
        const { stepUnit, stepNumbers, getStandings } = createReplay(entrants, rankingMethod);

        stepNumbers.forEach((stepNumber, stepIndex) => {
          const truncatedEntrants = entrants.map(entrant => ({
            ...entrant,
            lapTimes: entrant.lapTimes.filter(lapTime => lapTime[stepUnit] <= stepNumber),
          }));
          const expected = calculateStandings(truncatedEntrants, rankingMethod);
          expect(getStandings(stepIndex)).toMatchObject(
            expected.map(({ lapTimes, ...standing }) => standing),
          );
        });
      },
    );

    fc.assert(property, { seed: 2027 });
  });

  test('reads each lap duration a constant number of times across all steps', () => {
    const lapCount = 200;
    const readMs = jest.fn(() => 60_000);
    const lapTimes = buildLapTimes(Array(lapCount).fill(1)).map(lapTime =>
      Object.defineProperty(lapTime, 'ms', { get: readMs }),
    );
    const replay = createReplay([buildEntrant('Ana', { lapTimes })], 'totalTime');

    replay.stepNumbers.forEach((stepNumber, stepIndex) => listReplayRows(replay, stepIndex));

    expect(readMs).toHaveBeenCalledTimes(2 * lapCount);
  });
});

describe('listReplayRows', () => {
  const replay = createReplay(
    [
      buildTimedEntrant('Ana', [[60_000, 70_000]]),
      buildTimedEntrant('Ben', [[61_000, 70_000]]),
      buildTimedEntrant('Cleo', [[62_000, 60_000]]),
    ],
    'totalTime',
  );

  test('reports no change in the first step', () => {
    expect(listReplayRows(replay, 0).map(row => row.positionsGained)).toEqual([0, 0, 0]);
  });

  test('reports the positions gained and lost since the previous step', () => {
    expect(listReplayRows(replay, 1)).toMatchObject([
      { name: 'Cleo', positionsGained: 2 },
      { name: 'Ana', positionsGained: -1 },
      { name: 'Ben', positionsGained: -1 },
    ]);
  });
});
