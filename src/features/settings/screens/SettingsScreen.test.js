import { screen } from '@testing-library/react-native';
import packageManifest from '../../../../package.json';
import { renderApp } from '../../../../test/renderApp';
import { getButton } from '../../../../test/screenQueries';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';

const getPointsField = position => screen.getByLabelText(`Points for position ${position}`);

async function renderPointsSheet() {
  const app = await renderApp({ tab: 'Settings', settings: { pointsScheme: [10, 5] } });
  await app.user.press(getButton(/Default points/));
  return app;
}

async function expectStoredSettings(services, expectedFields) {
  expect(await services.settingsStorage.readSettings()).toMatchObject(expectedFields);
}

test('the Tips switch stores tipsEnabled', async () => {
  const { user, services } = await renderApp({ tab: 'Settings' });

  await user.press(screen.getByRole('switch', { name: 'Tips' }));

  await expectStoredSettings(services, { tipsEnabled: false });
});

test('the Theme sheet stores the chosen theme', async () => {
  const { user, services } = await renderApp({ tab: 'Settings' });
  await user.press(getButton(/Theme/));

  await user.press(screen.getByRole('radio', { name: /Dark/ }));

  await expectStoredSettings(services, { theme: 'dark' });
});

test('About shows the version of package.json', async () => {
  const { user } = await renderApp({ tab: 'Settings' });

  await user.press(getButton(/About Lapcrown/));

  expect(await screen.findByText(`Version ${packageManifest.version}`)).toBeOnTheScreen();
});

describe('the points sheet', () => {
  test('stores a preset', async () => {
    const { user, services } = await renderPointsSheet();
    await user.press(screen.getByRole('radio', { name: 'Podium' }));

    await user.press(getButton('Save points'));

    await expectStoredSettings(services, { pointsScheme: [3, 2, 1] });
  });

  test('stores an added position', async () => {
    const { user, services } = await renderPointsSheet();
    await user.press(getButton('Add position'));
    await user.type(getPointsField(3), '2');

    await user.press(getButton('Save points'));

    await expectStoredSettings(services, { pointsScheme: [10, 5, 2] });
  });

  test('drops a removed position', async () => {
    const { user, services } = await renderPointsSheet();
    await user.press(getButton('Remove last position'));

    await user.press(getButton('Save points'));

    await expectStoredSettings(services, { pointsScheme: [10] });
  });

  test('shows an inline error for an empty position', async () => {
    const { user } = await renderPointsSheet();
    await user.clear(getPointsField(2));

    await user.press(getButton('Save points'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/whole number from 0 to 9,999/);
  });

  test('keeps the typed points after a failed save', async () => {
    silenceErrorLog();
    const { user, services } = await renderPointsSheet();
    await user.paste(getPointsField(1), '50');
    services.settingsStorage.writeSettings.mockRejectedValue(new Error('Disk full'));

    await user.press(getButton('Save points'));

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getPointsField(1)).toHaveDisplayValue('50');
  });

  test('asks before an unsaved preset is dismissed', async () => {
    const { user } = await renderPointsSheet();
    await user.press(screen.getByRole('radio', { name: 'Podium' }));

    await user.press(getButton('Close sheet'));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
