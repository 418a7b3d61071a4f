import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { Fill } from '../../../components/Fill';
import { SearchField } from '../../../components/form/SearchField';
import { IconButton } from '../../../components/IconButton';
import { NoMatchState } from '../../../components/NoMatchState';
import { Row } from '../../../components/Row';
import { useSearch } from '../../../components/useSearch';
import { selectRosterEntries, selectRosterSummary } from '../rosterSelectors';

import { useSendInvite } from '../useSendInvite';
import { MemberSheet } from './MemberSheet';
import { RosterRow } from './RosterRow';
import { TabSummary } from './TabSummary';

const getEntryId = ({ participant }) => participant.id;
const getEntryText = ({ participant, team }) =>
  [participant.displayName, participant.gamerTag, team?.name, team?.tag].join(' ');

export function RosterTab({ eventId }) {
  const navigation = useNavigation();
  const { title, caption, isEventClosed, isTeamEvent } = useSelector(
    state => selectRosterSummary(state, eventId),
    shallowEqual,
  );
  const entries = useSelector(state => selectRosterEntries(state, eventId));
  const sendInvite = useSendInvite(eventId);
  const { query, setQuery, matches, isSearchable } = useSearch(entries, getEntryText);
  const [openParticipantId, setOpenParticipantId] = useState(null);

  const openAddParticipants = () => navigation.navigate('AddParticipants', { eventId });
  const openImport = () => navigation.navigate('Import', { eventId, kind: 'roster' });

  if (entries.length === 0) {
    return isEventClosed ? (
      <EmptyState
        icon="account-multiple-outline"
        tone="neutral"
        title="Nobody on the roster"
        message="Duplicate this event to run it with a new roster."
      />
    ) : (
      <EmptyState
        icon="account-multiple-plus-outline"
        title="Who’s playing?"
        message="Type their names one after another, or import a sign-up sheet."
      >
        <Row>
          <Button
            label="Import"
            icon="tray-arrow-down"
            variant="secondary"
            flex={2}
            onPress={openImport}
            accessibilityLabel="Import roster"
          />
          <Button
            label="Add people"
            icon="account-plus-outline"
            flex={3}
            onPress={openAddParticipants}
          />
        </Row>
      </EmptyState>
    );
  }

  return (
    <Fill>
      <CardList
        items={matches}
        scrollResetKey={query}
        getKey={getEntryId}
        renderRow={entry => (
          <RosterRow
            {...entry}
            isTeamEvent={isTeamEvent}
            onPress={setOpenParticipantId}
            onInvitePress={isEventClosed ? undefined : sendInvite}
          />
        )}
        header={
          <>
            <TabSummary title={title} caption={caption}>
              {!isEventClosed && (
                <IconButton icon="tray-arrow-down" label="Import roster" onPress={openImport} />
              )}
              <Button
                label="Add people"
                icon="account-plus-outline"
                variant="secondary"
                isCompact
                onPress={openAddParticipants}
              />
            </TabSummary>
            {isSearchable && (
              <SearchField label="Search roster" value={query} onChange={setQuery} />
            )}
          </>
        }
        emptyState={<NoMatchState query={query} onClear={() => setQuery('')} />}
      />
      {openParticipantId !== null && (
        <MemberSheet
          eventId={eventId}
          participantId={openParticipantId}
          onClose={() => setOpenParticipantId(null)}
        />
      )}
    </Fill>
  );
}
