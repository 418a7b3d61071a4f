import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

/** The paths of assets/logo.svg, in a 48 x 48 view box. */
export const CROWN_PATH = 'M11.5 29 8.5 14.5l9 6L24 9.5l6.5 11 9-6-3 14.5z';
export const CHECKERS_PATH =
  'M11.5 31h5v4h-5zm10 0h5v4h-5zm10 0h5v4h-5zm-15 4h5v4h-5zm10 0h5v4h-5z';

export function Logo({ size = 38 }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={colors.accent} />
      <Path d={CROWN_PATH} fill={colors.onAccent} />
      <Path d={CHECKERS_PATH} fill={colors.onAccent} />
    </Svg>
  );
}
