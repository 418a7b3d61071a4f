import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { useExclusiveHandler } from '../../components/useExclusiveHandler';
import { waitForPaint } from '../../utils/waitForPaint';
import { shareFiles } from '../export/shareFiles';
import { saveSettings } from '../settings/settingsSlice';
import { createBackupFile, pickBackup } from './backupThunks';
import { eraseAllData, restoreBackup } from './replaceDataThunks';

// Android cannot report that a share completed, and a false "Last backup" could cost the data.
const SAVE_CONFIRMATION = {
  icon: 'tray-arrow-up',
  title: 'Did you save the backup?',
  message: 'Lapcrown can’t tell whether the file was saved or sent.',
  confirmLabel: 'Yes, it’s saved',
  cancelLabel: 'Not yet',
};

/**
 * The state and handlers of Back up, Restore and Erase all data.
 * `replacement` awaits confirmation: `{ backup }` for a restore, `{ backup: null }` for an erase.
 */
export function useDataActions() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const [progressLabel, setProgressLabel] = useState(null);
  const [replacement, setReplacement] = useState(null);

  async function dispatchWithProgress(label, thunk) {
    setProgressLabel(label);
    await waitForPaint();
    return dispatch(thunk).finally(() => setProgressLabel(null));
  }

  async function backUpData() {
    const file = await dispatchWithProgress('Preparing your backup', createBackupFile());
    if (!file) {
      return;
    }
    const status = await dispatch(
      shareFiles({
        uris: [file.uri],
        mimeType: 'application/json',
        successMessage: 'Backup saved',
      }),
    );
    if (status === 'shared' || (status === 'unknown' && (await confirmAction(SAVE_CONFIRMATION)))) {
      await dispatch(saveSettings({ fields: { lastBackupAt: file.createdAt } }));
    }
  }

  async function requestRestore() {
    const backup = await dispatchWithProgress('Opening the backup', pickBackup());
    if (backup) {
      setReplacement({ backup });
    }
  }

  async function confirmReplacement() {
    const { isSuccess } = replacement.backup
      ? await dispatchWithProgress('Restoring your data', restoreBackup(replacement.backup))
      : await dispatchWithProgress('Erasing your data', eraseAllData());
    if (isSuccess) {
      setReplacement(null);
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }

  return {
    progressLabel,
    replacement,
    backUpData: useExclusiveHandler(backUpData),
    requestRestore: useExclusiveHandler(requestRestore),
    requestErase: () => setReplacement({ backup: null }),
    confirmReplacement,
    cancelReplacement: () => setReplacement(null),
  };
}
