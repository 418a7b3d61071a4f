import { Linking } from 'react-native';
import { createNativeError } from '../../test/native/createNativeError';
import { nativeModules } from '../../test/native/nativeModules';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { openSettings, savePhoto } from './photoLibrary';

const { PermissionsAndroid, RNCCameraRoll } = nativeModules;

const IMAGE_URI = 'file:///cache/results.png';

beforeEach(() => {
  RNCCameraRoll.saveToCameraRoll.mockResolvedValue({ node: { image: { uri: 'ph://1' } } });
});

describe.each(PLATFORMS)('savePhoto on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('saves the image without an album', async () => {
    expect(await savePhoto(IMAGE_URI)).toBe('saved');
    expect(RNCCameraRoll.saveToCameraRoll).toHaveBeenCalledWith(IMAGE_URI, {
      type: 'photo',
      album: '',
    });
  });

  test('rejects when the save fails', async () => {
    const error = createNativeError('E_UNABLE_TO_SAVE', 'Could not add image to gallery');
    RNCCameraRoll.saveToCameraRoll.mockRejectedValue(error);

    await expect(savePhoto(IMAGE_URI)).rejects.toBe(error);
  });
});

test('savePhoto requests no permission on API level 29', async () => {
  setPlatform('android', 29);

  await savePhoto(IMAGE_URI);

  expect(PermissionsAndroid.requestPermission).not.toHaveBeenCalled();
});

test('savePhoto saves on API level 28 once the storage permission is granted', async () => {
  setPlatform('android', 28);
  PermissionsAndroid.requestPermission.mockResolvedValue('granted');

  expect(await savePhoto(IMAGE_URI)).toBe('saved');
  expect(PermissionsAndroid.requestPermission).toHaveBeenCalledWith(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
});

test.each(['denied', 'never_ask_again'])(
  'savePhoto resolves denied on API level 28 when the permission result is %s',
  async permissionResult => {
    setPlatform('android', 28);
    PermissionsAndroid.requestPermission.mockResolvedValue(permissionResult);

    expect(await savePhoto(IMAGE_URI)).toBe('denied');
    expect(RNCCameraRoll.saveToCameraRoll).not.toHaveBeenCalled();
  },
);

test.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
  'savePhoto resolves denied on iOS for %s',
  async code => {
    setPlatform('ios');
    RNCCameraRoll.saveToCameraRoll.mockRejectedValue(createNativeError(code, 'No access'));

    expect(await savePhoto(IMAGE_URI)).toBe('denied');
  },
);

test('openSettings opens the app’s page in the system settings', async () => {
  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
