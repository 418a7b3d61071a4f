import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import './test/native/fakeFileSystem';
import { installFakeSqlite } from './test/native/installFakeSqlite';
import { nativeModules } from './test/native/nativeModules';

test('index.js registers Lapcrown, which starts over the device services', async () => {
  await installFakeSqlite('ios');
  nativeModules.RNBootSplash.hide.mockResolvedValue(true);
  jest.spyOn(AppRegistry, 'registerComponent');

  require('./index');
  const [appName, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(appName).toBe('Lapcrown');
  expect(await screen.findByRole('tab', { name: 'Events' }, { timeout: 60_000 })).toBeOnTheScreen();
});
