import keyBy from 'lodash/keyBy';
import { buildEventCollections, buildParticipant } from '../../../test/builders';
import { parseRosterCsv } from './parseRosterCsv';
import { planRosterImport } from './planRosterImport';

const ROLES = [
  { id: 'player', name: 'Player', scope: 'event' },
  { id: 'host', name: 'Host', scope: 'event' },
  { id: 'sound', name: 'Sound & Light', scope: 'event' },
  { id: 'captain', name: 'Captain', scope: 'team' },
];
const NAMESAKES = [
  buildParticipant('Sam', { id: 'sam-one', gamerTag: 'one' }),
  buildParticipant('Sam', { id: 'sam-two', gamerTag: 'two' }),
];
const LIVE_TEAM_OPTIONS = {
  status: 'live',
  entrantType: 'team',
  teams: { Nova: ['Zoë'], Apex: ['Dev'] },
};

function planLines(lines, { savedParticipants = [], ...options } = {}) {
  const { participants, teams, events } = buildEventCollections(options);
  const directory = {
    participants: keyBy([...participants, ...savedParticipants], 'id'),
    teams: keyBy(teams, 'id'),
  };
  const sheet = parseRosterCsv(['Name,Gamer tag,Team,Role', ...lines].join('\n'));
  return planRosterImport(events[0].event, sheet, {
    directory,
    roles: ROLES,
    getNewId: key => key,
  });
}

describe('planRosterImport', () => {
  test('classifies each row as create, add, update or keep', () => {
    const options = { players: ['Dev', 'Ravi'], savedParticipants: [buildParticipant('Mika')] };
    const { items } = planLines(['Zoë', 'MIKA', 'Ravi,,,Host', 'Dev,,,Player'], options);
    expect(items.map(item => item.action)).toEqual(['create', 'add', 'update', 'keep']);
  });

  test('counts the players after the import', () => {
    expect(planLines(['Zoë', 'Dev', 'Ravi,,,Host'], { players: ['Dev', 'Mika'] }).playerCount).toBe(
      3,
    );
  });

  test('keeps the roles of a roster member whose role cell is empty', () => {
    expect(planLines(['Ravi'], { hosts: ['Ravi'] }).items[0].member.roleIds).toEqual(['host']);
  });

  test('keeps the team of a roster member whose team cell is empty', () => {
    expect(planLines(['Zoë'], { teams: { Nova: ['Zoë'] } }).items[0].member.teamId).toBe('nova');
  });

  test('distinguishes saved namesakes by gamer tag', () => {
    const { items } = planLines(['Sam,TWO'], { savedParticipants: NAMESAKES });
    expect(items).toMatchObject([{ participant: { id: 'sam-two' } }]);
  });

  test('prefers the namesake who is on the roster', () => {
    const { items } = planLines(['Sam'], { players: ['Sam'], savedParticipants: NAMESAKES });
    expect(items).toMatchObject([{ participant: { id: 'sam' } }]);
  });

  test('creates a flagged namesake for an unknown gamer tag', () => {
    const { items } = planLines(['Sam,three'], { savedParticipants: NAMESAKES });
    expect(items).toMatchObject([{ action: 'create', hasNamesake: true }]);
  });

  test('flags a repeated name without refusing it', () => {
    expect(planLines(['Sam', 'Sam']).items).toMatchObject([
      { hasNamesake: true },
      { hasNamesake: true },
    ]);
  });

  test('skips a repeated name and gamer tag', () => {
    expect(planLines(['Sam,one', 'sam,ONE']).errors).toEqual([
      { lineNumber: 3, message: expect.stringContaining('already on line 2') },
    ]);
  });

  test('matches a saved team ignoring case', () => {
    const { teamItems } = planLines(['Dev,,NOVA'], { teams: { Nova: ['Zoë'] } });
    expect(teamItems).toMatchObject([{ team: { id: 'nova' }, isNew: false }]);
  });

  test('creates one team per new name, with the team roles of its rows', () => {
    const { teamItems } = planLines(['Zoë,,Nova,Captain', 'Dev,,nova']);
    expect(teamItems).toMatchObject([
      {
        isNew: true,
        team: { name: 'Nova', members: [{ roleId: 'captain' }, { roleId: 'member' }] },
      },
    ]);
  });

  test.each([
    ['Captain', ['player']],
    ['Host + Player', ['host', 'player']],
    ['sound & light', ['sound']],
  ])('maps the role cell %s to %j', (roleText, expectedRoleIds) => {
    expect(planLines([`Zoë,,,${roleText}`]).items[0].member.roleIds).toEqual(expectedRoleIds);
  });

  test.each([
    ['an unknown role', 'Zoë,,Nova,Coach', {}, '“Coach” isn’t one of your roles'],
    ['a name that matches two participants', 'Sam', { savedParticipants: NAMESAKES }, 'matches 2'],
    [
      'a live entrant losing the player role',
      'Zoë,,,Host',
      { status: 'live', players: ['Zoë', 'Dev'] },
      'competing now',
    ],
    [
      'a live team losing a player to another team',
      'Zoë,,Volt',
      LIVE_TEAM_OPTIONS,
      'competing now',
    ],
    [
      'a live team losing a player to another role',
      'Zoë,,,Host',
      LIVE_TEAM_OPTIONS,
      'competing now',
    ],
  ])('skips the line with %s', (description, line, options, expectedText) => {
    expect(planLines([line], options)).toMatchObject({
      items: [],
      teamItems: [],
      errors: [{ lineNumber: 2, message: expect.stringContaining(expectedText) }],
    });
  });
});
