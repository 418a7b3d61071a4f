import { formatDuration, formatPenalty } from '../../../domain/lapTime';
import {
  FINISH_STATUSES,
  formatScore,
  formatTotalTime,
  getAppliedPenaltyMs,
  RANKING_METHODS,
} from '../../../domain/standingLabels';
import { hasRankingValue } from '../../../domain/standings';
import { formatCount, formatNameList } from '../../../domain/text';

const MAX_NAME_LIST_LENGTH = 32;

/** What an entrant with nothing recorded lacks, by ranking method. */
export const RANKING_VALUE_NOUNS = {
  totalTime: 'times',
  bestLap: 'valid lap',
  totalScore: 'score',
};

/** Formats a ranking method for the middle of a sentence: "total time". */
export function formatRankingMethod(rankingMethod) {
  return RANKING_METHODS[rankingMethod].label.toLowerCase();
}

/** Formats "Ines and Lena", or "3 entrants" where the names would crowd out the sentence. */
export function formatEntrantGroup(entrants) {
  const nameList = formatNameList(entrants.map(entrant => entrant.name));
  return nameList.length > MAX_NAME_LIST_LENGTH
    ? formatCount(entrants.length, 'entrant')
    : nameList;
}

/** Formats what an entrant is ranked by: "15 laps · 16:51.482", "Best 01:06.204", "Score 43". */
export function formatStandingSummary(standing, rankingMethod) {
  if (!hasRankingValue(standing, rankingMethod)) {
    return `No ${RANKING_VALUE_NOUNS[rankingMethod]}`;
  }
  if (rankingMethod === 'totalScore') {
    return `Score ${formatScore(standing.totalScore)}`;
  }
  return rankingMethod === 'bestLap'
    ? `Best ${formatDuration(standing.bestLapMs)}`
    : `${formatCount(standing.lapCount, 'lap')} · ${formatTotalTime(standing, rankingMethod)}`;
}

/** Returns the `{ label, tone, description }` of each status, penalty and tie mark that applies. */
export function listStandingMarks(standing, rankingMethod) {
  const { code, label } = FINISH_STATUSES[standing.finishStatus];
  const penaltyMs = getAppliedPenaltyMs(standing, rankingMethod);
  const penalty = formatPenalty(penaltyMs);
  const isTied = standing.isTied && hasRankingValue(standing, rankingMethod);
  return [
    code && { label: code, tone: 'error', description: label.toLowerCase() },
    penaltyMs > 0 && { label: penalty, tone: 'warning', description: `${penalty} penalty` },
    isTied && { label: 'TIE', tone: 'warning', description: 'tied' },
  ].filter(Boolean);
}
