import maxBy from 'lodash/maxBy';
import truncate from 'lodash/truncate';
import { hasAnyColumn, NAME_FIELDS, toHeaderKey } from './columns';
import { unescapeFormula } from './formatCsv';
import { splitRows } from './splitRows';

const DELIMITERS = ['\t', ';', ',', '|'];
// Excel's declaration of the delimiter, which is the whole first line.
const DELIMITER_DECLARATION_PATTERN = /^"?sep=([^"\n]).*/i;
// NUL padding, the byte-order mark, zero-width spaces and text direction marks.
const INVISIBLE_CHARACTER_PATTERN = /[\0\uFEFF\u200B\u200E\u200F]/g;
// A code fence, or the rule under a table's header, in text that was copied from a chat.
const MARKDOWN_LINE_PATTERN = /^(?:```\w*|\|[-:| ]+)$/gm;
const HEADER_SEARCH_LINE_COUNT = 50;
const HEADER_SEARCH_LENGTH = 30_000;
const MAX_QUOTED_LENGTH = 60;

/** Quotes a sheet's value for a message, shortening a long one. */
export function quoteValue(text) {
  return `“${truncate(text, { length: MAX_QUOTED_LENGTH, omission: '…' })}”`;
}

/** Returns a cell as single-line text. An undefined `columnIndex` yields an empty string. */
export function readText(row, columnIndex) {
  const cell = row.cells[columnIndex];
  return cell ? unescapeFormula(cell).replace(/\s+/g, ' ') : '';
}

export function readName(row, columns) {
  return (
    readText(row, columns.fullName) ||
    `${readText(row, columns.name)} ${readText(row, columns.lastName)}`.trim()
  );
}

export function countValues(row) {
  return row.cells.filter(Boolean).length;
}

function isHeader(row, rowIndex) {
  if (countValues(row) > 1) {
    return Object.keys(row.columns).length > 0;
  }
  if (rowIndex === 0) {
    return hasAnyColumn(row.columns, [...NAME_FIELDS, 'gamerTag']);
  }
  // Further down a list of names, "Pilot" is a name, while "Name" or "Players" is still a header.
  return /name|s$/.test(toHeaderKey(row.cells.join(''))) && hasAnyColumn(row.columns, NAME_FIELDS);
}

/** Returns the delimiter and header row that name the most columns. `header` can be null. */
function detectLayout(text, delimiters, findColumns) {
  const sampleText = text
    .slice(0, HEADER_SEARCH_LENGTH)
    .split('\n', HEADER_SEARCH_LINE_COUNT)
    .join('\n');
  const countSplitRows = ({ rows }) => rows.filter(row => row.cells.length > 1).length;
  const samples = delimiters
    .map(delimiter => ({ delimiter, rows: splitRows(sampleText, delimiter) }))
    .sort((first, second) => countSplitRows(second) - countSplitRows(first));
  const layouts = samples.flatMap(({ delimiter, rows }) =>
    rows
      .map(row => ({ ...row, columns: findColumns(row.cells) }))
      .filter(isHeader)
      .map(header => ({ delimiter, header })),
  );
  const bestLayout = maxBy(layouts, ({ header }) => Object.keys(header.columns).length);
  return bestLayout ?? { delimiter: samples[0].delimiter, header: null };
}

function isRepeatOf(row, otherRow) {
  const isSameCell = (cell, index) =>
    (row.cells[index] ?? '').toLowerCase() === (otherRow.cells[index] ?? '').toLowerCase();
  return row.cells.every(isSameCell) && otherRow.cells.every(isSameCell);
}

/** Omits the header, title rows, their repeats, and rows with values only in ignored columns. */
function listDataRows(rows, header) {
  const leadingRows = rows.filter(row => row.lineNumber <= header.lineNumber);
  const columnIndexes = Object.values(header.columns);
  const isUnused = ({ cells }) =>
    cells.length === header.cells.length && columnIndexes.every(index => cells[index] === '');
  return rows
    .slice(leadingRows.length)
    .filter(row => !isUnused(row) && !leadingRows.some(leadingRow => isRepeatOf(row, leadingRow)));
}

/**
 * Reads CSV, TSV or pasted text as `{ delimiter, header, rows }`.
 * `header` is a row with the `columns` that `findColumns` found in it, or null.
 */
export function readSheet(sourceText, findColumns) {
  const normalizedText = sourceText
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .replace(MARKDOWN_LINE_PATTERN, '');
  const declaredDelimiter = DELIMITER_DECLARATION_PATTERN.exec(normalizedText)?.[1];
  const text = normalizedText.replace(DELIMITER_DECLARATION_PATTERN, '');
  const delimiters = declaredDelimiter ? [declaredDelimiter] : DELIMITERS;
  const { delimiter, header } = detectLayout(text, delimiters, findColumns);

  const allRows = splitRows(text, delimiter);
  return { delimiter, header, rows: header ? listDataRows(allRows, header) : allRows };
}

/** Returns a message if a column that is read appears twice in `header`, otherwise null. */
export function findRepeatedColumnError({ cells, columns }) {
  const keys = cells.map(toHeaderKey);
  const repeatedIndex = Object.values(columns).find(index => keys.includes(keys[index], index + 1));
  return repeatedIndex === undefined
    ? null
    : `Two columns are named ${quoteValue(cells[repeatedIndex])}. Rename or remove one of them.`;
}

/** Returns a message if the cells of `row` cannot be assigned to columns, otherwise null. */
export function findRowShapeError({ cells, hasStrayQuote }, { delimiter, header }) {
  if (hasStrayQuote) {
    return `${quoteValue(cells[0])} has a stray double quote. Remove it, or put the quotes around the whole value.`;
  }
  const hasExtraValues =
    header !== null &&
    cells.length > header.cells.length &&
    cells.findLastIndex(Boolean) > header.cells.findLastIndex(Boolean);
  if (hasExtraValues) {
    const fix =
      delimiter === ','
        ? 'Put double quotes around a value that contains a comma, a decimal comma too.'
        : 'Remove the extra value, or name its column.';
    return `${quoteValue(cells.join(delimiter))} has more values than the header has columns. ${fix}`;
  }
  return null;
}

/** Returns what the preview says about how a sheet was read. */
export function describeLayout(header) {
  const readIndexes = new Set(Object.values(header?.columns ?? {}));
  return {
    headerLineNumber: header?.lineNumber ?? null,
    ignoredHeaders: (header?.cells ?? []).filter((cell, index) => cell && !readIndexes.has(index)),
  };
}

/** Returns the parse result of a sheet from which no row can be read. */
export function rejectSheet({ header, rows }, message) {
  const lineNumber = (header ?? rows[0])?.lineNumber ?? 1;
  return { rows: [], errors: [{ lineNumber, message }], isRejected: true };
}
