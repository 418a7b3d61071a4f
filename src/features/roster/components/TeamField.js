import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Row } from '../../../components/Row';
import { selectAssignableTeams } from '../rosterSelectors';
import { TeamPickerSheet } from './TeamPickerSheet';

const MAX_TEAM_CHIPS = 5;

/** A participant's team in one event. `value` is a team id or null. It is hidden without teams. */
export function TeamField({ eventId, value: teamId, onChange }) {
  const teams = useSelector(state => selectAssignableTeams(state, eventId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (teams.length === 0) {
    return null;
  }

  const chipTeams = teams.filter((team, index) => index < MAX_TEAM_CHIPS || team.id === teamId);

  function changeTeam(nextTeamId) {
    if (nextTeamId !== teamId) {
      onChange(nextTeamId);
    }
  }

  return (
    <FieldFrame label="Team">
      <Row isWrapping>
        <ChoiceChip label="No team" isSelected={teamId === null} onPress={() => changeTeam(null)} />
        {chipTeams.map(team => (
          <ChoiceChip
            key={team.id}
            label={team.name}
            dotColor={team.color}
            isSelected={team.id === teamId}
            onPress={() => changeTeam(team.id)}
          />
        ))}
        {chipTeams.length < teams.length && (
          <ChoiceChip
            role="button"
            label="All teams"
            trailingIcon="chevron-down"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Row>
      {isPickerOpen && (
        <TeamPickerSheet
          eventId={eventId}
          teamId={teamId}
          onChange={changeTeam}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
