import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { formatDate, formatTime } from '../../utils/dateFormats';
import { selectTimeFormat } from '../settings/settingsSlice';

/** Returns date formatters bound to the current year and the 12h or 24h setting. */
export function useDateFormats() {
  const { clock } = useServices();
  const timeFormat = useSelector(selectTimeFormat);
  return useMemo(
    () => ({
      formatDate: instant => formatDate(instant, clock.getNow()),
      formatTime: instant => formatTime(instant, timeFormat),
      formatDateTime: instant =>
        `${formatDate(instant, clock.getNow())}, ${formatTime(instant, timeFormat)}`,
    }),
    [clock, timeFormat],
  );
}
