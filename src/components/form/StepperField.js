import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { fonts } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { useFieldStyles } from './useFieldStyles';

/** A whole number that can be stepped or typed. `value` is the typed text, for a schema to parse. */
export function StepperField({ label, value, onChange, min, max, error, hint, style, ref }) {
  const fieldStyles = useFieldStyles();
  const number = Number.parseInt(value, 10) || 0;
  const stepValue = delta => onChange(String(clamp(number + delta, min, max)));
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <View style={[fieldStyles.box, error && fieldStyles.invalid]}>
        <IconButton
          variant="plain"
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={number <= min}
          onPress={() => stepValue(-1)}
        />
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          variant="plain"
          icon="plus"
          color="accentText"
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={number >= max}
          onPress={() => stepValue(1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center', fontFamily: fonts.bold, fontSize: 18 },
});
