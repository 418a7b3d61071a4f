import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { selectRolesById } from '../../catalog/catalogSlice';
import { ParticipantAvatar } from '../../participants/components/ParticipantAvatar';
import { selectTeam } from '../../teams/teamsSlice';

/** A saved participant. `member` is their roster record, if they have one. */
export const CandidateRow = memo(function CandidateRow({ participant, member, onPress }) {
  const rolesById = useSelector(selectRolesById);
  const team = useSelector(state => selectTeam(state, member?.teamId));
  const { id, displayName, gamerTag } = participant;
  const roleNames = member?.roleIds.map(roleId => rolesById[roleId].name).join(', ');
  return (
    <ListRow
      aria-label={member ? undefined : `Add ${displayName} ${gamerTag}`.trim()}
      title={displayName}
      subtitle={[gamerTag, roleNames, team?.name].filter(Boolean).join(' · ')}
      leading={<ParticipantAvatar participant={participant} team={team} />}
      trailing={
        member ? (
          <Chip label="Added" tone="success" icon="check" />
        ) : (
          <Icon name="plus-circle-outline" size={26} color="accentText" />
        )
      }
      onPress={() => onPress(id)}
    />
  );
});
