import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { formatStartRequirement } from '../../../domain/eventLabels';
import { selectEntrants } from '../../timing/entrantsSlice';
import { useEventActions } from './useEventActions';

/** The main action for the event's status. */
export function EventActionBar({ event }) {
  const navigation = useNavigation();
  const entrantCount = useSelector(state => selectEntrants(state, event.id).length);
  const { handleStartPress, handleDuplicatePress } = useEventActions(event);

  const startProps = { label: 'Start event', icon: 'play', onPress: handleStartPress };
  const buttonPropsByStatus = {
    draft: { ...startProps, isDisabled: true },
    ready: startProps,
    live: {
      label: 'Resume',
      icon: 'play',
      onPress: () => navigation.navigate('LiveControl', { eventId: event.id }, { pop: true }),
    },
    finished: {
      label: 'View results',
      icon: 'trophy-outline',
      onPress: () => navigation.navigate('Results', { eventId: event.id }, { pop: true }),
    },
    cancelled: { label: 'Duplicate event', icon: 'content-copy', onPress: handleDuplicatePress },
  };

  return (
    <ActionBar hint={event.status === 'draft' ? formatStartRequirement(event, entrantCount) : null}>
      <Button flex={1} {...buttonPropsByStatus[event.status]} />
    </ActionBar>
  );
}
