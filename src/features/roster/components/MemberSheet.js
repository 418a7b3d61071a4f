import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { Sheet, SheetScrollView } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { isClosed } from '../../../domain/event';
import { findRosterMember } from '../../../domain/roster';
import { selectEvent } from '../../events/eventsSlice';
import { selectParticipant } from '../../participants/participantsSlice';
import {
  removeFromRoster,
  setInviteStatus,
  setMemberTeam,
  toggleMemberRole,
} from '../rosterThunks';
import { useRosterChange } from '../useRosterChange';
import { useSendInvite } from '../useSendInvite';
import { ClosedEventBanner } from './ClosedEventBanner';
import { RoleChoices } from './RoleChoices';
import { TeamField } from './TeamField';

const INVITE_STATUS_OPTIONS = [
  { value: 'none', label: 'Not invited' },
  { value: 'invited', label: 'Invited' },
  { value: 'confirmed', label: 'Confirmed' },
];

/** One roster member's roles, team and invite status, each saved as soon as it is tapped. */
export function MemberSheet({ eventId, participantId, onClose }) {
  const navigation = useNavigation();
  const event = useSelector(state => selectEvent(state, eventId));
  const participant = useSelector(state => selectParticipant(state, participantId));
  const changeRoster = useRosterChange(eventId);
  const sendInvite = useSendInvite(eventId);
  const member = event && findRosterMember(event, participantId);
  if (!member) {
    return null;
  }

  function handleEditPress() {
    onClose();
    navigation.navigate('ParticipantEditor', { participantId, eventId });
  }

  async function handleRemovePress() {
    if (await changeRoster(removeFromRoster, { participantId })) {
      onClose();
    }
  }

  return (
    <Sheet title={participant.displayName} subtitle={participant.gamerTag} onClose={onClose}>
      <SheetScrollView>
        <ClosedEventBanner status={event.status} />
        <FieldFrame label="Roles">
          <Row isWrapping>
            <RoleChoices
              roleIds={member.roleIds}
              onToggle={roleId => changeRoster(toggleMemberRole, { participantId, roleId })}
            />
          </Row>
        </FieldFrame>
        <TeamField
          eventId={event.id}
          value={member.teamId}
          onChange={teamId => changeRoster(setMemberTeam, { participantId, teamId })}
        />
        <SegmentedField
          label="Invite"
          options={INVITE_STATUS_OPTIONS}
          value={member.inviteStatus}
          onChange={inviteStatus => changeRoster(setInviteStatus, { participantId, inviteStatus })}
        />
      </SheetScrollView>
      <Row>
        <Button
          label="Edit details"
          icon="pencil-outline"
          variant="secondary"
          isCompact
          flex={1}
          onPress={handleEditPress}
        />
        <Button
          label="Remove"
          accessibilityLabel="Remove from roster"
          icon="account-remove-outline"
          variant="destructive"
          isCompact
          flex={1}
          onPress={handleRemovePress}
        />
      </Row>
      {!isClosed(event) && (
        <Button
          label={member.inviteStatus === 'none' ? 'Send invite' : 'Send invite again'}
          icon="send-outline"
          variant={member.inviteStatus === 'none' ? 'primary' : 'secondary'}
          onPress={() => sendInvite(participantId)}
        />
      )}
    </Sheet>
  );
}
