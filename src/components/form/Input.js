import { TextInput } from 'react-native';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { fonts, MAX_FONT_SCALE, spacing } from '../../theme/tokens';

/** A themed TextInput without a border, for use inside a field's box. */
export function Input({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const hasFixedRows = inputProps.rows !== undefined;
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS keeps a multiline input above the keyboard only if it grows instead of scrolling.
      scrollEnabled={hasFixedRows}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        hasFixedRows && styles.fixedRows,
        style,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    includeFontPadding: false,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fixedRows: { maxHeight: 200 },
  multiline: {
    minHeight: 96,

    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
