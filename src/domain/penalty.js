import { object, string } from 'yup';
import { MS_PER_SECOND } from './lapTime';
import { MAX_PENALTY_MS, MAX_PENALTY_REASON_LENGTH } from './limits';

/** Returns the milliseconds of typed seconds such as "5", "2.5" or "2,5", or null if not valid. */
export function parsePenaltySeconds(text) {
  const ms = Math.round(Number(text.replace(',', '.')) * MS_PER_SECOND);
  return /^\d+([.,]\d{1,3})?$/.test(text.trim()) && ms > 0 && ms <= MAX_PENALTY_MS ? ms : null;
}

export const penaltySchema = object({
  seconds: string().test(
    'seconds',
    `Enter seconds above 0 and up to ${MAX_PENALTY_MS / MS_PER_SECOND}, like 5 or 2.5`,
    text => parsePenaltySeconds(text) !== null,
  ),
  reason: string()
    .trim()
    .max(MAX_PENALTY_REASON_LENGTH, `Use at most ${MAX_PENALTY_REASON_LENGTH} characters`),
});
