import range from 'lodash/range';
import { buildLapTimes, buildParticipant, buildTeam } from '../../test/builders';
import { buildRosterFixture, listEntrantNames } from '../../test/buildRosterFixture';
import { createRosterMember } from './event';
import { MAX_ENTRANTS } from './limits';
import { reviseEvent } from './reviseEvent';

const PLAYERS = ['Mika', 'Ines'];
const TEAMS = { Apex: ['Mika'], Nova: ['Ines'] };

function buildFixture(options) {
  return buildRosterFixture(options, {
    participants: [buildParticipant('Sam')],
    teams: [buildTeam('Volt')],
  });
}

function addSam({ eventData, directory }, memberFields) {
  const member = createRosterMember({ participantId: 'sam', ...memberFields });
  return reviseEvent(eventData, { roster: [...eventData.event.roster, member] }, directory);
}

function removeFirstMember({ eventData, directory }) {
  return reviseEvent(eventData, { roster: eventData.event.roster.slice(1) }, directory);
}

describe('entrants', () => {
  test('appends an entrant for an added player', () => {
    const revisedData = addSam(buildFixture({ players: PLAYERS }));

    expect(listEntrantNames(revisedData)).toEqual(['Mika', 'Ines', 'Sam']);
  });

  test('derives no entrant from a host or caster', () => {
    const revisedData = addSam(buildFixture({ players: PLAYERS }), { roleIds: ['host', 'caster'] });

    expect(listEntrantNames(revisedData)).toEqual(PLAYERS);
  });

  test('derives entrants of a team event from the linked teams that have a player', () => {
    const fixture = buildFixture({ entrantType: 'team', teams: { ...TEAMS, Volt: [] } });

    const revisedData = addSam(fixture, { roleIds: ['host'], teamId: 'volt' });

    expect(listEntrantNames(revisedData)).toEqual(['Apex', 'Nova']);
  });

  test('copies the team tag and color to a player entrant', () => {
    const fixture = buildFixture({ teams: TEAMS });
    const { tag, color } = fixture.directory.teams.apex;

    expect(addSam(fixture, { teamId: 'apex' }).entrants.at(-1)).toMatchObject({ tag, color });
  });

  test('replaces the entrants when entrantType changes', () => {
    const { eventData, directory } = buildFixture({ teams: TEAMS });

    const revisedData = reviseEvent(eventData, { entrantType: 'team' }, directory);

    expect(listEntrantNames(revisedData)).toEqual(['Apex', 'Nova']);
  });

  test('keeps the identity of an unchanged entrant', () => {
    const timing = { Mika: { lapTimes: buildLapTimes([60_000]) } };
    const fixture = buildFixture({ status: 'live', players: PLAYERS, timing });

    expect(addSam(fixture).entrants[0]).toBe(fixture.eventData.entrants[0]);
  });

  test('puts a late entrant last in a manual order', () => {
    const timing = { Mika: { manualPosition: 2 }, Ines: { manualPosition: 1 } };

    const { entrants } = addSam(buildFixture({ status: 'live', players: PLAYERS, timing }));

    expect(entrants.at(-1).manualPosition).toBe(3);
  });

  test('clears tie-breaks when rankingMethod changes', () => {
    const timing = { Mika: { tieBreakIndex: 0 }, Ines: { tieBreakIndex: 1 } };
    const { eventData, directory } = buildFixture({ status: 'live', players: PLAYERS, timing });

    const { entrants } = reviseEvent(eventData, { rankingMethod: 'bestLap' }, directory);

    expect(entrants.map(entrant => entrant.tieBreakIndex)).toEqual([null, null]);
  });
});

describe('status', () => {
  test('a draft becomes ready with its second entrant', () => {
    expect(addSam(buildFixture({ players: ['Mika'] })).event.status).toBe('ready');
  });

  test('a ready event returns to draft below two entrants', () => {
    expect(removeFirstMember(buildFixture({ players: PLAYERS })).event.status).toBe('draft');
  });

  test('a live event stays live below two entrants', () => {
    const fixture = buildFixture({ status: 'live', players: PLAYERS });

    expect(removeFirstMember(fixture).event.status).toBe('live');
  });
});

describe('limits', () => {
  test('refuses a player beyond maxParticipants', () => {
    const fixture = buildFixture({ players: PLAYERS, maxParticipants: 2 });

    expect(() => addSam(fixture)).toThrow('Participant limit reached');
  });

  test('does not count a host toward maxParticipants', () => {
    const fixture = buildFixture({ players: PLAYERS, maxParticipants: 2 });

    expect(addSam(fixture, { roleIds: ['host'] }).event.roster).toHaveLength(3);
  });

  test('refuses an entrant beyond MAX_ENTRANTS', () => {
    const fixture = buildFixture({ players: range(MAX_ENTRANTS).map(index => `Player ${index}`) });

    expect(() => addSam(fixture)).toThrow('at most 512 entrants');
  });
});

describe('closed events', () => {
  const timing = { Mika: { lapTimes: buildLapTimes([60_000]) } };

  test.each([
    ['finished', 'Reopen the event'],
    ['cancelled', 'This event is cancelled'],
  ])('a %s event refuses an entrant change', (status, expectedMessage) => {
    const fixture = buildFixture({ status, players: PLAYERS, timing });

    expect(() => removeFirstMember(fixture)).toThrow(expectedMessage);
  });

  test('a finished event accepts a host', () => {
    const fixture = buildFixture({ status: 'finished', players: PLAYERS, timing });

    expect(addSam(fixture, { roleIds: ['host'] }).event.roster).toHaveLength(3);
  });
});
