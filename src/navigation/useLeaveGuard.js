import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../components/overlay/DialogProvider';

/**
 * Asks before the screen is left while `hasUnsavedChanges` is true.
 * Returns `releaseGuard`, to call before navigating away after a save or delete.
 */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isReleasedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
