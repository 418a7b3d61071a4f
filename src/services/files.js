import RNFS from 'react-native-fs';

const FILE_SCHEME = 'file://';

// The share and photo libraries parse URIs, so letters outside ASCII must be percent-encoded.
function encodeFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

// react-native-fs does not percent-decode file URIs. It accepts paths and content URIs as they are.
function decodeFileUri(uri) {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

// On Android, the internal cache is the only private directory that react-native-share can serve.
function getCachePath(fileName) {
  return `${RNFS.CachesDirectoryPath}/${fileName}`;
}

/** Writes `text` as UTF-8, replacing any cached file named `fileName`, and resolves its URI. */
export async function writeCacheFile(fileName, text) {
  const path = getCachePath(fileName);
  await RNFS.writeFile(path, text, 'utf8');
  return encodeFileUri(path);
}

/** Copies a file, replacing any cached file named `fileName`, and resolves the copy's URI. */
export async function copyToCache(sourceUri, fileName) {
  const path = getCachePath(fileName);
  // iOS refuses to copy over an existing file.
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
  await RNFS.copyFile(decodeFileUri(sourceUri), path);
  return encodeFileUri(path);
}

export function readTextFile(uri) {
  return RNFS.readFile(decodeFileUri(uri), 'utf8');
}

export async function getFileSize(uri) {
  const { size } = await RNFS.stat(decodeFileUri(uri));
  return size;
}

export function deleteFile(uri) {
  return RNFS.unlink(decodeFileUri(uri));
}
