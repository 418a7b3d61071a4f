import { useWatch } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { FormField } from '../../../components/form/FormField';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { listCategoryFields } from '../../../domain/customFields';

const BOOLEAN_OPTIONS = [
  { value: '', label: 'Not set' },
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

function BooleanField({ label, value, onChange }) {
  return (
    <View role="group" aria-label={label}>
      <SegmentedField label={label} options={BOOLEAN_OPTIONS} value={value} onChange={onChange} />
    </View>
  );
}

const FIELD_PROPS_BY_TYPE = {
  text: { placeholder: 'Optional' },
  number: {
    placeholder: 'Optional',
    // The numeric keypad of iOS has no minus sign.
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
  },
  bool: { as: BooleanField },
};

/** One field for each custom field that applies to the selected category. */
export function CustomValueFields({ control, customFields }) {
  const categoryId = useWatch({ control, name: 'categoryId' });
  return listCategoryFields(customFields, categoryId).map(field => (
    <FormField
      key={field.id}
      control={control}
      name={`customValues.${field.id}`}
      label={field.label}
      {...FIELD_PROPS_BY_TYPE[field.type]}
    />
  ));
}
