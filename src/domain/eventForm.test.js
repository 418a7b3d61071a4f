import { buildEventData, buildLapTimes, EVENT_DETAILS, TEST_NOW } from '../../test/builders';
import { createEventFormSchema, createEventFormValues, toEventDetails } from './eventForm';

const customFields = [
  { id: 'track', label: 'Track', type: 'text', categoryId: 'racing' },
  { id: 'tickRate', label: 'Tick rate', type: 'number', categoryId: 'fps' },
  { id: 'fee', label: 'Entry fee', type: 'number', categoryId: null },
  { id: 'streamed', label: 'Streamed', type: 'bool', categoryId: null },
];

/** Returns `{ details }` for valid values, and otherwise `{ errors }` keyed by field path. */
function submitForm(changedValues, eventData) {
  const event = eventData?.event ?? EVENT_DETAILS;
  const values = { ...createEventFormValues({ event, customFields }), ...changedValues };
  const schema = createEventFormSchema({ eventData, customFields });
  try {
    const validValues = schema.validateSync(values, { abortEarly: false });
    return { details: toEventDetails(validValues, customFields) };
  } catch (error) {
    return { errors: Object.fromEntries(error.inner.map(({ path, message }) => [path, message])) };
  }
}

test('a new event defaults to a race ranked by totalTime at the default start', () => {
  expect(createEventFormValues({ customFields, now: TEST_NOW })).toMatchObject({
    categoryId: 'racing',
    modeId: 'race',
    rankingMethod: 'totalTime',
    startsAt: '2027-01-15T20:00:00.000Z',
  });
});

test('unchanged form values convert back to the same details', () => {
  expect(submitForm({}).details).toEqual(EVENT_DETAILS);
});

test.each([
  ['name', '  Cup ', 'Cup'],
  ['name', 'x'.repeat(60), 'x'.repeat(60)],
  ['rounds', ' 50 ', 50],
  ['laps', '200', 200],
  ['maxParticipants', '2', 2],
  ['maxParticipants', '512', 512],
  ['maxParticipants', ' ', null],
])('accepts %s %j', (field, text, expected) => {
  expect(submitForm({ [field]: text }).details[field]).toBe(expected);
});

test.each([
  ['name', '   ', 'Enter a name for the event.'],
  ['name', 'x'.repeat(61), 'Use at most 60 characters.'],
  ['rounds', '0', 'Enter a number from 1 to 50.'],
  ['rounds', '51', 'Enter a number from 1 to 50.'],
  ['rounds', '1.5', 'Enter a number from 1 to 50.'],
  ['rounds', '1e1', 'Enter a number from 1 to 50.'],
  ['laps', '', 'Enter a number from 0 to 200.'],
  ['laps', '201', 'Enter a number from 0 to 200.'],
  ['maxParticipants', '1', 'Enter a number from 2 to 512, or leave it empty.'],
  ['maxParticipants', '513', 'Enter a number from 2 to 512, or leave it empty.'],
])('rejects %s %j', (field, text, message) => {
  expect(submitForm({ [field]: text }).errors).toEqual({ [field]: message });
});

test('rejects notes over 500 characters', () => {
  expect(submitForm({ notes: 'x'.repeat(501) }).errors).toEqual({
    notes: 'Use at most 500 characters.',
  });
});

test('reports each edit refusal on its field', () => {
  const eventData = buildEventData({
    status: 'live',
    players: ['Mika', 'Zoë', 'Dev'],
    timing: { Mika: { lapTimes: buildLapTimes([67_000, 68_000]) } },
  });

  expect(submitForm({ laps: '1', maxParticipants: '2' }, eventData).errors).toEqual({
    laps: 'This would hide Mika’s time in round 1, lap 2.',
    maxParticipants: 'The roster already has 3 players. Remove some first, or raise the limit.',
  });
});

describe('customValues', () => {
  test('omits empty values', () => {
    const { details } = submitForm({ customValues: { track: ' ', fee: '0', streamed: 'false' } });

    expect(details.customValues).toEqual({ fee: '0', streamed: 'false' });
  });

  test('stores a decimal comma as a point', () => {
    const { details } = submitForm({ customValues: { fee: '-7,5' } });

    expect(details.customValues).toEqual({ fee: '-7.5' });
  });

  test('rejects text in a number field', () => {
    expect(submitForm({ customValues: { fee: 'free' } }).errors).toEqual({
      'customValues.fee': 'Enter a number, like 12 or 7.5.',
    });
  });

  test('drops the value of another category without validating it', () => {
    expect(submitForm({ customValues: { tickRate: 'fast' } }).details.customValues).toEqual({});
  });
});
