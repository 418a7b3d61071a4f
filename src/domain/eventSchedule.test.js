import { combineDateAndTime, getDefaultStartsAt } from './eventSchedule';

test.each([
  ['2027-01-15T18:00:00.000Z', '2027-01-15T19:00:00.000Z'],
  ['2027-01-15T18:00:00.001Z', '2027-01-15T20:00:00.000Z'],
  ['2027-01-15T18:59:59.999Z', '2027-01-15T20:00:00.000Z'],
  ['2027-12-31T22:30:00.000Z', '2028-01-01T00:00:00.000Z'],
])('getDefaultStartsAt at %s is %s', (now, expected) => {
  expect(getDefaultStartsAt(Date.parse(now))).toBe(expected);
});

test('combineDateAndTime takes the day of date and the hour and minute of time', () => {
  const date = new Date('2027-03-04T09:10:11.012Z');
  const time = new Date('2020-01-01T21:45:30.500Z');

  expect(combineDateAndTime({ date, time })).toBe('2027-03-04T21:45:00.000Z');
});
