import { useDispatch } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { useConfirmRetry } from '../useConfirmRetry';

/**
 * Returns `saveInstant(thunk)`. The moment of a start or a lap cannot be repeated, so a failed write
 * is offered again with the same thunk.
 */
export function useSaveInstant() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const confirmRetry = useConfirmRetry();

  return async function saveInstant(thunk) {
    const { isSuccess, isRefusal } = await dispatch(thunk);
    haptics.triggerHaptic(isSuccess ? 'success' : 'error');
    const retryOptions = {
      message: 'Saving again keeps the moment of your tap.',
      cancelLabel: 'Discard',
    };
    if (!isSuccess && !isRefusal && (await confirmRetry(retryOptions))) {
      await saveInstant(thunk);
    }
  };
}
