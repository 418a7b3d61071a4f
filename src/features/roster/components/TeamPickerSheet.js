import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { IconTile } from '../../../components/IconTile';
import { Sheet } from '../../../components/overlay/Sheet';
import { selectAssignableTeams } from '../rosterSelectors';
import { ChoiceList } from './ChoiceList';
import { toTeamChoice } from './toTeamChoice';

const NO_TEAM_CHOICE = {
  id: null,
  title: 'No team',
  subtitle: '',
  leading: <IconTile icon="account-outline" tone="neutral" />,
};

/** Picks one of all the teams, or none, and closes. */
export function TeamPickerSheet({ eventId, teamId, onChange, onClose }) {
  const teams = useSelector(state => selectAssignableTeams(state, eventId));
  const choices = useMemo(() => [NO_TEAM_CHOICE, ...teams.map(toTeamChoice)], [teams]);

  function handleChoicePress(nextTeamId) {
    onClose();
    onChange(nextTeamId);
  }

  return (
    <Sheet title="Choose a team" onClose={onClose}>
      <ChoiceList
        role="radio"
        searchLabel="Search teams"
        choices={choices}
        selectedIds={[teamId]}
        onPress={handleChoicePress}
      />
    </Sheet>
  );
}
