import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeContext';
import { fonts } from '../../theme/tokens';
import { Button } from '../Button';
import { Sheet } from '../overlay/Sheet';
import { FieldButton, FieldButtonContent } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

function OptionPicker({ label, options, value, onChange, ...pickerProps }) {
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={nextValue => onChange(nextValue)}
      {...pickerProps}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
          fontFamily={fonts.medium}
        />
      ))}
    </Picker>
  );
}

// iOS renders the picker as an inline wheel, so the field presents it in a sheet.
function WheelSelect({ icon, text, ...pickerProps }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        label={pickerProps.label}
        icon={icon}
        text={text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={pickerProps.label} onClose={() => setIsOpen(false)}>
          <OptionPicker itemStyle={styles.wheelItem} {...pickerProps} />
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

// Android's picker opens its own dialog, so it lies invisibly over the themed field.
function DialogSelect({ icon, text, ...pickerProps }) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  return (
    <View>
      <View aria-hidden style={[fieldStyles.box, fieldStyles.padded]}>
        <FieldButtonContent icon={icon} text={text} />
      </View>
      <OptionPicker style={[StyleSheet.absoluteFill, styles.invisible]} {...pickerProps} />
    </View>
  );
}

/** `options` is `[{ value, label, icon }]` with string values, one of which is `value`. */
export function SelectField({ label, options, value, onChange, error, hint, style }) {
  const selectedOption = options.find(option => option.value === value);
  const Select = Platform.OS === 'ios' ? WheelSelect : DialogSelect;
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <Select
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        icon={selectedOption.icon}
        text={selectedOption.label}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  wheelItem: { fontFamily: fonts.medium, color: colors.text },
  // TalkBack skips a view whose opacity is exactly 0.
  invisible: { width: '100%', opacity: 0.001 },
}));
