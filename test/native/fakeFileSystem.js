import { NativeModules, Platform } from 'react-native';
import { createNativeError } from './createNativeError';

/** The contents of the fake file system: a Buffer for each path or Android content URI. */
export const storedFiles = new Map();

beforeEach(() => storedFiles.clear());

function getBytes(path) {
  if (!storedFiles.has(path)) {
    throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
  }
  return storedFiles.get(path);
}

/** The native side of react-native-fs. Import this module before the adapter under test. */
export const fakeFileManager = {
  RNFSCachesDirectoryPath: '/cache',
  addListener: () => {},
  removeListeners: () => {},
  exists: async path => storedFiles.has(path),
  read: async (path, length, offset) => getBytes(path).toString('base64', offset, offset + length),
  async writeFile(path, base64) {
    storedFiles.set(path, Buffer.from(base64, 'base64'));
  },
  async appendFile(path, base64) {
    storedFiles.set(path, Buffer.concat([getBytes(path), Buffer.from(base64, 'base64')]));
  },
  async copyFile(sourcePath, destinationPath) {
    if (Platform.OS === 'ios' && storedFiles.has(destinationPath)) {
      throw createNativeError('ENSCOCOAERRORDOMAIN516', 'An item with the same name exists.');
    }
    storedFiles.set(destinationPath, getBytes(sourcePath));
  },
  async stat(path) {
    if (path.startsWith('content://')) {
      throw createNativeError('EUNSPECIFIED', 'File does not exist');
    }
    return { ctime: 0, mtime: 0, size: getBytes(path).length };
  },
  async unlink(path) {
    if (!storedFiles.delete(path)) {
      throw createNativeError('ENOENT', 'File does not exist');
    }
  },
};

/** Makes the next call of the native method `methodName` fail as it does on a full disk. */
export function injectDiskFullError(methodName) {
  const error = createNativeError('EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)');
  jest.spyOn(fakeFileManager, methodName).mockRejectedValueOnce(error);
}

NativeModules.RNFSManager = fakeFileManager;
