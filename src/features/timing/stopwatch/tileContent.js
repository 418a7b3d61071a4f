import { LAP_HIGHLIGHT_LABELS } from '../../../domain/lapHighlight';
import { formatDuration } from '../../../domain/lapTime';
import { FINISH_STATUSES } from '../../../domain/standingLabels';
import { formatCount } from '../../../domain/text';
import { HIGHLIGHT_COLORS } from '../components/highlightColors';

const STATE_LABELS = { idle: 'waiting to start', running: 'running', full: 'finished' };

/** Returns `{ text, color }` of a tile's main line. `lastLap` is undefined before the first lap. */
export function getTileReadout({ clockState, lastLap, highlight }) {
  if (clockState === 'idle') {
    return { text: 'Tap to start', color: 'textMuted' };
  }
  if (clockState === 'excluded') {
    return { text: lastLap ? formatDuration(lastLap.ms) : 'No laps', color: 'textMuted' };
  }
  return lastLap
    ? { text: formatDuration(lastLap.ms), color: HIGHLIGHT_COLORS[highlight] ?? 'text' }
    : { text: 'On lap 1', color: 'text' };
}

/** Formats "Ines, P2, running, 2 of 5 laps, last lap 01:07.500, personal best". */
export function formatTileLabel(standing, lapCount, { clockState, lastLap, highlight }) {
  return [
    standing.name,
    standing.gamerTag,
    `P${standing.position}`,
    STATE_LABELS[clockState] ?? FINISH_STATUSES[standing.finishStatus].label.toLowerCase(),
    `${lastLap?.lap ?? 0} of ${formatCount(lapCount, 'lap')}`,
    lastLap && `last lap ${formatDuration(lastLap.ms)}`,
    LAP_HIGHLIGHT_LABELS[highlight],
  ]
    .filter(Boolean)
    .join(', ');
}
