import { reportError, toastShown } from '../../store/toastSlice';

/**
 * Opens the share sheet with the files at `uris` and reports the outcome in a toast.
 * Never rejects: it resolves `shared`, `dismissed`, `failed` or, on Android, `unknown`.
 */
export function shareFiles({ uris, mimeType, successMessage }) {
  return async (dispatch, getState, { services }) => {
    const toastsByStatus = {
      shared: { message: successMessage },
      dismissed: { tone: 'info', message: 'Sharing cancelled' },
      unknown: { tone: 'info', message: 'Share sheet closed' },
    };
    try {
      const status = await services.sharing.shareFiles({ uris, mimeType });
      dispatch(toastShown(toastsByStatus[status]));
      return status;
    } catch (error) {
      dispatch(reportError(error, 'Couldn’t share. Try again, or choose another app.'));
      return 'failed';
    }
  };
}
