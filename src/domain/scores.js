import sortBy from 'lodash/sortBy';
import { updateEntrants } from './entrant';
import { MAX_SCORE } from './limits';

/** Returns `{ value }` for a valid typed score, or `{ error }` with the message to show. */
export function parseScoreInput({ text }) {
  // `|| 0` turns negative zero into zero.
  const value = Number(text) || 0;
  return /^-?\d+$/.test(text.trim()) && Math.abs(value) <= MAX_SCORE
    ? { value }
    : { error: `Enter a whole number from −${MAX_SCORE} to ${MAX_SCORE}` };
}

export function findScore(scores, round) {
  return scores.find(entry => entry.round === round)?.score ?? null;
}

/** Sets the score of `round`. A null `score` clears it. */
export function putScore(scores, round, score) {
  const otherScores = scores.filter(entry => entry.round !== round);
  return score === null ? otherScores : sortBy([...otherScores, { round, score }], 'round');
}

/** Replaces a round's scores with the points scheme's, in the order of `entrantIds`. */
export function applyFinishingOrder(eventData, { round, entrantIds }) {
  const { pointsScheme } = eventData.event;
  const scoresById = new Map(entrantIds.map((id, index) => [id, pointsScheme[index] ?? 0]));
  return updateEntrants(eventData, ({ id, scores }) => {
    const score = scoresById.get(id) ?? null;
    return score === findScore(scores, round) ? null : { scores: putScore(scores, round, score) };
  });
}
