import { formatRoleCounts } from './rosterLabels';

const ROLES = [
  { id: 'player', name: 'Player', builtIn: true },
  { id: 'host', name: 'Host', builtIn: true },
  { id: 'caster', name: 'Caster', builtIn: true },
  { id: 'coach', name: 'Coach', builtIn: false },
];

test('formatRoleCounts pluralizes built-in roles and omits players', () => {
  const roster = [{ roleIds: ['host', 'caster'] }, { roleIds: ['player', 'caster'] }];

  expect(formatRoleCounts({ roster }, ROLES)).toBe('1 host · 2 casters');
});

test('formatRoleCounts leaves a custom role name unchanged', () => {
  const roster = [{ roleIds: ['coach'] }, { roleIds: ['coach'] }];

  expect(formatRoleCounts({ roster }, ROLES)).toBe('2 × Coach');
});
