import { FieldFrame } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';

/** Radio rows for `[{ value, label, icon, description }]`. `lockReason` fixes the value. */
export function OptionListField({ label, options, value, onChange, lockReason }) {
  return (
    <FieldFrame label={label} hint={lockReason}>
      <ListGroup isInset>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  size={22}
                  color={isSelected ? 'accentText' : 'textFaint'}
                />
              }
              isDisabled={Boolean(lockReason) && !isSelected}
              onPress={() => onChange(option.value)}
            />
          );
        })}
      </ListGroup>
    </FieldFrame>
  );
}
