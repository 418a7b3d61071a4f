import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

export const MEDALS = ['gold', 'silver', 'bronze'];

// Entrants sort by tier before any time, score or manual position is compared.
const STATUS_TIERS = { classified: 0, dnf: 0, dns: 1, dsq: 2 };

// A ranking key is a pair of numbers, compared in order, lowest first.
const NOTHING_RECORDED_KEY = [Number.MAX_SAFE_INTEGER, 0];
const RANKING_KEY_GETTERS = {
  totalTime: ({ lapCount, totalMs, penaltyMs }) =>
    lapCount === 0 ? NOTHING_RECORDED_KEY : [-lapCount, totalMs + penaltyMs],
  bestLap: ({ bestLapMs }) => (bestLapMs === null ? NOTHING_RECORDED_KEY : [bestLapMs, 0]),
  totalScore: ({ totalScore }) => (totalScore === null ? NOTHING_RECORDED_KEY : [-totalScore, 0]),
};

const summariesByLapTimes = new WeakMap();

/** False for DNS and DSQ, who rank last and earn neither points nor a medal. */
export function isRanked(entrant) {
  return STATUS_TIERS[entrant.finishStatus] === 0;
}

/** False when `standing` has no time or score that `rankingMethod` can rank. */
export function hasRankingValue(standing, rankingMethod) {
  return RANKING_KEY_GETTERS[rankingMethod](standing) !== NOTHING_RECORDED_KEY;
}

/** Returns a string that is equal for two standings exactly when their ranking values are. */
export function getTieKey(standing, rankingMethod) {
  return isRanked(standing) ? RANKING_KEY_GETTERS[rankingMethod](standing).join() : standing.id;
}

export function summarizeLapTimes(lapTimes) {
  const lapCount = lapTimes.length;
  let totalMs = 0;
  let bestLapMs = Infinity;
  // An indexed loop is several times faster than an iterator on an engine without a JIT.
  for (let index = 0; index < lapCount; index += 1) {
    const { ms } = lapTimes[index];
    totalMs += ms;
    if (ms < bestLapMs && !lapTimes[index].isInvalid) {
      bestLapMs = ms;
    }
  }
  return {
    lapCount,
    totalMs: lapCount === 0 ? null : totalMs,
    bestLapMs: bestLapMs === Infinity ? null : bestLapMs,
  };
}

/** summarizeLapTimes, memoized on the identity of the immutable `lapTimes` array. */
export function getLapSummary(lapTimes) {
  if (!summariesByLapTimes.has(lapTimes)) {
    summariesByLapTimes.set(lapTimes, summarizeLapTimes(lapTimes));
  }
  return summariesByLapTimes.get(lapTimes);
}

/**
 * Returns `entrant` with `lapCount`, `totalMs`, `bestLapMs` and `totalScore`.
 * A replay step passes a precomputed `lapSummary` in place of `lapTimes`.
 */
export function summarizeEntrant(entrant) {
  const { lapCount, totalMs, bestLapMs } = entrant.lapSummary ?? getLapSummary(entrant.lapTimes);
  const totalScore = entrant.scores.length === 0 ? null : sumBy(entrant.scores, 'score');
  // Without a JIT, this is faster than a spread followed by new properties.
  return Object.assign({}, entrant, { lapCount, totalMs, bestLapMs, totalScore });
}

function compareSortItems(first, second) {
  return first.tier - second.tier || first.key[0] - second.key[0] || first.key[1] - second.key[1];
}

function isTiedWith(item, adjacentItem) {
  return (
    item.tier === 0 && adjacentItem !== undefined && compareSortItems(item, adjacentItem) === 0
  );
}

/** Sorts summarized entrants by `rankingMethod`. Tied entrants keep their roster order. */
export function rankEntrants(entrants, rankingMethod) {
  const getRankingKey = RANKING_KEY_GETTERS[rankingMethod];
  const items = entrants
    .map(entrant => ({
      entrant,
      tier: STATUS_TIERS[entrant.finishStatus],
      key: getRankingKey(entrant),
    }))
    .sort(compareSortItems);
  return items.map((item, index) => ({
    ...item.entrant,
    position: index + 1,
    isTied: isTiedWith(item, items[index - 1]) || isTiedWith(item, items[index + 1]),
  }));
}

/** Returns the unresolved ties, each a group of standings in their current order. */
export function findTies(standings, rankingMethod) {
  const groupsByKey = new Map();
  for (const standing of standings.filter(({ isTied }) => isTied)) {
    const key = getTieKey(standing, rankingMethod);
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, []);
    }
    groupsByKey.get(key).push(standing);
  }
  return [...groupsByKey.values()];
}

function applyTieBreaks(rankedEntrants, rankingMethod) {
  const standings = [...rankedEntrants];
  for (const group of findTies(rankedEntrants, rankingMethod)) {
    if (group.every(({ tieBreakIndex }) => tieBreakIndex !== null)) {
      sortBy(group, 'tieBreakIndex').forEach((standing, offset) => {
        const position = group[0].position + offset;
        standings[position - 1] = { ...standing, position, isTied: false };
      });
    }
  }
  return standings;
}

export function hasManualOrder(entrants) {
  return entrants.some(({ manualPosition }) => manualPosition !== null);
}

function applyManualOrder(standings) {
  return sortBy(standings, [
    ({ finishStatus }) => STATUS_TIERS[finishStatus],
    ({ manualPosition }) => manualPosition ?? Infinity,
  ]).map((standing, index) => ({ ...standing, position: index + 1 }));
}

/**
 * The one source of order for every screen, export and replay step.
 * A standing is an entrant with its summary, `position` and `isTied` (an unresolved tie).
 */
export function calculateStandings(entrants, rankingMethod) {
  const rankedEntrants = rankEntrants(entrants.map(summarizeEntrant), rankingMethod);
  const standings = applyTieBreaks(rankedEntrants, rankingMethod);
  return hasManualOrder(entrants) ? applyManualOrder(standings) : standings;
}

export function getMedal(standing) {
  return isRanked(standing) ? (MEDALS[standing.position - 1] ?? null) : null;
}

export function awardPointsAndMedals(rankedEntrants, pointsScheme) {
  return rankedEntrants.map(entrant => ({
    ...entrant,
    points: isRanked(entrant) ? (pointsScheme[entrant.position - 1] ?? 0) : 0,
    medal: getMedal(entrant),
  }));
}

/** Returns the lowest valid lap among ranked entrants, or null. */
export function findFastestLapMs(standings) {
  const bestLapsMs = standings
    .filter(standing => isRanked(standing) && standing.bestLapMs !== null)
    .map(standing => standing.bestLapMs);
  return bestLapsMs.length === 0 ? null : Math.min(...bestLapsMs);
}
