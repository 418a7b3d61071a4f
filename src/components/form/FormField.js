import { memo } from 'react';
import { useController } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { TextField } from './TextField';

// A submit publishes the form's state twice, which would otherwise re-render every field.
const MemoizedField = memo(function MemoizedField({ as: Field = TextField, ...fieldProps }) {
  return <Field {...fieldProps} />;
});

/** Binds the field component `as`, by default TextField, to the react-hook-form value `name`. */
export function FormField({ control, name, onChange, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const handleChange = useLatestCallback(nextValue => {
    field.onChange(nextValue);
    onChange?.(nextValue);
  });
  return (
    <MemoizedField
      ref={field.ref}
      value={field.value}
      onChange={handleChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
