import { useState } from 'react';
import { View } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { useFieldStyles } from './useFieldStyles';

/** Like every field, it takes `value` and calls `onChange` with the new value. */
export function TextField({ label, error, hint, onChange, trailing, style, ...inputProps }) {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View
        style={[styles.box, styles.padded, isFocused && styles.focused, error && styles.invalid]}
      >
        <Input
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
