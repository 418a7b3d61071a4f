import { useDialogs } from '../../components/overlay/DialogProvider';

/** Returns `confirmRetry({ message, cancelLabel })`, which offers to repeat a failed write. */
export function useConfirmRetry() {
  const { confirmAction } = useDialogs();
  return options =>
    confirmAction({
      icon: 'alert-circle-outline',
      tone: 'error',
      title: 'That wasn’t saved',
      confirmLabel: 'Save again',
      ...options,
    });
}
