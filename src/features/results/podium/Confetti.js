import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { PALETTE } from '../../../domain/palette';
import { MEDAL_GRADIENTS, spacing } from '../../../theme/tokens';

const PARTICLE_COUNT = 60;
const COLORS = [...MEDAL_GRADIENTS.gold, ...PALETTE.slice(0, 5).map(({ color }) => color)];

/** Fires once over its parent. Touches pass through it. */
export function Confetti({ onEnd }) {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.stage}>
        <ConfettiCannon
          count={PARTICLE_COUNT}
          colors={COLORS}
          origin={{ x: width / 2, y: 0 }}
          explosionSpeed={600}
          fadeOut
          onAnimationEnd={onEnd}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  // Particles start and come to rest on the stage's bottom edge, which is below the screen.
  stage: { flex: 1, marginBottom: -spacing.xl },
});
