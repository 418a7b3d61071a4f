import { stopClocks } from './entrant';
import { isClosed } from './event';
import { MIN_ENTRANTS } from './limits';
import { createResults } from './results';
import { RuleError } from './RuleError';
import { calculateStandings } from './standings';

function setEventFields(eventData, fields) {
  return { ...eventData, event: { ...eventData.event, ...fields } };
}

export function assertLive(event) {
  if (event.status !== 'live') {
    throw new RuleError(
      event.status === 'finished'
        ? 'Reopen the event to change its results'
        : 'This event is not live',
    );
  }
}

export function markLive(eventData, pointsScheme) {
  const { status } = eventData.event;
  if (status !== 'ready') {
    throw new RuleError(
      status === 'draft'
        ? `An event needs at least ${MIN_ENTRANTS} entrants to start`
        : `This event is already ${status}`,
    );
  }
  return setEventFields(eventData, { status: 'live', pointsScheme });
}

export function advanceRound(eventData) {
  const { event } = eventData;
  assertLive(event);
  if (event.currentRound >= event.rounds) {
    throw new RuleError('This is the last round');
  }
  return setEventFields(stopClocks(eventData), { currentRound: event.currentRound + 1 });
}

export function markFinished(eventData) {
  const { event, entrants } = eventData;
  assertLive(event);
  if (entrants.length === 0) {
    throw new RuleError('Add an entrant before you finish, or cancel the event');
  }
  const standings = calculateStandings(entrants, event.rankingMethod);
  if (standings.some(standing => standing.isTied)) {
    throw new RuleError('Settle every tie before you finish');
  }
  const results = createResults(standings, event.pointsScheme);
  return setEventFields(stopClocks(eventData), { status: 'finished', results });
}

export function markReopened(eventData) {
  if (eventData.event.status !== 'finished') {
    throw new RuleError('Only a finished event can be reopened');
  }
  return setEventFields(eventData, { status: 'live', results: [] });
}

export function markCancelled(eventData) {
  if (isClosed(eventData.event)) {
    throw new RuleError(`This event is already ${eventData.event.status}`);
  }
  return setEventFields(stopClocks(eventData), { status: 'cancelled' });
}
