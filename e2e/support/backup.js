import { readFile } from 'node:fs/promises';
import { dismissToast, tapButton } from './app';

/** Taps a button that shares a file, which the preview downloads. Resolves `{ fileName, text }`. */
export async function downloadSharedFile(page, buttonName) {
  await dismissToast(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** Starts Restore from Settings and picks a file that holds `content`, a string or a Buffer. */
export async function pickBackupFile(page, content) {
  await dismissToast(page);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Restore from a backup'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
