import { useEffect } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { useAnimatedValue } from '../../../components/useAnimatedValue';
import { formatCount } from '../../../domain/text';
import { MEDAL_GRADIENTS, radii, spacing } from '../../../theme/tokens';
import { ResultText } from '../components/ResultText';
import { MedalAvatar } from './MedalAvatar';

const RISE_DURATION_MS = 550;
const STEPS_BY_MEDAL = {
  gold: { minHeight: 92, fontSize: 34, delayMs: 550 },
  silver: { minHeight: 72, fontSize: 24, delayMs: 350 },
  bronze: { minHeight: 58, fontSize: 22, delayMs: 150 },
};

/** One medallist on their step, which rises into view when mounted with `isRising`. */
export function PodiumColumn({ row, isTeam, isRising }) {
  const { minHeight, fontSize, delayMs } = STEPS_BY_MEDAL[row.medal];
  const [, medalColor] = MEDAL_GRADIENTS[row.medal];
  const progress = useAnimatedValue(isRising ? 0 : 1);

  useEffect(() => {
    if (isRising) {
      Animated.timing(progress, {
        toValue: 1,
        delay: delayMs,
        duration: RISE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
  }, [delayMs, isRising, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [minHeight, 0] });
  return (
    <Animated.View style={[styles.column, { opacity: progress, transform: [{ translateY }] }]}>
      <MedalAvatar row={row} isTeam={isTeam} />
      <ResultText weight="semiBold" isCentered numberOfLines={2}>
        {row.name}
      </ResultText>
      <View style={[styles.step, { minHeight }]}>
        <Gradient from={medalColor} fromOpacity={0.42} toOpacity={0.02} direction="vertical" />
        <View style={[StyleSheet.absoluteFill, styles.edge, { borderColor: medalColor }]} />
        <ResultText weight="extraBold" allowFontScaling={false} isTabular style={{ fontSize }}>
          {row.position}
        </ResultText>
        <ResultText variant="caption" weight="medium" color="textMuted" allowFontScaling={false}>
          {formatCount(row.points, 'pt')}
        </ResultText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { width: '31%', gap: spacing.xs },
  step: { borderRadius: radii.field, alignItems: 'center', paddingTop: 6, overflow: 'hidden' },
  edge: { borderRadius: radii.field, borderTopWidth: 2 },
});
