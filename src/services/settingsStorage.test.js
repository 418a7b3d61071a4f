import { createNativeError } from '../../test/native/createNativeError';
import { nativeModules } from '../../test/native/nativeModules';
import { readSettings, writeSettings } from './settingsStorage';

const { RNAsyncStorage } = nativeModules;

const STORAGE_ERROR = createNativeError('AsyncStorageError', 'disk I/O error');

beforeEach(() => {
  const storedValues = new Map();
  RNAsyncStorage.legacy_multiGet.mockImplementation(async keys =>
    keys.map(key => [key, storedValues.get(key) ?? null]),
  );
  RNAsyncStorage.legacy_multiSet.mockImplementation(async entries =>
    entries.forEach(([key, value]) => storedValues.set(key, value)),
  );
});

test('readSettings resolves null before the first write', async () => {
  expect(await readSettings()).toBeNull();
});

test('readSettings resolves the object that writeSettings stored', async () => {
  const settings = { tipsEnabled: false, pointsScheme: [3, 2, 1] };

  await writeSettings(settings);

  expect(await readSettings()).toEqual(settings);
});

test('readSettings rejects when the store fails', async () => {
  RNAsyncStorage.legacy_multiGet.mockRejectedValue(STORAGE_ERROR);

  await expect(readSettings()).rejects.toThrow('disk I/O error');
});

test('writeSettings rejects when the store fails', async () => {
  RNAsyncStorage.legacy_multiSet.mockRejectedValue(STORAGE_ERROR);

  await expect(writeSettings({ tipsEnabled: true })).rejects.toThrow('disk I/O error');
});
