import moment from 'moment';

/** Returns the first full hour of device time that is at least 60 minutes after `now`. */
export function getDefaultStartsAt(now) {
  const earliestStart = moment(now).add(1, 'hour');
  const fullHour = earliestStart.clone().startOf('hour');
  return (fullHour.isSame(earliestStart) ? fullHour : fullHour.add(1, 'hour')).toISOString();
}

/** Returns the instant that has the device-time day of `date` and the hour and minute of `time`. */
export function combineDateAndTime({ date, time }) {
  const { hours, minutes } = moment(time).toObject();
  return moment(date).startOf('day').set({ hours, minutes }).toISOString();
}
