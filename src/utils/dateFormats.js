import moment from 'moment';

/** Formats "Fri 15 Jan", adding the year when it is not the year of `now`. */
export function formatDate(instant, now) {
  const date = moment(instant);
  return date.format(date.isSame(now, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

export function formatTime(instant, timeFormat) {
  return moment(instant).format(timeFormat === '12h' ? 'h:mm A' : 'HH:mm');
}

/** Formats an instant for text that leaves the phone: "Fri 15 Jan 2027, 19:00 (UTC+01:00)". */
export function formatZonedDateTime(instant, timeFormat) {
  const date = moment(instant);
  return `${date.format('ddd D MMM YYYY')}, ${formatTime(instant, timeFormat)} (UTC${date.format('Z')})`;
}
