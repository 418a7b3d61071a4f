import mapValues from 'lodash/mapValues';
import { StyleSheet, Text } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { fonts, MAX_FONT_SCALE, typography } from '../theme/tokens';

/** `variant`, `weight` and `color` are keys of the typography, font and colour tokens. */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isTabular,
  isCentered,
  style,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        weightStyles[weight],
        colorStyles[color],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const useColorStyles = createStylesHook(({ colors }) => mapValues(colors, color => ({ color })));
const variantStyles = StyleSheet.create(
  mapValues(typography, style => ({ ...style, includeFontPadding: false })),
);
const weightStyles = StyleSheet.create(mapValues(fonts, fontFamily => ({ fontFamily })));
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
