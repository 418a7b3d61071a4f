import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { isPlayer } from '../../../domain/event';
import { formatCount } from '../../../domain/text';
import { removeTeamWithPlayers, unlinkTeam } from '../rosterThunks';
import { useRosterChange } from '../useRosterChange';

export function EventTeamMenu({ event, team, onAssignPress, onClose }) {
  const navigation = useNavigation();
  const changeRoster = useRosterChange(event.id);
  const teamId = team.id;
  const players = event.roster.filter(member => member.teamId === teamId && isPlayer(member));
  const isRosterEmpty = event.roster.length === 0;

  const actions = [
    {
      label: 'Assign participants',
      description: isRosterEmpty ? 'Nobody is on the roster yet' : 'Choose from the roster',
      icon: 'account-switch-outline',
      isDisabled: isRosterEmpty,
      onPress: onAssignPress,
    },
    {
      label: 'Add people',
      description: 'New names join this team',
      icon: 'account-plus-outline',
      onPress: () => navigation.navigate('AddParticipants', { eventId: event.id, teamId }),
    },
    {
      label: 'Edit team',
      description: 'Name, tag and colour',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('TeamEditor', { teamId }),
    },
    {
      label: 'Unlink team',
      description: 'Its participants stay on the roster',
      icon: 'link-variant-off',
      tone: 'error',
      onPress: () => changeRoster(unlinkTeam, { teamId }),
    },
    players.length > 0 && {
      label: 'Remove with its players',
      description: 'The team and its players leave this event',
      icon: 'account-multiple-remove-outline',
      tone: 'error',
      onPress: () => changeRoster(removeTeamWithPlayers, { teamId }),
    },
  ];
  return (
    <ActionSheet
      title={team.name}
      subtitle={`${formatCount(players.length, 'player')} in this event`}
      actions={actions.filter(Boolean)}
      onClose={onClose}
    />
  );
}
