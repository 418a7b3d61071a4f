import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderLiveControl } from '../../../test/renderLiveControl';

test('the Android back button closes the sheet and keeps the screen', async () => {
  const { pressButtons } = await renderLiveControl();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await pressButtons(/^Ana, position/);
  expect(screen.getByLabelText('Close sheet')).toBeOnTheScreen();

  const [, handleBackPress] = addListenerSpy.mock.lastCall;
  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByLabelText('Close sheet')).toBeNull();
});
