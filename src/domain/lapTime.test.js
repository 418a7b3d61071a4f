import { formatDelta, formatDuration, formatLapTime, formatPenalty, parseLapTime } from './lapTime';

test.each([
  ['01:07.500', 67_500],
  [' 01:07.500\n', 67_500],
  ['00:00.001', 1],
  ['99:59.998', 5_999_998],
])('parseLapTime reads %j as %d ms', (text, expectedMs) => {
  expect(parseLapTime(text)).toBe(expectedMs);
});

test.each([
  '1:7.5',
  '1:07.500',
  '01:07.50',
  '01:07,500',
  '107500',
  '01:60.000',
  '00:00.000',
  '99:59.999',
  '-01:07.500',
  '',
])('parseLapTime rejects %j', text => {
  expect(parseLapTime(text)).toBeNull();
});

test.each([
  [67_500, '01:07.500'],
  [3_599_999, '59:59.999'],
  [3_723_004, '1:02:03.004'],
  [90_000_000, '25:00:00.000'],
])('formatDuration formats %d ms as %s', (ms, expectedText) => {
  expect(formatDuration(ms)).toBe(expectedText);
});

test('formatLapTime keeps a lap over an hour in minutes', () => {
  expect(formatLapTime(5_999_998)).toBe('99:59.998');
});

test.each([
  [0, '+0.000'],
  [497, '+0.497'],
  [13_278, '+13.278'],
  [-62_003, '−1:02.003'],
  [3_723_004, '+1:02:03.004'],
])('formatDelta formats %d ms as %s', (deltaMs, expectedText) => {
  expect(formatDelta(deltaMs)).toBe(expectedText);
});

test('formatPenalty keeps a fraction of a second', () => {
  expect(formatPenalty(2500)).toBe('+2.5 s');
});
