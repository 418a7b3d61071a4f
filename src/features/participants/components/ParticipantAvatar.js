import { Avatar } from '../../../components/Avatar';
import { getStableColor } from '../../../domain/palette';

/** A participant's avatar in the colour of their entrant: the team's, or their own without one. */
export function ParticipantAvatar({ participant, team, size }) {
  const color = team?.color ?? getStableColor(participant.id);
  return <Avatar name={participant.displayName} color={color} size={size} />;
}
