import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/ThemeContext';

/** Fills its parent with an elliptical glow that is transparent at every edge. */
export function PodiumGlow() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.26} />
            <Stop offset="0.45" stopColor={colors.accent} stopOpacity={0.14} />
            <Stop offset="0.8" stopColor={colors.accent} stopOpacity={0.035} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
