import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing, TONES, TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** An inline notice with an optional action. */
export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-outline',
  actionLabel,
  onActionPress,
  style,
}) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: colors[tint] }, style]}>
      <Icon name={icon} color={color} />
      <AppText weight="medium" color={color} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Touchable onPress={() => onActionPress()} style={styles.action}>
          <AppText weight="bold" color={color}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET, paddingHorizontal: spacing.md, borderRadius: radii.field },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
});
