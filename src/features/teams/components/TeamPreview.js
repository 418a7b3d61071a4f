import { useWatch } from 'react-hook-form';
import { TeamCard } from './TeamCard';

/** The team's card as the form's current values would show it. */
export function TeamPreview({ control, captainName }) {
  const { name, tag, color, members } = useWatch({ control });
  const team = { name: name.trim() || 'Team name', tag: tag.trim(), color, members };
  return <TeamCard team={team} captainName={captainName} />;
}
