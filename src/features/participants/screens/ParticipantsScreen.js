import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState, EmptyStateContent } from '../../../components/EmptyState';
import { Fill } from '../../../components/Fill';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../../../components/FloatingAddButton';
import { SearchField } from '../../../components/form/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { formatCount } from '../../../domain/text';
import { GUTTER, spacing } from '../../../theme/tokens';
import { ParticipantRow } from '../components/ParticipantRow';
import { selectTeamNamesByParticipantId } from '../participantSelectors';
import { selectParticipantCount } from '../participantsSlice';
import { useParticipantSearch } from '../useParticipantSearch';

const getParticipantId = participant => participant.id;

export function ParticipantsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const participantCount = useSelector(selectParticipantCount);
  const teamNamesById = useSelector(selectTeamNamesByParticipantId);
  const [query, setQuery] = useState('');
  const matches = useParticipantSearch(query);
  const openEditor = useCallback(
    participantId => navigation.navigate('ParticipantEditor', { participantId }),
    [navigation],
  );

  if (participantCount === 0) {
    return (
      <Screen>
        <ScreenHeader title="Participants" onBack={navigation.goBack} />
        <EmptyState
          icon="account-multiple-outline"
          title="No participants yet"
          message="Save your players, hosts and casters once, and add them to any event or team."
        >
          <Button label="New participant" icon="plus" onPress={openEditor} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Participants"
        subtitle={formatCount(participantCount, 'person', 'people')}
        onBack={navigation.goBack}
      />
      <SearchField
        label="Search by name or gamer tag"
        value={query}
        onChange={setQuery}
        style={styles.search}
      />
      <Fill style={{ marginBottom: insets.bottom }}>
        <CardList
          items={matches}
          scrollResetKey={query}
          getKey={getParticipantId}
          renderRow={participant => (
            <ParticipantRow
              participant={participant}
              teamNames={teamNamesById[participant.id]}
              onPress={openEditor}
            />
          )}
          contentStyle={styles.listContent}
          emptyState={
            <EmptyStateContent
              icon="account-search-outline"
              title="No match"
              message={`No name or gamer tag matches “${query.trim()}”.`}
            >
              <Button label="Show everyone" variant="secondary" onPress={() => setQuery('')} />
            </EmptyStateContent>
          }
        />
        <FloatingAddButton label="New participant" onPress={openEditor} />
      </Fill>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: spacing.md },
  listContent: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
