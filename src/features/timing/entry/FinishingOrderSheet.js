import xor from 'lodash/xor';
import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/CardSegment';
import { ColorBar } from '../../../components/ColorBar';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet, useSheetDismissGuard } from '../../../components/overlay/Sheet';
import { PositionBadge } from '../../../components/PositionBadge';
import { Row } from '../../../components/Row';
import { VirtualList } from '../../../components/VirtualList';
import { countRecordedCells } from '../../../domain/cells';
import { FINISH_STATUSES } from '../../../domain/standingLabels';
import { MEDALS } from '../../../domain/standings';
import { selectEntrants } from '../entrantsSlice';
import { RoundChips } from '../grid/RoundChips';
import { saveFinishingOrder } from '../scoreThunks';

const ROW_HEIGHT = 59;

const FinisherRow = memo(function FinisherRow({ entrant, orderIndex, score, onPress }) {
  const isSelected = orderIndex !== -1;
  return (
    <ListRow
      role="checkbox"
      aria-label={entrant.name}
      aria-checked={isSelected}
      title={entrant.name}
      subtitle={[entrant.gamerTag, FINISH_STATUSES[entrant.finishStatus].code]
        .filter(Boolean)
        .join(' · ')}
      leading={
        <>
          {isSelected ? (
            <PositionBadge position={orderIndex + 1} medal={MEDALS[orderIndex]} />
          ) : (
            <Icon name="circle-outline" size={28} color="borderStrong" />
          )}
          <ColorBar color={entrant.color} />
        </>
      }
      trailing={
        isSelected && (
          <AppText variant="subtitle" color="accentText" isTabular>
            +{score}
          </AppText>
        )
      }
      onPress={() => onPress(entrant.id)}
    />
  );
});

function FinishingOrderForm({ event, onClose }) {
  const dispatch = useDispatch();
  const entrants = useSelector(state => selectEntrants(state, event.id));
  const [round, setRound] = useState(event.currentRound);
  const [entrantIds, setEntrantIds] = useState([]);
  useSheetDismissGuard(entrantIds.length > 0);

  const toggleEntrant = useCallback(entrantId => setEntrantIds(ids => xor(ids, [entrantId])), []);

  async function handleSavePress() {
    const { isSuccess } = await dispatch(
      saveFinishingOrder({ eventId: event.id, round, entrantIds }),
    );
    if (isSuccess) {
      onClose();
    }
  }

  function renderEntrant({ item: entrant, index }) {
    const orderIndex = entrantIds.indexOf(entrant.id);
    return (
      <CardSegment isFirst={index === 0} isLast={index === entrants.length - 1}>
        <FinisherRow
          entrant={entrant}
          orderIndex={orderIndex}
          score={event.pointsScheme[orderIndex] ?? 0}
          onPress={toggleEntrant}
        />
      </CardSegment>
    );
  }

  const hasScores = countRecordedCells({ event, entrants }, round) > 0;
  const saveLabel = `${hasScores ? 'Replace' : 'Save'} round ${round} scores`;
  return (
    <>
      {event.rounds > 1 && (
        <Row>
          <RoundChips roundCount={event.rounds} value={round} onChange={setRound} />
        </Row>
      )}
      <View style={[styles.list, { height: entrants.length * ROW_HEIGHT + 1 }]}>
        <VirtualList
          data={entrants}
          extraData={entrantIds}
          keyExtractor={entrant => entrant.id}
          renderItem={renderEntrant}
        />
      </View>
      <Button
        label={entrantIds.length === 0 ? 'Tap the winner first' : saveLabel}
        isDisabled={entrantIds.length === 0}
        onPress={handleSavePress}
      />
    </>
  );
}

export function FinishingOrderSheet({ event, onClose }) {
  return (
    <Sheet
      title="Tap in finishing order"
      subtitle="Each position scores its points. Tap again to undo."
      onClose={onClose}
    >
      <FinishingOrderForm event={event} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
});
