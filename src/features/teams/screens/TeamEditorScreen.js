import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { TeamEditorBody } from '../components/TeamEditorBody';
import { TeamEditorFooter } from '../components/TeamEditorFooter';
import { selectTeam } from '../teamsSlice';
import { saveTeam } from '../teamThunks';
import { useTeamForm } from '../useTeamForm';
import { useTeamMembers } from '../useTeamMembers';

export function TeamEditorScreen({ navigation, route }) {
  const teamId = route.params?.teamId;
  const dispatch = useDispatch();
  const team = useSelector(state => selectTeam(state, teamId));
  const form = useTeamForm(team);
  const teamMembers = useTeamMembers(form.control);
  const releaseGuard = useLeaveGuard(form.formState.isDirty);

  function closeEditor() {
    releaseGuard();
    navigation.goBack();
  }

  async function saveFields(fields) {
    const { newParticipants } = teamMembers;
    const { isSuccess } = await dispatch(saveTeam({ teamId, fields, newParticipants }));
    if (isSuccess) {
      closeEditor();
    }
  }

  return (
    <Screen>
      <ScreenHeader isModal title={teamId ? 'Edit team' : 'New team'} onBack={navigation.goBack} />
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
