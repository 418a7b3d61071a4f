import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, spacing, TOUCH_TARGET } from '../../../theme/tokens';

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_TRAVEL = 4;

function Key({ label, icon, onPress }) {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPressIn={() => haptics.triggerHaptic('tap')}
      onPress={() => onPress()}
      style={styles.key}
    >
      {({ pressed }) => (
        <>
          <View style={styles.edge} />
          <View style={[styles.face, pressed && styles.pressedFace]}>
            {icon ? (
              <Icon name={icon} size={24} />
            ) : (
              <AppText variant="headline" weight="semiBold">
                {label}
              </AppText>
            )}
          </View>
        </>
      )}
    </Pressable>
  );
}

/** A phone keypad with one extra key at the bottom left. Pass stable handlers. */
export const Keypad = memo(function Keypad({
  extraKeyLabel,
  extraKeyIcon,
  onExtraKeyPress,
  onDigitPress,
  onBackspacePress,
}) {
  const styles = useStyles();
  const renderDigitKey = digit => (
    <Key key={digit} label={digit} onPress={() => onDigitPress(digit)} />
  );
  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key label={extraKeyLabel} icon={extraKeyIcon} onPress={onExtraKeyPress} />
        {renderDigitKey('0')}
        <Key label="Backspace" icon="backspace-outline" onPress={onBackspacePress} />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  // On a short screen the keys shrink, down to the minimum touch target.
  keypad: {
    height: 256,
    minHeight: TOUCH_TARGET * 4 + spacing.sm * 3,
    flexShrink: 1,
    gap: spacing.sm,
  },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  key: { flex: 1, paddingBottom: KEY_TRAVEL },
  edge: {
    position: 'absolute',
    top: KEY_TRAVEL,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.field,
    backgroundColor: colors.keyEdge,
  },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  pressedFace: { backgroundColor: colors.border, transform: [{ translateY: KEY_TRAVEL }] },
}));
