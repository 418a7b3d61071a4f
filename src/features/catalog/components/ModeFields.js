import { FormField } from '../../../components/form/FormField';
import { USES_LAPS_OPTIONS } from '../catalogOptions';
import { OptionListField } from './OptionListField';

export function ModeFields({ control, lockReason }) {
  return (
    <FormField
      as={OptionListField}
      control={control}
      name="usesLaps"
      label="Format"
      options={USES_LAPS_OPTIONS}
      lockReason={lockReason}
    />
  );
}
