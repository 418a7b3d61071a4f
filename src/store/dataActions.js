import { createAction } from '@reduxjs/toolkit';

/** Replaces the data of every slice. The payload is the result of repository.loadCollections. */
export const collectionsLoaded = createAction('data/collectionsLoaded');

/** Applies `[{ collection, before, after }]` to the slices after the database has committed it. */
export const changesCommitted = createAction('data/changesCommitted');
