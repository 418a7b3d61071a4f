import { createSelector } from '@reduxjs/toolkit';
import { compareNames, toSearchKey } from '../../domain/text';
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

/** Returns `[{ participant, searchKey }]` sorted by name. The key covers name and gamer tag. */
export const selectParticipantSearchIndex = createSelector([selectParticipants], participants =>
  [...participants]
    .sort((first, second) => compareNames(first.displayName, second.displayName))
    .map(participant => ({
      participant,
      searchKey: toSearchKey(`${participant.displayName} ${participant.gamerTag}`),
    })),
);
