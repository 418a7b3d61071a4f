import { buildParticipant } from '../../test/builders';
import { createParticipant, findNamesakes, rosterParticipantSchema } from './participant';

test('createParticipant trims displayName and defaults the optional fields', () => {
  expect(createParticipant('id', { displayName: '  Mika ' })).toEqual({
    id: 'id',
    displayName: 'Mika',
    gamerTag: '',
    contactNote: '',
  });
});

test.each([
  ['a blank displayName', { displayName: '  ' }, 'Enter a name'],
  ['a 41-character displayName', { displayName: 'x'.repeat(41) }, 'at most 40'],
  ['a 31-character gamerTag', { displayName: 'Mika', gamerTag: 'x'.repeat(31) }, 'at most 30'],
])('createParticipant rejects %s', (description, fields, expectedMessage) => {
  expect(() => createParticipant('id', fields)).toThrow(expectedMessage);
});

test('rosterParticipantSchema rejects empty roleIds', () => {
  const fields = { displayName: 'Mika', roleIds: [], teamId: null };

  expect(() => rosterParticipantSchema.validateSync(fields)).toThrow('at least one role');
});

test('findNamesakes matches whole names, ignoring case and extra spaces', () => {
  const participants = ['Sam Lee', 'Sam Leeds'].map(name => buildParticipant(name));

  expect(findNamesakes(participants, ' sam  LEE')).toEqual([participants[0]]);
});
