import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing, TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useExclusiveHandler } from './useExclusiveHandler';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceRaised', foreground: 'text', border: 'border' },
  destructive: { background: 'errorTint', foreground: 'error' },
  text: { background: 'transparent', foreground: 'accentText' },
};

/** Ignores presses while the promise of `onPress` is pending. `flex` sizes it within a row. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isDisabled,
  isLoading,
  flex,
  accessibilityLabel = label,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground, border = background } = VARIANTS[variant];
  const handlePress = useExclusiveHandler(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled || isLoading}
      onPress={() => handlePress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background], borderColor: colors[border], flex },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={16} color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText
        variant={isCompact ? 'body' : 'subtitle'}
        weight="semiBold"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
