import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { HOST_ROLE_ID, PLAYER_ROLE_ID } from '../../../domain/catalog';
import { isClosed } from '../../../domain/event';
import { formatPlayerCount } from '../../../domain/eventLabels';
import { findNamesakes } from '../../../domain/participant';
import { findRosterMember } from '../../../domain/roster';
import { formatNameList } from '../../../domain/text';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectEvent } from '../../events/eventsSlice';
import { NameEntryField } from '../../participants/components/NameEntryField';
import { NewNameCard } from '../../participants/components/NewNameCard';
import { selectParticipants } from '../../participants/participantsSlice';
import { useNameEntry } from '../../participants/useNameEntry';
import { AdditionBanner } from '../components/AdditionBanner';
import { CandidateList } from '../components/CandidateList';
import { NewMemberOptions } from '../components/NewMemberOptions';

import { useRosterAdditions } from '../useRosterAdditions';

function createInitialOptions(event, teamId) {
  const defaultTeamId = event.entrantType === 'team' ? event.teamIds[0] : null;
  return {
    roleIds: [isClosed(event) ? HOST_ROLE_ID : PLAYER_ROLE_ID],
    teamId: teamId ?? defaultTeamId ?? null,
  };
}

function describeNamesakes(event, namesakes) {
  if (namesakes.length === 0) {
    return null;
  }
  const isOnRoster = namesakes.some(({ id }) => findRosterMember(event, id));
  return `Someone with this name is already ${isOnRoster ? 'on the roster' : 'saved'}`;
}

function AddParticipantsContent({ event, initialTeamId, navigation }) {
  const eventId = event.id;
  const [options, setOptions] = useState(() => createInitialOptions(event, initialTeamId));
  const participants = useSelector(selectParticipants);
  const nameEntry = useNameEntry();
  const { addParticipant, failedNames, retryFailedAdditions } = useRosterAdditions(
    eventId,
    options,
  );
  const query = nameEntry.text.trim();
  useLeaveGuard(query !== '');

  function addTypedName({ isNew }) {
    const displayName = nameEntry.takeName();
    if (displayName !== '') {
      addParticipant({ displayName, isNew });
    }
  }

  const addSavedParticipant = useLatestCallback(participantId => {
    nameEntry.handleTextChange('');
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
        <NameEntryField
          label="Name"
          placeholder="Type a new name, or search"
          nameEntry={nameEntry}
          onSubmit={() => addTypedName({ isNew: false })}
          autoFocus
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
                displayName={query}
                namesakeNotice={describeNamesakes(event, findNamesakes(participants, query))}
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
