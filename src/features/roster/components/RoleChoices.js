import { useSelector } from 'react-redux';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { selectEventRoles } from '../../catalog/catalogSlice';

/** One checkbox chip per event role, for the caller's row to lay out. */
export function RoleChoices({ roleIds, onToggle }) {
  const roles = useSelector(selectEventRoles);
  return roles.map(role => {
    const isSelected = roleIds.includes(role.id);
    return (
      <ChoiceChip
        key={role.id}
        role="checkbox"
        label={role.name}
        icon={isSelected && 'check'}
        isSelected={isSelected}
        onPress={() => onToggle(role.id)}
      />
    );
  });
}
