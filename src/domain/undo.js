import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { INITIAL_TIMING_FIELDS } from './entrant';
import { hasManualOrder } from './standings';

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
  return { description, patches, wasManualOrder: hasManualOrder(before.entrants) };
}

export function applyUndoStep(eventData, { patches, wasManualOrder }) {
  const patchesById = keyBy(patches, 'id');
  const entrants = eventData.entrants.map(entrant => {
    const patch = patchesById[entrant.id];
    const restoredEntrant = patch ? { ...entrant, ...patch } : entrant;
    // An entrant added after the step has no patch, but must leave an undone manual order too.
    return !wasManualOrder && restoredEntrant.manualPosition !== null
      ? { ...restoredEntrant, manualPosition: null }
      : restoredEntrant;
  });
  return { ...eventData, entrants };
}
