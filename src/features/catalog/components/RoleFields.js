import { FormField } from '../../../components/form/FormField';
import { ROLE_SCOPE_OPTIONS } from '../catalogOptions';
import { OptionListField } from './OptionListField';

export function RoleFields({ control, lockReason }) {
  return (
    <FormField
      as={OptionListField}
      control={control}
      name="scope"
      label="Kind of role"
      options={ROLE_SCOPE_OPTIONS}
      lockReason={lockReason}
    />
  );
}
