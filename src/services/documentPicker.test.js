import { createNativeError } from '../../test/native/createNativeError';
import { fakeFileManager, storedFiles } from '../../test/native/fakeFileSystem';
import { nativeModules } from '../../test/native/nativeModules';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { pickTextFile } from './documentPicker';

const { RNDocumentPicker } = nativeModules;

const OPTIONS = { maxBytes: 20 };
const FILE_NAME = 'Kart Ł.csv';
const CONTENT_URI = 'content://com.android.externalstorage.documents/document/primary%3AKart.csv';
const LOCATIONS = {
  android: { uri: CONTENT_URI, path: CONTENT_URI },
  ios: { uri: 'file:///tmp/Inbox/Kart%20%C5%81.csv', path: `/tmp/Inbox/${FILE_NAME}` },
};

function mockPickedFile(platform, content, metadata) {
  const { uri, path } = LOCATIONS[platform];
  const bytes = Buffer.from(content);
  storedFiles.set(path, bytes);
  RNDocumentPicker.pick.mockResolvedValue([
    { uri, name: FILE_NAME, size: bytes.length, type: 'application/octet-stream', ...metadata },
  ]);
}

describe.each(PLATFORMS)('pickTextFile on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('resolves the name and text of a UTF-8 file', async () => {
    mockPickedFile(platform, '李明,🏁');

    expect(await pickTextFile(OPTIONS)).toEqual({
      status: 'picked',
      fileName: FILE_NAME,
      text: '李明,🏁',
    });
  });

  test('resolves empty text for an empty file', async () => {
    mockPickedFile(platform, '');

    expect(await pickTextFile(OPTIONS)).toMatchObject({ status: 'picked', text: '' });
  });

  test('accepts a file of exactly maxBytes', async () => {
    mockPickedFile(platform, 'x'.repeat(OPTIONS.maxBytes));

    expect(await pickTextFile(OPTIONS)).toMatchObject({ status: 'picked' });
  });

  test('resolves tooLarge without copying a file over maxBytes', async () => {
    mockPickedFile(platform, 'x'.repeat(OPTIONS.maxBytes + 1));
    const copyFile = jest.spyOn(fakeFileManager, 'copyFile').mockClear();

    expect(await pickTextFile(OPTIONS)).toEqual({ status: 'tooLarge' });
    expect(copyFile).not.toHaveBeenCalled();
  });

  test.each([
    ['Latin-1 text', Buffer.from('René,Ace', 'latin1')],
    ['UTF-16 text', Buffer.from('\uFEFFName', 'utf16le')],
    ['a truncated sequence', Buffer.from('李').subarray(0, 2)],
    ['an encoded surrogate', Buffer.from([0xed, 0xa0, 0x80])],
  ])('resolves notUtf8 for %s', async (description, bytes) => {
    mockPickedFile(platform, bytes);

    expect(await pickTextFile(OPTIONS)).toEqual({ status: 'notUtf8' });
  });

  test('deletes its temporary copy', async () => {
    mockPickedFile(platform, 'Name');

    await pickTextFile(OPTIONS);

    expect([...storedFiles.keys()]).toEqual([LOCATIONS[platform].path]);
  });

  test('resolves cancelled when the picker is dismissed', async () => {
    RNDocumentPicker.pick.mockRejectedValue(
      createNativeError('OPERATION_CANCELED', 'user canceled the document picker'),
    );

    expect(await pickTextFile(OPTIONS)).toEqual({ status: 'cancelled' });
  });

  test('rejects when the picker cannot open', async () => {
    const error = createNativeError('NULL_PRESENTER', 'No presenter is available');
    RNDocumentPicker.pick.mockRejectedValue(error);

    await expect(pickTextFile(OPTIONS)).rejects.toBe(error);
  });

  test('rejects when the picked file cannot be read', async () => {
    mockPickedFile(platform, 'Name');
    storedFiles.clear();

    await expect(pickTextFile(OPTIONS)).rejects.toThrow('ENOENT');
  });
});

describe('pickTextFile when an Android provider omits the size', () => {
  beforeEach(() => setPlatform('android'));

  test('reads a file within maxBytes', async () => {
    mockPickedFile('android', 'Name', { size: null });

    expect(await pickTextFile(OPTIONS)).toMatchObject({ status: 'picked', text: 'Name' });
  });

  test('resolves tooLarge for a file over maxBytes', async () => {
    mockPickedFile('android', 'x'.repeat(OPTIONS.maxBytes + 1), { size: null });

    expect(await pickTextFile(OPTIONS)).toEqual({ status: 'tooLarge' });
  });
});
