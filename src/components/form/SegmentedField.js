import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';

export function SegmentedField({
  label,
  options,
  value,
  onChange,
  isDisabled,
  error,
  hint,
  style,
}) {
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <SegmentedControl
        options={options}
        value={value}
        onChange={onChange}
        isDisabled={isDisabled}
      />
    </FieldFrame>
  );
}
