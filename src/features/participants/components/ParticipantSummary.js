import { useSelector } from 'react-redux';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { formatCount, formatNameList } from '../../../domain/text';
import { selectParticipantEvents, selectTeamNamesByParticipantId } from '../participantSelectors';
import { ParticipantAvatar } from './ParticipantAvatar';

/** The saved participant, with the events and teams that they belong to. */
export function ParticipantSummary({ participant }) {
  const eventCount = useSelector(state => selectParticipantEvents(state, participant.id).length);
  const teamNames = useSelector(selectTeamNamesByParticipantId)[participant.id];
  const eventsText = eventCount === 0 ? 'No events yet' : `In ${formatCount(eventCount, 'event')}`;
  return (
    <Card>
      <ListRow
        title={participant.displayName}
        subtitle={teamNames ? `${eventsText} · Member of ${formatNameList(teamNames)}` : eventsText}
        leading={<ParticipantAvatar participant={participant} size={52} />}
      />
    </Card>
  );
}
