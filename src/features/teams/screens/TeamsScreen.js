import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { SearchField } from '../../../components/form/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { Row } from '../../../components/Row';
import { searchTeams, sortTeams } from '../../../domain/team';
import { formatCount } from '../../../domain/text';
import { GUTTER, spacing } from '../../../theme/tokens';
import { TeamList } from '../components/TeamList';
import { DEFAULT_TEAM_SORT, TeamSortChips } from '../components/TeamSortChips';
import { selectTeams } from '../teamsSlice';

function TeamBrowser({ teams, onOpenEditor }) {
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState(DEFAULT_TEAM_SORT);
  const sortedTeams = useMemo(() => sortTeams(teams, sort), [teams, sort]);
  const matchingTeams = useMemo(() => searchTeams(sortedTeams, query), [sortedTeams, query]);

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Search teams" value={query} onChange={setQuery} />
        <Row style={styles.sortRow}>
          <TeamSortChips sort={sort} onChange={setSort} />
          <AppText color="textMuted">{formatCount(matchingTeams.length, 'team')}</AppText>
        </Row>
      </View>
      {matchingTeams.length > 0 ? (
        <>
          <TeamList
            teams={matchingTeams}
            scrollResetKey={JSON.stringify({ query, sort })}
            onTeamPress={onOpenEditor}
          />
          <FloatingAddButton label="New team" onPress={onOpenEditor} />
        </>
      ) : (
        <EmptyState
          icon="magnify"
          title="No matching teams"
          message={`No team has “${query.trim()}” in its name.`}
        >
          <Button label="Show all teams" variant="secondary" onPress={() => setQuery('')} />
        </EmptyState>
      )}
    </>
  );
}

export function TeamsScreen({ navigation }) {
  const teams = useSelector(selectTeams);
  const openEditor = useCallback(
    teamId => navigation.navigate('TeamEditor', { teamId }),
    [navigation],
  );

  return (
    <Screen>
      <TabHeader title="Teams">
        <ChoiceChip
          role="button"
          icon="account-multiple-outline"
          label="Participants"
          onPress={() => navigation.navigate('Participants')}
        />
      </TabHeader>
      {teams.length > 0 ? (
        <TeamBrowser teams={teams} onOpenEditor={openEditor} />
      ) : (
        <EmptyState
          icon="account-group"
          title="No teams yet"
          message="Give a team its colour, tag and members once, then bring it to any event."
        >
          <Button label="New team" icon="plus" onPress={openEditor} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  sortRow: { justifyContent: 'space-between' },
});
