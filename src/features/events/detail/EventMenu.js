import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { isClosed } from '../../../domain/event';
import { findDeleteRefusal } from '../../../domain/eventEdits';
import { useDeleteEvent } from '../useDeleteEvent';
import { useEventActions } from './useEventActions';

export function EventMenu({ event }) {
  const [isOpen, setIsOpen] = useState(false);
  const { handleDuplicatePress, handleCancelPress } = useEventActions(event);
  const handleDeletePress = useDeleteEvent(event);
  const deleteRefusal = findDeleteRefusal(event);

  const duplicateAction = {
    label: 'Duplicate event',
    description:
      event.status === 'finished'
        ? 'Copy it with the roster in finishing order'
        : 'Copy its settings, roster and teams',
    icon: 'content-copy',
    onPress: handleDuplicatePress,
  };
  const cancelAction = {
    label: 'Cancel event',
    description: 'Call it off and keep it under Past',
    icon: 'calendar-remove-outline',
    tone: 'warning',
    onPress: handleCancelPress,
  };
  const deleteAction = {
    label: 'Delete event',
    description: deleteRefusal ?? 'Erase it and its results from this phone',
    icon: 'trash-can-outline',
    tone: 'error',
    isDisabled: deleteRefusal !== null,
    onPress: handleDeletePress,
  };
  const actions = isClosed(event)
    ? [duplicateAction, deleteAction]
    : [duplicateAction, cancelAction, deleteAction];

  return (
    <>
      <IconButton
        variant="cover"
        icon="dots-vertical"
        label="Event options"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={event.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
