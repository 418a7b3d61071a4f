import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing, TONES } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A static label on a tint. ChoiceChip is the pressable counterpart. */
export function Chip({ label, tone = 'neutral', icon, dotColor, isUppercase }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <AppText
        variant={isUppercase ? 'label' : 'caption'}
        weight="semiBold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 22,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
