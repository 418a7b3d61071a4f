import { string } from 'yup';
import { toNameKey } from './text';

/** Returns the schema of a required name that differs from the context's `takenNames`, if given. */
export function createUniqueNameSchema({ maxLength, duplicateMessage }) {
  return string()
    .trim()
    .required('Enter a name')
    .max(maxLength, `Use at most ${maxLength} characters`)
    .test('unique', duplicateMessage, (name = '', { options }) => {
      const nameKey = toNameKey(name);
      const takenNames = options.context?.takenNames ?? [];
      return takenNames.every(takenName => toNameKey(takenName) !== nameKey);
    });
}
