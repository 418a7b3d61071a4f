import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import { TONES } from '../theme/tokens';
import { IconTile } from './IconTile';

const WIDTH = 200;
const HEIGHT = 124;
const OVAL = { x: 10, y: 10, width: 180, height: 104, rx: 52, fill: 'none' };

/** An icon in the infield of an oval track. */
export function IconIllustration({ icon, tone = 'accent' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect {...OVAL} stroke={colors.border} strokeWidth={18} opacity={0.7} />
        <Rect {...OVAL} stroke={colors[TONES[tone].color]} strokeWidth={2} strokeDasharray="7 8" />
        <Circle cx={70} cy={112} r={6} fill="#42E0B0" />
        <Circle cx={92} cy={116} r={6} fill="#4DB2FF" />
        <Circle cx={174} cy={25} r={6} fill="#FF7A45" />
      </Svg>
      <IconTile icon={icon} tone={tone} size={56} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
