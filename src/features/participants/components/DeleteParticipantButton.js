import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { findBlockingEvent } from '../../../domain/eventReferences';
import { spacing } from '../../../theme/tokens';
import { selectParticipantEvents } from '../participantSelectors';
import { deleteParticipant } from '../participantThunks';

export function DeleteParticipantButton({ participant, onDeleted }) {
  const participantId = participant.id;
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const events = useSelector(state => selectParticipantEvents(state, participantId));
  const blockingEvent = findBlockingEvent(events, { participantId });

  async function handlePress() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: `Delete ${participant.displayName}?`,
      message: 'They leave every team and roster. Finished results keep their name and times.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { isSuccess } = await dispatch(deleteParticipant({ participantId }));
    if (isSuccess) {
      onDeleted();
    }
  }

  return (
    <View style={styles.container}>
      <Button
        label="Delete participant"
        icon="trash-can-outline"
        variant="destructive"
        isDisabled={blockingEvent !== undefined}
        onPress={handlePress}
      />
      {blockingEvent && (
        <AppText variant="caption" color="textMuted" isCentered>
          You can’t delete them while {blockingEvent.name} is live.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
