import { createSelector } from '@reduxjs/toolkit';
import { sortByName } from '../../domain/text';
import { collectionAdapter, createCollectionReducer } from '../../store/createCollectionReducer';

export const participantsReducer = createCollectionReducer('participants');

export const {
  selectAll: selectParticipants,
  selectById: selectParticipant,
  selectEntities: selectParticipantsById,
  selectTotal: selectParticipantCount,
} = collectionAdapter.getSelectors(state => state.participants);

/** Returns the id of the most recently created participant, or undefined. */
export function selectLatestParticipantId(state) {
  return state.participants.ids.at(-1);
}

export const selectSortedParticipants = createSelector([selectParticipants], participants =>
  sortByName(participants, participant => participant.displayName),
);
