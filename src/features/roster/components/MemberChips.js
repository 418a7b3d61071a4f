import { useSelector } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { CASTER_ROLE_ID, HOST_ROLE_ID, ORGANIZER_ROLE_ID } from '../../../domain/catalog';
import { isPlayer } from '../../../domain/event';
import { spacing } from '../../../theme/tokens';
import { selectEventRoles } from '../../catalog/catalogSlice';

const ROLE_TONES = {
  [HOST_ROLE_ID]: 'accent',
  [CASTER_ROLE_ID]: 'info',
  [ORGANIZER_ROLE_ID]: 'success',
};

/** A roster member's roles and team. In a team event, a player without a team is flagged. */
export function MemberChips({ member, team, isTeamEvent }) {
  const roles = useSelector(selectEventRoles);
  return (
    <Row gap={spacing.xs} isWrapping>
      {roles
        .filter(role => member.roleIds.includes(role.id))
        .map(role => (
          <Chip key={role.id} label={role.name} tone={ROLE_TONES[role.id]} />
        ))}
      {team && <Chip label={team.tag || team.name} dotColor={team.color} />}
      {!team && isTeamEvent && isPlayer(member) && (
        <Chip label="No team" tone="warning" icon="alert-outline" />
      )}
    </Row>
  );
}
