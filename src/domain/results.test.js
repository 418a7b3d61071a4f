import { buildEventData, buildLapTimes, toEntrantId } from '../../test/builders';
import { markReopened } from './eventStatus';
import { createResults, listResultRows } from './results';
import { calculateStandings } from './standings';

const RACE = {
  players: ['Ana', 'Ben', 'Cleo', 'Dan'],
  timing: {
    Ana: { lapTimes: buildLapTimes([63_000, 63_000]) },
    Ben: { lapTimes: buildLapTimes([60_000, 59_000]), penaltyMs: 1000 },
    Cleo: { lapTimes: buildLapTimes([61_000, 61_000]) },
    Dan: { lapTimes: buildLapTimes([62_000, 62_000]) },
  },
};

function listRows({ event, entrants }) {
  return listResultRows(event, calculateStandings(entrants, event.rankingMethod));
}

describe('createResults', () => {
  const standings = calculateStandings(
    buildEventData({ ...RACE, status: 'live' }).entrants,
    'totalTime',
  );

  test('stores totalMs without the penalty, and no other entrant field', () => {
    expect(createResults(standings, [10])[0]).toEqual({
      entrantId: toEntrantId('Ben'),
      position: 1,
      totalMs: 119_000,
      bestLapMs: 59_000,
      points: 10,
      medal: 'gold',
    });
  });

  test('awards 0 points beyond the end of pointsScheme', () => {
    expect(createResults(standings, [10, 5]).map(result => result.points)).toEqual([10, 5, 0, 0]);
  });
});

describe('listResultRows', () => {
  test('joins the locked results of a finished event with its entrants', () => {
    expect(listRows(buildEventData({ ...RACE, status: 'finished' }))).toMatchObject([
      { name: 'Ben', position: 1, medal: 'gold', points: 25, lapCount: 2 },
      { name: 'Cleo', position: 2, medal: 'silver', points: 18 },
      { name: 'Dan', position: 3, medal: 'bronze', points: 15 },
      { name: 'Ana', position: 4, medal: null, points: 12 },
    ]);
  });

  test('ignores pointsScheme once the results are locked', () => {
    const { event, entrants } = buildEventData({ ...RACE, status: 'finished' });

    const rows = listRows({ event: { ...event, pointsScheme: [1] }, entrants });

    expect(rows.map(row => row.points)).toEqual([25, 18, 15, 12]);
  });

  test('gives a live event provisional points and no medal', () => {
    const [leader] = listRows(buildEventData({ ...RACE, status: 'live' }));

    expect(leader).toMatchObject({ name: 'Ben', points: 25, medal: null });
  });

  test('gives a cancelled event neither points nor a medal', () => {
    const [leader] = listRows(buildEventData({ ...RACE, status: 'cancelled' }));

    expect(leader).toMatchObject({ name: 'Ben', points: null, medal: null });
  });

  test('gives no provisional points to an entrant without a ranking value', () => {
    const rows = listRows(
      buildEventData({ ...RACE, status: 'live', timing: { Ben: RACE.timing.Ben } }),
    );

    expect(rows.map(row => row.points)).toEqual([25, null, null, null]);
  });

  test('gives provisional points to a manual order without ranking values', () => {
    const timing = { Ana: { manualPosition: 2 }, Ben: { manualPosition: 1 } };

    const rows = listRows(buildEventData({ status: 'live', players: ['Ana', 'Ben'], timing }));

    expect(rows.map(row => row.points)).toEqual([25, 18]);
  });

  test('keeps everything but the medals after Reopen', () => {
    const eventData = buildEventData({ ...RACE, status: 'finished' });

    const expected = listRows(eventData).map(row => ({ ...row, medal: null }));
    expect(listRows(markReopened(eventData))).toEqual(expected);
  });

  test.each(['dns', 'dsq'])(
    'gives %s in a medal position neither medal nor points',
    finishStatus => {
      const eventData = buildEventData({
        status: 'finished',
        players: ['Ana', 'Ben'],
        timing: { ...RACE.timing, Ben: { ...RACE.timing.Ben, finishStatus } },
      });

      expect(listRows(eventData)[1]).toMatchObject({ name: 'Ben', medal: null, points: 0 });
    },
  );
});
