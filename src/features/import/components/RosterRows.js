import xor from 'lodash/xor';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { formatCount, formatNameList } from '../../../domain/text';
import { selectRolesById } from '../../catalog/catalogSlice';
import { ParticipantAvatar } from '../../participants/components/ParticipantAvatar';
import { MemberChips } from '../../roster/components/MemberChips';
import { selectTeam } from '../../teams/teamsSlice';
import { PreviewRow } from './PreviewRow';

function ChangeNote({ item: { participant, savedParticipant, member, previousMember = member } }) {
  const rolesById = useSelector(selectRolesById);
  const previousTeam = useSelector(state => selectTeam(state, previousMember.teamId));
  const previousRoleNames = previousMember.roleIds.map(roleId => rolesById[roleId].name);
  const notes = [
    xor(member.roleIds, previousMember.roleIds).length > 0 &&
      `Was ${formatNameList(previousRoleNames)}`,
    member.teamId !== previousMember.teamId &&
      (previousTeam ? `Was in ${previousTeam.name}` : 'Had no team'),
    participant !== savedParticipant && 'Gamer tag added',
  ].filter(Boolean);
  return notes.length > 0 ? (
    <AppText variant="caption" color="info">
      {notes.join(' · ')}
    </AppText>
  ) : null;
}

export function ParticipantRow({ item, event }) {
  const { participant, savedParticipant, member, team, hasNamesake } = item;
  return (
    <PreviewRow
      leading={<ParticipantAvatar participant={participant} team={team} />}
      title={participant.displayName}
      titleNote={participant.gamerTag}
    >
      <MemberChips member={member} team={team} isTeamEvent={event.entrantType === 'team'} />
      {savedParticipant && <ChangeNote item={item} />}
      {hasNamesake && (
        <AppText variant="caption" color="warning">
          {`Line ${item.lineNumber}: someone else has this name`}
        </AppText>
      )}
    </PreviewRow>
  );
}

export function TeamRow({ item: { team, isNew, memberCount } }) {
  return (
    <ListRow
      leading={<Avatar isTeam name={team.name} tag={team.tag} color={team.color} />}
      title={team.name}
      subtitle={`${formatCount(memberCount, 'person', 'people')} from this sheet`}
      trailing={<Chip label={isNew ? 'New' : 'Matched'} tone={isNew ? 'accent' : 'info'} />}
    />
  );
}
