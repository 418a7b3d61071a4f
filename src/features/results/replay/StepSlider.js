import clamp from 'lodash/clamp';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, TOUCH_TARGET } from '../../../theme/tokens';

const THUMB_SIZE = 18;
const TRACK_HEIGHT = 4;
const ACTION_OFFSETS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_OFFSETS).map(name => ({ name }));

/** Selects a step of a long replay by a tap or a drag. */
export function StepSlider({ stepIndex, lastIndex, valueText, onChange }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  function handleTouch({ x }) {
    const ratio = (x - THUMB_SIZE / 2) / (width - THUMB_SIZE);
    onChange(Math.round(clamp(ratio, 0, 1) * lastIndex));
  }

  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 1,
    onBegin: handleTouch,
    onActivate: handleTouch,
    onUpdate: handleTouch,
  });

  const percentage = `${(stepIndex / lastIndex) * 100}%`;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Replay progress"
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={stepIndex}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(stepIndex + ACTION_OFFSETS[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.progress, { width: percentage }]} />
          <View style={[styles.thumb, { left: percentage }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  slider: { height: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  track: { borderRadius: radii.pill, backgroundColor: colors.borderStrong, pointerEvents: 'none' },
  progress: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.accentText },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: colors.accent,
  },
}));
