import { memo } from 'react';
import { Animated } from 'react-native';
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
import { usePositionOffset } from './usePositionOffset';

export const REPLAY_ROW_HEIGHT = 50;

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
  const translateY = usePositionOffset(row, REPLAY_ROW_HEIGHT);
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
