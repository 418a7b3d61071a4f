import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function NoMatchingEntrants({ onClearSearch }) {
  return (
    <EmptyState
      icon="magnify"
      title="No entrant matches"
      message="Check the spelling, or search for their gamer tag."
    >
      <Button label="Show everyone" variant="secondary" onPress={onClearSearch} />
    </EmptyState>
  );
}
