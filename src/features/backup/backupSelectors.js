import { createSelector } from '@reduxjs/toolkit';
import { summarizeCollections } from '../../domain/backup/summarizeCollections';
import { selectCatalogRecords } from '../catalog/catalogSelectors';
import { selectParticipants } from '../participants/participantsSlice';

export const selectDataSummary = createSelector(
  [selectCatalogRecords, selectParticipants],
  (records, participants) => summarizeCollections({ ...records, participants }),
);
