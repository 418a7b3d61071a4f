import { getField, tapButton } from './app';

/** Returns a file for chooseSheetFile. `content` is text or a Buffer. */
export function createSheetFile(name, content) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
}

/** Picks `file`, a path or the result of createSheetFile, on the Import screen. */
export async function chooseSheetFile(page, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a file');
  await (await fileChooserPromise).setFiles(file);
}

export async function previewPastedLines(page, lines) {
  await getField(page, 'Or paste text').fill(lines.join('\n'));
  await tapButton(page, 'Preview import');
}
