import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { selectEvent } from '../../events/eventsSlice';
import { linkTeams } from '../../roster/rosterThunks';
import { TeamEditorBody } from '../components/TeamEditorBody';
import { TeamEditorFooter } from '../components/TeamEditorFooter';
import { selectTeam } from '../teamsSlice';
import { saveTeam } from '../teamThunks';
import { useTeamForm } from '../useTeamForm';
import { useTeamMembers } from '../useTeamMembers';

/** Edits `teamId`, or creates a team. With `eventId`, the saved team is then linked to that event. */
export function TeamEditorScreen({ navigation, route }) {
  const { teamId, eventId } = route.params ?? {};
  const dispatch = useDispatch();
  const team = useSelector(state => selectTeam(state, teamId));
  const eventName = useSelector(state => selectEvent(state, eventId)?.name);
  const form = useTeamForm(team);
  const teamMembers = useTeamMembers(form.control);
  const releaseGuard = useLeaveGuard(form.formState.isDirty);

  function closeEditor() {
    releaseGuard();
    navigation.goBack();
  }

  async function saveFields(fields) {
    const { newParticipants } = teamMembers;
    const { isSuccess, value: savedTeam } = await dispatch(
      saveTeam({ teamId, fields, newParticipants }),
    );
    if (!isSuccess) {
      return;
    }
    if (eventId) {
      await dispatch(linkTeams({ eventId, teamIds: [savedTeam.id] }));
    }
    closeEditor();
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={teamId ? 'Edit team' : 'New team'}
        subtitle={eventName}
        onBack={navigation.goBack}
      />
      <TeamEditorBody
        form={form}
        teamMembers={teamMembers}
        footer={team && <TeamEditorFooter team={team} onDeleted={closeEditor} />}
      />
      <ActionBar>
        <Button label="Save team" flex={1} onPress={form.handleSubmit(saveFields)} />
      </ActionBar>
    </Screen>
  );
}
