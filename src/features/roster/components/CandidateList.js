import keyBy from 'lodash/keyBy';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { CardList } from '../../../components/CardList';
import { EmptyStateContent } from '../../../components/EmptyState';
import { getParticipantSearchText } from '../../../domain/participant';
import { filterByQuery } from '../../../domain/text';
import {
  selectParticipants,
  selectParticipantsById,
  selectSortedParticipants,
} from '../../participants/participantsSlice';
import { CandidateRow } from './CandidateRow';
import { MemberSheet } from './MemberSheet';

const getParticipantId = participant => participant.id;

/** Returns the matches: those created since mounting, newest first, and then the others by name. */
function useCandidates(query) {
  const participants = useSelector(selectParticipants);
  const sortedParticipants = useSelector(selectSortedParticipants);
  const [initialParticipantsById] = useState(useSelector(selectParticipantsById));
  const candidates = useMemo(
    () => [
      ...participants.filter(({ id }) => !initialParticipantsById[id]).reverse(),
      ...sortedParticipants.filter(({ id }) => initialParticipantsById[id]),
    ],
    [initialParticipantsById, participants, sortedParticipants],
  );
  return useMemo(
    () => filterByQuery(candidates, query, getParticipantSearchText),
    [candidates, query],
  );
}

/** The saved participants. A tap adds one to the roster, or opens the sheet of one already on it. */
export function CandidateList({ event, query, header, onAddPress }) {
  const candidates = useCandidates(query);
  const membersById = useMemo(() => keyBy(event.roster, 'participantId'), [event.roster]);
  const [openParticipantId, setOpenParticipantId] = useState(null);

  function renderRow(participant) {
    const member = membersById[participant.id];
    const handlePress = member ? setOpenParticipantId : onAddPress;
    return <CandidateRow participant={participant} member={member} onPress={handlePress} />;
  }

  return (
    <>
      <CardList
        items={candidates}
        scrollResetKey={query}
        getKey={getParticipantId}
        renderRow={renderRow}
        header={header}
        emptyState={
          query === '' ? (
            <EmptyStateContent
              icon="keyboard-return"
              title="Type a name, press Enter"
              message="Each name is saved at once, so go straight on to the next."
            />
          ) : null
        }
      />
      {openParticipantId !== null && (
        <MemberSheet
          eventId={event.id}
          participantId={openParticipantId}
          onClose={() => setOpenParticipantId(null)}
        />
      )}
    </>
  );
}
