import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { findNamesakes } from '../../../domain/participant';
import { findRosterMember } from '../../../domain/roster';
import { selectParticipants } from '../../participants/participantsSlice';

/** Offers to create a participant named `displayName`, and points out a repeated name. */
export function NewNameCard({ event, displayName, onPress }) {
  const namesakes = findNamesakes(useSelector(selectParticipants), displayName);
  const isOnRoster = namesakes.some(({ id }) => findRosterMember(event, id));
  const rowProps =
    namesakes.length === 0
      ? { icon: 'account-plus-outline', title: `Add “${displayName}”`, subtitle: 'New participant' }
      : {
          icon: 'account-multiple-plus-outline',
          tone: 'warning',
          title: `Add another “${displayName}”`,
          subtitle: `Someone with this name is already ${isOnRoster ? 'on the roster' : 'saved'}`,
        };
  return (
    <Card isHighlighted={namesakes.length === 0}>
      <ListRow {...rowProps} onPress={onPress} />
    </Card>
  );
}
