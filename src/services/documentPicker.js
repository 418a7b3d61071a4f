import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { deleteFile, getFileSize, readTextFile } from './files';

// The errors of the UTF-8 decoder in react-native-fs, which have no code.
const DECODE_ERROR_PATTERN = /^(Invalid (byte index|continuation byte|UTF-8)|Lone surrogate)/;

// A content URI cannot be measured directly, so a temporary copy is measured instead.
async function measureDocument(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const byteCount = await getFileSize(copy.localUri);
  await deleteFile(copy.localUri);
  return byteCount;
}

/** Resolves `{ status, fileName, text }`. A file over `maxBytes` is never read into memory. */
export async function pickTextFile({ maxBytes }) {
  try {
    // Providers label JSON and CSV inconsistently, so a type filter would hide valid files.
    const [{ uri, name, size }] = await pick({ type: [types.allFiles] });
    // An Android provider may omit the size.
    const byteCount = size ?? (await measureDocument(uri));
    if (byteCount > maxBytes) {
      return { status: 'tooLarge' };
    }
    return { status: 'picked', fileName: name, text: await readTextFile(uri) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return { status: 'cancelled' };
    }
    if (DECODE_ERROR_PATTERN.test(error.message)) {
      return { status: 'notUtf8' };
    }
    throw error;
  }
}
