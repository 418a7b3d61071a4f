import { STOPPED_CLOCK, updateEntrants } from '../../../domain/entrant';
import { assertLive } from '../../../domain/eventStatus';
import { formatCount } from '../../../domain/text';
import { createEventThunk } from '../../events/createEventThunk';
import { createTimingThunk } from '../createTimingThunk';

/** Marks all of `entrantIds` as one undoable change. */
export const markDidNotStart = createTimingThunk(
  (eventData, { entrantIds }) => {
    const markedIds = new Set(entrantIds);
    return updateEntrants(eventData, ({ id }) =>
      markedIds.has(id) ? { finishStatus: 'dns', ...STOPPED_CLOCK } : null,
    );
  },
  ({ entrantIds }) => {
    const subject = formatCount(entrantIds.length, 'entrant');
    return { message: `${subject} marked DNS`, undoDescription: `marking ${subject} DNS` };
  },
);

/** Replaces a live event's own `pointsScheme`. The default in the settings is not changed. */
export const saveEventPointsScheme = createEventThunk(
  (eventData, { pointsScheme }) => {
    assertLive(eventData.event);
    return { ...eventData, event: { ...eventData.event, pointsScheme } };
  },
  () => 'Points saved for this event',
);
