import { Icon } from './Icon';
import { ListRow } from './ListRow';

const MARK_ICONS = {
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
};

/** A ListRow that is a checkbox or a radio button, as `role` says. */
export function ChoiceRow({ role, isSelected, ...rowProps }) {
  const { selected, unselected } = MARK_ICONS[role];
  const mark = (
    <Icon
      name={isSelected ? selected : unselected}
      size={24}
      color={isSelected ? 'accentText' : 'textMuted'}
    />
  );
  return <ListRow role={role} aria-checked={isSelected} trailing={mark} {...rowProps} />;
}
