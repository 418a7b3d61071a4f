import moment from 'moment';
import { OVERSIZED_FILE_CAUSE, parseBackup, serializeBackup } from '../../domain/backup/backupFile';
import { packEvent } from '../../domain/backup/packedEvent';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import { RuleError } from '../../domain/RuleError';
import { reportError, toastShown } from '../../store/toastSlice';
import { selectCatalogRecords } from '../catalog/catalogSelectors';
import { selectSettings } from '../settings/settingsSlice';

const CAUSES_BY_PICK_STATUS = {
  tooLarge: OVERSIZED_FILE_CAUSE,
  notUtf8: 'It isn’t UTF-8 text. Choose the .json file exactly as Lapcrown saved it.',
};

/** Shows a RuleError as the cause under `refusalMessage`, and any other error as `failureMessage`. */
function reportFileError(error, { refusalMessage, failureMessage }) {
  return error instanceof RuleError
    ? toastShown({ tone: 'error', message: refusalMessage, detail: error.message })
    : reportError(error, failureMessage);
}

async function readPackedCollections(repository) {
  const collections = await repository.loadCollections();
  const events = [];
  // Each event is packed before the next is read, so one event's lap objects exist at a time.
  for (const eventData of collections.events) {
    events.push(packEvent(eventData, await repository.listLapTimes(eventData.event.id)));
  }
  return { ...collections, events };
}

/** Writes a backup to the cache and resolves `{ uri, createdAt }`, or null after an error toast. */
export function createBackupFile() {
  return async (dispatch, getState, { services, repository, writeMutex }) => {
    try {
      const collections = await writeMutex.runExclusive(() => readPackedCollections(repository));
      const createdAt = new Date(services.clock.getNow()).toISOString();
      const text = serializeBackup({
        createdAt,
        settings: selectSettings(getState()),
        collections,
      });
      const fileName = `Lapcrown-backup-${moment(createdAt).format('YYYY-MM-DD-HHmm')}.json`;
      return { uri: await services.files.writeCacheFile(fileName, text), createdAt };
    } catch (error) {
      dispatch(
        reportFileError(error, {
          refusalMessage: 'Couldn’t back up',
          failureMessage: 'Couldn’t back up. Check that the phone has free space, then try again.',
        }),
      );
      return null;
    }
  };
}

/** Resolves the validated backup that the organizer picks, or null. It changes no data. */
export function pickBackup() {
  return async (dispatch, getState, { services }) => {
    try {
      const { status, text } = await services.documentPicker.pickTextFile({
        maxBytes: MAX_BACKUP_BYTES,
      });
      if (status in CAUSES_BY_PICK_STATUS) {
        throw new RuleError(CAUSES_BY_PICK_STATUS[status]);
      }
      return status === 'picked' ? parseBackup(text, selectCatalogRecords(getState())) : null;
    } catch (error) {
      dispatch(
        reportFileError(error, {
          refusalMessage: 'Backup file not valid',
          failureMessage: 'Couldn’t read that file. Save it to this phone, then try again.',
        }),
      );
      return null;
    }
  };
}
