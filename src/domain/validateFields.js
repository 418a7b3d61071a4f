import { ValidationError } from 'yup';
import { RuleError } from './RuleError';

/** Returns `fields` cast by a form's `schema`, or throws the form's own message as a RuleError. */
export function validateFields(schema, fields, context) {
  try {
    return schema.validateSync(fields, { context, stripUnknown: true });
  } catch (error) {
    throw ValidationError.isError(error) ? new RuleError(error.message) : error;
  }
}
