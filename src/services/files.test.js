import { injectDiskFullError, storedFiles } from '../../test/native/fakeFileSystem';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { CHUNK_BYTE_COUNT, copyToCache, readUtf8File, writeCacheFile } from './files';

// The four bytes of the emoji straddle the first chunk boundary.
const MULTI_CHUNK_TEXT = `${'x'.repeat(CHUNK_BYTE_COUNT - 2)}🏁${'Ł'.repeat(CHUNK_BYTE_COUNT)}`;

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('writeCacheFile stores the text as UTF-8 under the unencoded file name', async () => {
    await writeCacheFile('李明.csv', 'Łukasz,🏁');

    expect(storedFiles.get('/cache/李明.csv').toString('utf8')).toBe('Łukasz,🏁');
  });

  test('writeCacheFile stores a text that spans several chunks', async () => {
    await writeCacheFile('backup.json', MULTI_CHUNK_TEXT);

    expect(storedFiles.get('/cache/backup.json').toString('utf8')).toBe(MULTI_CHUNK_TEXT);
  });

  test('writeCacheFile replaces a cached file of the same name', async () => {
    storedFiles.set('/cache/results.csv', Buffer.from('previous'));

    await writeCacheFile('results.csv', 'new');

    expect(storedFiles.get('/cache/results.csv').toString()).toBe('new');
  });

  test('writeCacheFile resolves a percent-encoded file URI', async () => {
    const uri = await writeCacheFile('Ł-🏁.csv', '');

    expect(uri).toBe('file:///cache/%C5%81-%F0%9F%8F%81.csv');
  });

  test('writeCacheFile rejects when the disk is full', async () => {
    injectDiskFullError('appendFile');

    await expect(writeCacheFile('backup.json', '{}')).rejects.toThrow('ENOSPC');
  });

  test('readUtf8File decodes a character that straddles two chunks', async () => {
    storedFiles.set('/cache/backup.json', Buffer.from(MULTI_CHUNK_TEXT));

    expect(await readUtf8File('file:///cache/backup.json')).toBe(MULTI_CHUNK_TEXT);
  });

  test('copyToCache replaces a cached file of the same name', async () => {
    storedFiles.set('/cache/results.png', Buffer.from('old'));
    storedFiles.set('/tmp/capture.png', Buffer.from('new'));

    await copyToCache('/tmp/capture.png', 'results.png');

    expect(storedFiles.get('/cache/results.png').toString()).toBe('new');
  });
});
