import { ChoiceChip } from '../../../components/ChoiceChip';
import { Row } from '../../../components/Row';

export const DEFAULT_TEAM_SORT = { sortKey: 'name', isDescending: false };

const SORT_OPTIONS = [
  {
    label: 'Name',
    initialSort: DEFAULT_TEAM_SORT,
    ascendingText: 'A to Z',
    descendingText: 'Z to A',
  },
  {
    label: 'Size',
    initialSort: { sortKey: 'size', isDescending: true },
    ascendingText: 'smallest first',
    descendingText: 'largest first',
  },
];

function SortChip({ option, sort, onChange }) {
  const { label, initialSort, ascendingText, descendingText } = option;
  if (initialSort.sortKey !== sort.sortKey) {
    return <ChoiceChip label={label} onPress={() => onChange(initialSort)} />;
  }
  return (
    <ChoiceChip
      isSelected
      label={label}
      accessibilityLabel={`${label}, ${sort.isDescending ? descendingText : ascendingText}`}
      trailingIcon={sort.isDescending ? 'arrow-down' : 'arrow-up'}
      onPress={() => onChange({ ...sort, isDescending: !sort.isDescending })}
    />
  );
}

/** Pressing the selected chip reverses the direction. */
export function TeamSortChips({ sort, onChange }) {
  return (
    <Row role="radiogroup" aria-label="Sort by">
      {SORT_OPTIONS.map(option => (
        <SortChip key={option.label} option={option} sort={sort} onChange={onChange} />
      ))}
    </Row>
  );
}
