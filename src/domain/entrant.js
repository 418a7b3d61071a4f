import { RuleError } from './RuleError';
import { getTieKey, summarizeEntrant } from './standings';

export const STOPPED_CLOCK = { clockStartedAt: null, lapStartedAt: null };

/** The entrant fields that Live Control changes and Undo restores, with their initial values. */
export const INITIAL_TIMING_FIELDS = {
  // 'classified' | 'dnf' | 'dns' | 'dsq'
  finishStatus: 'classified',
  penaltyMs: 0,
  penaltyReason: '',
  // The entrant's index within a resolved tie.
  tieBreakIndex: null,
  // A sort key while the order is manual. Removals can leave gaps between the values.
  manualPosition: null,
  // Epoch milliseconds at which the entrant's stopwatch, and their current lap, started.
  ...STOPPED_CLOCK,
  // [{ round, lap, ms, isInvalid }] in chronological order; null until loaded from the database.
  lapTimes: [],
  // [{ round, score }] in round order.
  scores: [],
};

export function hasLoadedLapTimes(entrants) {
  return entrants.every(entrant => entrant.lapTimes !== null);
}

export function getEntrant({ entrants }, entrantId) {
  const entrant = entrants.find(({ id }) => id === entrantId);
  if (!entrant) {
    throw new RuleError('This entrant is no longer in the event');
  }
  return entrant;
}

/** Returns `entrant` with `fields`. A change to its ranking values clears its tie-break. */
function patchEntrant(entrant, fields, rankingMethod) {
  const patchedEntrant = { ...entrant, ...fields };
  const isTieBreakStale =
    entrant.tieBreakIndex !== null &&
    getTieKey(summarizeEntrant(entrant), rankingMethod) !==
      getTieKey(summarizeEntrant(patchedEntrant), rankingMethod);
  return isTieBreakStale ? { ...patchedEntrant, tieBreakIndex: null } : patchedEntrant;
}

/** Patches each entrant with `getFields(entrant)`. Returning null keeps that entrant's identity. */
export function updateEntrants(eventData, getFields) {
  const entrants = eventData.entrants.map(entrant => {
    const fields = getFields(entrant);
    return fields ? patchEntrant(entrant, fields, eventData.event.rankingMethod) : entrant;
  });
  return { ...eventData, entrants };
}

export function updateEntrant(eventData, entrantId, fields) {
  const targetEntrant = getEntrant(eventData, entrantId);
  return updateEntrants(eventData, entrant => (entrant === targetEntrant ? fields : null));
}

export function stopClocks(eventData) {
  return updateEntrants(eventData, entrant =>
    entrant.lapStartedAt === null ? null : STOPPED_CLOCK,
  );
}
