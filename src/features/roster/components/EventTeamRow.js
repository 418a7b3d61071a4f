import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { formatCount, formatNameList } from '../../../domain/text';

export function EventTeamRow({ team, playerNames, isFlagged, onPress }) {
  return (
    <ListRow
      title={team.name}
      subtitle={isFlagged ? 'Needs a player to compete' : formatNameList(playerNames)}
      leading={<Avatar isTeam name={team.name} tag={team.tag} color={team.color} size={48} />}
      trailing={
        isFlagged ? (
          <Chip label="No players" tone="warning" icon="alert-outline" />
        ) : (
          <Chip label={formatCount(playerNames.length, 'player')} />
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}
