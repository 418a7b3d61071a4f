import { createTestStore } from '../../../test/createTestStore';
import { silenceErrorLog } from '../../../test/silenceErrorLog';
import { selectToast } from '../../store/toastSlice';
import { shareFiles } from './shareFiles';

const REQUEST = {
  uris: ['file:///cache/a.pdf'],
  mimeType: 'application/pdf',
  successMessage: 'Sent',
};

test.each([
  ['shared', { tone: 'success', message: 'Sent' }],
  ['dismissed', { tone: 'info', message: 'Sharing cancelled' }],
  ['unknown', { tone: 'info', message: 'Share sheet closed' }],
])('resolves and reports the status %s', async (status, expectedToast) => {
  const { store, services } = await createTestStore();
  services.sharing.shareFiles.mockResolvedValue(status);

  expect(await store.dispatch(shareFiles(REQUEST))).toBe(status);
  expect(selectToast(store.getState())).toEqual(expectedToast);
});

test('resolves failed with an error toast when the service rejects', async () => {
  silenceErrorLog();
  const { store, services } = await createTestStore();
  services.sharing.shareFiles.mockRejectedValue(new Error('No activity found'));

  expect(await store.dispatch(shareFiles(REQUEST))).toBe('failed');
  expect(selectToast(store.getState()).tone).toBe('error');
});
