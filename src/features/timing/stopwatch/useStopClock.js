import { useDispatch } from 'react-redux';
import { stopAllClocks } from './stopwatchThunks';
import { useConfirmClockStop } from './useConfirmClockStop';

/** Returns a function that discards the running laps after a confirmation. */
export function useStopClock(eventId) {
  const dispatch = useDispatch();
  const confirmClockStop = useConfirmClockStop(eventId);

  return async function stopClock() {
    if (await confirmClockStop()) {
      await dispatch(stopAllClocks({ eventId }));
    }
  };
}
