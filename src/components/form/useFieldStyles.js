import { createStylesHook } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

/** The bordered box that every field shares. */
export const useFieldStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, paddingHorizontal: 14 },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
  disabled: { opacity: 0.5 },
}));
