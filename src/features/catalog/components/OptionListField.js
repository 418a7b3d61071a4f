import { ChoiceRow } from '../../../components/ChoiceRow';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { ListGroup } from '../../../components/ListGroup';

/** Radio rows for `[{ value, label, icon, description }]`. `lockReason` fixes the value. */
export function OptionListField({ label, options, value, onChange, lockReason }) {
  return (
    <FieldFrame label={label} hint={lockReason}>
      <ListGroup isInset>
        {options.map(option => (
          <ChoiceRow
            key={option.label}
            role="radio"
            isSelected={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            isDisabled={Boolean(lockReason) && option.value !== value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}
