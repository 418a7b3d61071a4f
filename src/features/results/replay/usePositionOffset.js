import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const MOVE_DURATION_MS = 400;

/** Returns the translation that draws a row at its previous position and eases it to the new one. */
export function usePositionOffset({ id, position }, rowHeight) {
  const isMotionReduced = useReducedMotion();
  const [animatedPosition] = useRecyclingState(() => new Animated.Value(position), [id]);
  const previousIdRef = useRef(null);

  useEffect(() => {
    // A row that was just mounted or recycled already starts at `position`.
    if (previousIdRef.current === id && !isMotionReduced) {
      Animated.timing(animatedPosition, {
        toValue: position,
        duration: MOVE_DURATION_MS,
        easing: Easing.inOut(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
    previousIdRef.current = id;
  }, [animatedPosition, id, isMotionReduced, position]);

  if (isMotionReduced) {
    return 0;
  }
  return animatedPosition.interpolate({
    inputRange: [position, position + 1],
    outputRange: [0, rowHeight],
  });
}
