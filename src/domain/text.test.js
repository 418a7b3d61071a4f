import {
  filterByQuery,
  formatCount,
  formatNameList,
  sortByName,
  toNameKey,
  toSearchKey,
} from './text';

test('sortByName sorts numbers by value', () => {
  expect(sortByName(['Team 10', 'team 2'], String)).toEqual(['team 2', 'Team 10']);
});

test('filterByQuery ignores case and accents', () => {
  expect(filterByQuery(['Rápidos', 'Nova RACING', 'Volt'], 'ra', String)).toEqual([
    'Rápidos',
    'Nova RACING',
  ]);
});

test('toNameKey ignores case and surplus spaces', () => {
  expect(toNameKey('  Nova   RACING ')).toBe('nova racing');
});

test('toSearchKey removes accents and strokes', () => {
  expect(toSearchKey('Łukasz Wójcik')).toBe('lukasz wojcik');
});

test.each([
  [0, '0 laps'],
  [1, '1 lap'],
  [102_400, '102,400 laps'],
])('formatCount formats %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'lap')).toBe(expectedText);
});

test.each([
  ['A', 'A'],
  ['AB', 'A and B'],
  ['ABC', 'A, B and C'],
  ['ABCD', 'A, B and 2 others'],
])('formatNameList formats the names %s as %s', (names, expectedText) => {
  expect(formatNameList([...names])).toBe(expectedText);
});
