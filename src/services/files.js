import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
import RNFS from 'react-native-fs';

const FILE_SCHEME = 'file://';

// Files cross the bridge in Base64 chunks. The 'utf8' encoding of react-native-fs is avoided
// because it converts a whole file in JavaScript, using about 80 bytes of memory per byte.
export const CHUNK_BYTE_COUNT = 512 * 1024;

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
  const bytes = new TextEncoder().encode(text);
  await RNFS.writeFile(path, '', 'base64');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await RNFS.appendFile(path, toBase64(chunk), 'base64');
  }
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

export async function getFileSize(uri) {
  const { size } = await RNFS.stat(decodeFileUri(uri));
  return size;
}

/** Resolves the text of a local file, or null if the file is not valid UTF-8. */
export async function readUtf8File(uri) {
  const byteCount = await getFileSize(uri);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const texts = [];
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const base64 = await RNFS.read(decodeFileUri(uri), CHUNK_BYTE_COUNT, offset, 'base64');
    const chunk = fromBase64(base64);
    try {
      texts.push(decoder.decode(chunk, { stream: offset + CHUNK_BYTE_COUNT < byteCount }));
    } catch {
      return null;
    }
  }
  return texts.join('');
}

export function deleteFile(uri) {
  return RNFS.unlink(decodeFileUri(uri));
}
