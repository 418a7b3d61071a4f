import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { copyToCache, deleteFile, getFileSize } from './files';
import { rejectOnTimeout } from './rejectOnTimeout';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

// iOS takes its margins from `padding`, in points, not from @page, and defaults to a cream page.
// `shouldPrintBackgrounds` is omitted because the library applies it to its web view off the main
// thread. The report's `print-color-adjust` has the same effect.
const IOS_PAGE_OPTIONS = { padding: 36, bgColor: '#FFFFFF' };

// iOS never settles when its web view fails to load. Android's own 180 s timeout must fire first,
// because it also resets the converter.
const CONVERSION_TIMEOUT_MS = 185_000;

// During a conversion, Android rejects a second one and iOS abandons the first.
const conversionMutex = new Mutex();

async function convertHtml(html) {
  const options = { html, ...A4_SIZE_IN_POINTS, ...(Platform.OS === 'ios' && IOS_PAGE_OPTIONS) };
  const { filePath } = await rejectOnTimeout(generatePDF(options), {
    operationName: 'generatePDF',
    timeoutMs: CONVERSION_TIMEOUT_MS,
  });
  // iOS resolves even when the write failed. getFileSize rejects if the file is missing.
  if ((await getFileSize(filePath)) === 0) {
    throw new Error(`generatePDF wrote 0 bytes to ${filePath}`);
  }
  return filePath;
}

/** Renders `html` on A4 pages and resolves the URI of `<fileName>.pdf` in the cache. */
export function createPdf({ html, fileName }) {
  return conversionMutex.runExclusive(async () => {
    // The library's own fileName option is unused because Android appends random digits to it.
    const temporaryPath = await convertHtml(html);
    try {
      return await copyToCache(temporaryPath, `${fileName}.pdf`);
    } finally {
      await deleteFile(temporaryPath);
    }
  });
}
