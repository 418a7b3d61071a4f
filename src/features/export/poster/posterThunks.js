import { reportError, toastShown } from '../../../store/toastSlice';
import { shareFiles } from '../shareFiles';

// In both thunks, `capturePage(pageIndex)` resolves the URI of a PNG, or null to cancel the export.

/** Saves each page as it is captured. Resolves "saved", "denied", "cancelled" or "failed". */
export function savePoster({ pageCount, capturePage }) {
  return async (dispatch, getState, { services }) => {
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      try {
        const uri = await capturePage(pageIndex);
        if (uri === null) {
          return 'cancelled';
        }
        if ((await services.photoLibrary.savePhoto(uri)) === 'denied') {
          dispatch(
            toastShown({
              tone: 'error',
              message: 'Lapcrown needs permission to save to your photos',
              action: { type: 'openSettings' },
            }),
          );
          return 'denied';
        }
      } catch (error) {
        const imageName = pageCount === 1 ? 'the image' : `image ${pageIndex + 1} of ${pageCount}`;
        dispatch(reportError(error, `Couldn’t save ${imageName}. Try again, or share instead.`));
        return 'failed';
      }
    }
    const message = pageCount === 1 ? 'Saved to photos' : `${pageCount} images saved to photos`;
    dispatch(toastShown({ message }));
    return 'saved';
  };
}

/** Captures every page, then opens one share sheet with all of them. */
export function sharePoster({ pageCount, capturePage }) {
  return async dispatch => {
    const uris = [];
    try {
      for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
        const uri = await capturePage(pageIndex);
        if (uri === null) {
          return;
        }
        uris.push(uri);
      }
    } catch (error) {
      dispatch(reportError(error, 'Couldn’t create the image. Try again.'));
      return;
    }
    const successMessage = pageCount === 1 ? 'Image shared' : `${pageCount} images shared`;
    await dispatch(shareFiles({ uris, mimeType: 'image/png', successMessage }));
  };
}
