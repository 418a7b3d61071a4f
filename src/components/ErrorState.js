import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ title, message, onRetry, icon = 'alert-circle-outline' }) {
  return (
    <EmptyState icon={icon} tone="error" title={title} message={message}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
