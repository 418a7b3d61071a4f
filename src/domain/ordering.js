import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { object, string } from 'yup';
import { getEntrant, updateEntrants } from './entrant';
import { RuleError } from './RuleError';
import {
  calculateStandings,
  findTies,
  getMedal,
  getTieKey,
  hasManualOrder,
  hasRankingValue,
  isRanked,
} from './standings';
import { validateFields } from './validateFields';

export const UNRANKED_LAST_MESSAGE = 'Entrants marked DNS or DSQ always rank last';

const PODIUM_POSITIONS = [1, 2, 3];
const NEARBY_POSITION_COUNT = 8;

function getStandings({ event, entrants }) {
  return calculateStandings(entrants, event.rankingMethod);
}

/** Returns the last position open to a move, since DNS and DSQ keep the ones after it. */
export function countRanked(standings) {
  return standings.filter(isRanked).length;
}

export function hasAnyRankingValue(standings, rankingMethod) {
  return standings.some(standing => hasRankingValue(standing, rankingMethod));
}

/** Returns the unresolved ties, without the group that has nothing recorded. */
export function findRecordedTies(standings, rankingMethod) {
  return findTies(standings, rankingMethod).filter(([standing]) =>
    hasRankingValue(standing, rankingMethod),
  );
}

/** Returns the medal of a position that a recorded value or a manual order supports, or null. */
export function getProvisionalMedal(standing, rankingMethod) {
  const isSupported = hasRankingValue(standing, rankingMethod) || standing.manualPosition !== null;
  return isSupported ? getMedal(standing) : null;
}

/** The schema of `{ position }`, as a number or as typed text. */
export function createPositionSchema(lastPosition) {
  return object({
    position: string()
      .trim()
      .test(
        'position',
        `Enter a position from 1 to ${lastPosition}`,
        text => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= lastPosition,
      ),
  });
}

/** Returns up to twelve likely targets of a move: the podium, those near `position`, and the last. */
export function listSuggestedPositions(position, lastPosition) {
  const minNearbyStart = PODIUM_POSITIONS.length + 1;
  const maxNearbyStart = lastPosition - NEARBY_POSITION_COUNT;
  if (maxNearbyStart <= minNearbyStart) {
    return range(1, lastPosition + 1);
  }
  const start = clamp(position - NEARBY_POSITION_COUNT / 2, minNearbyStart, maxNearbyStart);
  return [...PODIUM_POSITIONS, ...range(start, start + NEARBY_POSITION_COUNT), lastPosition];
}

/** Sets `fieldName` on each entrant whose id is a key of the Map `valuesById`. */
function assignField(eventData, fieldName, valuesById) {
  return updateEntrants(eventData, entrant => {
    const value = valuesById.get(entrant.id);
    return value === undefined || value === entrant[fieldName] ? null : { [fieldName]: value };
  });
}

/** Stores the order of `standings` within the tie group of each of `members`. */
function assignTieBreaks(eventData, standings, members) {
  const getKey = standing => getTieKey(standing, eventData.event.rankingMethod);
  const nextIndexByKey = new Map(members.map(member => [getKey(member), 0]));
  const indexesById = new Map();
  for (const standing of standings) {
    const key = getKey(standing);
    if (nextIndexByKey.has(key)) {
      indexesById.set(standing.id, nextIndexByKey.get(key));
      nextIndexByKey.set(key, nextIndexByKey.get(key) + 1);
    }
  }
  return assignField(eventData, 'tieBreakIndex', indexesById);
}

/** Settles the tie group of each of `entrantIds` in its current order. */
export function settleTies(eventData, { entrantIds }) {
  const standings = getStandings(eventData);
  const memberIds = new Set(entrantIds);
  const members = standings.filter(standing => memberIds.has(standing.id));
  return assignTieBreaks(eventData, standings, members);
}

/**
 * Moves an entrant to `position` and settles their tie, if any. A move within the tie group keeps
 * the order automatic, unless the event has nothing recorded to order by; any other makes it manual.
 */
export function moveToPosition(eventData, { entrantId, position }) {
  const { rankingMethod } = eventData.event;
  if (!isRanked(getEntrant(eventData, entrantId))) {
    throw new RuleError(UNRANKED_LAST_MESSAGE);
  }
  const standings = getStandings(eventData);
  validateFields(createPositionSchema(countRanked(standings)), { position });

  const movedStanding = standings.find(standing => standing.id === entrantId);
  const reorderedStandings = standings.filter(standing => standing !== movedStanding);
  reorderedStandings.splice(position - 1, 0, movedStanding);

  const tieKey = getTieKey(movedStanding, rankingMethod);
  const tieGroup = standings.filter(standing => getTieKey(standing, rankingMethod) === tieKey);
  const settledData =
    tieGroup.length > 1 ? assignTieBreaks(eventData, reorderedStandings, tieGroup) : eventData;

  const isOrderAutomatic =
    !hasManualOrder(standings) &&
    tieGroup.includes(standings[position - 1]) &&
    hasAnyRankingValue(standings, rankingMethod);
  if (isOrderAutomatic) {
    return settledData;
  }
  const positionsById = new Map(reorderedStandings.map(({ id }, index) => [id, index + 1]));
  return assignField(settledData, 'manualPosition', positionsById);
}

/** Returns to the automatic order. Settled ties stay settled. */
export function clearManualOrder(eventData) {
  // With nothing recorded, the tie-breaks are only a copy of the manual order.
  const fields = hasAnyRankingValue(getStandings(eventData), eventData.event.rankingMethod)
    ? { manualPosition: null }
    : { manualPosition: null, tieBreakIndex: null };
  return updateEntrants(eventData, entrant => (entrant.manualPosition === null ? null : fields));
}
