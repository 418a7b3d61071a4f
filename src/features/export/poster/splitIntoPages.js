import range from 'lodash/range';

const MAX_ROWS_PER_PAGE = 20;

/** Splits `rows` into the fewest pages, with row counts that differ by at most one. */
export function splitIntoPages(rows) {
  const pageCount = Math.ceil(rows.length / MAX_ROWS_PER_PAGE);
  const getStartIndex = pageIndex => Math.floor((pageIndex * rows.length) / pageCount);
  return range(pageCount).map(pageIndex =>
    rows.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
  );
}
