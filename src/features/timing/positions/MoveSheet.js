import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { FormField } from '../../../components/form/FormField';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet, SheetScrollView } from '../../../components/overlay/Sheet';
import { useExclusiveHandler } from '../../../components/useExclusiveHandler';
import { createPositionSchema, listSuggestedPositions } from '../../../domain/ordering';
import { spacing } from '../../../theme/tokens';
import { EntrantHeading } from '../components/EntrantHeading';
import { PositionKeys } from './PositionKeys';
import { formatStandingSummary } from './positionLabels';
import { moveEntrant } from './positionThunks';

const DETAIL_TITLES = {
  totalTime: 'Laps, penalty and status',
  bestLap: 'Laps and status',
  totalScore: 'Scores and status',
};

function PositionForm({ lastPosition, onMove }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { position: '' },
    resolver: yupResolver(createPositionSchema(lastPosition)),
  });
  const submitForm = handleSubmit(({ position }) => onMove(Number(position)));
  return (
    <FormField
      control={control}
      name="position"
      label="Another position"
      placeholder={`1 to ${lastPosition}`}
      inputMode="numeric"
      onSubmitEditing={submitForm}
      trailing={<Button label="Move" isCompact onPress={submitForm} style={styles.moveButton} />}
    />
  );
}

/** Moves one entrant with a single tap, or in a large field to any typed position. */
export function MoveSheet({ event, standing, lastPosition, onEntrantPress, onClose }) {
  const dispatch = useDispatch();
  const positions = listSuggestedPositions(standing.position, lastPosition);

  const handleMove = useExclusiveHandler(async position => {
    if (position === standing.position) {
      onClose();
      return;
    }
    const move = { eventId: event.id, entrantId: standing.id, position };
    const { isSuccess } = await dispatch(moveEntrant(move));
    if (isSuccess) {
      onClose();
    }
  });

  function handleDetailsPress() {
    onClose();
    onEntrantPress(standing.id);
  }

  return (
    <Sheet accessibilityLabel={`Move ${standing.name}`} onClose={onClose}>
      <EntrantHeading
        entrant={standing}
        isTeam={event.entrantType === 'team'}
        subtitle={`P${standing.position} · ${formatStandingSummary(standing, event.rankingMethod)}`}
      />
      <SheetScrollView>
        <ListGroup isInset>
          <ListRow
            icon="card-account-details-outline"
            title={DETAIL_TITLES[event.rankingMethod]}
            hasChevron
            onPress={handleDetailsPress}
          />
        </ListGroup>
        <FieldFrame label="Move to position">
          <PositionKeys
            positions={positions}
            currentPosition={standing.position}
            onPress={handleMove}
          />
        </FieldFrame>
      </SheetScrollView>
      {positions.length < lastPosition && (
        <PositionForm lastPosition={lastPosition} onMove={handleMove} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  moveButton: { marginRight: -spacing.md, paddingHorizontal: spacing.xl, borderRadius: 10 },
});
