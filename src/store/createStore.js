import { configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { createRepository } from '../database/createRepository';
import { catalogReducer } from '../features/catalog/catalogSlice';
import { eventsReducer } from '../features/events/eventsSlice';
import { participantsReducer } from '../features/participants/participantsSlice';
import { settingsReducer } from '../features/settings/settingsSlice';
import { teamsReducer } from '../features/teams/teamsSlice';
import { entrantsReducer } from '../features/timing/entrantsSlice';
import { undoReducer } from '../features/timing/undoSlice';
import { toastReducer } from './toastSlice';

export function createStore(services) {
  const extraArgument = {
    services,
    repository: createRepository(services.database),
    writeMutex: new Mutex(),
  };
  return configureStore({
    reducer: {
      catalog: catalogReducer,
      entrants: entrantsReducer,
      events: eventsReducer,
      participants: participantsReducer,
      settings: settingsReducer,
      teams: teamsReducer,
      toast: toastReducer,
      undo: undoReducer,
    },
    // The two development checks traverse the whole state, every lap time included, per action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
