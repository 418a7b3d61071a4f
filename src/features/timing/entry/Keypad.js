import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../../theme/tokens';
import { Key } from './Key';

const DIGIT_ROWS = ['123', '456', '789'];

/**
 * A phone keypad with one extra key at the bottom left. `onEdit` receives a function from the
 * current text to the new text. Pass stable handlers.
 */
export const Keypad = memo(function Keypad({
  extraKeyLabel,
  extraKeyIcon,
  onExtraKeyPress,
  onEdit,
  onFocus,
}) {
  const renderDigitKey = digit => (
    <Key key={digit} label={digit} onPress={() => onEdit(text => text + digit)} />
  );
  return (
    <View onFocus={onFocus} style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key label={extraKeyLabel} icon={extraKeyIcon} onPress={onExtraKeyPress} />
        {renderDigitKey('0')}
        <Key
          label="Backspace"
          icon="backspace-outline"
          onPress={() => onEdit(text => text.slice(0, -1))}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // On a short screen the keys shrink, down to the minimum touch target.
  keypad: {
    height: 256,
    minHeight: TOUCH_TARGET * 4 + spacing.sm * 3,
    flexShrink: 1,
    gap: spacing.sm,
  },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
