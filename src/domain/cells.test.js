import {
  buildEventData,
  buildLapTimes,
  buildScores,
  SCORE_EVENT_DETAILS,
  toEntrantId,
} from '../../test/builders';
import {
  findFirstEmptyCell,
  findNextEmptyCell,
  findNextMissingCell,
  summarizeMissingCells,
} from './cells';

const FIRST_ROUND = { firstRound: 1, lastRound: 1 };

function buildRace(timing, fields) {
  return buildEventData({
    status: 'live',
    players: ['Ana', 'Bo', 'Cy'],
    laps: 2,
    timing,
    ...fields,
  });
}

function buildCell(name, lap) {
  return { entrantId: toEntrantId(name), round: 1, lap };
}

function buildTiming(...lapsMs) {
  return { lapTimes: buildLapTimes(lapsMs) };
}

describe('findNextEmptyCell', () => {
  test.each([
    ['entrant', ['Ana', 1], ['Bo', 1]],
    ['entrant', ['Cy', 1], ['Ana', 2]],
    ['entrant', ['Cy', 2], ['Ana', 1]],
    ['lap', ['Ana', 1], ['Ana', 2]],
    ['lap', ['Ana', 2], ['Bo', 1]],
    ['lap', ['Cy', 2], ['Ana', 1]],
  ])('in direction %s moves from %j to %j', (direction, start, expected) => {
    expect(findNextEmptyCell(buildRace(), buildCell(...start), direction)).toEqual(
      buildCell(...expected),
    );
  });

  test('skips filled cells', () => {
    expect(
      findNextEmptyCell(buildRace({ Bo: buildTiming(10) }), buildCell('Ana', 1), 'entrant'),
    ).toEqual(buildCell('Cy', 1));
  });

  test('stops at a gap before a filled cell', () => {
    expect(
      findNextEmptyCell(buildRace({ Bo: buildTiming(null, 10) }), buildCell('Ana', 1), 'entrant'),
    ).toEqual(buildCell('Bo', 1));
  });

  test.each(['dnf', 'dns', 'dsq'])('skips a %s entrant', finishStatus => {
    expect(
      findNextEmptyCell(buildRace({ Bo: { finishStatus } }), buildCell('Ana', 1), 'entrant'),
    ).toEqual(buildCell('Cy', 1));
  });

  test('returns null from the last empty cell of the round', () => {
    const eventData = buildRace({
      Ana: buildTiming(1, 2),
      Bo: buildTiming(1),
      Cy: buildTiming(1, 2),
    });

    expect(findNextEmptyCell(eventData, buildCell('Bo', 2), 'entrant')).toBeNull();
  });

  test('moves to the next entrant without a score in a score event', () => {
    const eventData = buildRace({ Cy: { scores: buildScores(0) } }, SCORE_EVENT_DETAILS);

    expect(findNextEmptyCell(eventData, buildCell('Bo', null), 'lap')).toEqual(
      buildCell('Ana', null),
    );
  });
});

test.each([
  ['entrant', ['Bo', 1]],
  ['lap', ['Ana', 2]],
])('findFirstEmptyCell in direction %s returns %j', (direction, expected) => {
  expect(findFirstEmptyCell(buildRace({ Ana: buildTiming(10) }), 1, direction)).toEqual(
    buildCell(...expected),
  );
});

test.each([
  ['totalTime', ['Bo', 1]],
  ['bestLap', ['Cy', 1]],
])('findNextMissingCell under %s returns %j', (rankingMethod, expected) => {
  const eventData = buildRace({ Bo: buildTiming(null, 10) }, { rankingMethod });

  expect(findNextMissingCell(eventData, buildCell('Ana', 1), 'entrant')).toEqual(
    buildCell(...expected),
  );
});

describe('summarizeMissingCells', () => {
  test('omits the empty cells of a DNF', () => {
    const eventData = buildRace({ Ana: { finishStatus: 'dnf' }, Bo: buildTiming(10) });

    expect(summarizeMissingCells(eventData, FIRST_ROUND)).toEqual({
      count: 3,
      firstCell: buildCell('Bo', 2),
    });
  });

  test('expects one time per entrant under bestLap', () => {
    const eventData = buildRace(
      { Ana: buildTiming(10), Bo: buildTiming(10) },
      { rankingMethod: 'bestLap' },
    );

    expect(summarizeMissingCells(eventData, FIRST_ROUND)).toEqual({
      count: 1,
      firstCell: buildCell('Cy', 1),
    });
  });
});
