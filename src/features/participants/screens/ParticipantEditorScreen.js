import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/form/FormField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { createRosterMember } from '../../../domain/event';
import { participantSchema, rosterParticipantSchema } from '../../../domain/participant';
import { findRosterMember } from '../../../domain/roster';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { selectEvent } from '../../events/eventsSlice';
import { TeamField } from '../../roster/components/TeamField';
import { useRosterChange } from '../../roster/useRosterChange';
import { DeleteParticipantButton } from '../components/DeleteParticipantButton';
import { NameFields } from '../components/NameFields';
import { ParticipantSummary } from '../components/ParticipantSummary';
import { RolesField } from '../components/RolesField';
import { selectParticipant } from '../participantsSlice';
import { saveParticipant, saveRosterParticipant } from '../participantThunks';

function createDefaultValues(participant, event) {
  const {
    id: participantId,
    displayName = '',
    gamerTag = '',
    contactNote = '',
  } = participant ?? {};
  const fields = { displayName, gamerTag, contactNote };
  if (!event) {
    return fields;
  }
  const member = findRosterMember(event, participantId) ?? createRosterMember({ participantId });
  return { ...fields, roleIds: member.roleIds, teamId: member.teamId };
}

export function ParticipantEditorScreen({ navigation, route }) {
  const { participantId, eventId } = route.params ?? {};
  const dispatch = useDispatch();
  const participant = useSelector(state => selectParticipant(state, participantId));
  const event = useSelector(state => selectEvent(state, eventId));
  const changeRoster = useRosterChange(eventId);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createDefaultValues(participant, event),
    resolver: yupResolver(event ? rosterParticipantSchema : participantSchema),
  });
  const releaseGuard = useLeaveGuard(formState.isDirty);

  function closeEditor() {
    releaseGuard();
    navigation.goBack();
  }

  async function saveValues({ roleIds, teamId, ...fields }) {
    const isSaved = event
      ? await changeRoster(saveRosterParticipant, { participantId, fields, roleIds, teamId })
      : (await dispatch(saveParticipant({ participantId, fields }))).isSuccess;
    if (isSaved) {
      closeEditor();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={participantId ? 'Edit participant' : 'New participant'}
        subtitle={event?.name}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        {participant && !event && <ParticipantSummary participant={participant} />}
        <NameFields control={control} participantId={participantId} />
        {event && (
          <>
            <FormField as={RolesField} control={control} name="roleIds" />
            <FormField as={TeamField} control={control} name="teamId" eventId={eventId} />
          </>
        )}
        <FormField
          control={control}
          name="contactNote"
          label="Contact note (optional)"
          placeholder="Phone, Discord or a reminder"
          hint="Only for you. It never appears in an invite, screenshot or report."
          multiline
        />
        {!event && (
          <Banner
            tone="info"
            icon="information-outline"
            message="Set roles and team on each event’s roster."
          />
        )}
        {participant && (
          <DeleteParticipantButton participant={participant} onDeleted={closeEditor} />
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button label="Save participant" flex={1} onPress={handleSubmit(saveValues)} />
      </ActionBar>
    </Screen>
  );
}
