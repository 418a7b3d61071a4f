import keyBy from 'lodash/keyBy';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { CardList } from '../../../components/CardList';
import { EmptyStateContent } from '../../../components/EmptyState';
import { selectParticipants, selectParticipantsById } from '../../participants/participantsSlice';
import { useParticipantSearch } from '../../participants/useParticipantSearch';
import { CandidateRow } from './CandidateRow';
import { MemberSheet } from './MemberSheet';

const getParticipantId = participant => participant.id;

/** Returns the matches by name. Without a query, those created since mounting lead, newest first. */
function useCandidates(query) {
  const matches = useParticipantSearch(query);
  const participants = useSelector(selectParticipants);
  const [initialParticipantsById] = useState(useSelector(selectParticipantsById));
  return useMemo(() => {
    if (query !== '') {
      return matches;
    }
    return [
      ...participants.filter(({ id }) => !initialParticipantsById[id]).reverse(),
      ...matches.filter(({ id }) => initialParticipantsById[id]),
    ];
  }, [initialParticipantsById, matches, participants, query]);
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
          event={event}
          participantId={openParticipantId}
          onClose={() => setOpenParticipantId(null)}
        />
      )}
    </>
  );
}
