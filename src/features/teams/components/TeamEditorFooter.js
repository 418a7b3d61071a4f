import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { isClosed } from '../../../domain/event';
import { findLiveEventRefusal, hasReference } from '../../../domain/eventReferences';
import { formatNameList } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { selectEvents } from '../../events/eventsSlice';
import { deleteTeam } from '../teamThunks';

/** The end of a saved team's form: a note on its unclosed events, and Delete. */
export function TeamEditorFooter({ team, onDeleted }) {
  const teamId = team.id;
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const openEvents = useSelector(selectEvents).filter(
    event => !isClosed(event) && hasReference(event, { teamId }),
  );
  const openEventNames = formatNameList(openEvents.map(event => event.name));
  const refusal = findLiveEventRefusal(openEvents, { teamId });

  async function handleDeletePress() {
    const unlinkNotice = openEvents.length > 0 ? `It leaves ${openEventNames}. ` : '';
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: `Delete ${team.name}?`,
      message: `${unlinkNotice}Its members stay in Participants, and finished results don’t change.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { isSuccess } = await dispatch(deleteTeam({ teamId }));
    if (isSuccess) {
      onDeleted();
    }
  }

  return (
    <View style={styles.footer}>
      {openEvents.length > 0 && (
        <Banner
          tone="info"
          icon="information-outline"
          message={`Changing members here doesn’t change who plays in ${openEventNames}.`}
        />
      )}
      <DeleteButton label="Delete team" refusal={refusal} onPress={handleDeletePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
});
