import { readFileSync } from 'node:fs';
import path from 'node:path';

// Both files were written by Lapcrown 1.0.0 and hold the same data. Never regenerate them: every
// later version must still open them.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/version-1');

export const VERSION_1_BACKUP_TEXT = readFileSync(
  path.join(FIXTURE_DIRECTORY, 'backup.json'),
  'utf8',
);

export function readVersion1DatabaseFile() {
  return new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, 'lapcrown.db')));
}
