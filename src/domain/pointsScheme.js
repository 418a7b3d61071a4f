import { array, object, string } from 'yup';
import { MAX_POINTS } from './limits';
import { DEFAULT_SETTINGS } from './settings';
import { formatInteger } from './text';

const MAX_LISTED_POSITIONS = 12;

export const POINTS_PRESETS = [
  { name: 'Top 10', pointsScheme: DEFAULT_SETTINGS.pointsScheme },
  { name: 'Kart', pointsScheme: [15, 12, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1] },
  { name: 'Sprint', pointsScheme: [8, 7, 6, 5, 4, 3, 2, 1] },
  { name: 'Podium', pointsScheme: [3, 2, 1] },
];

/** The editor's values are `{ positions: [{ points }] }`, where `points` is the typed text. */
export const pointsFormSchema = object({
  positions: array(
    object({
      points: string()
        .trim()
        .test(
          'points',
          `Give each position a whole number from 0 to ${formatInteger(MAX_POINTS)}`,
          text => /^\d+$/.test(text) && Number(text) <= MAX_POINTS,
        ),
    }),
  ).min(1, 'Add at least one position'),
});

export function toPointsFormValues(pointsScheme) {
  return { positions: pointsScheme.map(points => ({ points: String(points) })) };
}

export function toPointsScheme({ positions }) {
  return positions.map(({ points }) => Number(points));
}

/** Formats "25, 18, 15". A long scheme ends with the number of positions left out. */
export function formatPointsScheme(pointsScheme) {
  if (pointsScheme.length === 0) {
    return 'No points';
  }
  const listedPoints = pointsScheme.slice(0, MAX_LISTED_POSITIONS).join(', ');
  const omittedCount = pointsScheme.length - MAX_LISTED_POSITIONS;
  return omittedCount > 0 ? `${listedPoints} and ${omittedCount} more` : listedPoints;
}
