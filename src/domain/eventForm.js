import pick from 'lodash/pick';
import { lazy, object, string, ValidationError } from 'yup';
import { createCustomValuesSchema, listCategoryFields, toCustomValues } from './customFields';
import { listEditRefusals } from './eventEdits';
import { DEFAULT_FORMAT } from './eventFormat';
import { getDefaultStartsAt } from './eventSchedule';
import {
  MAX_ENTRANTS,
  MAX_EVENT_NAME_LENGTH,
  MAX_LAPS,
  MAX_NOTES_LENGTH,
  MAX_ROUNDS,
  MIN_ENTRANTS,
} from './limits';

// Form values have the fields of event details, with each number as the text that was typed.
const UNCONVERTED_FIELDS = [
  'name',
  'categoryId',
  'modeId',
  'rankingMethod',
  'startsAt',
  'visibility',
  'entrantType',
  'notes',
];

function createDefaultDetails(now) {
  return {
    ...DEFAULT_FORMAT,
    name: '',
    rounds: 1,
    startsAt: getDefaultStartsAt(now),
    maxParticipants: null,
    visibility: 'public',
    entrantType: 'participant',
    notes: '',
    customValues: {},
  };
}

/** Returns the initial form values for `event`, or for a new event without it. */
export function createEventFormValues({ event, customFields, now }) {
  const details = event ?? createDefaultDetails(now);
  return {
    ...pick(details, UNCONVERTED_FIELDS),
    rounds: String(details.rounds),
    laps: String(details.laps),
    maxParticipants: String(details.maxParticipants ?? ''),
    customValues: Object.fromEntries(
      customFields.map(field => [field.id, details.customValues[field.id] ?? '']),
    ),
  };
}

/** Converts form values to the `details` that createEventData and editEventDetails take. */
export function toEventDetails(values, customFields) {
  return {
    ...values,
    rounds: Number(values.rounds),
    laps: Number(values.laps),
    maxParticipants: values.maxParticipants === '' ? null : Number(values.maxParticipants),
    customValues: toCustomValues(
      values.customValues,
      listCategoryFields(customFields, values.categoryId),
    ),
  };
}

function createIntegerTextSchema({ min, max, isOptional }) {
  const message = `Enter a number from ${min} to ${max}${isOptional ? ', or leave it empty' : ''}.`;
  const isInRange = text => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return string()
    .trim()
    .test('range', message, text => isInRange(text) || (isOptional && text === ''));
}

const fieldsSchema = object({
  name: string()
    .trim()
    .required('Enter a name for the event.')
    .max(MAX_EVENT_NAME_LENGTH, `Use at most ${MAX_EVENT_NAME_LENGTH} characters.`),
  rounds: createIntegerTextSchema({ min: 1, max: MAX_ROUNDS }),
  laps: createIntegerTextSchema({ min: 0, max: MAX_LAPS }),
  maxParticipants: createIntegerTextSchema({
    min: MIN_ENTRANTS,
    max: MAX_ENTRANTS,
    isOptional: true,
  }),
  notes: string().trim().max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`),
});

const numbersSchema = fieldsSchema.pick(['rounds', 'laps', 'maxParticipants']);

/** Returns Event Editor's schema. With `eventData`, it reports each edit refusal on its field. */
export function createEventFormSchema({ eventData, customFields }) {
  function checkEditRules(values) {
    if (!eventData || !numbersSchema.isValidSync(values)) {
      return true;
    }
    const errors = listEditRefusals(eventData, toEventDetails(values, customFields)).map(
      ({ field, message }) => new ValidationError(message, values[field], field),
    );
    return errors.length === 0 || new ValidationError(errors);
  }

  return lazy(({ categoryId }) =>
    fieldsSchema
      .shape({
        customValues: createCustomValuesSchema(listCategoryFields(customFields, categoryId)),
      })
      .test('editRules', checkEditRules),
  );
}
