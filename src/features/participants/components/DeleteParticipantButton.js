import { useDispatch, useSelector } from 'react-redux';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { findLiveEventRefusal } from '../../../domain/eventReferences';
import { selectParticipantEvents } from '../participantSelectors';
import { deleteParticipant } from '../participantThunks';

export function DeleteParticipantButton({ participant, onDeleted }) {
  const participantId = participant.id;
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const events = useSelector(state => selectParticipantEvents(state, participantId));
  const refusal = findLiveEventRefusal(events, { participantId });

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

  return <DeleteButton label="Delete participant" refusal={refusal} onPress={handlePress} />;
}
