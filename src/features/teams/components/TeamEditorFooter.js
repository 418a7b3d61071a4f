import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { isClosed } from '../../../domain/event';
import { findBlockingEvent, hasReference } from '../../../domain/eventReferences';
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
  const blockingEvent = findBlockingEvent(openEvents, { teamId });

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
          style={styles.banner}
        />
      )}
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label="Delete team"
        isDisabled={blockingEvent !== undefined}
        onPress={handleDeletePress}
      />
      {blockingEvent && (
        <AppText variant="caption" color="textMuted" isCentered>
          You can’t delete this team while {blockingEvent.name} is live.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
  banner: { marginBottom: spacing.sm },
});
