import times from 'lodash/times';
import { pickTip, TIPS } from './tips';

test('TIPS has at least 20 distinct tips', () => {
  expect(new Set(TIPS).size).toBeGreaterThanOrEqual(20);
});

test('pickTip never returns previousTip', () => {
  const [previousTip] = TIPS;

  expect(times(1000, () => pickTip(previousTip))).not.toContain(previousTip);
});
