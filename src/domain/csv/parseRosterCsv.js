import uniq from 'lodash/uniq';
import { MAX_DISPLAY_NAME_LENGTH, MAX_GAMER_TAG_LENGTH, MAX_TEAM_NAME_LENGTH } from '../limits';
import { toNameKey } from '../text';
import { createColumnFinder, hasAnyColumn, IDENTITY_HEADERS, NAME_FIELDS } from './columns';
import {
  countValues,
  describeLayout,
  findRepeatedColumnError,
  findRowShapeError,
  quoteValue,
  readName,
  readSheet,
  readText,
  rejectSheet,
} from './readSheet';

const DEFAULT_ROLE_NAME = 'player';
const BUILT_IN_ROLE_PATTERN = /^(player|host|caster|organizer)$/i;
const ROLE_SEPARATOR_PATTERN = /[,;|/+&]| and /i;
// The numbering or bullet of a list that was copied from a chat or a note.
const LIST_MARKER_PATTERN = /^(\d+[.)]|[-*•]) /;
// What a respondent types into a form's field that does not apply.
const NO_ANSWER_PATTERN = /^(?:[-–—]+|n\/a|none|no team)$/i;
// Google Forms exports email addresses under "Username". As gamer tags they would appear in reports.
const EMAIL_PATTERN = /^\S+@\S+\.[a-z]{2,}$/i;

const LENGTH_LIMITS = [
  { field: 'displayName', label: 'name', maxLength: MAX_DISPLAY_NAME_LENGTH },
  { field: 'gamerTag', label: 'gamer tag', maxLength: MAX_GAMER_TAG_LENGTH },
  { field: 'teamName', label: 'team name', maxLength: MAX_TEAM_NAME_LENGTH },
];

const findColumns = createColumnFinder({
  ...IDENTITY_HEADERS,
  roles: ['eventrole', 'eventroles', 'role', 'roles'],
});

// Without a header row, the role in the first row's "Zoë,Player" looks like a name column's header.
function hasNameColumn(header, rows) {
  const isRoleCell = row => BUILT_IN_ROLE_PATTERN.test(readText(row, header.columns.name));
  const isRoleColumn = isRoleCell(header) && rows.some(isRoleCell);
  return hasAnyColumn(header.columns, [...NAME_FIELDS, 'gamerTag']) && !isRoleColumn;
}

function findSheetError({ header, rows }) {
  const hasNames = header
    ? hasNameColumn(header, rows)
    : rows.filter(row => countValues(row) === 1).length >= rows.length / 2;
  if (!hasNames) {
    return 'Couldn’t find a Name column. Add a header row, like Name, Gamer tag, Team, Role, or list one name a line.';
  }
  if (rows.length === 0) {
    return 'There are no names in this sheet.';
  }
  return header && findRepeatedColumnError(header);
}

function splitRoleNames(roleText) {
  const roleNames = uniq(roleText.split(ROLE_SEPARATOR_PATTERN).map(toNameKey).filter(Boolean));
  return roleNames.length > 0 ? roleNames : [DEFAULT_ROLE_NAME];
}

function readAnswer(row, columnIndex) {
  const text = readText(row, columnIndex).normalize('NFC');
  return NO_ANSWER_PATTERN.test(text) || EMAIL_PATTERN.test(text) ? '' : text;
}

/** In a sheet without a name column, such as a bracket site's list, the gamer tag is the name. */
function readIdentity(row, header) {
  if (!header) {
    const line = readText(row, row.cells.findIndex(Boolean));
    return { name: line.replace(LIST_MARKER_PATTERN, ''), gamerTag: '' };
  }
  const gamerTag = readAnswer(row, header.columns.gamerTag);
  return hasAnyColumn(header.columns, NAME_FIELDS)
    ? { name: readName(row, header.columns), gamerTag }
    : { name: gamerTag, gamerTag: '' };
}

function readRosterRow(row, header) {
  const columns = header?.columns ?? {};
  const { name, gamerTag } = readIdentity(row, header);
  const roleText = readAnswer(row, columns.roles);
  return {
    lineNumber: row.lineNumber,
    displayName: name.normalize('NFC'),
    gamerTag,
    teamName: readAnswer(row, columns.teamName),
    roleNames: splitRoleNames(roleText),
    roleText,
  };
}

function findListError(row, { header, delimiter }) {
  return !header && countValues(row) > 1
    ? `${quoteValue(row.cells.join(`${delimiter} `))} could be one name or several. Put each name on its own line, or this one in double quotes.`
    : null;
}

function findValueError(rosterRow) {
  if (rosterRow.displayName === '') {
    return 'The name is missing. Fill it in, or remove the line.';
  }
  const limit = LENGTH_LIMITS.find(({ field, maxLength }) => rosterRow[field].length > maxLength);
  return limit
    ? `The ${limit.label} ${quoteValue(rosterRow[limit.field])} is too long. Shorten it to ${limit.maxLength} characters.`
    : null;
}

/**
 * Parses a sign-up sheet, or a list of names, into
 * `{ rows: [{ lineNumber, displayName, gamerTag, teamName, roleNames, roleText }], errors }`.
 *
 * `roleNames` are in lower case, and `roleText` is the cell that they were split from.
 * Each error is `{ lineNumber, message }`, and its line is not among the rows.
 */
export function parseRosterCsv(text) {
  const sheet = readSheet(text, findColumns);
  const sheetError = findSheetError(sheet);
  if (sheetError) {
    return rejectSheet(sheet, sheetError);
  }
  const rows = [];
  const errors = [];
  for (const row of sheet.rows) {
    const rosterRow = readRosterRow(row, sheet.header);
    const message =
      findRowShapeError(row, sheet) ?? findListError(row, sheet) ?? findValueError(rosterRow);
    if (message) {
      errors.push({ lineNumber: row.lineNumber, message });
    } else {
      rows.push(rosterRow);
    }
  }
  const usesGamerTagsAsNames =
    sheet.header !== null && !hasAnyColumn(sheet.header.columns, NAME_FIELDS);
  return { rows, errors, usesGamerTagsAsNames, ...describeLayout(sheet.header) };
}
