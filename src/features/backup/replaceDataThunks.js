import { unpackEvent } from '../../domain/backup/packedEvent';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createWriteThunk } from '../../store/createWriteThunk';
import { collectionsLoaded } from '../../store/dataActions';
import { toastShown } from '../../store/toastSlice';
import { selectCategories, selectModes, selectRoles } from '../catalog/catalogSlice';
import { settingsReplaced } from '../settings/settingsSlice';

function* unpackEventsLazily(packedEvents) {
  for (const packedEvent of packedEvents) {
    yield unpackEvent(packedEvent);
  }
}

async function replaceCollections(collections, { dispatch, repository }) {
  const packedEvents = collections.events;
  await repository.replaceAllData({ ...collections, events: unpackEventsLazily(packedEvents) });
  // Reading the database back could fail after the commit and leave the old data in the store.
  const events = packedEvents.map(packedEvent => unpackEvent(packedEvent, { skipLapTimes: true }));
  dispatch(collectionsLoaded({ ...collections, events }));
}

/** Settings are stored outside SQLite, so they cannot join its transaction. Resolves a boolean. */
async function tryReplaceSettings(settings, { dispatch, services }) {
  try {
    await services.settingsStorage.writeSettings(settings);
    dispatch(settingsReplaced(settings));
    return true;
  } catch (error) {
    console.error(error);
    return false;
  }
}

async function replaceData({ collections, settings, message }, context) {
  await replaceCollections(collections, context);
  const hasReplacedSettings = await tryReplaceSettings(settings, context);
  const settingsWarning = {
    tone: 'warning',
    detail: 'Your settings couldn’t be saved, so they are as they were.',
  };
  context.dispatch(toastShown({ message, ...(!hasReplacedSettings && settingsWarning) }));
}

function createEmptyCollections(state) {
  const isBuiltIn = item => item.builtIn;
  return {
    categories: selectCategories(state).filter(isBuiltIn),
    modes: selectModes(state).filter(isBuiltIn),
    roles: selectRoles(state).filter(isBuiltIn),
    customFields: [],
    participants: [],
    teams: [],
    events: [],
  };
}

/** Replaces all data and settings with a backup from pickBackup. */
export const restoreBackup = createWriteThunk(
  (backup, context) => replaceData({ ...backup, message: 'Backup restored' }, context),
  'Couldn’t write the backup to this phone, so nothing was changed. Check that it has free space.',
);

export const eraseAllData = createWriteThunk((payload, context) => {
  const collections = createEmptyCollections(context.getState());
  return replaceData(
    { collections, settings: DEFAULT_SETTINGS, message: 'All data erased' },
    context,
  );
}, 'Couldn’t erase. Nothing was changed, so try again.');
