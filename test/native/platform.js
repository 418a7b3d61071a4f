import { Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'];

const DEFAULT_VERSIONS = { android: 36, ios: '18.0' };

/** Sets `Platform.OS` and `Platform.Version`, which is the API level on Android. */
export function setPlatform(platform, version = DEFAULT_VERSIONS[platform]) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
