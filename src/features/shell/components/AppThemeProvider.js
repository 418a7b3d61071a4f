import { useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { createPaperTheme } from '../../../theme/libraryThemes';
import { darkTheme, lightTheme, ThemeContext } from '../../../theme/ThemeContext';
import { selectSettings } from '../../settings/settingsSlice';

/** Provides the phone's theme, or the one that Settings selects, to the app and to Paper. */
export function AppThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const themeSetting = useSelector(state => selectSettings(state).theme);
  const isMotionReduced = useReducedMotion();

  // Native dialogs, pickers and system bars follow the setting too.
  const { appearance } = useServices();
  useEffect(() => {
    appearance.setColorScheme(themeSetting);
  }, [appearance, themeSetting]);

  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'light' ? lightTheme : darkTheme;
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
