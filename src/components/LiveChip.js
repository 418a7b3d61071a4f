import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';
import { AppText } from './AppText';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

export function LiveChip() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.chip}>
      <Animated.View style={[styles.dot, !isMotionReduced && PULSE_ANIMATION]} />
      <AppText variant="label" weight="bold" color="onCover">
        Live
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.live,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.onCover },
}));
