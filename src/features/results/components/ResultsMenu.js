import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { usesLaps } from '../../../domain/event';
import { reopenEvent } from '../../events/eventStatusThunks';
import { exportLapTimesCsv, exportResultsCsv } from '../../export/csvThunks';

export function ResultsMenu({ event, hasLapTimes }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const [isOpen, setIsOpen] = useState(false);
  const eventId = event.id;

  function openLiveControl() {
    navigation.popTo('LiveControl', { eventId });
  }

  async function handleReopenPress() {
    const isConfirmed = await confirmAction({
      icon: 'lock-open-variant-outline',
      title: `Reopen ${event.name}?`,
      message:
        'This clears the medals and makes the event live again. Everything you recorded and the order are kept.',
      confirmLabel: 'Reopen',
    });
    if (isConfirmed && (await dispatch(reopenEvent({ eventId }))).isSuccess) {
      openLiveControl();
    }
  }

  const actions = [
    {
      label: 'Export results CSV',
      description: 'The table, for a spreadsheet',
      icon: 'table-arrow-right',
      onPress: () => dispatch(exportResultsCsv(eventId)),
    },
    usesLaps(event) && {
      label: 'Export lap times CSV',
      description: hasLapTimes ? 'Every lap, ready to import again' : 'No lap times were recorded',
      icon: 'timer-outline',
      isDisabled: !hasLapTimes,
      onPress: () => dispatch(exportLapTimesCsv(eventId)),
    },
    event.status === 'finished' && {
      label: 'Reopen event',
      description: 'Correct a result. Clears the medals.',
      icon: 'lock-open-variant-outline',
      tone: 'warning',
      onPress: handleReopenPress,
    },
    event.status === 'live' && {
      label: 'Resume event',
      description: 'Go to Live Control',
      icon: 'play',
      onPress: openLiveControl,
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton icon="dots-vertical" label="Results actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={event.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
