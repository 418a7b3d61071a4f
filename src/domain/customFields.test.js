import { listCustomValues } from './customFields';

const CUSTOM_FIELDS = [
  { id: 'track', label: 'Track', type: 'text', categoryId: 'racing' },
  { id: 'map', label: 'Map', type: 'text', categoryId: 'fps' },
  { id: 'fee', label: 'Entry fee', type: 'number', categoryId: null },
  { id: 'streamed', label: 'Streamed', type: 'bool', categoryId: null },
];

function listRacingValues(customValues) {
  return listCustomValues({ categoryId: 'racing', customValues }, CUSTOM_FIELDS);
}

test('listCustomValues lists the set values in field order', () => {
  expect(listRacingValues({ fee: '0', track: 'Spa' })).toEqual([
    { label: 'Track', text: 'Spa' },
    { label: 'Entry fee', text: '0' },
  ]);
});

test.each([
  ['true', 'Yes'],
  ['false', 'No'],
])('listCustomValues formats the bool %j as %s', (streamed, text) => {
  expect(listRacingValues({ streamed })).toEqual([{ label: 'Streamed', text }]);
});

test('listCustomValues omits a field of another category', () => {
  expect(listRacingValues({ map: 'Harbour' })).toEqual([]);
});
