import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';
import { setPickedText } from '../../../../test/backupSteps';
import { buildEventCollections, TEST_NOW } from '../../../../test/builders';
import { readAllData } from '../../../../test/readAllData';
import { renderApp } from '../../../../test/renderApp';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';
import { VERSION_1_BACKUP_TEXT } from '../../../../test/version1Fixtures';
import { waitForPaint } from '../../../utils/waitForPaint';

async function renderSettings(settings) {
  const collections = buildEventCollections({
    name: 'Night Sprint',
    status: 'live',
    players: ['Lena', 'Sam'],
  });
  const { services } = await renderApp({ tab: 'Settings', collections, settings });
  setPickedText(services, VERSION_1_BACKUP_TEXT);
  return services;
}

/** Presses a button and waits for the work that starts after its progress dialog has painted. */
async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(waitForPaint);
}

describe('Back up', () => {
  test('shows the age of the last backup', async () => {
    await renderSettings({ lastBackupAt: moment(TEST_NOW).subtract(3, 'days').toISOString() });

    expect(screen.getByText('Last backup 3 days ago')).toBeOnTheScreen();
  });

  test.each([
    ['shared', 'Last backup just now'],
    ['dismissed', 'No backup yet'],
  ])('after the share status %s shows "%s"', async (status, expectedText) => {
    const services = await renderSettings();
    services.sharing.shareFiles.mockResolvedValue(status);

    await pressButton(/Back up/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Yes, it’s saved', 'Last backup just now'],
    ['Not yet', 'No backup yet'],
  ])('after an unknown share status, "%s" shows "%s"', async (answer, expectedText) => {
    const services = await renderSettings();
    services.sharing.shareFiles.mockResolvedValue('unknown');

    await pressButton(/Back up/);
    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('shows progress while the file is being written', async () => {
    const services = await renderSettings();
    services.files.writeCacheFile.mockReturnValue(new Promise(() => {}));

    await pressButton(/Back up/);

    expect(screen.getByText('Preparing your backup')).toBeOnTheScreen();
  });
});

describe.each([
  ['Restore', /Restore from a backup/, 'Events: 1 now, 4 after'],
  ['Erase', /Erase all data/, 'Events: 1 now, 0 after'],
])('%s', (confirmLabel, rowName, expectedCounts) => {
  async function openConfirmation() {
    const services = await renderSettings();
    await pressButton(rowName);
    return services;
  }

  test('shows what it will replace', async () => {
    await openConfirmation();

    expect(screen.getByLabelText(expectedCounts)).toBeOnTheScreen();
  });

  test('names the live event', async () => {
    await openConfirmation();

    expect(screen.getByText(/^Night Sprint is live/)).toBeOnTheScreen();
  });

  test('offers a backup first and stays open after it', async () => {
    const services = await openConfirmation();

    await pressButton(/Back up first/);

    expect(services.sharing.shareFiles).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: confirmLabel })).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    const services = await openConfirmation();

    await pressButton('Cancel');

    expect((await readAllData(services.database)).events).toMatchObject([
      { event: { name: 'Night Sprint' } },
    ]);
  });

  test('resets the navigation to Home', async () => {
    await openConfirmation();

    await pressButton(confirmLabel);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('stays open for a retry when the write fails', async () => {
    silenceErrorLog();
    const services = await openConfirmation();
    services.database.injectFailure(3);

    await pressButton(confirmLabel);

    expect(screen.getByText(/nothing was changed/i)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: confirmLabel })).toBeEnabled();
  });
});
