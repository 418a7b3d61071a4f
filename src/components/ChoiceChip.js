import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A pressable pill. `role` is "radio" or "checkbox" for a choice, and "button" for an action. */
export function ChoiceChip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  trailingIcon,
  dotColor,
  accessibilityLabel = label,
}) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <AppText weight="semiBold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentTint },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  label: { flexShrink: 1 },
}));
