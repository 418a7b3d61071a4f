import { createStylesHook } from '../theme/ThemeContext';
import { radii, TOUCH_TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { outlined: 'text', round: 'textMuted', plain: 'textMuted', cover: 'onCover' };

/** `label` is the accessibility label. `variant` is outlined, round, plain or cover. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const outlined = { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border };
  return {
    button: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.button,
    },
    outlined,
    round: { ...outlined, borderRadius: radii.pill },
    cover: { backgroundColor: colors.coverButton },
    disabled: { opacity: 0.4 },
  };
});
