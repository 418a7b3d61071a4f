import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import { ParticipantAvatar } from '../../participants/components/ParticipantAvatar';
import { selectRosterEntries } from '../rosterSelectors';
import { setMemberTeam } from '../rosterThunks';
import { useRosterChange } from '../useRosterChange';
import { ChoiceList } from './ChoiceList';

function toMemberChoice({ participant, team }) {
  return {
    id: participant.id,
    title: participant.displayName,
    subtitle: [participant.gamerTag, team?.name ?? 'No team'].filter(Boolean).join(' · '),
    leading: <ParticipantAvatar participant={participant} team={team} />,
  };
}

/** Lists the roster with the members of `team` checked. Each tap is saved at once. */
export function AssignMembersSheet({ eventId, team, onClose }) {
  const entries = useSelector(state => selectRosterEntries(state, eventId));
  const changeRoster = useRosterChange(eventId);
  const memberIds = entries
    .filter(({ member }) => member.teamId === team.id)
    .map(({ member }) => member.participantId);

  function toggleMember(participantId) {
    const teamId = memberIds.includes(participantId) ? null : team.id;
    changeRoster(setMemberTeam, { participantId, teamId });
  }

  return (
    <Sheet title={team.name} subtitle="Choose who is in this team for the event." onClose={onClose}>
      <ChoiceList
        searchLabel="Search roster"
        choices={entries.map(toMemberChoice)}
        selectedIds={memberIds}
        onPress={toggleMember}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
