import { object, string } from 'yup';

const MAX_VALUE_LENGTH = 100;
const NUMBER_PATTERN = /^-?\d+([.,]\d+)?$/;
const BOOLEAN_LABELS = { true: 'Yes', false: 'No' };

const textSchema = string()
  .trim()
  .max(MAX_VALUE_LENGTH, `Use at most ${MAX_VALUE_LENGTH} characters.`);

// A value of any type is a string, and the empty string means that it is not set.
const VALUE_SCHEMAS = {
  text: textSchema,
  number: textSchema.matches(NUMBER_PATTERN, {
    message: 'Enter a number, like 12 or 7.5.',
    excludeEmptyString: true,
  }),
  bool: string().oneOf(['', 'true', 'false']),
};

/** Returns the custom fields that apply to every category or to `categoryId`. */
export function listCategoryFields(customFields, categoryId) {
  return customFields.filter(field => field.categoryId === null || field.categoryId === categoryId);
}

/** Returns `[{ label, text }]` for each custom field that has a value in `event`. */
export function listCustomValues(event, customFields) {
  return listCategoryFields(customFields, event.categoryId)
    .filter(field => event.customValues[field.id])
    .map(field => {
      const value = event.customValues[field.id];
      return { label: field.label, text: field.type === 'bool' ? BOOLEAN_LABELS[value] : value };
    });
}

/** Returns the schema of the typed values of `fields`, keyed by field id. */
export function createCustomValuesSchema(fields) {
  return object(Object.fromEntries(fields.map(field => [field.id, VALUE_SCHEMAS[field.type]])));
}

/** Returns the values of `fields` to store: no empty ones, and numbers with a decimal point. */
export function toCustomValues(valuesByFieldId, fields) {
  return Object.fromEntries(
    fields
      .filter(field => valuesByFieldId[field.id])
      .map(field => {
        const value = valuesByFieldId[field.id];
        return [field.id, field.type === 'number' ? value.replace(',', '.') : value];
      }),
  );
}
