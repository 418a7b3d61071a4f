import range from 'lodash/range';
import { buildEntrant, buildLapTimes } from '../../../../test/builders';
import { createReplay } from '../../../domain/replay';
import { createChartData } from './createChartData';

const LAP_COUNT = 20;

// Entrant N holds position N, until entrant 1 drops to last on the final lap.
const ENTRANTS = range(1, 31).map(number =>
  buildEntrant(`Entrant ${number}`, {
    lapTimes: buildLapTimes(Array(number === 1 ? LAP_COUNT - 1 : LAP_COUNT).fill(60_000 + number)),
  }),
);

function buildChart({ stepIndex = 0, highlightedId = 'Entrant 2' }) {
  const replay = createReplay(ENTRANTS, 'totalTime');
  const rows = replay.getStandings(stepIndex);
  return createChartData({ replay, rows, stepIndex, highlightedId, maxPositions: 3 });
}

describe('createChartData', () => {
  test.each([
    [0, range(0, 5)],
    [10, range(8, 13)],
    [19, range(15, 20)],
  ])('charts a window of steps around stepIndex %i', (stepIndex, expected) => {
    expect(buildChart({ stepIndex }).stepIndexes).toEqual(expected);
  });

  test('charts the leading positions while they include the highlighted entrant', () => {
    expect(buildChart({ highlightedId: 'Entrant 3' }).positions).toEqual([1, 2, 3]);
  });

  test('charts the positions around a highlighted entrant below the leading ones', () => {
    expect(buildChart({ highlightedId: 'Entrant 20' }).positions).toEqual([19, 20, 21]);
  });

  test('has a line for each entrant that leaves or enters the charted positions', () => {
    const { lines } = buildChart({ stepIndex: 18 });

    expect(lines.map(({ entrant, positions }) => [entrant.name, positions.slice(-2)])).toEqual([
      ['Entrant 1', [1, 30]],
      ['Entrant 2', [2, 1]],
      ['Entrant 3', [3, 2]],
      ['Entrant 4', [4, 3]],
    ]);
  });
});
