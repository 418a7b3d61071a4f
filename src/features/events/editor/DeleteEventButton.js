import { DeleteButton } from '../../../components/form/DeleteButton';
import { findDeleteRefusal } from '../../../domain/eventEdits';
import { useDeleteEvent } from '../useDeleteEvent';

export function DeleteEventButton({ event, onDeleted }) {
  const handleDeletePress = useDeleteEvent(event, onDeleted);
  return (
    <DeleteButton
      label="Delete event"
      refusal={findDeleteRefusal(event)}
      onPress={handleDeletePress}
    />
  );
}
