import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Fill } from '../../../components/Fill';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../../../components/FloatingAddButton';
import { SearchField } from '../../../components/form/SearchField';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { NoMatchState } from '../../../components/NoMatchState';
import { useSearch } from '../../../components/useSearch';
import { getParticipantSearchText } from '../../../domain/participant';
import { formatCount } from '../../../domain/text';
import { GUTTER, spacing } from '../../../theme/tokens';
import { ParticipantRow } from '../components/ParticipantRow';
import { selectTeamNamesByParticipantId } from '../participantSelectors';
import { selectSortedParticipants } from '../participantsSlice';

const getParticipantId = participant => participant.id;

export function ParticipantsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const participants = useSelector(selectSortedParticipants);
  const teamNamesById = useSelector(selectTeamNamesByParticipantId);
  const { query, setQuery, matches } = useSearch(participants, getParticipantSearchText);
  const openEditor = useCallback(
    participantId => navigation.navigate('ParticipantEditor', { participantId }),
    [navigation],
  );

  if (participants.length === 0) {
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
        subtitle={formatCount(participants.length, 'person', 'people')}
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
          emptyState={<NoMatchState query={query} onClear={() => setQuery('')} />}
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
