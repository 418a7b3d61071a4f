import { injectDiskFullError, storedFiles } from '../../test/native/fakeFileSystem';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { copyToCache, writeCacheFile } from './files';

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('writeCacheFile stores the text as UTF-8 under the unencoded file name', async () => {
    await writeCacheFile('李明.csv', 'Łukasz,🏁');

    expect(storedFiles.get('/cache/李明.csv').toString('utf8')).toBe('Łukasz,🏁');
  });

  test('writeCacheFile resolves a percent-encoded file URI', async () => {
    const uri = await writeCacheFile('Ł-🏁.csv', '');

    expect(uri).toBe('file:///cache/%C5%81-%F0%9F%8F%81.csv');
  });

  test('writeCacheFile rejects when the disk is full', async () => {
    injectDiskFullError('writeFile');

    await expect(writeCacheFile('backup.json', '{}')).rejects.toThrow('ENOSPC');
  });

  test('copyToCache replaces a cached file of the same name', async () => {
    storedFiles.set('/cache/results.png', Buffer.from('old'));
    storedFiles.set('/tmp/capture.png', Buffer.from('new'));

    await copyToCache('/tmp/capture.png', 'results.png');

    expect(storedFiles.get('/cache/results.png').toString()).toBe('new');
  });
});
