import { readSheetFixture } from '../../../test/sheetFixtures';
import { parseRosterCsv } from './parseRosterCsv';

const EXPECTED_ROWS = [
  { displayName: 'Zoë Laurent', gamerTag: 'zoomz', teamName: 'Nova Racing', roleNames: ['player'] },
  { displayName: 'Łukasz Wójcik', gamerTag: '007', teamName: 'Apex, Inc', roleNames: ['player'] },
  { displayName: '李明', gamerTag: 'ming', teamName: 'Nova Racing', roleNames: ['host'] },
];

function parseNames(text) {
  return parseRosterCsv(text).rows.map(row => row.displayName);
}

test.each([
  ['roster-clean.csv', {}],
  ['roster-semicolon-title.csv', {}],
  ['roster-pasted.tsv', { roleNames: ['player'] }],
  ['roster-names-only.txt', { gamerTag: '', teamName: '', roleNames: ['player'] }],
])('parseRosterCsv reads %s', (fileName, absentColumnValues) => {
  expect(parseRosterCsv(readSheetFixture(fileName))).toMatchObject({
    rows: EXPECTED_ROWS.map(row => ({ ...row, ...absentColumnValues })),
    errors: [],
  });
});

test.each([
  ['joins Name and Surname columns', 'Surname,Name\nLaurent,Zoë', ['Zoë Laurent']],
  ['prefers a full name column', 'Last name,Full name\nLaurent,Zoë Laurent', ['Zoë Laurent']],
  ['omits the header of a single column', 'Kart night\nPlayers\nZoë', ['Zoë']],
  ['keeps a listed name that is also a header synonym', 'Zoë\nPilot\nDev', ['Zoë', 'Pilot', 'Dev']],
  ['strips list markers', '1. Zoë\n2) Dev\n- Sam', ['Zoë', 'Dev', 'Sam']],
  ['reads a quoted comma in a list of names', '"Laurent, Zoë"\nDev', ['Laurent, Zoë', 'Dev']],
  ['uses gamer tags as names without a name column', 'Seed,GamerTag\n1,zoomz', ['zoomz']],
  ['omits the header of a list of gamer tags', 'Gamer tag\nzoomz', ['zoomz']],
  ['omits the rule of a Markdown table', '| Name | Team |\n|---|:-:|\n| Zoë | Nova |', ['Zoë']],
  ['keeps repeated names', 'Sam\nSam', ['Sam', 'Sam']],
])('parseRosterCsv %s', (description, text, expectedNames) => {
  expect(parseNames(text)).toEqual(expectedNames);
});

test('parseRosterCsv reads headers that are a form’s questions', () => {
  const header = 'Timestamp,What is your name?,What’s your gamer tag?,Which team are you on?';
  expect(parseRosterCsv(`${header}\n9 Jan,Zoë,zoomz,Nova`).rows).toMatchObject([
    { displayName: 'Zoë', gamerTag: 'zoomz', teamName: 'Nova' },
  ]);
});

test.each(['N/A', 'none', '-'])('parseRosterCsv reads the team %s as no team', text => {
  expect(parseRosterCsv(`Name,Team\nZoë,${text}`).rows[0].teamName).toBe('');
});

test('parseRosterCsv does not take an email address as a gamer tag', () => {
  expect(parseRosterCsv('Username,Name\nzoe@example.com,Zoë').rows[0].gamerTag).toBe('');
});

test('parseRosterCsv splits a cell with several roles', () => {
  const { rows } = parseRosterCsv('Name,Role\nRavi,"Host, Caster / Player"');
  expect(rows[0].roleNames).toEqual(['host', 'caster', 'player']);
});

test.each([
  ['an empty text', ' \n', 1, 'no names'],
  ['a header without rows', 'Cup\nName,Team', 2, 'no names'],
  ['a header without a name column', 'Team,Role\nNova,Host', 1, 'Name column'],
  ['columns without a header', 'Zoë,zoomz\nDev,007', 1, 'Name column'],
  ['a role column without a header', 'Zoë,Player\nRavi,Host', 1, 'Name column'],
  ['two name columns', 'Name,Name\nZoë,Dev', 1, 'Two columns are named “Name”'],
])('parseRosterCsv rejects %s', (description, text, lineNumber, expectedText) => {
  expect(parseRosterCsv(text)).toEqual({
    rows: [],
    errors: [{ lineNumber, message: expect.stringContaining(expectedText) }],
    isRejected: true,
  });
});

test.each([
  ['a missing name', 'Name,Team\n,Nova\nDev,Nova', 'The name is missing'],
  ['a 41-character name', `Name\n${'n'.repeat(41)}\nDev`, '40 characters'],
  ['a 31-character gamer tag', `Name,Tag\nZoë,${'g'.repeat(31)}\nDev,`, '30 characters'],
  ['a 41-character team name', `Name,Team\nZoë,${'t'.repeat(41)}\nDev,`, '40 characters'],
  [
    'a comma in a list of names',
    '\nLaurent, Zoë\nDev',
    '“Laurent, Zoë” could be one name or several',
  ],
])('parseRosterCsv skips only the line with %s', (description, text, expectedText) => {
  expect(parseRosterCsv(text)).toMatchObject({
    rows: [{ displayName: 'Dev' }],
    errors: [{ lineNumber: 2, message: expect.stringContaining(expectedText) }],
  });
});
