import range from 'lodash/range';
import { MAX_ENTRANTS } from '../../../domain/limits';
import { splitIntoPages } from './splitIntoPages';

describe('splitIntoPages', () => {
  test.each([
    [1, [1]],
    [20, [20]],
    [21, [10, 11]],
    [45, [15, 15, 15]],
  ])('splits %i rows into pages of %j', (rowCount, expected) => {
    expect(splitIntoPages(range(rowCount)).map(page => page.length)).toEqual(expected);
  });

  test('keeps every row once and in order for every entrant count', () => {
    for (const rowCount of range(1, MAX_ENTRANTS + 1)) {
      expect(splitIntoPages(range(rowCount)).flat()).toEqual(range(rowCount));
    }
  });
});
