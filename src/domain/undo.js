import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import pick from 'lodash/pick';
import { INITIAL_TIMING_FIELDS } from './entrant';

const TIMING_FIELD_NAMES = Object.keys(INITIAL_TIMING_FIELDS);

/**
 * Records the previous value of each field that a timing change altered.
 * `before` and `after` are event data with the same entrants in the same order.
 */
export function createUndoStep(before, after, description) {
  const patches = before.entrants.flatMap((entrant, index) => {
    const nextEntrant = after.entrants[index];
    if (entrant === nextEntrant) {
      return [];
    }
    const fieldNames = TIMING_FIELD_NAMES.filter(name => entrant[name] !== nextEntrant[name]);
    return [pick(entrant, ['id', ...fieldNames])];
  });
  return { description, patches, entrantCount: before.entrants.length };
}

export function applyUndoStep(eventData, { patches, entrantCount }) {
  const patchesById = keyBy(patches, 'id');
  const restoredEntrants = eventData.entrants.slice(0, entrantCount).map(entrant => {
    const patch = patchesById[entrant.id];
    return patch ? { ...entrant, ...patch } : entrant;
  });
  // Entrants added after the step have no patch. They join the restored order, if manual, last.
  const lastManualPosition = max(restoredEntrants.map(entrant => entrant.manualPosition));
  const addedEntrants = eventData.entrants.slice(entrantCount).map((entrant, index) => ({
    ...entrant,
    manualPosition: lastManualPosition ? lastManualPosition + index + 1 : null,
  }));
  return { ...eventData, entrants: [...restoredEntrants, ...addedEntrants] };
}
