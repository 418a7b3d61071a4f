import { Avatar } from '../../../components/Avatar';
import { formatCount } from '../../../domain/text';

/** Returns the ChoiceList item of a team. */
export function toTeamChoice({ id, name, tag, color, members }) {
  return {
    id,
    title: name,
    subtitle: formatCount(members.length, 'member'),
    leading: <Avatar isTeam name={name} tag={tag} color={color} />,
  };
}
