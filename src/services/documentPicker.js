import { errorCodes, pick, types } from '@react-native-documents/picker';
import { copyToCache, deleteFile, getFileSize, readUtf8File } from './files';

// An Android content URI can be neither measured nor read at an offset, so a copy is read instead.
async function readDocument({ uri, name }, maxBytes) {
  const copyUri = await copyToCache(uri, 'picked-document');
  try {
    if ((await getFileSize(copyUri)) > maxBytes) {
      return { status: 'tooLarge' };
    }
    const text = await readUtf8File(copyUri);
    return text === null ? { status: 'notUtf8' } : { status: 'picked', fileName: name, text };
  } finally {
    await deleteFile(copyUri);
  }
}

/** Resolves `{ status, fileName, text }`. A file over `maxBytes` is never read into memory. */
export async function pickTextFile({ maxBytes }) {
  try {
    // Providers label JSON and CSV inconsistently, so a type filter would hide valid files.
    const [document] = await pick({ type: [types.allFiles] });
    // `size` is null when an Android provider omits it.
    return document.size > maxBytes
      ? { status: 'tooLarge' }
      : await readDocument(document, maxBytes);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}
