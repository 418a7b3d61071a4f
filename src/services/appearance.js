import { Appearance } from 'react-native';

/** Applies `theme` (`system`, `light` or `dark`) to native dialogs, sheets and system bars. */
export function setColorScheme(theme) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
