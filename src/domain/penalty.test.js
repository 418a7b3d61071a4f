import { parsePenaltySeconds } from './penalty';

test.each([
  ['5', 5000],
  ['2.5', 2500],
  ['2,5', 2500],
  ['1.005', 1005],
])('parsePenaltySeconds reads %s as %d ms', (text, expectedMs) => {
  expect(parsePenaltySeconds(text)).toBe(expectedMs);
});

test.each(['', '0', '-5', '5s', '1:00', '3601'])('parsePenaltySeconds rejects %j', text => {
  expect(parsePenaltySeconds(text)).toBeNull();
});
