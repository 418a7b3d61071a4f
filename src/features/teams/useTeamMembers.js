import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { MEMBER_ROLE_ID } from '../../domain/catalog';
import { createParticipant } from '../../domain/participant';
import { createParticipantId } from '../participants/createParticipantId';
import {
  selectLatestParticipantId,
  selectParticipantsById,
} from '../participants/participantsSlice';

/** Edits the form's `members`. A typed name stays in `newParticipants` until the team is saved. */
export function useTeamMembers(control) {
  const { field } = useController({ control, name: 'members' });
  const { value: members, onChange: setMembers } = field;
  const [newParticipants, setNewParticipants] = useState([]);
  const savedParticipantsById = useSelector(selectParticipantsById);
  const latestSavedId = useSelector(selectLatestParticipantId);

  const memberRows = useMemo(
    () =>
      members.map(member => ({
        ...member,
        participant:
          savedParticipantsById[member.participantId] ??
          newParticipants.find(({ id }) => id === member.participantId),
      })),
    [members, savedParticipantsById, newParticipants],
  );

  const toggleMember = useLatestCallback(participantId => {
    const otherMembers = members.filter(member => member.participantId !== participantId);
    const isMember = otherMembers.length < members.length;
    setMembers(isMember ? otherMembers : [...members, { participantId, roleId: MEMBER_ROLE_ID }]);
  });

  function addNewMember(displayName) {
    const id = createParticipantId(newParticipants.at(-1)?.id ?? latestSavedId);
    setNewParticipants(participants => [...participants, createParticipant(id, { displayName })]);
    toggleMember(id);
  }

  function setMemberRole(participantId, roleId) {
    setMembers(
      members.map(member =>
        member.participantId === participantId ? { participantId, roleId } : member,
      ),
    );
  }

  return { memberRows, newParticipants, toggleMember, addNewMember, setMemberRole };
}
