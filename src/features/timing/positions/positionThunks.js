import { usesLaps } from '../../../domain/event';
import { assertLive } from '../../../domain/eventStatus';
import { clearManualOrder, moveToPosition, settleTies } from '../../../domain/ordering';
import { reviseEvent } from '../../../domain/reviseEvent';
import { RuleError } from '../../../domain/RuleError';
import { createEventThunk } from '../../events/createEventThunk';
import { selectDirectory } from '../../events/eventsSlice';
import { createTimingThunk } from '../createTimingThunk';
import { formatRankingMethod } from './positionLabels';

/** Takes `{ eventId, entrantId, position }`. */
export const moveEntrant = createTimingThunk(moveToPosition, (payload, { name, position }) => ({
  message: `${name} moved to P${position}`,
  undoDescription: `moving ${name} to P${position}`,
}));

export const autoOrderEntrants = createTimingThunk(clearManualOrder, () => ({
  message: 'Back to automatic order',
  undoDescription: 'Auto-order',
}));

/** Takes `{ eventId, entrantIds }`. */
export const keepTieOrder = createTimingThunk(settleTies, () => ({
  message: 'Order kept',
  undoDescription: 'keeping the order',
}));

/** Switches a live lap event between total time and best lap. Takes `{ eventId, rankingMethod }`. */
export const setRankingMethod = createEventThunk(
  (eventData, { rankingMethod }, state) => {
    assertLive(eventData.event);
    if (!usesLaps(eventData.event) || !usesLaps({ rankingMethod })) {
      throw new RuleError('Edit the event to switch between laps and scores');
    }
    return reviseEvent(eventData, { rankingMethod }, selectDirectory(state));
  },
  ({ event }) => `Ranking by ${formatRankingMethod(event.rankingMethod)}`,
);
