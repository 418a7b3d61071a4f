import { applyRosterImport } from '../../domain/csv/applyRosterImport';
import { applyLapImport, planLapImport } from '../../domain/csv/planLapImport';
import { planRosterImport } from '../../domain/csv/planRosterImport';
import { RuleError } from '../../domain/RuleError';
import { createWriteThunk } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';
import { selectRoles } from '../catalog/catalogSlice';
import { createEventChange } from '../events/createEventThunk';
import { getEventData, selectDirectory, selectEvents } from '../events/eventsSlice';
import { loadEventData } from '../events/loadEventData';
import { undoHistoryCleared } from '../timing/undoSlice';
import { formatSkippedCount, IMPORT_KINDS } from './importKinds';

// A `request` is `{ eventId, kind, sheet, round, getNewId }`, where `sheet` is a parser's result.
// Each function here returns its `plan`, and `listChanges(now)`, which can throw a RuleError.
const PLANNERS = {
  roster(eventData, { sheet, getNewId }, state) {
    const directory = selectDirectory(state);
    const roles = selectRoles(state);
    const plan = planRosterImport(eventData.event, sheet, { directory, roles, getNewId });

    function listChanges(now) {
      const otherEventDataList = selectEvents(state)
        .filter(({ id }) => id !== eventData.event.id)
        .map(({ id }) => getEventData(state, id));
      const revisions = applyRosterImport(eventData, plan, { directory, otherEventDataList });
      return [
        ...revisions.participants.map(revision => ({ collection: 'participants', ...revision })),
        ...revisions.teams.map(revision => ({ collection: 'teams', ...revision })),
        ...revisions.events.map(({ before, after }) => createEventChange(before, after, now)),
      ];
    }
    return { plan, listChanges };
  },

  lapTimes(eventData, { sheet, round }) {
    const plan = planLapImport(eventData, sheet, round);
    return { plan, listChanges: now => [createEventChange(eventData, applyLapImport(plan), now)] };
  },
};

/** Resolves `{ plan, refusal }` without writing. `refusal` is why importSheet would fail, or null. */
export function previewImport(request) {
  return async (dispatch, getState, { services }) => {
    const eventData = await dispatch(loadEventData(request.eventId));
    const { plan, listChanges } = PLANNERS[request.kind](eventData, request, getState());
    try {
      listChanges(services.clock.getNow());
      return { plan, refusal: null };
    } catch (error) {
      if (error instanceof RuleError) {
        return { plan, refusal: error.message };
      }
      throw error;
    }
  };
}

export const importSheet = createWriteThunk(
  async (request, { dispatch, getState, commitChanges, now }) => {
    const eventData = await dispatch(loadEventData(request.eventId));
    const { plan, listChanges } = PLANNERS[request.kind](eventData, request, getState());
    const changes = listChanges(now);
    if (plan.changeCount === 0) {
      throw new RuleError('There is nothing new to import');
    }
    await commitChanges(changes);
    dispatch(undoHistoryCleared(request.eventId));
    dispatch(
      toastShown({
        message: `${IMPORT_KINDS[request.kind].formatItemCount(plan.changeCount)} imported`,
        detail: plan.errors.length > 0 ? `${formatSkippedCount(plan.errors)} skipped` : '',
      }),
    );
  },
  'Couldn’t import. Nothing was changed, so try again.',
);
