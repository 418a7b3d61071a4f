import { toFileName } from './toFileName';

test.each([
  ['Friday Kart Cup', 'Friday-Kart-Cup-results'],
  ['<b>x</b>', 'b-x-b-results'],
  ['=1+1', '1-1-results'],
  ['O\'Neil, "Ace"', 'O-Neil-Ace-results'],
  ['../a/b\\c', 'a-b-c-results'],
  ['100% #1?', '100-1-results'],
  ['Łukasz 李明 🏁', 'Łukasz-李明-🏁-results'],
  ['???', 'results'],
])('toFileName converts %j to %j', (title, expectedFileName) => {
  expect(toFileName(title, 'results')).toBe(expectedFileName);
});

test('toFileName keeps the longest title within the 255-byte limit', () => {
  const fileName = `${toFileName('🏁'.repeat(60), 'provisional-results')}.pdf`;

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('toFileName truncates without splitting a surrogate pair', () => {
  const prefix = 'x'.repeat(49);

  expect(toFileName(`${prefix}🏁🏁`, 'results')).toBe(`${prefix}🏁-results`);
});
