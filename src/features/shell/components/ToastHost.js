import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Toast } from '../../../components/overlay/Toast';
import { useServices } from '../../../services/ServicesContext';
import { selectToast, toastDismissed } from '../../../store/toastSlice';
import { undoLastChange } from '../../timing/undoLastChange';

const SUCCESS_DURATION_MS = 3000;
const NOTICE_DURATION_MS = 6000;

/** Shows the current toast. Its `action` is `{ type: 'undo', eventId }` or `{ type: 'openSettings' }`. */
export function ToastHost() {
  const dispatch = useDispatch();
  const { photoLibrary } = useServices();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    // Android announces the Snackbar's live region; iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(toast.message);
    }
    const durationMs = toast.tone === 'success' ? SUCCESS_DURATION_MS : NOTICE_DURATION_MS;
    const timeoutId = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }

  const actionPropsByType = {
    undo: { actionLabel: 'Undo', onActionPress: () => dispatch(undoLastChange(toast.action)) },
    openSettings: { actionLabel: 'Settings', onActionPress: () => photoLibrary.openSettings() },
  };
  return (
    <Toast
      message={toast.message}
      detail={toast.detail}
      tone={toast.tone}
      onDismiss={() => dispatch(toastDismissed())}
      {...actionPropsByType[toast.action?.type]}
    />
  );
}
