import { buildTeam } from '../../test/builders';
import { PALETTE } from './palette';
import { RuleError } from './RuleError';
import { createTeam, createTeamDefaults, sortTeams, suggestTeamTag } from './team';

const FIELDS = { name: 'Nova Racing', color: '#4DB2FF', tag: 'NVA', members: [] };

const listNames = teams => teams.map(team => team.name);

describe('createTeam', () => {
  test('trims name and tag', () => {
    const team = createTeam('nova', { ...FIELDS, name: ' Nova Racing ', tag: ' NVA ' }, []);

    expect(team).toEqual({ id: 'nova', ...FIELDS });
  });

  test('accepts a 40-character name and a 6-character tag', () => {
    const fields = { ...FIELDS, name: 'N'.repeat(40), tag: 'ABCDEF' };

    expect(createTeam('nova', fields, [])).toMatchObject(fields);
  });

  test.each([
    ['a blank name', { name: '  ' }, 'Enter a name'],
    ['a 41-character name', { name: 'N'.repeat(41) }, 'Use at most 40 characters'],
    ['a 7-character tag', { tag: 'ABCDEFG' }, 'Use at most 6 characters'],
    ['a color that is not hexadecimal', { color: 'blue' }, 'Choose a colour'],
  ])('refuses %s', (description, fields, message) => {
    expect(() => createTeam('nova', { ...FIELDS, ...fields }, [])).toThrow(new RuleError(message));
  });

  test('refuses a name that differs from another team’s only in case and outer spaces', () => {
    const fields = { ...FIELDS, name: ' éCLAIR ' };

    expect(() => createTeam('other', fields, [buildTeam('Éclair')])).toThrow(
      'You already have a team with this name',
    );
  });

  test('lets a team change the case of its own name', () => {
    const team = buildTeam('Nova');

    expect(createTeam(team.id, { ...FIELDS, name: 'NOVA' }, [team]).name).toBe('NOVA');
  });
});

test.each([
  ['Volt', 'VOL'],
  ['Nova Racing', 'NOR'],
  ['the late night crew', 'TLN'],
  ['🏁🏁🏁🏁', '🏁🏁🏁'],
  ['', ''],
])('suggestTeamTag abbreviates "%s" to "%s"', (name, expectedTag) => {
  expect(suggestTeamTag(name)).toBe(expectedTag);
});

test('createTeamDefaults picks the first least-used palette color', () => {
  const teams = [PALETTE[0], PALETTE[2]].map(({ name, color }) => buildTeam(name, [], { color }));

  expect(createTeamDefaults('Volt', teams).color).toBe(PALETTE[1].color);
});

describe('sortTeams', () => {
  const teams = [
    buildTeam('Team 10', ['A']),
    buildTeam('apex', ['A', 'B']),
    buildTeam('Volt', ['A', 'B', 'C']),
    buildTeam('Team 2', ['A']),
  ];

  test.each([
    [{ sortKey: 'name', isDescending: false }, ['apex', 'Team 2', 'Team 10', 'Volt']],
    [{ sortKey: 'name', isDescending: true }, ['Volt', 'Team 10', 'Team 2', 'apex']],
    [{ sortKey: 'size', isDescending: false }, ['Team 2', 'Team 10', 'apex', 'Volt']],
    [{ sortKey: 'size', isDescending: true }, ['Volt', 'apex', 'Team 2', 'Team 10']],
  ])('orders by %j', (sort, expectedNames) => {
    expect(listNames(sortTeams(teams, sort))).toEqual(expectedNames);
  });
});
