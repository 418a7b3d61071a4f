import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { hasHost } from '../../../domain/event';
import { cancelEvent, startEvent } from '../eventStatusThunks';
import { duplicateEvent } from '../eventThunks';

const HOST_WARNING = {
  icon: 'account-alert-outline',
  tone: 'warning',
  title: 'Start anyway?',
  message: 'No host is assigned to this event. You can also assign one after the start.',
  confirmLabel: 'Start anyway',
  cancelLabel: 'Not yet',
};

/** Returns the handlers of Event Detail's actions, each with its confirmation and navigation. */
export function useEventActions(event) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const eventId = event.id;

  async function handleStartPress() {
    if (!hasHost(event) && !(await confirmAction(HOST_WARNING))) {
      return;
    }
    const { isSuccess } = await dispatch(startEvent({ eventId }));
    if (isSuccess) {
      navigation.navigate('LiveControl', { eventId });
    }
  }

  async function handleDuplicatePress() {
    const { isSuccess, value: copy } = await dispatch(duplicateEvent({ eventId }));
    if (isSuccess) {
      // Event Detail switches to the copy, so that the editor returns to it.
      navigation.setParams({ eventId: copy.event.id });
      navigation.navigate('EventEditor', { eventId: copy.event.id });
    }
  }

  async function handleCancelPress() {
    const isConfirmed = await confirmAction({
      icon: 'calendar-remove-outline',
      title: 'Cancel this event?',
      message: `“${event.name}” keeps its roster and anything recorded, but it can’t go live again. You can still duplicate it.`,
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(cancelEvent({ eventId }));
    }
  }

  return { handleStartPress, handleDuplicatePress, handleCancelPress };
}
