import { memo } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ParticipantAvatar } from './ParticipantAvatar';

export const ParticipantRow = memo(function ParticipantRow({
  participant,
  teamNames = [],
  onPress,
}) {
  return (
    <ListRow
      title={participant.displayName}
      subtitle={[participant.gamerTag, ...teamNames].filter(Boolean).join(' · ')}
      leading={<ParticipantAvatar participant={participant} />}
      hasChevron
      onPress={() => onPress(participant.id)}
    />
  );
});
