import { captureRef, releaseCapture } from 'react-native-view-shot';
import { copyToCache } from './files';

// Without useRenderInContext, iOS resolves a blank image for a large view.
const CAPTURE_OPTIONS = { format: 'png', result: 'tmpfile', useRenderInContext: true };

/**
 * Resolves the URI of `<fileName>.png` in the cache.
 * The view must be mounted, with `collapsable={false}` and an opaque background.
 */
export async function captureView(viewRef, fileName) {
  const temporaryUri = await captureRef(viewRef, CAPTURE_OPTIONS);
  try {
    return await copyToCache(temporaryUri, `${fileName}.png`);
  } finally {
    releaseCapture(temporaryUri);
  }
}
