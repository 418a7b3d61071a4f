import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ColorBar } from '../../../components/ColorBar';
import { Fill } from '../../../components/Fill';
import { PositionBadge } from '../../../components/PositionBadge';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { getProvisionalMedal } from '../../../domain/ordering';
import { formatGap } from '../../../domain/standingLabels';
import { isRanked } from '../../../domain/standings';
import { createStylesHook } from '../../../theme/ThemeContext';
import { GUTTER, radii, spacing } from '../../../theme/tokens';
import { EntrantName } from '../components/EntrantName';
import { selectStanding, selectStandings } from '../standingsSelectors';
import { useStanding } from '../useStanding';
import { formatStandingSummary, listStandingMarks } from './positionLabels';
import { DragHandle } from './ReorderableList';

const ROW_GAP = 6;
export const POSITION_ROW_HEIGHT = 54 + ROW_GAP;

function useGapText(event, entrantId) {
  return useSelector(state => {
    const standing = selectStanding(state, event.id, entrantId);
    const [leader] = selectStandings(state, event.id);
    return standing ? formatGap(standing, leader, event.rankingMethod) : '';
  });
}

/** One standing. It has a drag handle if given `onDragStart`, unless it is DNS or DSQ. */
export const PositionRow = memo(function PositionRow({
  event,
  entrantId,
  isDragging,
  onDragStart,
  onPress,
}) {
  const styles = useStyles();
  const standing = useStanding(event.id, entrantId);
  const gapText = useGapText(event, entrantId);
  if (!standing) {
    return null;
  }

  const medal = getProvisionalMedal(standing, event.rankingMethod);
  const summary = formatStandingSummary(standing, event.rankingMethod);
  const marks = listStandingMarks(standing, event.rankingMethod);
  const isDraggable = onDragStart !== undefined && isRanked(standing);
  const labelParts = [
    `P${standing.position}`,
    standing.name,
    standing.gamerTag,
    medal,
    summary,
    gapText,
    ...marks.map(mark => mark.description),
  ];
  return (
    <View style={[styles.slot, isDragging && styles.draggedSlot]}>
      <View style={[styles.card, isDragging && styles.draggedCard]}>
        <Touchable
          aria-label={labelParts.filter(Boolean).join(', ')}
          onPress={() => onPress(standing)}
          style={[styles.content, !isDraggable && styles.contentWithoutHandle]}
        >
          <PositionBadge position={standing.position} medal={medal} />
          <ColorBar color={standing.color} />
          <Fill>
            <EntrantName entrant={standing} />
            <AppText variant="caption" color="textMuted" isTabular numberOfLines={1}>
              {summary}
            </AppText>
          </Fill>
          <View style={styles.trailing}>
            <Row gap={spacing.xs}>
              {marks.map(({ label, tone }) => (
                <Chip key={label} label={label} tone={tone} />
              ))}
            </Row>
            {gapText !== '' && (
              <AppText
                variant={marks.length > 0 ? 'caption' : 'body'}
                weight="medium"
                color="textMuted"
                isTabular
              >
                {gapText}
              </AppText>
            )}
          </View>
        </Touchable>
        {isDraggable && <DragHandle onDragStart={onDragStart} />}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, shadow }) => ({
  slot: { height: POSITION_ROW_HEIGHT, paddingHorizontal: GUTTER, paddingBottom: ROW_GAP },
  draggedSlot: { paddingHorizontal: GUTTER - spacing.xs },
  card: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  draggedCard: {
    borderColor: colors.accentText,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadow,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    borderRadius: radii.button,
  },
  contentWithoutHandle: { paddingRight: spacing.md },
  trailing: { alignItems: 'flex-end' },
}));
