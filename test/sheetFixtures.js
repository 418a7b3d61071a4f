import { readFileSync } from 'node:fs';
import path from 'node:path';

export function getSheetFixturePath(fileName) {
  return path.join(__dirname, 'fixtures/sheets', fileName);
}

export function readSheetFixture(fileName) {
  return readFileSync(getSheetFixturePath(fileName), 'utf8');
}
