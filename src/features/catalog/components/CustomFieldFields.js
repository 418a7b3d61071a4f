import { useSelector } from 'react-redux';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormField } from '../../../components/form/FormField';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { Row } from '../../../components/Row';
import { FIELD_TYPE_OPTIONS } from '../catalogOptions';
import { selectCategories } from '../catalogSlice';

const ALL_CATEGORIES = { id: null, name: 'All categories' };

function CategoryChipsField({ label, value, onChange }) {
  const categories = useSelector(selectCategories);
  return (
    <FieldFrame label={label}>
      <Row isWrapping role="radiogroup" aria-label={label}>
        {[ALL_CATEGORIES, ...categories].map(category => (
          <ChoiceChip
            key={category.id}
            label={category.name}
            icon={category.icon}
            isSelected={category.id === value}
            onPress={() => onChange(category.id)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function CustomFieldFields({ control, lockReason }) {
  return (
    <>
      <FormField
        as={SegmentedField}
        control={control}
        name="type"
        label="Type"
        options={FIELD_TYPE_OPTIONS}
        isDisabled={Boolean(lockReason)}
        hint={lockReason}
      />
      <FormField as={CategoryChipsField} control={control} name="categoryId" label="Show for" />
    </>
  );
}
