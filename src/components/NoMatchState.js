import { Button } from './Button';
import { EmptyStateContent } from './EmptyState';

/** Replaces a searched list in which nothing matches `query`. */
export function NoMatchState({ query, onClear }) {
  return (
    <EmptyStateContent
      icon="magnify"
      title="No match"
      message={`Nothing matches “${query.trim()}”.`}
    >
      <Button label="Show all" variant="secondary" onPress={onClear} />
    </EmptyStateContent>
  );
}
