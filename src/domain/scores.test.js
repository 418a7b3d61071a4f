import { buildEventData, buildScores, SCORE_EVENT_DETAILS, toEntrantId } from '../../test/builders';
import { applyFinishingOrder, parseScoreInput } from './scores';

function listScoresAfterOrder(names, timing) {
  const eventData = buildEventData({
    ...SCORE_EVENT_DETAILS,
    status: 'live',
    rounds: 2,
    players: ['Ana', 'Bo', 'Cy'],
    pointsScheme: [10, 6],
    timing,
  });
  const entrantIds = names.map(name => toEntrantId(name));
  return applyFinishingOrder(eventData, { round: 1, entrantIds }).entrants.map(
    entrant => entrant.scores,
  );
}

test.each([
  ['12', 12],
  ['-9999', -9999],
  ['-0', 0],
])('parseScoreInput reads %s as %d', (text, value) => {
  expect(parseScoreInput({ text })).toEqual({ value });
});

test.each(['', '-', '1.5', '1e3', '10000'])('parseScoreInput rejects %j', text => {
  expect(parseScoreInput({ text }).error).toMatch('whole number');
});

test('applyFinishingOrder scores by the points scheme, and 0 beyond it', () => {
  expect(listScoresAfterOrder(['Cy', 'Ana', 'Bo'])).toEqual([
    buildScores(6),
    buildScores(0),
    buildScores(10),
  ]);
});

test('applyFinishingOrder clears only that round for an entrant outside the order', () => {
  const [firstScores] = listScoresAfterOrder(['Bo'], { Ana: { scores: buildScores(10, 3) } });

  expect(firstScores).toEqual(buildScores(null, 3));
});
