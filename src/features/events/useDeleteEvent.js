import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { deleteEvent } from './eventThunks';

/** Returns a handler that confirms, deletes `event`, calls `onDeleted` and returns to the tabs. */
export function useDeleteEvent(event, onDeleted) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();

  return async function handleDeletePress() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: 'Delete this event?',
      message: `“${event.name}” and its results will be gone for good. Its participants and teams are kept.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep event',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { isSuccess } = await dispatch(deleteEvent({ eventId: event.id }));
    if (isSuccess) {
      onDeleted?.();
      navigation.popToTop();
    }
  };
}
