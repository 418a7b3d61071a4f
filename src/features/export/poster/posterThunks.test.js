import { createTestStore } from '../../../../test/createTestStore';
import { silenceErrorLog } from '../../../../test/silenceErrorLog';
import { selectToast } from '../../../store/toastSlice';
import { savePoster, sharePoster } from './posterThunks';

const PAGE_URIS = ['file:///1.png', 'file:///2.png', 'file:///3.png'];

let store;
let services;
let poster;

beforeEach(async () => {
  ({ store, services } = await createTestStore());
  poster = { pageCount: 3, capturePage: jest.fn(async pageIndex => PAGE_URIS[pageIndex]) };
});

const getToast = () => selectToast(store.getState());

describe('savePoster', () => {
  test('saves every page in order', async () => {
    await store.dispatch(savePoster(poster));

    expect(services.photoLibrary.savePhoto.mock.calls.flat()).toEqual(PAGE_URIS);
    expect(getToast()).toEqual({ tone: 'success', message: '3 images saved to photos' });
  });

  test('shows an error toast with the openSettings action when permission is denied', async () => {
    services.photoLibrary.savePhoto.mockResolvedValue('denied');

    expect(await store.dispatch(savePoster(poster))).toBe('denied');
    expect(getToast()).toMatchObject({ tone: 'error', action: { type: 'openSettings' } });
  });

  test('captures no further page after permission is denied', async () => {
    services.photoLibrary.savePhoto.mockResolvedValue('denied');

    await store.dispatch(savePoster(poster));

    expect(poster.capturePage).toHaveBeenCalledTimes(1);
  });

  test('names the page whose save fails', async () => {
    silenceErrorLog();
    services.photoLibrary.savePhoto
      .mockResolvedValueOnce('saved')
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await store.dispatch(savePoster(poster));

    expect(getToast()).toEqual({
      tone: 'error',
      message: 'Couldn’t save image 2 of 3. Try again, or share instead.',
    });
  });

  test('stops without a toast when capturePage resolves null', async () => {
    poster.capturePage.mockResolvedValue(null);

    expect(await store.dispatch(savePoster(poster))).toBe('cancelled');
    expect(getToast()).toBeNull();
  });
});

describe('sharePoster', () => {
  test('passes every page to one share sheet', async () => {
    await store.dispatch(sharePoster(poster));

    expect(services.sharing.shareFiles.mock.calls).toEqual([
      [{ uris: PAGE_URIS, mimeType: 'image/png' }],
    ]);
  });

  test('shows an error toast and shares nothing when a capture fails', async () => {
    silenceErrorLog();
    poster.capturePage.mockRejectedValue(new Error('E_UNABLE_TO_SNAPSHOT'));

    await store.dispatch(sharePoster(poster));

    expect(getToast()).toEqual({ tone: 'error', message: 'Couldn’t create the image. Try again.' });
    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
  });

  test('shares nothing when capturePage resolves null', async () => {
    poster.capturePage.mockResolvedValueOnce(PAGE_URIS[0]).mockResolvedValueOnce(null);

    await store.dispatch(sharePoster(poster));

    expect(services.sharing.shareFiles).not.toHaveBeenCalled();
  });
});
