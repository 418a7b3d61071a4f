import { getStableColor, PALETTE } from '../../domain/palette';
import { createParticipantIdGenerator } from './createParticipantId';

test('consecutive ids use every palette color once', () => {
  const generateId = createParticipantIdGenerator('mika');
  const ids = ['mika', ...PALETTE.slice(1).map(() => generateId())];

  expect(new Set(ids.map(getStableColor)).size).toBe(PALETTE.length);
});
