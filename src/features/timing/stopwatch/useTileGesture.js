import { useMemo, useRef, useState } from 'react';
import {
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../../services/ServicesContext';

const LONG_PRESS_MS = 600;
// A touch that travels further than `maxDistance` points is a scroll.
const SHARED_CONFIG = { disableReanimated: true, maxDistance: 16 };

/**
 * Returns `{ gesture, isPressed }`. `onTap` is called on release with the instant of touch-down.
 * Unlike Pressable, which has one responder, gestures on different tiles run at the same time.
 */
export function useTileGesture({ testID, onTap, onLongPress }) {
  const { clock } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const touchInstantRef = useRef(null);
  const handleTap = useLatestCallback(() => onTap(touchInstantRef.current));
  const handleLongPress = useLatestCallback(() => onLongPress());

  // Each new config object is sent to the native handler, so both keep their identity.
  const configs = useMemo(
    () => ({
      tap: {
        ...SHARED_CONFIG,
        testID,
        maxDuration: LONG_PRESS_MS,
        onBegin: () => {
          touchInstantRef.current = clock.getNow();
          setIsPressed(true);
        },
        onActivate: handleTap,
        onFinalize: () => setIsPressed(false),
      },
      longPress: { ...SHARED_CONFIG, minDuration: LONG_PRESS_MS, onActivate: handleLongPress },
    }),
    [clock, handleLongPress, handleTap, testID],
  );
  const tapGesture = useTapGesture(configs.tap);
  const longPressGesture = useLongPressGesture(configs.longPress);
  const gesture = useCompetingGestures(tapGesture, longPressGesture);
  return { gesture, isPressed };
}
