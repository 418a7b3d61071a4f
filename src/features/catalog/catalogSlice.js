import { combineReducers, createSelector } from '@reduxjs/toolkit';
import { collectionAdapter, createCollectionReducer } from '../../store/createCollectionReducer';

export const catalogReducer = combineReducers({
  categories: createCollectionReducer('categories'),
  modes: createCollectionReducer('modes'),
  roles: createCollectionReducer('roles'),
  customFields: createCollectionReducer('customFields'),
});

export const { selectAll: selectCategories, selectById: selectCategory } =
  collectionAdapter.getSelectors(state => state.catalog.categories);
export const { selectAll: selectModes, selectById: selectMode } = collectionAdapter.getSelectors(
  state => state.catalog.modes,
);
export const { selectAll: selectRoles, selectEntities: selectRolesById } =
  collectionAdapter.getSelectors(state => state.catalog.roles);
export const { selectAll: selectCustomFields } = collectionAdapter.getSelectors(
  state => state.catalog.customFields,
);

export const selectEventRoles = createSelector([selectRoles], roles =>
  roles.filter(role => role.scope === 'event'),
);
export const selectTeamRoles = createSelector([selectRoles], roles =>
  roles.filter(role => role.scope === 'team'),
);
