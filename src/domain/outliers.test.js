import { buildEntrant, buildLapTimes } from '../../test/builders';
import { findOutliers, getOutlierKind, getReferenceMedianMs } from './outliers';

function buildField(...roundsByEntrant) {
  return roundsByEntrant.map((roundsMs, index) =>
    buildEntrant('ABC'[index], { lapTimes: buildLapTimes(...roundsMs) }),
  );
}

test.each([
  [49, 'fast'],
  [50, null],
  [175, null],
  [176, 'slow'],
])('getOutlierKind classifies %d against a median of 100 as %s', (ms, expectedKind) => {
  expect(getOutlierKind(ms, 100)).toBe(expectedKind);
});

test('the first time of a round has no reference median', () => {
  expect(getReferenceMedianMs(buildField([[60]]), { entrantId: 'A', round: 2, lap: 1 })).toBeNull();
});

test('an entrant with three laps is compared with their own median', () => {
  expect(
    getReferenceMedianMs(buildField([[90, 110, 100]], [[10, 10, 10]]), {
      entrantId: 'A',
      round: 1,
      lap: 4,
    }),
  ).toBe(100);
});

test('an entrant with fewer than three laps is compared with the field', () => {
  expect(
    getReferenceMedianMs(buildField([[100]], [[10, 20, 30]]), { entrantId: 'A', round: 1, lap: 2 }),
  ).toBe(25);
});

test('the time being replaced is not part of the reference median', () => {
  expect(
    getReferenceMedianMs(buildField([[900]], [[60]]), { entrantId: 'A', round: 1, lap: 1 }),
  ).toBe(60);
});

test('findOutliers reports the cell and kind of each flagged lap', () => {
  expect(findOutliers(buildField([[60, 125, 61]], [[6]]))).toMatchObject([
    { entrant: { id: 'A' }, round: 1, lap: 2, kind: 'slow' },
    { entrant: { id: 'B' }, round: 1, lap: 1, kind: 'fast' },
  ]);
});

test('findOutliers compares laps within their own round', () => {
  expect(findOutliers(buildField([[60, 61, 62], [200]]))).toEqual([]);
});
