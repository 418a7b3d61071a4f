import { useRecyclingState } from '@shopify/flash-list';
import { memo, useEffect } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ColorBar } from '../../../components/ColorBar';
import { Fill } from '../../../components/Fill';
import { Touchable } from '../../../components/Touchable';
import { formatGap, NO_VALUE } from '../../../domain/standingLabels';
import { formatCount } from '../../../domain/text';
import { createStylesHook } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { PositionLabel } from '../../timing/components/PositionLabel';
import { EntrantDetails } from '../components/EntrantDetails';
import { listMarks } from '../resultLabels';

export const REPLAY_ROW_HEIGHT = 50;
const MOVE_DURATION_MS = 400;

/** Returns the offset that draws a row at its previous position and eases it to `position`. */
function usePositionOffset({ id, position }) {
  const isMotionReduced = useReducedMotion();
  const [animatedPosition] = useRecyclingState(() => new Animated.Value(position), [id]);

  useEffect(() => {
    if (!isMotionReduced) {
      Animated.timing(animatedPosition, {
        toValue: position,
        duration: MOVE_DURATION_MS,
        easing: Easing.inOut(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
  }, [animatedPosition, isMotionReduced, position]);

  return isMotionReduced
    ? 0
    : animatedPosition.interpolate({
        inputRange: [position, position + 1],
        outputRange: [0, REPLAY_ROW_HEIGHT],
      });
}

function formatRowLabel(row, gap, rankingMethod) {
  const direction = row.positionsGained > 0 ? 'up' : 'down';
  return [
    `Position ${row.position}`,
    row.name,
    ...listMarks(row, rankingMethod).map(mark => mark.label),
    row.positionsGained !== 0 &&
      `${direction} ${formatCount(Math.abs(row.positionsGained), 'place')}`,
    gap,
  ]
    .filter(Boolean)
    .join(', ');
}

export const ReplayRow = memo(function ReplayRow({
  row,
  leader,
  rankingMethod,
  isHighlighted,
  onPress,
}) {
  const styles = useStyles();
  const translateY = usePositionOffset(row);
  const gap = formatGap(row, leader, rankingMethod);
  const hasGained = row.positionsGained > 0;
  return (
    <Animated.View style={{ transform: [{ translateY }] }}>
      <Touchable
        role="radio"
        aria-checked={isHighlighted}
        aria-label={formatRowLabel(row, gap, rankingMethod)}
        accessibilityHint="Highlights this entrant in the chart"
        onPress={() => onPress(row.id)}
        style={[styles.row, isHighlighted && styles.highlighted]}
      >
        <PositionLabel standing={row} rankingMethod={rankingMethod} style={styles.position} />
        <ColorBar color={row.color} />
        <Fill>
          <AppText weight="semiBold" numberOfLines={1}>
            {row.name}
          </AppText>
          <EntrantDetails standing={row} rankingMethod={rankingMethod} isSingleLine />
        </Fill>
        {row.positionsGained !== 0 && (
          <Chip
            label={String(Math.abs(row.positionsGained))}
            icon={hasGained ? 'arrow-up' : 'arrow-down'}
            tone={hasGained ? 'success' : 'error'}
          />
        )}
        <AppText weight="medium" color="textMuted" isTabular style={styles.gap}>
          {gap || NO_VALUE}
        </AppText>
      </Touchable>
    </Animated.View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    height: REPLAY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.surfaceRaised },
  position: { minWidth: 26 },
  gap: { minWidth: 60, textAlign: 'right' },
}));
