import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

// From Android 10, an app adds its own images to the media store without a permission.
const SCOPED_STORAGE_API_LEVEL = 29;

// On iOS, saveAsset requests add-only access itself and rejects with one of these codes.
const IOS_DENIAL_CODES = ['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'];

async function requestStoragePermission() {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return (await PermissionsAndroid.request(PERMISSIONS.WRITE_EXTERNAL_STORAGE)) === RESULTS.GRANTED;
}

/** Adds the image at `uri` to the photo library, and resolves `saved` or `denied`. */
export async function savePhoto(uri) {
  const needsPermission = Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL;
  if (needsPermission && !(await requestStoragePermission())) {
    return 'denied';
  }
  try {
    await CameraRoll.saveAsset(uri, { type: 'photo' });
    return 'saved';
  } catch (error) {
    if (IOS_DENIAL_CODES.includes(error.code)) {
      return 'denied';
    }
    throw error;
  }
}

export function openSettings() {
  return Linking.openSettings();
}
