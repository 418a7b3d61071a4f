import { buildEntrant, buildLapTimes, buildScores } from '../../../test/builders';
import { packEvent, unpackEvent } from './packedEvent';

function packEntrant(entrant) {
  return packEvent({ event: {}, entrants: [entrant] }, { [entrant.id]: entrant.lapTimes })
    .entrants[0];
}

test('packEvent stores one array per round, with 0 for an empty cell', () => {
  const entrant = buildEntrant('Lena', { lapTimes: buildLapTimes([100, null, 300], [], [400]) });

  expect(packEntrant(entrant).lapTimes).toEqual([[100, 0, 300], [], [400]]);
});

test('packEvent negates an invalid lap', () => {
  const entrant = buildEntrant('Lena', {
    lapTimes: [{ round: 1, lap: 1, ms: 100, isInvalid: true }],
  });

  expect(packEntrant(entrant).lapTimes).toEqual([[-100]]);
});

test('packEvent distinguishes a missing score from a score of 0', () => {
  const entrant = buildEntrant('Lena', { scores: buildScores(null, 0, -3) });

  expect(packEntrant(entrant).scores).toEqual([null, 0, -3]);
});

test('unpackEvent inverts packEvent', () => {
  const lapTimes = [...buildLapTimes([null, 200]), { round: 3, lap: 2, ms: 1, isInvalid: true }];
  const entrant = buildEntrant('Lena', { lapTimes, scores: buildScores(null, 0, -3) });

  expect(unpackEvent({ entrants: [packEntrant(entrant)] }).entrants).toEqual([entrant]);
});
