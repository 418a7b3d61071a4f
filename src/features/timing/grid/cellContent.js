import { findLapTime } from '../../../domain/lapEdits';
import { getLapHighlight, LAP_HIGHLIGHT_LABELS } from '../../../domain/lapHighlight';
import { formatDuration } from '../../../domain/lapTime';
import { findScore } from '../../../domain/scores';
import { formatScore } from '../../../domain/standingLabels';

// A cell's content is `{ text, highlight, label }`, where `text` is null in an empty cell.

export function getLapCellContent(standing, cell, fastestLapMs) {
  const cellName = `${standing.name}, round ${cell.round}, lap ${cell.lap}`;
  const lapTime = findLapTime(standing.lapTimes, cell);
  if (!lapTime) {
    return { text: null, highlight: null, label: `${cellName}, empty` };
  }
  const text = formatDuration(lapTime.ms);
  const highlight = getLapHighlight(lapTime, standing, fastestLapMs);
  const label = [cellName, text, LAP_HIGHLIGHT_LABELS[highlight]].filter(Boolean).join(', ');
  return { text, highlight, label };
}

export function getScoreCellContent(standing, { round }) {
  const score = findScore(standing.scores, round);
  const text = score === null ? null : formatScore(score);
  return { text, highlight: null, label: `${standing.name}, round ${round}, ${text ?? 'empty'}` };
}
