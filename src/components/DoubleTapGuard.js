import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Absorbs the touches on its parent for a moment after it mounts, so that the second tap of a double
 * tap does not press what the first one put under the finger. Render it as the last child.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isActive && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.guard]} />;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes touches through a view that has no background.
  guard: { backgroundColor: 'rgba(0, 0, 0, 0.004)' },
});
