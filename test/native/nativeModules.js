import { NativeModules } from 'react-native';

const METHOD_NAMES_BY_MODULE = {
  ActionSheetManager: ['showShareActionSheetWithOptions'],
  HtmlToPdf: ['convert'],
  PermissionsAndroid: ['requestPermission'],
  ReactNativeKCKeepAwake: ['activate', 'deactivate'],
  RNAsyncStorage: ['legacy_multiGet', 'legacy_multiSet'],
  RNBootSplash: ['hide'],
  RNCCameraRoll: ['saveToCameraRoll', 'addListener', 'removeListeners'],
  RNCCameraRollPermission: ['addListener', 'removeListeners'],
  RNDocumentPicker: ['pick'],
  RNHapticFeedback: ['trigger'],
  RNShare: ['open', 'isBase64File'],
  RNViewShot: ['captureRef', 'releaseCapture'],
  ShareModule: ['share'],
};

function createMockModule(methodNames) {
  const methods = Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
  beforeEach(() => Object.values(methods).forEach(method => method.mockReset()));
  return { ...methods, getConstants: () => ({}) };
}

/**
 * Mocks of the libraries' native side, so that an adapter's test runs the library's own JavaScript.
 * Import this module before the adapter: a library looks up its native module when it loads.
 */
export const nativeModules = Object.fromEntries(
  Object.entries(METHOD_NAMES_BY_MODULE).map(([moduleName, methodNames]) => [
    moduleName,
    createMockModule(methodNames),
  ]),
);

Object.assign(NativeModules, nativeModules);
