import { collectionsLoaded } from '../../store/dataActions';
import { settingsReplaced } from '../settings/settingsSlice';

/** Loads the settings and every collection, without lap times. Rejects if either is unreadable. */
export function loadAppData() {
  return async (dispatch, getState, { services, repository }) => {
    dispatch(settingsReplaced(await services.settingsStorage.readSettings()));
    dispatch(collectionsLoaded(await repository.loadCollections()));
  };
}
