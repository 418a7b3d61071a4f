import { createEntityAdapter, createReducer } from '@reduxjs/toolkit';
import { changesCommitted, collectionsLoaded } from './dataActions';

export const collectionAdapter = createEntityAdapter();

/** Returns a reducer that mirrors a repository collection as `{ ids, entities }`. */
export function createCollectionReducer(collection, toEntity = record => record) {
  return createReducer(collectionAdapter.getInitialState(), builder => {
    builder.addCase(collectionsLoaded, (state, { payload: collections }) => {
      const entities = collections[collection].map(toEntity);
      return {
        ids: entities.map(entity => entity.id),
        entities: Object.fromEntries(entities.map(entity => [entity.id, entity])),
      };
    });
    builder.addCase(changesCommitted, (state, { payload: changes }) => {
      for (const { before, after } of changes.filter(change => change.collection === collection)) {
        if (after) {
          collectionAdapter.setOne(state, toEntity(after));
        } else {
          collectionAdapter.removeOne(state, toEntity(before).id);
        }
      }
    });
  });
}
