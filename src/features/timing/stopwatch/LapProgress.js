import range from 'lodash/range';
import { View } from 'react-native';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii } from '../../../theme/tokens';

const MAX_SEGMENT_COUNT = 12;

/** One segment a lap, or one continuous bar where the segments would be too small to count. */
export function LapProgress({ completedCount, lapCount, color }) {
  const styles = useStyles();
  const fillStyle = { backgroundColor: color };
  return (
    <View style={styles.bar}>
      {lapCount > MAX_SEGMENT_COUNT ? (
        <View style={styles.segment}>
          <View
            style={[styles.segment, fillStyle, { width: `${(100 * completedCount) / lapCount}%` }]}
          />
        </View>
      ) : (
        range(lapCount).map(index => (
          <View key={index} style={[styles.segment, index < completedCount && fillStyle]} />
        ))
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { height: 5, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.border },
}));
