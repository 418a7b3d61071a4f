import { buildEntrant, buildLapTimes } from '../../test/builders';
import { updateEntrant } from './entrant';
import { calculateStandings } from './standings';
import { applyUndoStep, createUndoStep } from './undo';

function buildOrder(...manualPositions) {
  return {
    entrants: manualPositions.map((manualPosition, index) =>
      buildEntrant('ABC'[index], { manualPosition }),
    ),
  };
}

test('an entrant added after a move leaves the manual order when the move is undone', () => {
  const step = createUndoStep(buildOrder(null, null), buildOrder(2, 1));

  expect(applyUndoStep(buildOrder(2, 1, 3), step)).toEqual(buildOrder(null, null, null));
});

test('an entrant added after a move ranks last in a restored manual order with gaps', () => {
  const step = createUndoStep(buildOrder(1, 5), buildOrder(2, 1));

  expect(applyUndoStep(buildOrder(2, 1, 3), step)).toEqual(buildOrder(1, 5, 6));
});

test('undoing a dsq restores the tie-break that it cleared', () => {
  const lapTimes = buildLapTimes([60_000]);
  const before = {
    event: { rankingMethod: 'totalTime' },
    entrants: [
      buildEntrant('A', { lapTimes, tieBreakIndex: 1 }),
      buildEntrant('B', { lapTimes, tieBreakIndex: 0 }),
    ],
  };
  const after = updateEntrant(before, 'B', { finishStatus: 'dsq' });

  const { entrants } = applyUndoStep(after, createUndoStep(before, after));

  expect(calculateStandings(entrants, 'totalTime')).toMatchObject([
    { id: 'B', isTied: false },
    { id: 'A', isTied: false },
  ]);
});
