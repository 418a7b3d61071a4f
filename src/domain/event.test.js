import { buildEventData, EVENT_DETAILS, SCORE_EVENT_DETAILS, TEST_NOW } from '../../test/builders';
import { HOST_ROLE_ID, PLAYER_ROLE_ID } from './catalog';
import {
  countPlayers,
  createEventData,
  createRosterMember,
  hasHost,
  isUpcoming,
  usesLaps,
} from './event';

test('createEventData returns an empty draft timestamped with now', () => {
  expect(createEventData('cup', EVENT_DETAILS, TEST_NOW)).toMatchObject({
    event: {
      ...EVENT_DETAILS,
      id: 'cup',
      status: 'draft',
      currentRound: 1,
      roster: [],
      createdAt: '2027-01-15T18:24:00.000Z',
      updatedAt: '2027-01-15T18:24:00.000Z',
    },
    entrants: [],
  });
});

test('createRosterMember defaults to an uninvited player without a team', () => {
  expect(createRosterMember({ participantId: 'mika' })).toEqual({
    participantId: 'mika',
    roleIds: [PLAYER_ROLE_ID],
    teamId: null,
    inviteStatus: 'none',
  });
});

test('countPlayers omits a roster member without the player role', () => {
  const { event } = buildEventData({ players: ['Mika', 'Zoë'], hosts: ['Ravi'] });

  expect(countPlayers(event)).toBe(2);
});

test('countPlayers includes a host who also plays', () => {
  const roster = [{ participantId: 'ravi', roleIds: [HOST_ROLE_ID, PLAYER_ROLE_ID] }];

  expect(countPlayers({ roster })).toBe(1);
});

test.each([
  [['Ravi'], true],
  [[], false],
])('hasHost with hosts %j is %s', (hosts, expected) => {
  expect(hasHost(buildEventData({ players: ['Mika'], hosts }).event)).toBe(expected);
});

test('usesLaps is false only for a score event', () => {
  expect([EVENT_DETAILS, SCORE_EVENT_DETAILS].map(usesLaps)).toEqual([true, false]);
});

describe('isUpcoming', () => {
  const startsAt = new Date(TEST_NOW).toISOString();

  test.each([
    ['draft', true],
    ['ready', true],
    ['live', true],
    ['finished', false],
    ['cancelled', false],
  ])('for a future %s event is %s', (status, expected) => {
    expect(isUpcoming({ status, startsAt }, TEST_NOW - 1)).toBe(expected);
  });

  test('is true at exactly startsAt', () => {
    expect(isUpcoming({ status: 'ready', startsAt }, TEST_NOW)).toBe(true);
  });

  test('is false 1 ms after startsAt', () => {
    expect(isUpcoming({ status: 'ready', startsAt }, TEST_NOW + 1)).toBe(false);
  });
});
