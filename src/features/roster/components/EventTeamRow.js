import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { formatCount, formatNameList } from '../../../domain/text';

export function EventTeamRow({ team, playerNames, isFlagged, onPress }) {
  const playersText = [formatCount(playerNames.length, 'player'), formatNameList(playerNames)]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={team.name}
      subtitle={isFlagged ? 'Needs a player to compete' : playersText}
      leading={<Avatar isTeam name={team.name} tag={team.tag} color={team.color} size={48} />}
      trailing={isFlagged && <IconTile icon="alert-outline" tone="warning" size={32} />}
      hasChevron
      onPress={onPress}
    />
  );
}
