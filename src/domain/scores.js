import sortBy from 'lodash/sortBy';
import { updateEntrants } from './entrant';
import { MAX_SCORE } from './limits';

export const SCORE_FORMAT_MESSAGE = `Enter a whole number from −${MAX_SCORE} to ${MAX_SCORE}`;

/** Returns the whole number in `text` if it is a valid score, otherwise null. */
export function parseScore(text) {
  // `|| 0` turns negative zero into zero.
  return /^-?\d+$/.test(text.trim()) && Math.abs(text) <= MAX_SCORE ? Number(text) || 0 : null;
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
