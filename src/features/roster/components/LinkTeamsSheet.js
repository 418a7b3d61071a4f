import xor from 'lodash/xor';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { formatCount } from '../../../domain/text';
import { selectUnlinkedTeams } from '../rosterSelectors';
import { linkTeams } from '../rosterThunks';
import { useRosterChange } from '../useRosterChange';
import { ChoiceList } from './ChoiceList';
import { toTeamChoice } from './toTeamChoice';

export function LinkTeamsSheet({ eventId, onCreatePress, onClose }) {
  const teams = useSelector(state => selectUnlinkedTeams(state, eventId));
  const choices = useMemo(() => teams.map(toTeamChoice), [teams]);
  const changeRoster = useRosterChange(eventId);
  const [teamIds, setTeamIds] = useState([]);
  const isAllSelected = teamIds.length === teams.length;

  async function handleLinkPress() {
    if (await changeRoster(linkTeams, { teamIds })) {
      onClose();
    }
  }

  function handleCreatePress() {
    onClose();
    onCreatePress();
  }

  return (
    <Sheet
      title="Link teams"
      subtitle="Their members join the roster as players."
      onClose={onClose}
    >
      <ChoiceList
        searchLabel="Search teams"
        choices={choices}
        selectedIds={teamIds}
        onPress={teamId => setTeamIds(selectedIds => xor(selectedIds, [teamId]))}
      />
      <Row>
        <Button
          label="New team"
          icon="plus"
          variant="secondary"
          isCompact
          flex={1}
          onPress={handleCreatePress}
        />
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          icon="check-all"
          variant="secondary"
          isCompact
          flex={1}
          onPress={() => setTeamIds(isAllSelected ? [] : teams.map(team => team.id))}
        />
      </Row>
      <Button
        label={
          teamIds.length === 0
            ? 'Select teams to link'
            : `Link ${formatCount(teamIds.length, 'team')}`
        }
        isDisabled={teamIds.length === 0}
        onPress={handleLinkPress}
      />
    </Sheet>
  );
}
