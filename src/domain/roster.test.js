import { buildParticipant, buildTeam, toEntrantId } from '../../test/builders';
import { buildRosterFixture, listEntrantNames } from '../../test/buildRosterFixture';
import {
  addTeamLinks,
  dropEntrant,
  dropTeamLink,
  dropTeamWithPlayers,
  findRosterMember,
  patchRosterMember,
  putRosterMembers,
} from './roster';

const TEAMS = { Apex: ['Mika', 'Kofi'], Nova: ['Ines'] };

function buildFixture(options) {
  return buildRosterFixture(options, {
    participants: [buildParticipant('Sam'), buildParticipant('Lena')],
    teams: [buildTeam('Volt', ['Sam', 'Lena'])],
  });
}

function listRosterIds({ event }) {
  return event.roster.map(member => member.participantId);
}

describe('putRosterMembers', () => {
  test('defaults a new member to an uninvited player without a team', () => {
    const { eventData, directory } = buildFixture();

    const { event } = putRosterMembers(eventData, [{ participantId: 'sam' }], directory);

    expect(event.roster).toEqual([
      { participantId: 'sam', roleIds: ['player'], teamId: null, inviteStatus: 'none' },
    ]);
  });

  test('keeps the omitted fields of an existing member', () => {
    const { eventData, directory } = buildFixture({ teams: TEAMS });
    const members = [{ participantId: 'mika', roleIds: ['host'] }];

    const { event } = putRosterMembers(eventData, members, directory);

    expect(event.roster[0]).toMatchObject({ roleIds: ['host'], teamId: 'apex' });
  });

  test('links an assigned team without adding its other members', () => {
    const { eventData, directory } = buildFixture();
    const members = [{ participantId: 'sam', teamId: 'volt' }];

    const { event } = putRosterMembers(eventData, members, directory);

    expect(event).toMatchObject({ teamIds: ['volt'], roster: members });
  });

  test('refuses a member without a role', () => {
    const { eventData, directory } = buildFixture();
    const members = [{ participantId: 'sam', roleIds: [] }];

    expect(() => putRosterMembers(eventData, members, directory)).toThrow('needs a role');
  });
});

describe('patchRosterMember', () => {
  test('refuses the player role beyond maxParticipants', () => {
    const { eventData, directory } = buildFixture({
      hosts: ['Ravi'],
      players: ['Mika', 'Ines'],
      maxParticipants: 2,
    });
    const fields = { participantId: 'ravi', roleIds: ['host', 'player'] };

    expect(() => patchRosterMember(eventData, fields, directory)).toThrow('limit reached');
  });

  test('refuses a participant who is not on the roster', () => {
    const { eventData, directory } = buildFixture();
    const fields = { participantId: 'sam', inviteStatus: 'invited' };

    expect(() => patchRosterMember(eventData, fields, directory)).toThrow('no longer on');
  });
});

describe('addTeamLinks', () => {
  function linkVolt(options) {
    const { eventData, directory } = buildFixture(options);
    return addTeamLinks(eventData, ['volt'], directory).event;
  }

  test('adds the team members as its players', () => {
    expect(linkVolt().roster).toMatchObject([
      { participantId: 'sam', roleIds: ['player'], teamId: 'volt' },
      { participantId: 'lena', roleIds: ['player'], teamId: 'volt' },
    ]);
  });

  test('adds the player role to a member who is already a host', () => {
    const event = linkVolt({ hosts: ['Sam'] });

    expect(findRosterMember(event, 'sam').roleIds).toEqual(['player', 'host']);
  });

  test('keeps the team that a member already has in the event', () => {
    const event = linkVolt({ teams: { Apex: ['Sam'] } });

    expect(findRosterMember(event, 'sam').teamId).toBe('apex');
  });

  test('refuses a batch beyond maxParticipants', () => {
    expect(() => linkVolt({ players: ['Mika'], maxParticipants: 2 })).toThrow('limit reached');
  });
});

test('dropTeamLink keeps the players on the roster without a team', () => {
  const { eventData, directory } = buildFixture({ teams: TEAMS });

  const { event } = dropTeamLink(eventData, 'apex', directory);

  expect(event.roster.map(member => member.teamId)).toEqual([null, null, 'nova']);
});

describe('dropTeamWithPlayers', () => {
  test('removes the players of the team from the roster', () => {
    const { eventData, directory } = buildFixture({ teams: TEAMS });

    expect(listRosterIds(dropTeamWithPlayers(eventData, 'apex', directory))).toEqual(['ines']);
  });

  test('keeps a player in their other role', () => {
    const { eventData, directory } = buildFixture({ hosts: ['Sam'] });
    const linkedData = addTeamLinks(eventData, ['volt'], directory);

    const { event } = dropTeamWithPlayers(linkedData, 'volt', directory);

    expect(event.roster).toMatchObject([{ participantId: 'sam', roleIds: ['host'], teamId: null }]);
  });
});

describe('dropEntrant', () => {
  test('removes a player entrant from the roster', () => {
    const { eventData, directory } = buildFixture({ status: 'live', players: ['Mika', 'Ines'] });

    expect(listRosterIds(dropEntrant(eventData, toEntrantId('Mika'), directory))).toEqual(['ines']);
  });

  test('unlinks the team of a team entrant', () => {
    const options = { status: 'live', entrantType: 'team', teams: TEAMS };
    const { eventData, directory } = buildFixture(options);

    expect(dropEntrant(eventData, toEntrantId('Apex'), directory).event.teamIds).toEqual(['nova']);
  });

  test('removes only the given one of two entrants whose participants were deleted', () => {
    const { eventData, directory } = buildFixture({ status: 'live', players: ['Mika', 'Ines'] });
    const detachedData = {
      event: { ...eventData.event, roster: [] },
      entrants: eventData.entrants.map(entrant => ({ ...entrant, participantId: null })),
    };

    const revisedData = dropEntrant(detachedData, toEntrantId('Mika'), directory);

    expect(listEntrantNames(revisedData)).toEqual(['Ines']);
  });

  test('refuses an event that is not live', () => {
    const { eventData, directory } = buildFixture({ status: 'cancelled', teams: TEAMS });

    expect(() => dropEntrant(eventData, toEntrantId('Mika'), directory)).toThrow('not live');
  });
});
