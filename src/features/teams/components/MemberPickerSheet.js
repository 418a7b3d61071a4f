import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet, useSheetDismissGuard } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { findNamesakes, getParticipantSearchText } from '../../../domain/participant';
import { filterByQuery, formatCount } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { NameEntryField } from '../../participants/components/NameEntryField';
import { NewNameCard } from '../../participants/components/NewNameCard';
import { ParticipantAvatar } from '../../participants/components/ParticipantAvatar';
import { selectSortedParticipants } from '../../participants/participantsSlice';
import { useNameEntry } from '../../participants/useNameEntry';

const NAMESAKE_NOTICE = 'Someone with this name is listed below';

const MemberCheckboxRow = memo(function MemberCheckboxRow({ participant, isMember, onPress }) {
  return (
    <ChoiceRow
      role="checkbox"
      isSelected={isMember}
      leading={<ParticipantAvatar participant={participant} />}
      title={participant.displayName}
      subtitle={participant.gamerTag}

      onPress={() => onPress(participant.id)}
    />
  );
});

/** Returns the unsaved participants, newest first, and then the saved ones by name. */
function useCandidates(newParticipants) {
  const savedParticipants = useSelector(selectSortedParticipants);
  return useMemo(
    () => [...newParticipants].reverse().concat(savedParticipants),
    [newParticipants, savedParticipants],
  );
}

function MemberPicker({ memberRows, newParticipants, onToggleMember, onAddNewMember, onClose }) {
  const { height: windowHeight } = useWindowDimensions();
  const nameEntry = useNameEntry();
  const query = nameEntry.text.trim();
  const candidates = useCandidates(newParticipants);
  const matches = useMemo(
    () => filterByQuery(candidates, query, getParticipantSearchText),
    [candidates, query],
  );
  const memberIds = new Set(memberRows.map(row => row.participantId));

  // Text that matches nobody is a name still to be added, not a search.
  const hasPendingName = query !== '' && matches.length === 0;
  useSheetDismissGuard(hasPendingName);

  // Enter picks the participant of that name, and creates one only where there is none.
  function addTypedName({ isNew }) {
    const displayName = nameEntry.takeName();
    if (displayName === '') {
      return;
    }
    const [namesake] = isNew ? [] : findNamesakes(candidates, displayName);
    if (!namesake) {
      onAddNewMember(displayName);
    } else if (!memberIds.has(namesake.id)) {
      onToggleMember(namesake.id);
    }
  }

  function handleDonePress() {
    if (hasPendingName) {
      addTypedName({ isNew: true });
    }
    onClose();
  }

  const newNameCard =
    query === '' ? null : (
      <NewNameCard
        displayName={query}
        namesakeNotice={findNamesakes(matches, query).length > 0 ? NAMESAKE_NOTICE : null}
        onPress={() => addTypedName({ isNew: true })}
      />
    );

  return (
    <View style={[styles.picker, { height: windowHeight }]}>
      <NameEntryField
        label="Search or type a new name"
        nameEntry={nameEntry}
        onSubmit={() => addTypedName({ isNew: false })}
      />
      {candidates.length === 0 && query === '' ? (
        <EmptyState
          icon="account-plus-outline"
          title="No participants yet"
          message="Type a name above to add your first member."
        />
      ) : (
        <CardList
          scrollResetKey={query}
          items={matches}
          getKey={participant => participant.id}
          header={newNameCard}
          renderRow={participant => (
            <MemberCheckboxRow
              participant={participant}
              isMember={memberIds.has(participant.id)}
              onPress={onToggleMember}
            />
          )}
          contentStyle={styles.listContent}
        />
      )}
      <Row gap={spacing.xl}>
        <AppText variant="subtitle" isTabular>
          {formatCount(memberRows.length, 'member')}
        </AppText>
        <Button label="Done" flex={1} onPress={handleDonePress} />
      </Row>
    </View>
  );
}

export function MemberPickerSheet(pickerProps) {
  return (
    <Sheet title="Add members" onClose={pickerProps.onClose}>
      <MemberPicker {...pickerProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The picker asks for the window's height and shrinks to the sheet's maximum.
  picker: { flexShrink: 1, gap: spacing.md },
  listContent: { paddingHorizontal: 0, paddingBottom: 0 },
});
