import {
  changeTimeInput,
  EMPTY_TIME_INPUT,
  formatTimeInput,
  getPaddingLength,
  parseTimeInput,
} from './lapTimeInput';

function typeText(text) {
  return [...text].reduce(
    (input, character) => changeTimeInput(input, input.text + character),
    EMPTY_TIME_INPUT,
  );
}

function pasteText(text) {
  return changeTimeInput(EMPTY_TIME_INPUT, text);
}

test.each([
  ['1', '00:00.001'],
  ['1075', '00:01.075'],
  ['107500', '01:07.500'],
  ['1234567', '12:34.567'],
])('typed digits %s show as %s', (digits, expectedText) => {
  expect(formatTimeInput(typeText(digits))).toBe(expectedText);
});

test('an eighth digit is ignored', () => {
  expect(formatTimeInput(typeText('12345678'))).toBe('12:34.567');
});

test('a deletion shifts the digits right', () => {
  expect(formatTimeInput(changeTimeInput(typeText('107500'), '10750'))).toBe('00:10.750');
});

test.each([
  ['', 9],
  ['500', 6],
  ['107500', 1],
])('typed digits %j leave %d padding characters', (digits, expectedLength) => {
  expect(getPaddingLength(typeText(digits))).toBe(expectedLength);
});

describe.each([
  ['typed', typeText],
  ['pasted', pasteText],
])('%s text', (method, enterText) => {
  test('01:07.500 is accepted', () => {
    expect(parseTimeInput(enterText('01:07.500'))).toEqual({ value: 67_500 });
  });

  test('1:7.5 is rejected', () => {
    expect(parseTimeInput(enterText('1:7.5')).error).toMatch('mm:ss.SSS');
  });
});

test('pasted digits are not reinterpreted', () => {
  expect(parseTimeInput(pasteText('107500')).error).toMatch('mm:ss.SSS');
});

test('seconds above 59 are rejected with the range', () => {
  expect(parseTimeInput(typeText('67500')).error).toMatch('00 to 59');
});

test('a zero time is rejected with the range', () => {
  expect(parseTimeInput(typeText('0')).error).toMatch('00:00.001 to 99:59.998');
});
