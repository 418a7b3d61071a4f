import { createSelector } from '@reduxjs/toolkit';
import { selectEvents } from '../events/eventsSlice';
import { selectTeams } from '../teams/teamsSlice';
import { selectCategories, selectCustomFields, selectModes, selectRoles } from './catalogSlice';

/** Returns the items of each catalog collection, keyed by the collection's name. */
export const selectCatalog = createSelector(
  [selectCategories, selectModes, selectRoles, selectCustomFields],
  (categories, modes, roles, customFields) => ({ categories, modes, roles, customFields }),
);

/** Returns the `records` parameter of the catalog rules. */
export const selectCatalogRecords = createSelector(
  [selectCatalog, selectEvents, selectTeams],
  (catalog, events, teams) => ({ ...catalog, events, teams }),
);
