import { formatPenalty } from '../../domain/lapTime';
import { FINISH_STATUSES, getAppliedPenaltyMs } from '../../domain/standingLabels';
import { hasRankingValue } from '../../domain/standings';
import { formatCount } from '../../domain/text';

const RESULTS_TITLES = { finished: 'Final results', cancelled: 'Cancelled · Provisional' };

export function getResultsTitle(event) {
  return RESULTS_TITLES[event.status] ?? 'Provisional results';
}

export function formatEntrantCount(event, count) {
  return formatCount(count, event.entrantType === 'team' ? 'team' : 'player');
}

/** Formats the team tag and the gamer tag: "NVA · zoom", or "" when `standing` has neither. */
export function formatTags(standing) {
  return [standing.tag, standing.gamerTag].filter(Boolean).join(' · ');
}

/** Returns the status, penalty and tie marks of `standing`, as `[{ text, label, color }]`. */
export function listMarks(standing, rankingMethod) {
  const marks = [];
  const { code, label } = FINISH_STATUSES[standing.finishStatus];
  if (code) {
    marks.push({ text: code, label, color: 'error' });
  }
  if (getAppliedPenaltyMs(standing, rankingMethod) > 0) {
    const text = `${formatPenalty(standing.penaltyMs)} penalty`;
    marks.push({ text, label: text, color: 'warning' });
  }
  if (standing.isTied && hasRankingValue(standing, rankingMethod)) {
    marks.push({ text: 'Tied', label: 'Tied', color: 'info' });
  }
  return marks;
}
