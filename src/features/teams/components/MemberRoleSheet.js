import { useSelector } from 'react-redux';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { getRoleIcon } from '../../catalog/catalogOptions';
import { selectTeamRoles } from '../../catalog/catalogSlice';

export function MemberRoleSheet({ memberRow, onRoleChange, onClose }) {
  const roles = useSelector(selectTeamRoles);
  const actions = roles.map(role => ({
    label: role.name,
    icon: getRoleIcon(role),
    isSelected: role.id === memberRow.roleId,
    onPress: () => onRoleChange(memberRow.participantId, role.id),
  }));
  return (
    <ActionSheet
      title={memberRow.participant.displayName}
      subtitle="Choose a team role. Add your own in Settings."
      actions={actions}
      onClose={onClose}
    />
  );
}
