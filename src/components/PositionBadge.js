import { StyleSheet, View } from 'react-native';
import { MEDAL_GRADIENTS, radii } from '../theme/tokens';
import { AppText } from './AppText';
import { Gradient } from './Gradient';

/** A position number, drawn on a medal when `medal` is gold, silver or bronze. */
export function PositionBadge({ position, medal, size = 28 }) {
  const label = medal ? `Position ${position}, ${medal} medal` : `Position ${position}`;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.badge, medal && styles.medal, { width: size, height: size }]}
    >
      {medal && (
        <>
          <Gradient
            from={MEDAL_GRADIENTS[medal][0]}
            to={MEDAL_GRADIENTS[medal][1]}
            direction="diagonal"
          />
          <View style={[StyleSheet.absoluteFill, styles.rim]} />
        </>
      )}
      <AppText
        weight="bold"
        color={medal ? 'onAccent' : 'textMuted'}
        isTabular
        allowFontScaling={false}
        style={{ fontSize: size / 2 }}
      >
        {position}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  medal: { borderRadius: radii.pill, overflow: 'hidden' },
  rim: { borderRadius: radii.pill, borderWidth: 2, borderColor: 'rgba(0, 0, 0, 0.14)' },
});
