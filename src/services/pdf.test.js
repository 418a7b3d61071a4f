import { createNativeError } from '../../test/native/createNativeError';
import { storedFiles } from '../../test/native/fakeFileSystem';
import { nativeModules } from '../../test/native/nativeModules';
import { PLATFORMS, setPlatform } from '../../test/native/platform';
import { createPdf } from './pdf';

const { HtmlToPdf } = nativeModules;

const REPORT = { html: '<h1>Cup</h1>', fileName: 'Łódź-Cup' };
const TEMPORARY_PATH = '/tmp/PDF_4711.pdf';
const CONVERSION_RESULT = { filePath: TEMPORARY_PATH, numberOfPages: '1', base64: '' };
const CONVERSION_MS = 500;

/** Runs every timer, and then settles like `promise`. */
async function runUntilSettled(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

beforeEach(() => {
  jest.useFakeTimers();
  HtmlToPdf.convert.mockImplementation(async ({ html }) => {
    await new Promise(resolve => setTimeout(resolve, CONVERSION_MS));
    storedFiles.set(TEMPORARY_PATH, Buffer.from(`%PDF ${html}`));
    return CONVERSION_RESULT;
  });
});

describe.each(PLATFORMS)('createPdf on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('resolves the percent-encoded URI of the named file', async () => {
    const uri = await runUntilSettled(createPdf(REPORT));

    expect(uri).toBe('file:///cache/%C5%81%C3%B3d%C5%BA-Cup.pdf');
  });

  test('replaces the temporary file with the named file', async () => {
    await runUntilSettled(createPdf(REPORT));

    expect([...storedFiles]).toEqual([['/cache/Łódź-Cup.pdf', Buffer.from('%PDF <h1>Cup</h1>')]]);
  });

  test('requests A4 pages', async () => {
    await runUntilSettled(createPdf(REPORT));

    expect(HtmlToPdf.convert.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  });

  test('starts a second conversion only after the first has finished', async () => {
    const conversions = Promise.all([createPdf(REPORT), createPdf(REPORT)]);

    await jest.advanceTimersByTimeAsync(CONVERSION_MS - 1);
    expect(HtmlToPdf.convert).toHaveBeenCalledTimes(1);

    await runUntilSettled(conversions);
    expect(HtmlToPdf.convert).toHaveBeenCalledTimes(2);
  });

  test('rejects when the conversion fails', async () => {
    const error = createNativeError('PDF_WRITE_FAILED', 'Error occurred generating the pdf');
    HtmlToPdf.convert.mockRejectedValue(error);

    await expect(createPdf(REPORT)).rejects.toBe(error);
  });

  test('rejects when the conversion never settles', async () => {
    HtmlToPdf.convert.mockReturnValue(new Promise(() => {}));

    await expect(runUntilSettled(createPdf(REPORT))).rejects.toThrow('generatePDF timed out');
  });

  test('converts again after a timeout', async () => {
    HtmlToPdf.convert.mockReturnValueOnce(new Promise(() => {}));

    const outcomes = await runUntilSettled(
      Promise.allSettled([createPdf(REPORT), createPdf(REPORT)]),
    );

    expect(outcomes.map(outcome => outcome.status)).toEqual(['rejected', 'fulfilled']);
  });

  test('rejects when the reported file does not exist', async () => {
    HtmlToPdf.convert.mockResolvedValue(CONVERSION_RESULT);

    await expect(createPdf(REPORT)).rejects.toThrow('ENOENT');
  });

  test('rejects when the reported file is empty', async () => {
    storedFiles.set(TEMPORARY_PATH, Buffer.alloc(0));
    HtmlToPdf.convert.mockResolvedValue(CONVERSION_RESULT);

    await expect(createPdf(REPORT)).rejects.toThrow('generatePDF wrote 0 bytes');
  });
});

test('createPdf requests a white, padded page on iOS', async () => {
  setPlatform('ios');

  await runUntilSettled(createPdf(REPORT));

  expect(HtmlToPdf.convert.mock.lastCall[0]).toMatchObject({ bgColor: '#FFFFFF', padding: 36 });
});

test('createPdf leaves the margins to @page on Android', async () => {
  setPlatform('android');

  await runUntilSettled(createPdf(REPORT));

  expect(HtmlToPdf.convert.mock.lastCall[0]).not.toHaveProperty('padding');
});
