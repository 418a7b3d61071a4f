import { useEffect, useMemo } from 'react';
import { Animated, Easing, PanResponder, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAnimatedValue } from '../useAnimatedValue';

const SLIDE_DURATION_MS = 200;
const DISMISS_DISTANCE = 80;

/** Slides a sheet in on mount. `dismissSheet` slides it out if `confirmDismiss` resolves true. */
export function useSheetMotion(confirmDismiss, onDismissed) {
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const translateY = useAnimatedValue(isMotionReduced ? 0 : windowHeight);

  const motion = useMemo(() => {
    async function slideTo(toValue) {
      if (isMotionReduced) {
        translateY.setValue(toValue);
        return;
      }
      const config = {
        toValue,
        duration: SLIDE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      };
      await new Promise(resolve => Animated.timing(translateY, config).start(resolve));
    }

    async function dismissSheet() {
      const isConfirmed = await confirmDismiss();
      await slideTo(isConfirmed ? windowHeight : 0);
      if (isConfirmed) {
        onDismissed();
      }
    }

    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (event, { dy }) => translateY.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (event, { dy }) =>
        dy > DISMISS_DISTANCE ? dismissSheet() : slideTo(0),
      onPanResponderTerminate: () => slideTo(0),
    });
    const backdropOpacity = translateY.interpolate({
      inputRange: [0, windowHeight],
      outputRange: [1, 0],
    });
    return { translateY, backdropOpacity, panHandlers, slideTo, dismissSheet };
  }, [confirmDismiss, onDismissed, isMotionReduced, translateY, windowHeight]);

  useEffect(() => {
    motion.slideTo(0);
  }, [motion]);

  return motion;
}
