import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import { createCustomValuesSchema } from '../customFields';
import { countPlayers, isBeforeStart, usesLaps } from '../event';
import { MAX_ENTRANTS, MAX_LAP_TIMES_PER_EVENT, MIN_ENTRANTS } from '../limits';
import { reviseEvent } from '../reviseEvent';
import { RuleError } from '../RuleError';
import { MEDALS, summarizeLapTimes } from '../standings';
import { formatInteger } from '../text';
import { unpackLapTimes } from './packedEvent';
import { isId } from './predicates';

// Every `event` here is a packed event whose types and references are already checked.

function hasValidFormat(event) {
  const hasLaps = event.laps > 0;
  return hasLaps === usesLaps(event) && event.currentRound <= event.rounds;
}

function isWithinParticipantLimit(event) {
  return event.maxParticipants === null || countPlayers(event) <= event.maxParticipants;
}

function isWithinLapTimeLimit({ entrants }) {
  const countLapTimes = ({ lapTimes }) => sumBy(lapTimes, cells => cells.filter(Boolean).length);
  return sumBy(entrants, countLapTimes) <= MAX_LAP_TIMES_PER_EVENT;
}

function hasCellsWithinFormat(event) {
  const [maxLapRoundCount, maxScoreCount] = usesLaps(event) ? [event.rounds, 0] : [0, event.rounds];
  return event.entrants.every(
    ({ lapTimes, scores }) =>
      scores.length <= maxScoreCount &&
      lapTimes.length <= maxLapRoundCount &&
      lapTimes.every(cells => cells.length <= event.laps),
  );
}

/** An entrant's id is `eventId:sourceId`, and outlives the deletion of that participant or team. */
function hasValidEntrantIds(event, { directory }) {
  const isTeamEvent = event.entrantType === 'team';
  const sourcesById = isTeamEvent ? directory.teams : directory.participants;
  return event.entrants.every(({ id, participantId, teamId }) => {
    const [, sourceId] = id.split(':');
    const expectedReference = sourceId in sourcesById ? sourceId : null;
    return (
      id === `${event.id}:${sourceId}` &&
      isId(sourceId) &&
      participantId === (isTeamEvent ? null : expectedReference) &&
      teamId === (isTeamEvent ? expectedReference : null)
    );
  });
}

/** Deriving the entrants from the roster again, as for a live event, must add none. */
function hasEveryEntrant({ entrants, ...event }, { directory }) {
  const revisedData = reviseEvent({ event, entrants }, { status: 'live' }, directory);
  return revisedData.entrants.length === entrants.length;
}

function hasValidStatus(event) {
  const expectedStatus = event.entrants.length >= MIN_ENTRANTS ? 'ready' : 'draft';
  return !isBeforeStart(event) || event.status === expectedStatus;
}

function isResultOf(result, entrant) {
  const { totalMs, bestLapMs } = summarizeLapTimes(unpackLapTimes(entrant.lapTimes));
  return result !== undefined && result.totalMs === totalMs && result.bestLapMs === bestLapMs;
}

/** A finished event has one result per entrant, at positions 1 to n. Any other event has none. */
function hasValidResults({ status, entrants, results }) {
  if (status !== 'finished') {
    return results.length === 0;
  }
  const resultsByEntrantId = new Map(results.map(result => [result.entrantId, result]));
  return (
    results.length === entrants.length &&
    results.every(({ position }, index) => position === index + 1) &&
    results.every(({ medal }, index) => medal === null || medal === MEDALS[index]) &&
    entrants.every(entrant => isResultOf(resultsByEntrantId.get(entrant.id), entrant))
  );
}

// Each invariant is `[isSatisfied, violation]`, where `violation` completes "Event “Name” …".
const EVENT_INVARIANTS = [
  [hasValidFormat, 'has rounds, laps and ranking that don’t fit together'],
  [
    (event, { customValuesSchema }) => customValuesSchema.isValidSync(event.customValues),
    'has an invalid custom field value',
  ],
  [isWithinParticipantLimit, 'has more players than its participant limit'],
  [event => event.entrants.length <= MAX_ENTRANTS, `has more than ${MAX_ENTRANTS} entrants`],
  [isWithinLapTimeLimit, `has more than ${formatInteger(MAX_LAP_TIMES_PER_EVENT)} lap times`],
  [hasCellsWithinFormat, 'has a time or score outside its rounds and laps'],
  [hasValidEntrantIds, 'has an entrant who doesn’t belong to it'],
  [hasEveryEntrant, 'has a player or team missing from its entrants'],
  [hasValidStatus, 'has a status that doesn’t fit its number of entrants'],
  [hasValidResults, 'has results that don’t match its entrants and their times'],
];

/** Throws a RuleError for the first event that the app's own rules could not have produced. */
export function assertEventInvariants({ customFields, participants, teams, events }) {
  const context = {
    directory: { participants: keyBy(participants, 'id'), teams: keyBy(teams, 'id') },
    customValuesSchema: createCustomValuesSchema(customFields),
  };
  for (const event of events) {
    for (const [isSatisfied, violation] of EVENT_INVARIANTS) {
      if (!isSatisfied(event, context)) {
        throw new RuleError(`Event “${event.name}” ${violation}.`);
      }
    }
  }
}
