import memoize from 'lodash/memoize';
import { formatDuration } from '../lapTime';
import { toNameKey } from '../text';
import {
  createLapColumnFinder,
  findMissingColumnError,
  listNumberedLapColumns,
} from './lapColumns';
import {
  describeOrdinalError,
  findDecimalCommaError,
  parseOrdinal,
  readNumberedLaps,
  readSingleLap,
} from './readLapCells';
import {
  describeLayout,
  findRepeatedColumnError,
  findRowShapeError,
  quoteValue,
  readName,
  readSheet,
  readText,
  rejectSheet,
} from './readSheet';

const NO_TIMES_MESSAGE = 'There are no lap times in this sheet.';

/** Returns an error that skips one time of a line with a column per lap, or else the whole line. */
export function createLapError({ lineNumber, lap }, message, hasNumberedLaps) {
  return hasNumberedLaps ? { lineNumber, lap, message } : { lineNumber, message };
}

export function describeRepeatedLap({ entrantName, lap, ms }, firstLineNumber) {
  return `${formatDuration(ms)} is a second time for lap ${lap} of ${quoteValue(entrantName)}, after line ${firstLineNumber}. Remove one of the two.`;
}

function findSheetError({ header, rows }) {
  if (!header && rows.length === 0) {
    return NO_TIMES_MESSAGE;
  }
  return findMissingColumnError(header?.columns ?? {}) ?? findRepeatedColumnError(header);
}

/** Reads whose laps a row holds, and in which round. Returns `{ message }` if it cannot. */
function readRowSubject(row, sheet, timeColumnIndexes) {
  const shapeError =
    findDecimalCommaError(row, timeColumnIndexes, sheet) ?? findRowShapeError(row, sheet);
  if (shapeError) {
    return { message: shapeError };
  }
  const { columns } = sheet.header;
  const gamerTag = 'gamerTag' in columns ? readText(row, columns.gamerTag) : null;
  const teamName = readText(row, columns.teamName);
  const entrantName = readName(row, columns) || gamerTag || teamName;
  if (entrantName === '') {
    return { message: 'The name is missing. Fill it in, or remove the line.' };
  }
  const roundText = 'round' in columns ? readText(row, columns.round) : '1';
  const round = parseOrdinal(roundText);
  return round === null
    ? { message: describeOrdinalError(roundText, 'round') }
    : { entrantName, gamerTag, teamName, round };
}

function readLapRows(sheet) {
  const { columns } = sheet.header;
  const lapColumns = listNumberedLapColumns(columns);
  const hasNumberedLaps = lapColumns.length > 0;
  const timeColumnIndexes = hasNumberedLaps
    ? lapColumns.map(({ columnIndex }) => columnIndex)
    : [columns.milliseconds ?? columns.time];
  const getNameKey = memoize(toNameKey);
  const getLineNumbersByLap = memoize(() => new Map());
  const rows = [];
  const errors = [];

  for (const row of sheet.rows) {
    const { lineNumber } = row;
    const subject = readRowSubject(row, sheet, timeColumnIndexes);
    if (subject.message) {
      errors.push({ lineNumber, message: subject.message });
      continue;
    }
    const { entrantName, gamerTag, teamName, round } = subject;
    const subjectKey = getNameKey(JSON.stringify([entrantName, gamerTag, teamName, round]));
    const lineNumbersByLap = getLineNumbersByLap(subjectKey);
    const lapCells = hasNumberedLaps
      ? readNumberedLaps(row, columns, lapColumns)
      : [readSingleLap(row, columns)];
    for (const { lap, ms, isInvalid, message } of lapCells) {
      const lapRow = { lineNumber, entrantName, gamerTag, teamName, round, lap, ms, isInvalid };
      const firstLineNumber = lineNumbersByLap.get(lap);
      if (message || firstLineNumber) {
        const cause = message ?? describeRepeatedLap(lapRow, firstLineNumber);
        errors.push(createLapError(lapRow, cause, hasNumberedLaps));
      } else {
        lineNumbersByLap.set(lap, lineNumber);
        rows.push(lapRow);
      }
    }
  }
  return { rows, errors, hasNumberedLaps };
}

/**
 * Parses a sheet with one row per lap, or one row per entrant, into
 * `{ rows: [{ lineNumber, entrantName, gamerTag, teamName, round, lap, ms, isInvalid }], errors }`.
 *
 * `gamerTag` and `isInvalid` are null, and `round` is 1, where the sheet has no such column.
 * Each error is `{ lineNumber, message }`, with `lap` if it concerns only that time on the line.
 */
export function parseLapTimesCsv(text) {
  const sheet = readSheet(text, createLapColumnFinder());
  const sheetError = findSheetError(sheet);
  if (sheetError) {
    return rejectSheet(sheet, sheetError);
  }
  const { rows, errors, hasNumberedLaps } = readLapRows(sheet);
  if (rows.length === 0 && errors.length === 0) {
    return rejectSheet(sheet, NO_TIMES_MESSAGE);
  }
  const hasRoundColumn = 'round' in sheet.header.columns;
  return { rows, errors, hasNumberedLaps, hasRoundColumn, ...describeLayout(sheet.header) };
}
