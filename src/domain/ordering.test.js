import mapValues from 'lodash/mapValues';
import { buildEventData, buildLapTimes, toEntrantId } from '../../test/builders';
import { updateEntrant } from './entrant';
import {
  clearManualOrder,
  findRecordedTies,
  getProvisionalMedal,
  listSuggestedPositions,
  moveToPosition,
  settleTies,
} from './ordering';
import { calculateStandings, hasManualOrder } from './standings';

/** `lapsMs` maps each name to its only lap, or to null. */
function buildRace(lapsMs) {
  const timing = mapValues(lapsMs, ms => ({ lapTimes: buildLapTimes([ms]) }));
  return buildEventData({ status: 'live', laps: 1, players: Object.keys(lapsMs), timing });
}

const RACE = buildRace({ Ana: 60_000, Ben: 61_000, Cleo: 62_000 });
const TIED_RACE = buildRace({ Ana: 60_000, Ben: 61_000, Cleo: 61_000, Dev: 62_000 });
const UNRECORDED_RACE = buildRace({ Ana: null, Ben: null, Cleo: null });

const getStandings = ({ entrants }) => calculateStandings(entrants, 'totalTime');
const listNames = race => getStandings(race).map(({ name }) => name);
const listTiedNames = race =>
  getStandings(race)
    .filter(({ isTied }) => isTied)
    .map(({ name }) => name);
const moveByName = (race, name, position) =>
  moveToPosition(race, { entrantId: toEntrantId(name), position });
const setFields = (race, name, fields) => updateEntrant(race, toEntrantId(name), fields);
const setLap = (race, name, ms) => setFields(race, name, { lapTimes: buildLapTimes([ms]) });

describe('moveToPosition', () => {
  test('shifts the entrants between the two positions', () => {
    expect(listNames(moveByName(RACE, 'Ana', 3))).toEqual(['Ben', 'Cleo', 'Ana']);
  });

  test('makes the order independent of later lap times', () => {
    const race = setLap(moveByName(RACE, 'Cleo', 1), 'Ben', 50_000);
    expect(listNames(race)).toEqual(['Cleo', 'Ana', 'Ben']);
  });

  test('settles a tie by a move within its group', () => {
    expect(listTiedNames(moveByName(TIED_RACE, 'Cleo', 2))).toEqual([]);
  });

  test('keeps the order automatic after a move within a tie group', () => {
    const race = setLap(moveByName(TIED_RACE, 'Cleo', 2), 'Dev', 50_000);
    expect(listNames(race)).toEqual(['Dev', 'Ana', 'Cleo', 'Ben']);
  });

  test('keeps the order automatic when a settled tie is reordered', () => {
    const race = moveByName(moveByName(TIED_RACE, 'Cleo', 2), 'Ben', 2);
    expect(hasManualOrder(race.entrants)).toBe(false);
  });

  test('settles the tie of an entrant moved out of their group', () => {
    expect(listTiedNames(moveByName(TIED_RACE, 'Cleo', 1))).toEqual([]);
  });

  test('leaves a tie unresolved when another entrant moves', () => {
    expect(listTiedNames(moveByName(TIED_RACE, 'Dev', 1))).toEqual(['Ben', 'Cleo']);
  });

  test('settles a tie within a manual order', () => {
    const race = moveByName(moveByName(TIED_RACE, 'Dev', 1), 'Cleo', 3);
    expect(getStandings(race).slice(2)).toMatchObject([
      { name: 'Cleo', isTied: false },
      { name: 'Ben', isTied: false },
    ]);
  });

  test('gives an event with nothing recorded a manual order without ties', () => {
    const race = moveByName(UNRECORDED_RACE, 'Cleo', 1);
    expect(hasManualOrder(race.entrants)).toBe(true);
    expect(listTiedNames(race)).toEqual([]);
  });

  test.each(['dns', 'dsq'])('refuses to move a %s entrant', finishStatus => {
    const race = setFields(RACE, 'Ana', { finishStatus });
    expect(() => moveByName(race, 'Ana', 1)).toThrow('always rank last');
  });

  test('refuses the position of a dsq entrant', () => {
    const race = setFields(RACE, 'Ana', { finishStatus: 'dsq' });
    expect(() => moveByName(race, 'Ben', 3)).toThrow('Enter a position from 1 to 2');
  });

  test.each([0, 4, 1.5])('refuses position %p', position => {
    expect(() => moveByName(RACE, 'Ana', position)).toThrow('Enter a position from 1 to 3');
  });
});

describe('settleTies', () => {
  const TWO_TIES = buildRace({ Ana: 60_000, Ben: 60_000, Cleo: 61_000, Dev: 61_000 });
  const settleByName = (race, ...names) =>
    settleTies(race, { entrantIds: names.map(name => toEntrantId(name)) });

  test('settles only the groups of entrantIds', () => {
    expect(listTiedNames(settleByName(TWO_TIES, 'Ana'))).toEqual(['Cleo', 'Dev']);
  });

  test('stores the index within each group', () => {
    const { entrants } = settleByName(TWO_TIES, 'Ana', 'Dev');
    expect(entrants.map(entrant => entrant.tieBreakIndex)).toEqual([0, 1, 0, 1]);
  });

  test('does not cover an entrant who joins the tie later', () => {
    const race = setLap(settleByName(TIED_RACE, 'Ben'), 'Dev', 61_000);
    expect(listTiedNames(race)).toEqual(['Ben', 'Cleo', 'Dev']);
  });
});

describe('clearManualOrder', () => {
  test('orders by the ranking method', () => {
    expect(listNames(clearManualOrder(moveByName(RACE, 'Cleo', 1)))).toEqual([
      'Ana',
      'Ben',
      'Cleo',
    ]);
  });

  test('keeps a settled tie', () => {
    const race = clearManualOrder(moveByName(TIED_RACE, 'Cleo', 1));
    expect(listNames(race)).toEqual(['Ana', 'Cleo', 'Ben', 'Dev']);
  });

  test('restores roster order in an event with nothing recorded', () => {
    expect(clearManualOrder(moveByName(UNRECORDED_RACE, 'Cleo', 1))).toEqual(UNRECORDED_RACE);
  });
});

test('findRecordedTies omits the group with nothing recorded', () => {
  const race = buildRace({ Ana: null, Ben: null, Cleo: 61_000, Dev: 61_000 });
  expect(findRecordedTies(getStandings(race), 'totalTime')).toMatchObject([
    [{ name: 'Cleo' }, { name: 'Dev' }],
  ]);
});

test.each([
  ['recorded laps', TIED_RACE, ['gold', 'silver', 'bronze', null]],
  ['roster order alone', UNRECORDED_RACE, [null, null, null]],
  ['a manual order', moveByName(UNRECORDED_RACE, 'Cleo', 1), ['gold', 'silver', 'bronze']],
])('getProvisionalMedal with %s', (description, race, expectedMedals) => {
  expect(getStandings(race).map(standing => getProvisionalMedal(standing, 'totalTime'))).toEqual(
    expectedMedals,
  );
});

test.each([
  [2, 4, [1, 2, 3, 4]],
  [7, 12, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
  [1, 512, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 512]],
  [50, 512, [1, 2, 3, 46, 47, 48, 49, 50, 51, 52, 53, 512]],
  [20, 20, [1, 2, 3, 12, 13, 14, 15, 16, 17, 18, 19, 20]],
])('listSuggestedPositions for position %i of %i', (position, lastPosition, expectedPositions) => {
  expect(listSuggestedPositions(position, lastPosition)).toEqual(expectedPositions);
});
