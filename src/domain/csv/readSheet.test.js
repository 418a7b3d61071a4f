import { createColumnFinder, IDENTITY_HEADERS } from './columns';
import { describeLayout, findRowShapeError, readSheet, readText } from './readSheet';

const findColumns = createColumnFinder(IDENTITY_HEADERS);
const CLEAN_TEXT = 'Name,Gamer tag\nZoë,zoomz\nDev,007\n';

function readValues(text) {
  const { header, rows } = readSheet(text, findColumns);
  return rows.map(row => [
    readText(row, header.columns.name),
    readText(row, header.columns.gamerTag),
  ]);
}

function readLineNumbers(text) {
  return readSheet(text, findColumns).rows.map(row => row.lineNumber);
}

function listShapeErrors(text) {
  const sheet = readSheet(text, findColumns);
  return sheet.rows.map(row => findRowShapeError(row, sheet));
}

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
  ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
  ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
  ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
  ['pipes', CLEAN_TEXT.replaceAll(',', '|')],
  ['a sep= line', `sep=:\n${CLEAN_TEXT.replaceAll(',', ':')}`],
  ['another header case and spacing', CLEAN_TEXT.replace('Name,Gamer tag', ' NAME ,gamer_tag')],
  ['header synonyms', CLEAN_TEXT.replace('Name,Gamer tag', 'Driver,Nickname (optional)')],
  ['extra and reordered columns', 'Id,Gamer tag,Paid,Name\n1,zoomz,yes,Zoë\n2,007,no,Dev'],
  ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n\n , \n')],
  ['pre-numbered empty rows', 'No,Name,Gamer tag\n1,Zoë,zoomz\n2,Dev,007\n3,,'],
  ['title rows with other delimiters', `Kart night; hall 2\nPlayers\nName:,Cup\n${CLEAN_TEXT}`],
  ['trailing separators', CLEAN_TEXT.replaceAll('\n', ',,\n')],
  ['trailing separators on data rows only', 'Name,Gamer tag\nZoë,zoomz,\nDev,007,'],
  [
    'repeated title and header rows',
    'Cup\nName,Gamer tag\nZoë,zoomz\nCup\nNAME,GAMER TAG,\nDev,007',
  ],
  ['padded quoted cells', '"Name", "Gamer tag"\n"Zoë" , "zoomz"\n"Dev", "007" '],
  ['a code fence', `\`\`\`csv\n${CLEAN_TEXT}\`\`\``],
  ['NUL padding', CLEAN_TEXT.replace('Zoë', 'Zoë\0\0')],
])('readSheet reads a sheet with %s like a clean one', (description, text) => {
  expect(readValues(text)).toEqual([
    ['Zoë', 'zoomz'],
    ['Dev', '007'],
  ]);
});

test('lineNumber counts the sep= line, title rows and empty rows', () => {
  expect(readLineNumbers('sep=;\r\nCup\r\n\r\nName;Team\r\n;\r\nZoë;Nova')).toEqual([6]);
});

test('lineNumber counts the line breaks inside a quoted cell', () => {
  expect(readLineNumbers('Name,Notes\nZoë,"one\ntwo\nthree"\nDev,none')).toEqual([2, 5]);
});

test('a stray quote fails only its own line', () => {
  expect(listShapeErrors('Name,Team\n"Zoë,Nova\nDev,Nova\nSam,"Apex, Inc"\nLena,Nova')).toEqual([
    expect.stringContaining('“"Zoë,Nova” has a stray double quote'),
    null,
    null,
    null,
  ]);
});

test('findRowShapeError rejects a row with more values than columns', () => {
  expect(listShapeErrors('Name,Team\nŁukasz,Apex, Inc')).toEqual([
    expect.stringMatching(/“Łukasz,Apex,Inc” has more values.*Put double quotes/),
  ]);
});

test('describeLayout lists the headers of the columns that are not read', () => {
  const { header } = readSheet('Cup\nTimestamp,Name,,Email\n18:02,Zoë,,', findColumns);
  expect(describeLayout(header)).toEqual({
    headerLineNumber: 2,
    ignoredHeaders: ['Timestamp', 'Email'],
  });
});
