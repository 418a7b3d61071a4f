import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds the field component `as` to the react-hook-form value `name`. */
export function FormField({ as: Field = TextField, control, name, onChange, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange: setValue } = field;

  function handleChange(nextValue) {
    setValue(nextValue);
    onChange?.(nextValue);
  }

  return (
    <Field
      ref={ref}
      value={value}
      onChange={handleChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
