import { createNativeError } from '../../test/native/createNativeError';
import { nativeModules } from '../../test/native/nativeModules';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { shareFiles, shareText } from './sharing';

const { ActionSheetManager, RNShare, ShareModule } = nativeModules;

const REPORT = { uris: ['file:///cache/report.pdf'], mimeType: 'application/pdf' };

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('shareFiles sends several files in one share', async () => {
    const uris = ['file:///cache/results-1.png', 'file:///cache/results-2.png'];
    RNShare.open.mockResolvedValue({ success: true, message: '' });

    await shareFiles({ uris, mimeType: 'image/png' });

    expect(RNShare.open.mock.calls).toMatchObject([[{ urls: uris, type: 'image/png' }]]);
  });

  test('shareFiles rejects when the share sheet fails', async () => {
    const error = createNativeError('error', 'activityError');
    RNShare.open.mockRejectedValue(error);

    await expect(shareFiles(REPORT)).rejects.toBe(error);
  });
});

describe('on android', () => {
  beforeEach(() => setPlatform('android'));

  test('shareText passes the message to the chooser', async () => {
    ShareModule.share.mockResolvedValue({ action: 'sharedAction' });

    await shareText('Join us');

    expect(ShareModule.share.mock.lastCall[0]).toEqual({ message: 'Join us' });
  });

  test('shareText resolves unknown although the platform reports sharedAction', async () => {
    ShareModule.share.mockResolvedValue({ action: 'sharedAction' });

    expect(await shareText('Join us')).toBe('unknown');
  });

  test('shareText rejects when the chooser cannot open', async () => {
    const error = createNativeError('E_UNABLE_TO_OPEN_DIALOG', 'Failed to open share dialog');
    ShareModule.share.mockRejectedValue(error);

    await expect(shareText('Join us')).rejects.toBe(error);
  });

  test.each([{ success: true }, { success: false, message: 'CANCELED' }])(
    'shareFiles resolves unknown when success is $success',
    async result => {
      RNShare.open.mockResolvedValue(result);

      expect(await shareFiles(REPORT)).toBe('unknown');
    },
  );

  test('shareFiles sends a single file as url, not urls', async () => {
    RNShare.open.mockResolvedValue({ success: true });

    await shareFiles(REPORT);

    expect(RNShare.open).toHaveBeenCalledWith({
      url: 'file:///cache/report.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });
});

describe('on ios', () => {
  const COMPLETIONS = [
    { isCompleted: true, expectedStatus: 'shared' },
    { isCompleted: false, expectedStatus: 'dismissed' },
  ];

  beforeEach(() => setPlatform('ios'));

  test.each(COMPLETIONS)(
    'shareText resolves $expectedStatus when isCompleted is $isCompleted',
    async ({ isCompleted, expectedStatus }) => {
      ActionSheetManager.showShareActionSheetWithOptions.mockImplementation(
        (options, onError, onComplete) => onComplete(isCompleted, null),
      );

      expect(await shareText('Join us')).toBe(expectedStatus);
    },
  );

  test('shareText rejects when the activity fails', async () => {
    const error = createNativeError('ENSCOCOAERRORDOMAIN4097', 'The connection was interrupted');
    ActionSheetManager.showShareActionSheetWithOptions.mockImplementation((options, onError) =>
      onError(error),
    );

    await expect(shareText('Join us')).rejects.toBe(error);
  });

  test.each(COMPLETIONS)(
    'shareFiles resolves $expectedStatus when isCompleted is $isCompleted',
    async ({ isCompleted, expectedStatus }) => {
      RNShare.open.mockResolvedValue({ success: isCompleted, message: '' });

      expect(await shareFiles(REPORT)).toBe(expectedStatus);
    },
  );
});
