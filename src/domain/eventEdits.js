import { STOPPED_CLOCK, stopClocks, updateEntrants } from './entrant';
import { countPlayers, isBeforeStart, usesLaps } from './event';
import { reviseEvent } from './reviseEvent';
import { RuleError } from './RuleError';
import { getClockState } from './stopwatch';
import { formatCount } from './text';

const FIELDS_LOCKED_BY_FINISH = ['rounds', 'laps', 'rankingMethod'];

/** Names the first recorded lap time that satisfies `isHidden`, or returns null. */
function describeHiddenLapTime(entrants, isHidden) {
  const entrant = entrants.find(({ lapTimes }) => lapTimes.some(isHidden));
  if (!entrant) {
    return null;
  }
  const { round, lap } = entrant.lapTimes.find(isHidden);
  return `${entrant.name}’s time in round ${round}, lap ${lap}`;
}

/** Names the first recorded score that satisfies `isHidden`, or returns null. */
function describeHiddenScore(entrants, isHidden) {
  const entrant = entrants.find(({ scores }) => scores.some(isHidden));
  return entrant ? `${entrant.name}’s score in round ${entrant.scores.find(isHidden).round}` : null;
}

function createHiddenCellRefusal(field, cellDescription) {
  return cellDescription && { field, message: `This would hide ${cellDescription}.` };
}

function checkFinishedFormat({ event }, details) {
  const isRefused =
    event.status === 'finished' &&
    FIELDS_LOCKED_BY_FINISH.some(field => details[field] !== event[field]);
  return isRefused
    ? { field: 'rankingMethod', message: 'Reopen the event to change its rounds, laps or ranking.' }
    : null;
}

function checkRankingMethod({ entrants }, details) {
  const describeHiddenCell = usesLaps(details) ? describeHiddenScore : describeHiddenLapTime;
  return createHiddenCellRefusal(
    'rankingMethod',
    describeHiddenCell(entrants, () => true),
  );
}

function checkRounds({ entrants }, details) {
  const isHidden = cell => cell.round > details.rounds;
  return createHiddenCellRefusal(
    'rounds',
    describeHiddenLapTime(entrants, isHidden) ?? describeHiddenScore(entrants, isHidden),
  );
}

function checkLaps({ entrants }, details) {
  const isHidden = cell => cell.lap > details.laps;
  return usesLaps(details)
    ? createHiddenCellRefusal('laps', describeHiddenLapTime(entrants, isHidden))
    : null;
}

function checkEntrantType({ event }, details) {
  return isBeforeStart(event) || details.entrantType === event.entrantType
    ? null
    : { field: 'entrantType', message: 'Who competes can only change before the start.' };
}

function checkMaxParticipants({ event }, { maxParticipants }) {
  const playerCount = countPlayers(event);
  if (maxParticipants === null || maxParticipants >= playerCount) {
    return null;
  }
  return {
    field: 'maxParticipants',
    message: `The roster already has ${formatCount(playerCount, 'player')}. Remove some first, or raise the limit.`,
  };
}

const EDIT_CHECKS = [
  checkRankingMethod,
  checkRounds,
  checkLaps,
  checkFinishedFormat,
  checkEntrantType,
  checkMaxParticipants,
];

/** Returns `[{ field, message }]` for each rule that applying `details` to `eventData` breaks. */
export function listEditRefusals(eventData, details) {
  return EDIT_CHECKS.map(checkEdit => checkEdit(eventData, details)).filter(Boolean);
}

/** True when `details` removes the round, or the laps, that the stopwatch of `event` is timing. */
export function removesTimedRound(event, details) {
  return !usesLaps(details) || details.rounds < event.currentRound;
}

function clearStaleClocks(previousEvent, eventData) {
  if (removesTimedRound(previousEvent, eventData.event)) {
    return stopClocks(eventData);
  }
  if (eventData.event.laps === previousEvent.laps) {
    return eventData;
  }
  // A full round keeps its last instant, which an added lap would turn into a running lap.
  return updateEntrants(eventData, entrant =>
    getClockState(entrant, previousEvent) === 'full' ? STOPPED_CLOCK : null,
  );
}

/** Applies Event Editor's `details` (see createEventData) to an event with loaded lap times. */
export function editEventDetails(eventData, details, directory) {
  const [refusal] = listEditRefusals(eventData, details);
  if (refusal) {
    throw new RuleError(refusal.message);
  }
  const currentRound = Math.min(eventData.event.currentRound, details.rounds);
  const revisedData = reviseEvent(eventData, { ...details, currentRound }, directory);
  return clearStaleClocks(eventData.event, revisedData);
}

/** Returns why `event` cannot be deleted, or null. */
export function findDeleteRefusal(event) {
  return event.status === 'live'
    ? 'A live event can’t be deleted. Finish or cancel it first.'
    : null;
}
