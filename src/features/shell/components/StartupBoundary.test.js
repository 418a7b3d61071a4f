import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/createFakeServices';
import { renderApp } from '../../../../test/renderApp';

async function renderWithOpenFailure() {
  const services = await createFakeServices();
  services.database.injectFailure();
  return renderApp({ services });
}

test('hides the splash screen after start-up', async () => {
  const { services } = await renderApp();

  expect(services.splashScreen.hideSplashScreen).toHaveBeenCalled();
});

test('shows an error screen when the database cannot be opened', async () => {
  await renderWithOpenFailure();

  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
});

test('Retry opens the app once the database is available', async () => {
  const { user } = await renderWithOpenFailure();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
