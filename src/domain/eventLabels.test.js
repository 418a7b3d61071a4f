import { buildEventData } from '../../test/builders';
import { formatEventFormat, formatPlayerCount, formatStartRequirement } from './eventLabels';

test.each([
  ['3 rounds × 5 laps', { rounds: 3, laps: 5, rankingMethod: 'totalTime' }],
  ['1 round × 1 lap', { rounds: 1, laps: 1, rankingMethod: 'bestLap' }],
  ['4 rounds', { rounds: 4, laps: 0, rankingMethod: 'totalScore' }],
])('formatEventFormat formats %j', (expected, event) => {
  expect(formatEventFormat(event)).toBe(expected);
});

test.each([
  [8, '1 of 8 players'],
  [null, '1 player'],
])('formatPlayerCount with maxParticipants %p formats %j', (maxParticipants, expected) => {
  const { event } = buildEventData({ players: ['Mika'], hosts: ['Ravi'], maxParticipants });

  expect(formatPlayerCount(event)).toBe(expected);
});

test.each([
  ['participant', 0, 'Add at least 2 players to start'],
  ['participant', 1, 'Add 1 more player to start'],
  ['team', 0, 'Link at least 2 teams with players to start'],
  ['team', 1, 'Link 1 more team with players to start'],
])('formatStartRequirement for %s with %i entrants', (entrantType, entrantCount, expected) => {
  expect(formatStartRequirement({ entrantType }, entrantCount)).toBe(expected);
});
