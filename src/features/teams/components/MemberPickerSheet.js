import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { Row } from '../../../components/Row';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../domain/limits';
import { findNamesakes } from '../../../domain/participant';
import { formatCount, toSearchKey } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { ParticipantAvatar } from '../../participants/components/ParticipantAvatar';
import { useParticipantSearch } from '../../participants/useParticipantSearch';

const MemberCheckboxRow = memo(function MemberCheckboxRow({ participant, isMember, onPress }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isMember}
      leading={<ParticipantAvatar participant={participant} />}
      title={participant.displayName}
      subtitle={participant.gamerTag}
      trailing={
        <Icon
          name={isMember ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isMember ? 'accentText' : 'textMuted'}
        />
      }
      onPress={() => onPress(participant.id)}
    />
  );
});

/** Returns the unsaved and then the saved participants that match `query`. */
function useCandidates(query, newParticipants) {
  const savedMatches = useParticipantSearch(query);
  return useMemo(() => {
    const queryKey = toSearchKey(query);
    return newParticipants
      .filter(({ displayName }) => toSearchKey(displayName).includes(queryKey))
      .reverse()
      .concat(savedMatches);
  }, [newParticipants, savedMatches, query]);
}

function MemberPicker({ memberRows, newParticipants, onToggleMember, onAddNewMember, onClose }) {
  const { height: windowHeight } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const candidates = useCandidates(query, newParticipants);
  const memberIds = new Set(memberRows.map(row => row.participantId));
  const typedName = query.trim();
  const [namesake] = typedName ? findNamesakes(candidates, typedName) : [];

  function addTypedName() {
    onAddNewMember(typedName);
    setQuery('');
  }

  // Enter picks the participant of that name, and creates one only where there is none.
  function handleSubmit() {
    if (typedName && !namesake) {
      onAddNewMember(typedName);
    } else if (namesake && !memberIds.has(namesake.id)) {
      onToggleMember(namesake.id);
    }
    setQuery('');
  }

  const newNameRow = typedName ? (
    <ListGroup isInset>
      <ListRow
        icon="account-plus-outline"
        title={namesake ? `Add another “${typedName}”` : `Add “${typedName}”`}
        subtitle={namesake ? 'Someone with this name is listed below' : 'New participant'}
        onPress={addTypedName}
      />
    </ListGroup>
  ) : null;

  return (
    <View style={[styles.picker, { height: windowHeight }]}>
      <SearchField
        label="Search or type a new name"
        value={query}
        onChange={setQuery}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={handleSubmit}
      />
      {candidates.length === 0 && !typedName ? (
        <EmptyState
          icon="account-plus-outline"
          title="No participants yet"
          message="Type a name above to add your first member."
        />
      ) : (
        <CardList
          scrollResetKey={query}
          items={candidates}
          getKey={participant => participant.id}
          header={newNameRow}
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
        <Button label="Done" flex={1} onPress={onClose} />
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
