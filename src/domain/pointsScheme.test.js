import range from 'lodash/range';
import {
  formatPointsScheme,
  POINTS_PRESETS,
  pointsFormSchema,
  toPointsFormValues,
  toPointsScheme,
} from './pointsScheme';

test.each(POINTS_PRESETS)('the $name preset round-trips through the form', ({ pointsScheme }) => {
  const values = pointsFormSchema.validateSync(toPointsFormValues(pointsScheme));

  expect(toPointsScheme(values)).toEqual(pointsScheme);
});

test.each(['0', '9999', ' 7 '])('pointsFormSchema accepts "%s"', points => {
  expect(pointsFormSchema.isValidSync({ positions: [{ points }] })).toBe(true);
});

test.each(['', '-1', '1.5', '1e2', '10000'])('pointsFormSchema rejects "%s"', points => {
  expect(pointsFormSchema.isValidSync({ positions: [{ points }] })).toBe(false);
});

test('pointsFormSchema rejects an empty list of positions', () => {
  expect(pointsFormSchema.isValidSync({ positions: [] })).toBe(false);
});

test.each([
  [[], 'No points'],
  [[3, 2, 1], '3, 2, 1'],
  [range(20, 0), '20, 19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9 and 8 more'],
])('formatPointsScheme formats %j', (pointsScheme, expectedText) => {
  expect(formatPointsScheme(pointsScheme)).toBe(expectedText);
});
