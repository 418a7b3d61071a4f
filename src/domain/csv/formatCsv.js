import Papa from 'papaparse';

// Leading apostrophes are included so that unescapeFormula restores any text exactly.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that formatCsv puts before text that a spreadsheet would evaluate. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/**
 * Formats one line per record, for `columns` of `{ header, getValue(record) }`.
 * Excel reads a file as UTF-8 only if it starts with a byte-order mark.
 */
export function formatCsv(columns, records) {
  const rows = [
    columns.map(column => column.header),
    ...records.map(record => columns.map(column => column.getValue(record))),
  ];
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
