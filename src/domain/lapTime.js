import { MAX_LAP_MS, MIN_LAP_MS } from './limits';

const LAP_TIME_PATTERN = /^(\d\d):([0-5]\d)\.(\d{3})$/;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;

export function isValidLapMs(ms) {
  return Number.isInteger(ms) && ms >= MIN_LAP_MS && ms <= MAX_LAP_MS;
}

/** Returns the milliseconds of `text` if it is exactly mm:ss.SSS once trimmed, otherwise null. */
export function parseLapTime(text) {
  const match = LAP_TIME_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [minutes, seconds, milliseconds] = match.slice(1).map(Number);
  const ms = minutes * MS_PER_MINUTE + seconds * MS_PER_SECOND + milliseconds;
  return isValidLapMs(ms) ? ms : null;
}

function padNumber(number, length) {
  return String(number).padStart(length, '0');
}

/** Formats `ms` as mm:ss.SSS, or as h:mm:ss.SSS from one hour. */
export function formatDuration(ms) {
  const hours = Math.floor(ms / MS_PER_HOUR);
  return hours > 0 ? `${hours}:${formatLapTime(ms % MS_PER_HOUR)}` : formatLapTime(ms);
}

/** Formats `ms` as mm:ss.SSS with up to 99 minutes: the inverse of parseLapTime. */
export function formatLapTime(ms) {
  const minutes = Math.floor(ms / MS_PER_MINUTE);
  const seconds = Math.floor((ms % MS_PER_MINUTE) / MS_PER_SECOND);
  return `${padNumber(minutes, 2)}:${padNumber(seconds, 2)}.${padNumber(ms % MS_PER_SECOND, 3)}`;
}

/** Formats a signed difference without leading zeros: "+0.497", "−1:02.003". */
export function formatDelta(deltaMs) {
  const magnitude = formatDuration(Math.abs(deltaMs)).replace(/^(00:)?0?/, '');
  return `${deltaMs < 0 ? '−' : '+'}${magnitude}`;
}

/** Formats a penalty in seconds: "+5 s", "+2.5 s". */
export function formatPenalty(penaltyMs) {
  return `+${penaltyMs / MS_PER_SECOND} s`;
}

/** Orders lap times, or any `{ round, lap }` cells, chronologically. */
export function compareCells(first, second) {
  return first.round - second.round || first.lap - second.lap;
}
