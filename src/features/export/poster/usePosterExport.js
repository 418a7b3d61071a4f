import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { savePoster, sharePoster } from './posterThunks';
import { usePageCapture } from './usePageCapture';

/** Saves or shares every page of the poster. `pendingAction` is "save", "share" or null. */
export function usePosterExport(event, pageCount) {
  const dispatch = useDispatch();
  const { posterRef, capturedPageIndex, capturePage, endCapture } = usePageCapture(
    event,
    pageCount,
  );
  const [pendingAction, setPendingAction] = useState(null);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function runExport(action, createThunk) {
    setPendingAction(action);
    const status = await dispatch(createThunk({ pageCount, capturePage }));
    endCapture();
    setPendingAction(null);
    return status;
  }

  async function saveImages() {
    const status = await runExport('save', savePoster);
    setIsPermissionDenied(status === 'denied');
  }

  const shareImages = () => runExport('share', sharePoster);

  return {
    posterRef,
    capturedPageIndex,
    pendingAction,
    isPermissionDenied,
    saveImages,
    shareImages,
  };
}
