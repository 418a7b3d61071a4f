import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { findBlockingEvent } from '../../../domain/eventReferences';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { selectEvents } from '../../events/eventsSlice';
import { TeamEditorBody } from '../components/TeamEditorBody';
import { selectTeam } from '../teamsSlice';
import { deleteTeam, saveTeam } from '../teamThunks';
import { useTeamForm } from '../useTeamForm';
import { useTeamMembers } from '../useTeamMembers';

export function TeamEditorScreen({ navigation, route }) {
  const teamId = route.params?.teamId;
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const team = useSelector(state => selectTeam(state, teamId));
  const events = useSelector(selectEvents);
  const liveEvent = useMemo(
    () => teamId && findBlockingEvent(events, { teamId }),
    [events, teamId],
  );

  const form = useTeamForm(team);
  const teamMembers = useTeamMembers(form.control);
  const releaseGuard = useLeaveGuard(form.formState.isDirty);

  async function writeAndClose(thunk) {
    const { isSuccess } = await dispatch(thunk);
    if (isSuccess) {
      releaseGuard();
      navigation.goBack();
    }
  }

  const handleSavePress = form.handleSubmit(fields =>
    writeAndClose(saveTeam({ teamId, fields, newParticipants: teamMembers.newParticipants })),
  );

  async function handleDeletePress() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: `Delete ${team.name}?`,
      message:
        'It is unlinked from its events. Its members stay in Participants, and finished results don’t change.',
      confirmLabel: 'Delete team',
      isDestructive: true,
    });
    if (isConfirmed) {
      await writeAndClose(deleteTeam({ teamId }));
    }
  }

  return (
    <Screen>
      <ScreenHeader isModal title={teamId ? 'Edit team' : 'New team'} onBack={navigation.goBack} />
      <TeamEditorBody form={form} teamMembers={teamMembers} />
      <ActionBar hint={liveEvent && `You can’t delete this team while ${liveEvent.name} is live.`}>
        {team && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label="Delete"
            accessibilityLabel="Delete team"
            flex={2}
            isDisabled={Boolean(liveEvent)}
            onPress={handleDeletePress}
          />
        )}
        <Button label="Save team" flex={3} onPress={handleSavePress} />
      </ActionBar>
    </Screen>
  );
}
