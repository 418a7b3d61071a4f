import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { fonts, lightColors } from './tokens';

export function createPaperTheme({ isDark, colors }, isMotionReduced) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: fonts.semiBold, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.onAccent,
      secondaryContainer: colors.accent,
      onSecondaryContainer: colors.onAccent,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      onSurfaceDisabled: colors.textMuted,
      inverseSurface: lightColors.surface,
      inverseOnSurface: lightColors.text,
      inversePrimary: lightColors.text,
      outline: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: mapValues(baseTheme.colors.elevation, () => colors.surface),
    },
  };
}

export function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
    },
  };
}
