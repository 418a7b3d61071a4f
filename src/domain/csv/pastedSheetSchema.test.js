import { MAX_CSV_BYTES } from '../limits';
import { pastedSheetSchema } from './pastedSheetSchema';

test('pastedSheetSchema rejects blank text', () => {
  expect(() => pastedSheetSchema.validateSync({ text: ' \n' })).toThrow('Paste some lines');
});

describe.each(['a', 'ë', '李', '🏁'])('pastedSheetSchema with text of %s', character => {
  const maxCount = Math.floor(MAX_CSV_BYTES / Buffer.byteLength(character));

  test('accepts MAX_CSV_BYTES of UTF-8', () => {
    expect(pastedSheetSchema.isValidSync({ text: character.repeat(maxCount) })).toBe(true);
  });

  test('names the limit for one character more', () => {
    const text = character.repeat(maxCount + 1);
    expect(() => pastedSheetSchema.validateSync({ text })).toThrow('5 MB');
  });
});
