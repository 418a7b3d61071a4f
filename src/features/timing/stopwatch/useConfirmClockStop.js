import { useStore } from 'react-redux';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { countRunningLaps } from '../../../domain/stopwatch';
import { formatCount } from '../../../domain/text';
import { getEventData } from '../../events/eventsSlice';

/** Returns a function that resolves whether the running laps, if any, may be discarded. */
export function useConfirmClockStop(eventId) {
  const store = useStore();
  const { confirmAction } = useDialogs();

  return async function confirmClockStop() {
    const lapCount = countRunningLaps(getEventData(store.getState(), eventId));
    return (
      lapCount === 0 ||
      confirmAction({
        icon: 'timer-off-outline',
        title: 'Stop the clock?',
        message: `${formatCount(lapCount, 'lap is', 'laps are')} still running and won’t be recorded. Finished laps are kept.`,
        confirmLabel: 'Stop clock',
        cancelLabel: 'Keep running',
        isDestructive: true,
      })
    );
  };
}
