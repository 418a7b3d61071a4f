import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorBar } from '../../../components/ColorBar';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';
import { formatPenalty } from '../../../domain/lapTime';
import {
  FINISH_STATUSES,
  formatRankingValue,
  getAppliedPenaltyMs,
} from '../../../domain/standingLabels';
import { createStylesHook } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { EntrantName } from '../components/EntrantName';
import { PositionLabel } from '../components/PositionLabel';
import { useStanding } from '../useStanding';
import { ENTRANT_COLUMN_WIDTH, ROW_HEIGHT } from './gridMetrics';

export const EntrantCell = memo(function EntrantCell({
  eventId,
  entrantId,
  rankingMethod,
  rowIndex,
  onPress,
}) {
  const styles = useStyles();
  const standing = useStanding(eventId, entrantId);
  const valueText = formatRankingValue(standing, rankingMethod);
  const statusCode = FINISH_STATUSES[standing.finishStatus].code;
  const penaltyMs = getAppliedPenaltyMs(standing, rankingMethod);
  const penaltyText = penaltyMs > 0 ? formatPenalty(penaltyMs) : null;
  const label = [standing.name, `position ${standing.position}`, valueText, statusCode, penaltyText]
    .filter(Boolean)
    .join(', ');

  const cellStyles = [styles.cell, { top: rowIndex * ROW_HEIGHT }];
  const content = (
    <>
      <PositionLabel standing={standing} rankingMethod={rankingMethod} style={styles.position} />
      <ColorBar color={standing.color} />
      <Fill>
        <EntrantName entrant={standing} variant="body" weight="semiBold" />
        <Row gap={spacing.xs}>
          {statusCode && (
            <AppText variant="caption" weight="bold" color="error">
              {statusCode}
            </AppText>
          )}
          <AppText
            variant="caption"
            color="textMuted"
            isTabular
            numberOfLines={1}
            style={styles.value}
          >
            {valueText}
          </AppText>
          {penaltyText && (
            <AppText variant="caption" weight="bold" color="warning" numberOfLines={1}>
              {penaltyText}
            </AppText>
          )}
        </Row>
      </Fill>
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(entrantId)}
      style={({ pressed }) => [cellStyles, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={cellStyles}>{content}</View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    position: 'absolute',
    width: ENTRANT_COLUMN_WIDTH,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  value: { flexShrink: 1 },
  position: { minWidth: 26, fontSize: 13 },
}));
