import { useState } from 'react';
import { Animated } from 'react-native';

/** Returns an Animated.Value that keeps its identity across renders. */
export function useAnimatedValue(initialValue) {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  return animatedValue;
}
