import { useDispatch, useStore } from 'react-redux';
import { Button } from '../../../components/Button';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { summarizeMissingCells } from '../../../domain/cells';
import { getEntrant } from '../../../domain/entrant';
import { usesLaps } from '../../../domain/event';
import { formatCount } from '../../../domain/text';
import { getEventData } from '../../events/eventsSlice';
import { startNextRound } from '../../events/eventStatusThunks';
import { useConfirmClockStop } from '../stopwatch/useConfirmClockStop';

/** Finish event, and Next round until the last round. */
export function RoundActions({ event, onFinishPress }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { confirmAction } = useDialogs();
  const confirmClockStop = useConfirmClockStop(event.id);
  const round = event.currentRound;

  async function confirmMissingCells() {
    const eventData = getEventData(store.getState(), event.id);
    const { count, firstCell } = summarizeMissingCells(eventData, {
      firstRound: round,
      lastRound: round,
    });
    if (count === 0) {
      return true;
    }
    const noun = usesLaps(event) ? 'time' : 'score';
    const { name } = getEntrant(eventData, firstCell.entrantId);
    const cellName = usesLaps(event) ? `lap ${firstCell.lap}` : `round ${round}`;
    return confirmAction({
      icon: 'alert-outline',
      title: `${formatCount(count, `${noun} is`, `${noun}s are`)} missing`,
      message: `${name} has no ${noun} for ${cellName}. Round ${round} stays editable, so you can fill it in later.`,
      confirmLabel: `Start round ${round + 1}`,
      cancelLabel: `Stay in round ${round}`,
    });
  }

  async function handleNextRoundPress() {
    if ((await confirmClockStop()) && (await confirmMissingCells())) {
      await dispatch(startNextRound({ eventId: event.id }));
    }
  }

  const isLastRound = round === event.rounds;
  return (
    <>
      <Button
        label="Finish event"
        icon="flag-checkered"
        variant={isLastRound ? 'primary' : 'secondary'}
        flex={1}
        onPress={onFinishPress}
      />
      {!isLastRound && (
        <Button
          label="Next round"
          trailingIcon="arrow-right"
          flex={1}
          onPress={handleNextRoundPress}
        />
      )}
    </>
  );
}
