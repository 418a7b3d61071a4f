import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook } from '../theme/ThemeContext';
import { useAnimatedValue } from './useAnimatedValue';

const FLASH_OPACITY = 0.55;
const FLASH_DURATION_MS = 500;

function Flash() {
  const styles = useStyles();
  const opacity = useAnimatedValue(FLASH_OPACITY);
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 0,
      duration: FLASH_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, styles.flash, { opacity }]} />;
}

/** Flashes its parent once each time `value` changes. The parent must clip its corners. */
export function ChangeFlash({ value }) {
  const isMotionReduced = useReducedMotion();
  const [change, setChange] = useState({ value, count: 0 });
  if (change.value !== value) {
    setChange({ value, count: change.count + 1 });
  }
  return change.count > 0 && !isMotionReduced ? <Flash key={change.count} /> : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  flash: { backgroundColor: colors.accent, pointerEvents: 'none' },
}));
