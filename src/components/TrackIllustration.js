import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

const TRACK_PATH =
  'M52 124C8 124 8 62 44 48C66 40 74 68 94 66C116 64 118 22 142 22C168 22 166 60 188 66C226 76 222 124 180 124Z';
const FINISH_LINE_PATH =
  'M118 113h5v5.5h-5zm10 0h5v5.5h-5zm-5 5.5h5v5.5h-5zm-5 5.5h5v5.5h-5zm10 0h5v5.5h-5zm-5 5.5h5v5.5h-5z';

export function TrackIllustration() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={232} height={144} viewBox="0 0 232 144">
      <Path d={TRACK_PATH} fill="none" stroke={colors.surfaceRaised} strokeWidth={22} />
      <Path
        d={TRACK_PATH}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={2}
        strokeDasharray="7 8"
      />
      <Rect x={118} y={113} width={15} height={22} fill="#000000" />
      <Path d={FINISH_LINE_PATH} fill="#FFFFFF" />
      <Circle cx={56} cy={120} r={7} fill="#42E0B0" />
      <Circle cx={77} cy={128} r={7} fill="#4DB2FF" />
      <Circle cx={98} cy={120} r={7} fill="#FF7A45" />
    </Svg>
  );
}
