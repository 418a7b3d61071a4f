import { createNativeError } from '../../test/native/createNativeError';
import { injectDiskFullError, storedFiles } from '../../test/native/fakeFileSystem';
import { nativeModules } from '../../test/native/nativeModules';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { captureView } from './viewCapture';

const { RNViewShot } = nativeModules;

const VIEW_TAG = 42;
const VIEW_REF = { current: VIEW_TAG };
const CAPTURE_PATH = '/external/ReactNative-snapshot-image1.png';
const CAPTURE_RESULTS = { android: `file://${CAPTURE_PATH}`, ios: CAPTURE_PATH };

describe.each(PLATFORMS)('captureView on %s', platform => {
  beforeEach(() => {
    setPlatform(platform);
    storedFiles.set(CAPTURE_PATH, Buffer.from('PNG'));
    RNViewShot.captureRef.mockResolvedValue(CAPTURE_RESULTS[platform]);
  });

  test('requests a PNG with the renderer that supports large views', async () => {
    await captureView(VIEW_REF, 'results');

    expect(RNViewShot.captureRef).toHaveBeenCalledWith(
      VIEW_TAG,
      expect.objectContaining({ format: 'png', useRenderInContext: true }),
    );
  });

  test('resolves the URI of a named copy in the cache', async () => {
    const uri = await captureView(VIEW_REF, '🏁-results');

    expect(uri).toBe('file:///cache/%F0%9F%8F%81-results.png');
    expect(storedFiles.get('/cache/🏁-results.png').toString()).toBe('PNG');
  });

  test('releases the temporary capture', async () => {
    await captureView(VIEW_REF, 'results');

    expect(RNViewShot.releaseCapture).toHaveBeenCalledWith(CAPTURE_RESULTS[platform]);
  });

  test('releases the temporary capture when the copy fails', async () => {
    injectDiskFullError('copyFile');

    await expect(captureView(VIEW_REF, 'results')).rejects.toThrow('ENOSPC');
    expect(RNViewShot.releaseCapture).toHaveBeenCalledWith(CAPTURE_RESULTS[platform]);
  });

  test('rejects when the snapshot fails', async () => {
    const error = createNativeError('E_UNABLE_TO_SNAPSHOT', 'Failed to capture view snapshot');
    RNViewShot.captureRef.mockRejectedValue(error);

    await expect(captureView(VIEW_REF, 'results')).rejects.toBe(error);
  });

  test('rejects when the view is unmounted', async () => {
    await expect(captureView({ current: null }, 'results')).rejects.toThrow('findNodeHandle');
  });
});
