import { getEntrant, updateEntrant } from '../../domain/entrant';
import { applyFinishingOrder, putScore } from '../../domain/scores';
import { formatScore } from '../../domain/standingLabels';
import { createTimingThunk } from './createTimingThunk';

/** Saves `{ eventId, entrantId, round, score }`. A null `score` clears the cell. */
export const saveScore = createTimingThunk(
  (eventData, { entrantId, round, score }) => {
    const scores = putScore(getEntrant(eventData, entrantId).scores, round, score);
    return updateEntrant(eventData, entrantId, { scores });
  },
  ({ round, score }, { name, position }) => ({
    message: `${score === null ? 'Score cleared' : `Saved ${formatScore(score)}`} · ${name} is P${position}`,
    undoDescription: `the round ${round} score change for ${name}`,
  }),
);

export const saveFinishingOrder = createTimingThunk(applyFinishingOrder, ({ round }) => ({
  message: `Saved the scores of round ${round}`,
  undoDescription: `the finishing order of round ${round}`,
}));
