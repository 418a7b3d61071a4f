import escapeRegExp from 'lodash/escapeRegExp';
import Papa from 'papaparse';

// Papa Parse treats a quote as text unless it is the first character of its cell.
function trimQuotedCells(text, delimiter) {
  const separator = escapeRegExp(delimiter);
  const pattern = new RegExp(`(^|${separator}) *("[^"]*(?:""[^"]*)*") *(?=${separator}|$)`, 'gm');
  return text.includes('"') ? text.replace(pattern, '$1$2') : text;
}

function parseCells(text, delimiter) {
  return Papa.parse(trimQuotedCells(text, delimiter), { delimiter, newline: '\n' });
}

function countLines(cells) {
  return cells.reduce(
    (lineCount, cell) => lineCount + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
    1,
  );
}

/**
 * Splits `text`, whose lines end with LF, into `[{ lineNumber, cells, hasStrayQuote }]`.
 * Cells are trimmed, and rows without a value are omitted.
 */
export function splitRows(text, delimiter) {
  const { data, errors } = parseCells(text, delimiter);
  const malformedRowIndexes = new Set(errors.map(error => error.row));
  const lines = errors.length > 0 ? text.split('\n') : [];
  const rows = [];
  let lineNumber = 1;

  function addRow(rawCells, hasStrayQuote) {
    const cells = rawCells.map(cell => cell.trim());
    if (cells.some(Boolean)) {
      rows.push({ lineNumber, cells, hasStrayQuote });
    }
    lineNumber += countLines(rawCells);
  }

  data.forEach((rawCells, rowIndex) => {
    if (!malformedRowIndexes.has(rowIndex)) {
      addRow(rawCells, false);
      return;
    }
    // A stray quote merges the following lines into its cell, so each is parsed again on its own.
    for (const line of lines.slice(lineNumber - 1, lineNumber - 1 + countLines(rawCells))) {
      const lineResult = parseCells(line, delimiter);
      const hasStrayQuote = lineResult.errors.length > 0;
      addRow(hasStrayQuote ? [line] : lineResult.data.flat(), hasStrayQuote);
    }
  });
  return rows;
}
