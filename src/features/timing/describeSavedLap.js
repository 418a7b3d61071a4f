import { formatDuration } from '../../domain/lapTime';
import { getOutlierKind, getReferenceMedianMs } from '../../domain/outliers';

/** Returns the toast of a typed or tapped `lapTime`, which is a warning for an outlier. */
export function describeSavedLap({ round, lap, ms }, { id, name, position }, entrants) {
  const medianMs = getReferenceMedianMs(entrants, { entrantId: id, round, lap });
  const outlierKind = getOutlierKind(ms, medianMs);
  return {
    message: `Saved ${formatDuration(ms)} · ${name} is P${position}`,
    ...(outlierKind && { tone: 'warning', detail: `That lap is unusually ${outlierKind}` }),
    undoDescription: `${formatDuration(ms)} for ${name}, lap ${lap}`,
  };
}
