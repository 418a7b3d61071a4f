import { useIsFocused } from '@react-navigation/native';
import { createStylesHook } from '../theme/ThemeContext';
import { GUTTER, radii } from '../theme/tokens';
import { Icon } from './Icon';
import { BOTTOM_BAR_HEIGHT, useBottomPadding } from './layout/useBottomPadding';
import { useToastClearance } from './overlay/ToastOffsetContext';
import { Touchable } from './Touchable';

const SIZE = 56;

/** The bottom padding with which a list's last item scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + GUTTER * 2;

export function FloatingAddButton({ label, onPress }) {
  const styles = useStyles();
  const topOffset = useBottomPadding() + BOTTOM_BAR_HEIGHT + GUTTER + SIZE;
  useToastClearance(useIsFocused() ? topOffset : null);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: '0 4px 18px rgba(255, 204, 0, 0.35)',
  },
}));
