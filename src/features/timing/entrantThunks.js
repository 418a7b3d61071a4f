import { STOPPED_CLOCK, updateEntrant } from '../../domain/entrant';
import { formatPenalty } from '../../domain/lapTime';
import { FINISH_STATUSES } from '../../domain/standingLabels';
import { createTimingThunk } from './createTimingThunk';

export const setFinishStatus = createTimingThunk(
  (eventData, { entrantId, finishStatus }) =>
    updateEntrant(eventData, entrantId, { finishStatus, ...STOPPED_CLOCK }),
  ({ finishStatus }, { name, position }) => ({
    message:
      finishStatus === 'classified'
        ? `${name} is competing again · P${position}`
        : `${name} marked ${FINISH_STATUSES[finishStatus].code}`,
    undoDescription: `the status change for ${name}`,
  }),
);

/** Replaces the entrant's penalty, so saving the same penalty twice applies it once. */
export const setPenalty = createTimingThunk(
  (eventData, { entrantId, penaltyMs, penaltyReason }) =>
    updateEntrant(eventData, entrantId, {
      penaltyMs,
      penaltyReason: penaltyMs === 0 ? '' : penaltyReason,
    }),
  ({ penaltyMs }, { name, position }) => ({
    message: `${penaltyMs === 0 ? 'Penalty removed' : `${formatPenalty(penaltyMs)} penalty`} · ${name} is P${position}`,
    undoDescription: `the penalty change for ${name}`,
  }),
);
