import { useState } from 'react';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { ActionSheet } from '../../../components/overlay/ActionSheet';

const SORT_OPTIONS = {
  date: {
    label: 'Date',
    description: 'Soonest first, or latest first under Past',
    icon: 'calendar-blank-outline',
  },
  name: { label: 'Name', description: 'A to Z', icon: 'sort-alphabetical-variant' },
  playerCount: {
    label: 'Participants',
    description: 'Most players first',
    icon: 'account-multiple-outline',
  },
};

export function EventSortMenu({ sortKey, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = SORT_OPTIONS[sortKey];
  const actions = Object.entries(SORT_OPTIONS).map(([key, option]) => ({
    ...option,
    isSelected: key === sortKey,
    onPress: () => onChange(key),
  }));
  return (
    <>
      <ChoiceChip
        role="button"
        icon="sort-ascending"
        label={label}
        accessibilityLabel={`Sort by: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title="Sort by" actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
