import { countPlayers, usesLaps } from './event';
import { MIN_ENTRANTS } from './limits';
import { formatCount } from './text';

/** Formats "3 rounds × 5 laps", or "3 rounds" for an event without laps. */
export function formatEventFormat(event) {
  const roundsText = formatCount(event.rounds, 'round');
  return usesLaps(event) ? `${roundsText} × ${formatCount(event.laps, 'lap')}` : roundsText;
}

/** Formats "7 of 8 players", or "7 players" for an event without a cap. */
export function formatPlayerCount(event) {
  const playerCount = countPlayers(event);
  return event.maxParticipants === null
    ? formatCount(playerCount, 'player')
    : `${playerCount} of ${event.maxParticipants} players`;
}

/** Formats what a draft with `entrantCount` entrants needs before it can start. */
export function formatStartRequirement(event, entrantCount) {
  const quantity =
    entrantCount === 0 ? `at least ${MIN_ENTRANTS}` : `${MIN_ENTRANTS - entrantCount} more`;
  const pluralSuffix = entrantCount === 0 ? 's' : '';
  return event.entrantType === 'team'
    ? `Link ${quantity} team${pluralSuffix} with players to start`
    : `Add ${quantity} player${pluralSuffix} to start`;
}
