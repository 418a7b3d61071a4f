import { Pressable, View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, TOUCH_TARGET } from '../theme/tokens';

/** An on/off switch. `label` is the accessibility label. */
export function Toggle({ label, value, onChange }) {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn, pressed && styles.thumbPressed]} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.textFaint },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.onCover },
  thumbOn: { backgroundColor: colors.onAccent },
  thumbPressed: { width: 28 },
}));
