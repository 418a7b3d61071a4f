import { buildEntrant, buildLapTimes, buildScores } from '../../../../test/builders';
import { awardPointsAndMedals, calculateStandings } from '../../../domain/standings';
import { createTable } from './createTable';

const ANA = buildEntrant('Ana', { lapTimes: buildLapTimes([60_000, 60_000]) });
const BEN = buildEntrant('Ben', { lapTimes: buildLapTimes([59_000, 62_500]) });

/** Returns the table of `entrants`, and each row's cells keyed by column title. */
function buildTable(entrants, rankingMethod, options = { width: 358 }) {
  const rows = awardPointsAndMedals(calculateStandings(entrants, rankingMethod), [25, 18]);
  const table = createTable(rows, rankingMethod, options);
  const cells = rows.map(row =>
    Object.fromEntries(table.columns.map(column => [column.title, column.getCell(row, table)])),
  );
  return { table, cells };
}

describe('createTable columns', () => {
  test.each([
    ['totalTime', ['Best lap', 'Total time']],
    ['bestLap', ['Best lap', 'Laps']],
    ['totalScore', ['Score']],
  ])('are titled for %s', (rankingMethod, expected) => {
    const { table } = buildTable([{ ...ANA, scores: buildScores(3) }], rankingMethod);

    expect(table.columns.map(column => column.title)).toEqual(expected);
  });

  test.each(['totalTime', 'bestLap', 'totalScore'])(
    'are omitted under %s when nothing is recorded',
    rankingMethod => {
      expect(buildTable([buildEntrant('Ana')], rankingMethod).table.columns).toEqual([]);
    },
  );

  test.each([
    [false, 'Ana', { width: 358 }],
    [true, 'Ana', { width: 328 }],
    [true, 'Ana', { width: 358, fontScale: 1.3 }],
    [true, 'Maximiliana Wolfeschlegelsteinhausenberg', { width: 358 }],
  ])('set isInline of the secondary column to %s for %s in %j', (expected, name, options) => {
    const { table } = buildTable([{ ...ANA, name }], 'totalTime', options);

    expect(table.columns.map(column => column.isInline)).toEqual([expected, false]);
  });

  test('widen for a total over an hour', () => {
    const entrant = buildEntrant('Ana', { lapTimes: buildLapTimes([2_000_000, 2_000_000]) });

    const [bestLapColumn, totalColumn] = buildTable([entrant], 'totalTime').table.columns;

    expect(totalColumn.width).toBeGreaterThan(bestLapColumn.width);
  });
});

describe('createTable cells', () => {
  test('show the lap count of the leader and the gap of the others', () => {
    const { cells } = buildTable([ANA, BEN], 'totalTime');

    expect(cells.map(row => row['Total time'])).toEqual([
      { text: '02:00.000', detail: '2 laps' },
      { text: '02:01.500', detail: '+1.500' },
    ]);
  });

  test('show the best-lap gap and the lap count under bestLap', () => {
    expect(buildTable([ANA, BEN], 'bestLap').cells[1]).toMatchObject({
      'Best lap': { text: '01:00.000', detail: '+1.000' },
      Laps: { text: '2', detail: '02:00.000' },
    });
  });

  test('keep the lap count and the total in the inline text under bestLap', () => {
    const { table, cells } = buildTable([ANA], 'bestLap');

    expect(table.columns[1].formatInline(table.leader, cells[0].Laps)).toBe('2 laps · 02:00.000');
  });

  test('flag the fastest lap', () => {
    const { cells } = buildTable([ANA, BEN], 'totalTime');

    expect(cells.map(row => row['Best lap'].isFastestLap)).toEqual([false, true]);
  });

  test('do not flag the lap of a disqualified entrant as fastest', () => {
    const { cells } = buildTable([ANA, { ...BEN, finishStatus: 'dsq' }], 'totalTime');

    expect(cells.map(row => row['Best lap'].isFastestLap)).toEqual([true, false]);
  });
});
