import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { usesLaps } from '../../../domain/event';
import { RANKING_METHODS } from '../../../domain/standingLabels';
import { radii, TOUCH_TARGET } from '../../../theme/tokens';
import { formatRankingMethod } from './positionLabels';
import { setRankingMethod } from './positionThunks';

const LAP_RANKING_ICONS = { totalTime: 'timer-outline', bestLap: 'lightning-bolt' };

function RankBySheet({ event, onClose }) {
  const dispatch = useDispatch();
  const actions = Object.entries(LAP_RANKING_ICONS).map(([rankingMethod, icon]) => {
    const isSelected = rankingMethod === event.rankingMethod;
    return {
      ...RANKING_METHODS[rankingMethod],
      icon,
      isSelected,
      onPress() {
        if (!isSelected) {
          dispatch(setRankingMethod({ eventId: event.id, rankingMethod }));
        }
      },
    };
  });
  return <ActionSheet title="Rank by" actions={actions} onClose={onClose} />;
}

/** Says where the order comes from. In a lap event it opens the "Rank by" choice. */
export function OrderSummary({ event, isManual }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = isManual ? 'Ordered by hand' : 'Automatic order';
  const rankingLabel = `Rank by ${formatRankingMethod(event.rankingMethod)}`;

  if (!usesLaps(event)) {
    return (
      <View style={styles.summary}>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          Drag or tap a row to move it
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`${title}. ${rankingLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        <AppText variant="subtitle">{title}</AppText>
        <Row gap={2}>
          <AppText
            variant="caption"
            weight="semiBold"
            color="accentText"
            style={styles.rankingLabel}
          >
            {rankingLabel}
          </AppText>
          <Icon name="chevron-down" size={16} color="accentText" />
        </Row>
      </Touchable>
      {isSheetOpen && <RankBySheet event={event} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radii.chip },
  rankingLabel: { flexShrink: 1 },
});
