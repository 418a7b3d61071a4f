import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SearchField } from '../../../components/form/SearchField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { HOST_ROLE_ID, PLAYER_ROLE_ID } from '../../../domain/catalog';
import { isClosed } from '../../../domain/event';
import { formatPlayerCount } from '../../../domain/eventLabels';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../domain/limits';
import { formatNameList } from '../../../domain/text';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectEvent } from '../../events/eventsSlice';
import { AdditionBanner } from '../components/AdditionBanner';
import { CandidateList } from '../components/CandidateList';
import { NewMemberOptions } from '../components/NewMemberOptions';
import { NewNameCard } from '../components/NewNameCard';
import { useNameEntry } from '../useNameEntry';
import { useRosterAdditions } from '../useRosterAdditions';

function createInitialOptions(event, teamId) {
  const defaultTeamId = event.entrantType === 'team' ? event.teamIds[0] : null;
  return {
    roleIds: [isClosed(event) ? HOST_ROLE_ID : PLAYER_ROLE_ID],
    teamId: teamId ?? defaultTeamId ?? null,
  };
}

function AddParticipantsContent({ event, initialTeamId, navigation }) {
  const eventId = event.id;
  const [options, setOptions] = useState(() => createInitialOptions(event, initialTeamId));
  const { text, handleKeyPress, handleTextChange, takeName } = useNameEntry();
  const { addParticipant, failedNames, retryFailedAdditions } = useRosterAdditions(
    eventId,
    options,
  );
  const query = text.trim();
  useLeaveGuard(query !== '');

  function addTypedName({ isNew }) {
    const displayName = takeName();
    if (displayName !== '') {
      addParticipant({ displayName, isNew });
    }
  }

  const addSavedParticipant = useLatestCallback(participantId => {
    handleTextChange('');
    addParticipant({ participantId });
  });

  return (
    <Screen>
      <ScreenHeader
        title="Add people"
        subtitle={`${formatPlayerCount(event)} · ${event.name}`}
        onBack={navigation.goBack}
      />
      <View style={styles.form}>
        <SearchField
          label="Name"
          placeholder="Type a new name, or search"
          value={text}
          onChange={handleTextChange}
          onKeyPress={handleKeyPress}
          onSubmitEditing={() => addTypedName({ isNew: false })}
          blurOnSubmit={false}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoFocus
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="enter"
        />
        <NewMemberOptions eventId={eventId} options={options} onChange={setOptions} />
      </View>
      <CandidateList
        event={event}
        query={query}
        onAddPress={addSavedParticipant}
        header={
          <>
            <AdditionBanner event={event} options={options} />
            {failedNames.length > 0 && (
              <Banner
                tone="error"
                icon="alert-circle-outline"
                message={`Not added: ${formatNameList(failedNames)}`}
                actionLabel="Retry"
                onActionPress={retryFailedAdditions}
              />
            )}
            {query !== '' && (
              <NewNameCard
                event={event}
                displayName={query}
                onPress={() => addTypedName({ isNew: true })}
              />
            )}
          </>
        }
      />
      <ActionBar>
        {!isClosed(event) && (
          <Button
            label="Import"
            accessibilityLabel="Import roster"
            icon="tray-arrow-down"
            variant="secondary"
            flex={2}
            onPress={() => navigation.navigate('Import', { eventId, kind: 'roster' })}
          />
        )}
        <Button label="Done" flex={3} onPress={navigation.goBack} />
      </ActionBar>
    </Screen>
  );
}

export function AddParticipantsScreen({ navigation, route }) {
  const { eventId, teamId } = route.params;
  const event = useSelector(state => selectEvent(state, eventId));
  return event ? (
    <AddParticipantsContent event={event} initialTeamId={teamId} navigation={navigation} />
  ) : null;
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, paddingHorizontal: GUTTER },
});
