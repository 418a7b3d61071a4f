import { Appearance } from 'react-native';
import '../../test/native/fakeFileSystem';
import { nativeModules } from '../../test/native/nativeModules';
import { createDeviceServices } from './createDeviceServices';

const { ReactNativeKCKeepAwake, RNBootSplash, RNHapticFeedback } = nativeModules;
const { appearance, clock, haptics, keepAwake, splashScreen } = createDeviceServices();

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('triggerHaptic plays %s as %s', (type, expectedFeedbackType) => {
  haptics.triggerHaptic(type);

  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith(expectedFeedbackType, expect.any(Object));
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('setColorScheme passes the %s theme to Appearance as %s', (theme, expectedScheme) => {
  jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(theme);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('activateKeepAwake disables the screen timeout', () => {
  keepAwake.activateKeepAwake();

  expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalledTimes(1);
});

test('deactivateKeepAwake restores the screen timeout', () => {
  keepAwake.deactivateKeepAwake();

  expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalledTimes(1);
});

test('hideSplashScreen fades the splash screen out', async () => {
  RNBootSplash.hide.mockResolvedValue(true);

  await splashScreen.hideSplashScreen();

  expect(RNBootSplash.hide).toHaveBeenCalledWith(true);
});

test('getNow returns wall-clock time', () => {
  jest.useFakeTimers({ now: 1_800_000_000_000 });

  expect(clock.getNow()).toBe(1_800_000_000_000);
});
