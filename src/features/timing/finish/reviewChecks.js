import { usesLaps } from '../../../domain/event';
import { formatDuration } from '../../../domain/lapTime';
import { formatCount } from '../../../domain/text';
import {
  formatEntrantGroup,
  formatRankingMethod,
  RANKING_VALUE_NOUNS,
} from '../positions/positionLabels';

// A check is one row of the review: `{ key, icon, tone, title, subtitle, actionLabel, onPress }`.

function createTieCheck(group, fixes) {
  return {
    key: `tie:${group[0].id}`,
    icon: 'equal-box',
    tone: 'error',
    title: `${formatEntrantGroup(group)} are tied`,
    subtitle: `Settle the tie for P${group[0].position}`,
    actionLabel: 'Resolve',
    onPress: fixes.openPositions,
  };
}

function createUnrecordedCheck({ unrecorded, hasRecordedValues }, event, fixes) {
  const noun = RANKING_VALUE_NOUNS[event.rankingMethod];
  const isGroup = unrecorded.length > 1;
  const title = hasRecordedValues
    ? `${formatEntrantGroup(unrecorded)} ${isGroup ? 'have' : 'has'} no ${noun}`
    : `No ${noun} recorded`;
  return {
    key: 'unrecorded',
    icon: 'account-question-outline',
    tone: isGroup ? 'error' : 'warning',
    title,
    subtitle: hasRecordedValues
      ? 'Keep the order, or mark them DNS'
      : 'Keep the order, or set it by hand',
    actionLabel: 'Decide',
    onPress: () => fixes.decideUnrecorded(title),
  };
}

function formatCell({ name }, { round, lap }) {
  return lap === null ? `${name} · round ${round}` : `${name} · round ${round}, lap ${lap}`;
}

function createMissingCheck({ count, firstCell, entrant }, event, fixes) {
  const noun = usesLaps(event) ? 'time' : 'score';
  return {
    key: 'missing',
    icon: 'timer-off-outline',
    tone: 'warning',
    title: `${formatCount(count, `${noun} is`, `${noun}s are`)} missing`,
    subtitle: `${count > 1 ? 'First: ' : ''}${formatCell(entrant, firstCell)}`,
    actionLabel: 'Enter',
    onPress: () => fixes.openCell(firstCell),
  };
}

function createOutlierCheck({ entrant, round, lap, ms, kind }, fixes) {
  return {
    key: `outlier:${entrant.id}:${round}:${lap}`,
    icon: 'alert-outline',
    tone: 'warning',
    title: `Unusually ${kind} lap`,
    subtitle: `${formatCell(entrant, { round, lap })} · ${formatDuration(ms)}`,
    actionLabel: 'Check',
    onPress: () => fixes.openCell({ entrantId: entrant.id, round, lap }),
  };
}

function createOrderCheck({ standing, automaticPosition }, event, fixes) {
  const method = formatRankingMethod(event.rankingMethod);
  return {
    key: 'order',
    icon: 'swap-vertical',
    tone: 'warning',
    title: `Order differs from the ${usesLaps(event) ? 'times' : 'scores'}`,
    subtitle: `${standing.name} is P${standing.position} by hand, P${automaticPosition} by ${method}`,
    actionLabel: 'Review',
    onPress: fixes.openPositions,
  };
}

function createRunningCheck(lapCount, fixes) {
  return {
    key: 'running',
    icon: 'timer-outline',
    tone: 'warning',
    title: `${formatCount(lapCount, 'lap is', 'laps are')} still running`,
    subtitle: 'A running lap doesn’t count',
    actionLabel: 'Stop',
    onPress: fixes.stopClock,
  };
}

function createRoundsCheck(roundCount, event, fixes) {
  return {
    key: 'rounds',
    icon: 'flag-outline',
    tone: 'info',
    title: `${formatCount(roundCount, 'round')} still to go`,
    subtitle: `This ends it after round ${event.rounds - roundCount} of ${event.rounds}`,
    actionLabel: 'Go back',
    onPress: fixes.closeReview,
  };
}

/** Returns a check for each of the first `limit` items, and one that reveals more. */
function listBoundedChecks(items, createCheck, { noun, limit, onShowMore }) {
  const checks = items.slice(0, limit).map(createCheck);
  if (items.length > limit) {
    checks.push({
      key: `more:${noun}`,
      icon: 'dots-horizontal',
      tone: 'neutral',
      title: formatCount(items.length - limit, `more ${noun}`),
      actionLabel: 'Show',
      onPress: onShowMore,
    });
  }
  return checks;
}

/** Returns the checks of a finish review, blocking ones first, with at most `limit` of a kind. */
export function listReviewChecks({ review, event, limit, fixes }) {
  const { ties, unrecorded, missingCells, outliers, orderConflict } = review;
  const bounds = { limit, onShowMore: fixes.showMore };
  return [
    ...listBoundedChecks(ties, tie => createTieCheck(tie, fixes), { ...bounds, noun: 'tie' }),
    unrecorded.length > 0 && createUnrecordedCheck(review, event, fixes),
    missingCells && createMissingCheck(missingCells, event, fixes),
    ...listBoundedChecks(outliers, outlier => createOutlierCheck(outlier, fixes), {
      ...bounds,
      noun: 'unusual lap',
    }),
    orderConflict && createOrderCheck(orderConflict, event, fixes),
    review.runningLapCount > 0 && createRunningCheck(review.runningLapCount, fixes),
    review.unplayedRoundCount > 0 && createRoundsCheck(review.unplayedRoundCount, event, fixes),
  ].filter(Boolean);
}
