import { readSheetFixture } from '../../../test/sheetFixtures';
import { parseLapTimesCsv } from './parseLapTimesCsv';

test.each([
  'laps-clean.csv',
  'laps-seconds.csv',
  'laps-timing-export.csv',
  'laps-wide-decimal-comma.csv',
])('parseLapTimesCsv reads %s', fileName => {
  expect(parseLapTimesCsv(readSheetFixture(fileName))).toMatchObject({
    rows: [
      { entrantName: 'Zoë Laurent', round: 1, lap: 1, ms: 67_500 },
      { entrantName: 'Zoë Laurent', round: 1, lap: 2, ms: 66_391 },
      { entrantName: 'Dev Rao', round: 1, lap: 1, ms: 68_350 },
      { entrantName: 'Dev Rao', round: 1, lap: 2, ms: 59_902 },
    ],
    errors: [],
  });
});

test('parseLapTimesCsv reports each faulty line of laps-with-errors.csv', () => {
  expect(parseLapTimesCsv(readSheetFixture('laps-with-errors.csv'))).toMatchObject({
    rows: [{ entrantName: 'Zoë Laurent', lap: 1, ms: 67_500 }],
    errors: [
      { lineNumber: 3, message: expect.stringContaining('“1:7.5”') },
      { lineNumber: 4, message: expect.stringContaining('61 seconds') },
      { lineNumber: 5, message: expect.stringMatching(/second time.*line 2/) },
    ],
  });
});

test.each([
  ['a Round column', 'Name,Round,Lap,Time\nZoë,R2,Lap 3,67.5', { round: 2, lap: 3 }],
  ['Lap time in preference to Time', 'Time,Name,Lap,Lap time\n19:04,Zoë,1,67.5', { ms: 67_500 }],
  ['a column of milliseconds', 'Name,Lap,Time (ms)\nZoë,1,950', { ms: 950 }],
  ['a quoted decimal comma', 'Name,Lap,Time\nZoë,1,"1:07,5"', { ms: 67_500 }],
  ['whole seconds before a number column', 'Name,Lap,Time,Kart\nZoë,1,68,4', { ms: 68_000 }],
  ['a Team column as the name', 'Team,Lap,Time\nNova,1,67.5', { entrantName: 'Nova' }],
  ['an Invalid column', 'Name,Lap,Time,Invalid\nZoë,1,67.5,yes', { isInvalid: true }],
  ['a Valid column', 'Name,Lap,Time,Valid\nZoë,1,67.5,FALSE', { isInvalid: true }],
  ['no validity without such a column', 'Name,Lap,Time\nZoë,1,67.5', { isInvalid: null }],
  [
    'lap columns headed by numbers',
    'Pos,Kart,Driver,1,2,Best\n1,7,Zoë,,37.5,37.5',
    { lap: 2, ms: 37_500 },
  ],
  ['an apostrophe after the minutes', "Name,Lap,Time\nZoë,1,1'07.500", { ms: 67_500 }],
  ['empty and dashed lap columns as gaps', 'Name,L1,L2,L3\nZoë,,-,67.5', { lap: 3 }],
])('parseLapTimesCsv reads %s', (description, text, expectedRow) => {
  expect(parseLapTimesCsv(text)).toMatchObject({ rows: [expectedRow], errors: [] });
});

test.each([
  ['as the last column', 'Name,Lap,Time\nZoë,1,67,5'],
  ['before an omitted cell', 'Name,Lap,Time,Notes\nZoë,1,1:07,5'],
  ['before an empty cell', 'Name,Lap,Time,Notes\nZoë,1,67,5,'],
  ['before an unnamed column', 'Name,Lap,Time,\nZoë,1,67,5'],
  ['in a column per lap', 'Name,Lap 1,Lap 2\nZoë,1:07,5'],
])('parseLapTimesCsv rejects an unquoted decimal comma %s', (description, text) => {
  expect(parseLapTimesCsv(text)).toMatchObject({
    rows: [],
    errors: [{ lineNumber: 2, message: expect.stringContaining('7,5” could be one time') }],
  });
});

test.each([
  [',1,1,67.5,', 'The name is missing'],
  ['Zoë,,1,67.5,', 'The round is missing'],
  ['Zoë,1,0,67.5,', '“0” isn’t a lap number'],
  ['Zoë,1,1.5,67.5,', '“1.5” isn’t a lap number'],
  ['Zoë,1,1,,', 'The time is missing'],
  ['Zoë,1,1,67.5,maybe', '“maybe” doesn’t say whether the lap is valid'],
])('parseLapTimesCsv rejects the row %s', (line, expectedText) => {
  expect(parseLapTimesCsv(`Name,Round,Lap,Time,Invalid\n${line}`)).toMatchObject({
    rows: [],
    errors: [{ lineNumber: 2, message: expect.stringContaining(expectedText) }],
  });
});

test('parseLapTimesCsv skips only the unreadable time of a row with a column per lap', () => {
  expect(parseLapTimesCsv('Name,Lap 1,Lap 2\nZoë,1:7.5,66.391')).toMatchObject({
    rows: [{ lap: 2, ms: 66_391 }],
    errors: [{ lineNumber: 2, lap: 1 }],
  });
});

test('parseLapTimesCsv rejects an Invalid laps cell that is not a list of laps', () => {
  const { errors } = parseLapTimesCsv('Name,Lap 1,Invalid laps\nZoë,67.5,some');
  expect(errors[0].message).toContain('“some” isn’t a list of invalid laps');
});

test.each([
  ['Kart,Lap,Time', 'the Name column'],
  ['Name,Kart,Time', 'the Lap column'],
  ['Name,Lap,Total time', 'the Time column'],
  ['Name,Lap,Time (min)', 'the Time column'],
  ['Zoë,1,67.5', 'the Name, Lap and Time columns'],
])('parseLapTimesCsv names what the header %s lacks', (header, expectedText) => {
  expect(parseLapTimesCsv(`${header}\n4,1,67.5`)).toEqual({
    rows: [],
    errors: [{ lineNumber: 1, message: expect.stringContaining(expectedText) }],
    isRejected: true,
  });
});

test.each(['', 'Name,Lap 1\nZoë,'])('parseLapTimesCsv rejects %j, which has no times', text => {
  expect(parseLapTimesCsv(text).errors[0].message).toBe('There are no lap times in this sheet.');
});
