import memoize from 'lodash/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './tokens';

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  shadow: '0 2px 10px rgba(0, 0, 0, 0.5)',
};
export const lightTheme = {
  isDark: false,
  colors: lightColors,
  shadow: '0 2px 10px rgba(17, 24, 39, 0.06)',
};

export const ThemeContext = createContext(darkTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet `createStyles(theme)`, built once per theme. */
export function createStylesHook(createStyles) {
  const getStyles = memoize(theme => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
