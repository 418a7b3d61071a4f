import countBy from 'lodash/countBy';
import { PLAYER_ROLE_ID } from './catalog';
import { formatCount } from './text';

/** Counts non-player roles: "1 host · 2 casters · 2 × Coach". A custom name has no known plural. */
export function formatRoleCounts(event, roles) {
  const countsByRoleId = countBy(event.roster.flatMap(member => member.roleIds));
  return roles
    .filter(role => role.id !== PLAYER_ROLE_ID && countsByRoleId[role.id] > 0)
    .map(({ id, name, builtIn }) =>
      builtIn
        ? formatCount(countsByRoleId[id], name.toLowerCase())
        : `${countsByRoleId[id]} × ${name}`,
    )
    .join(' · ');
}
