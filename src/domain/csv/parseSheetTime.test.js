import { parseSheetTime } from './parseSheetTime';

test.each([
  ['01:07.500', 67_500],
  ['1:07.5', 67_500],
  ['67.5', 67_500],
  ['67.5 s', 67_500],
  ['0:01:07.500', 67_500],
  ['1:07,5', 67_500],
  ['59,902', 59_902],
  ['68', 68_000],
  ['1:08', 68_000],
  ['0:01:08', 68_000],
  ['66.39099999999999', 66_391],
  ['00:00.001', 1],
  ['99:59.998', 5_999_998],
  ['1:39:59.998', 5_999_998],
])('parseSheetTime parses %s as %i ms', (text, ms) => {
  expect(parseSheetTime(text)).toEqual({ ms });
});

test.each([
  ['1:7.5', 'could mean 07 or 70 seconds'],
  ['67500', 'could be seconds or milliseconds'],
  ['1:07:500', 'could start with minutes or hours'],
  ['00:59:50', 'could start with minutes or hours'],
  ['01:61.000', 'has 61 seconds'],
  ['0:61:07.500', 'has 61 as its minutes'],
  ['00:00.000', 'is out of range'],
  ['99:59.999', 'is out of range'],
  ['1.07.500', 'isn’t a lap time'],
  ['-67.5', 'isn’t a lap time'],
  ['DNF', 'isn’t a lap time'],
])('parseSheetTime rejects %s with its value and reason', (text, reason) => {
  expect(parseSheetTime(text)).toEqual({ message: expect.stringContaining(`“${text}” ${reason}`) });
});
