import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingAddButton } from '../../../components/FloatingAddButton';
import { SearchField } from '../../../components/form/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { TabHeader } from '../../../components/layout/TabHeader';
import { NoMatchState } from '../../../components/NoMatchState';
import { Row } from '../../../components/Row';
import { useSearch } from '../../../components/useSearch';
import { sortTeams } from '../../../domain/team';
import { formatCount } from '../../../domain/text';
import { GUTTER, spacing } from '../../../theme/tokens';
import { TeamList } from '../components/TeamList';
import { DEFAULT_TEAM_SORT, TeamSortChips } from '../components/TeamSortChips';
import { selectTeamCount, selectTeams } from '../teamsSlice';

const getTeamName = team => team.name;

function TeamBrowser({ onAddPress }) {
  const teams = useSelector(selectTeams);
  const [sort, setSort] = useState(DEFAULT_TEAM_SORT);
  const sortedTeams = useMemo(() => sortTeams(teams, sort), [teams, sort]);
  const { query, setQuery, matches } = useSearch(sortedTeams, getTeamName);

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Search teams" value={query} onChange={setQuery} />
        <Row style={styles.sortRow}>
          <TeamSortChips sort={sort} onChange={setSort} />
          <AppText color="textMuted">{formatCount(matches.length, 'team')}</AppText>
        </Row>
      </View>
      {matches.length > 0 ? (
        <>
          <TeamList teams={matches} scrollResetKey={JSON.stringify({ query, sort })} />
          <FloatingAddButton label="New team" onPress={onAddPress} />
        </>
      ) : (
        <ScreenScrollView>
          <NoMatchState query={query} onClear={() => setQuery('')} />
        </ScreenScrollView>
      )}
    </>
  );
}

export function TeamsScreen({ navigation }) {
  const hasTeams = useSelector(state => selectTeamCount(state) > 0);
  const openEditor = () => navigation.navigate('TeamEditor');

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
      {hasTeams ? (
        <TeamBrowser onAddPress={openEditor} />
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
