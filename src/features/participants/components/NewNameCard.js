import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

/** Offers to create a participant named `displayName`. `namesakeNotice` points out a repeated name. */
export function NewNameCard({ displayName, namesakeNotice, onPress }) {
  const rowProps = namesakeNotice
    ? {
        icon: 'account-multiple-plus-outline',
        tone: 'warning',
        title: `Add another “${displayName}”`,
        subtitle: namesakeNotice,
      }
    : { icon: 'account-plus-outline', title: `Add “${displayName}”`, subtitle: 'New participant' };
  return (
    <Card isHighlighted={!namesakeNotice}>
      <ListRow {...rowProps} onPress={onPress} />
    </Card>
  );
}
