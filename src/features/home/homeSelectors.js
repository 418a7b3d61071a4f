import { isBeforeStart } from '../../domain/event';
import { formatGap } from '../../domain/standingLabels';
import { hasManualOrder, hasRankingValue, isRanked } from '../../domain/standings';
import { selectSegmentEvents } from '../events/eventSelectors';
import { selectStandings } from '../timing/standingsSelectors';

const LEADER_COUNT = 3;

export function selectUpcomingCount(state, now) {
  return selectSegmentEvents(state, { segment: 'upcoming', now }).length;
}

/** Returns the next event to start. A live event can still be upcoming, but it has its own card. */
export function selectNextEvent(state, now) {
  return selectSegmentEvents(state, { segment: 'upcoming', now }).find(isBeforeStart);
}

/**
 * Returns what the live card shows of the top three, omitting entrants whom nothing ranks yet.
 * Select it with a deep comparison, so that a saved lap that changes no row renders nothing.
 */
export function selectLeaderRows(state, event) {
  const leaders = selectStandings(state, event.id).slice(0, LEADER_COUNT).filter(isRanked);
  return leaders
    .filter(standing => hasManualOrder(leaders) || hasRankingValue(standing, event.rankingMethod))
    .map(standing => {
      const { id, position, name, tag, color } = standing;
      const gap = formatGap(standing, leaders[0], event.rankingMethod);
      return { id, position, name, tag, color, gap };
    });
}
