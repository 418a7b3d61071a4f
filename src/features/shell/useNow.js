import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '../../domain/lapTime';
import { useServices } from '../../services/ServicesContext';

/** Returns the current epoch milliseconds, refreshed each minute and on return to the foreground. */
export function useNow() {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const refreshNow = () => setNow(clock.getNow());
    const intervalId = setInterval(refreshNow, MS_PER_MINUTE);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock]);

  return now;
}
