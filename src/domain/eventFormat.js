import { CUSTOM_MODE_ID, QUALIFYING_MODE_ID, RACE_MODE_ID, RACING_CATEGORY_ID } from './catalog';
import { isBeforeStart, usesLaps } from './event';

// A format is the Event Editor values that depend on each other: `{ categoryId, modeId, laps,
// rankingMethod }`, with `laps` as typed text. Each change function returns the next format.
// `context` is `{ modes, event }`, where `event` is the saved event, or undefined for a new one.

const DEFAULT_LAPS = 3;

export const DEFAULT_FORMAT = {
  categoryId: RACING_CATEGORY_ID,
  modeId: RACE_MODE_ID,
  laps: String(DEFAULT_LAPS),
  rankingMethod: 'totalTime',
};

export function canUseLaps({ categoryId, modeId }, modes) {
  return categoryId === RACING_CATEGORY_ID || modes.find(mode => mode.id === modeId).usesLaps;
}

function getDefaultModeId(categoryId) {
  return categoryId === RACING_CATEGORY_ID ? RACE_MODE_ID : CUSTOM_MODE_ID;
}

function getTimedRankingMethod(modeId, event) {
  if (event?.modeId === modeId && usesLaps(event)) {
    return event.rankingMethod;
  }
  return modeId === QUALIFYING_MODE_ID ? 'bestLap' : 'totalTime';
}

export function changeRankingMethod(format, rankingMethod, { event }) {
  if (rankingMethod === 'totalScore') {
    return { ...format, rankingMethod, laps: '0' };
  }
  const laps = usesLaps(format) ? format.laps : String(event?.laps || DEFAULT_LAPS);
  return { ...format, rankingMethod, laps };
}

export function changeLaps(format, laps, { event }) {
  const lapCount = Number.parseInt(laps, 10);
  if (lapCount === 0) {
    return { ...format, laps, rankingMethod: 'totalScore' };
  }
  if (lapCount > 0 && !usesLaps(format)) {
    return { ...format, laps, rankingMethod: getTimedRankingMethod(format.modeId, event) };
  }
  return { ...format, laps };
}

function preselectRankingMethod(previousFormat, format, { modes, event }) {
  if (!canUseLaps(format, modes)) {
    return 'totalScore';
  }
  const couldUseLaps = canUseLaps(previousFormat, modes);
  // Once an event has started, only an explicit choice of ranking may reorder its standings.
  if (event && !isBeforeStart(event)) {
    return couldUseLaps ? format.rankingMethod : event.rankingMethod;
  }
  return couldUseLaps && format.modeId === previousFormat.modeId
    ? format.rankingMethod
    : getTimedRankingMethod(format.modeId, event);
}

function applyCategoryAndMode(previousFormat, fields, context) {
  const format = { ...previousFormat, ...fields };
  const rankingMethod = preselectRankingMethod(previousFormat, format, context);
  return changeRankingMethod(format, rankingMethod, context);
}

export function changeMode(format, modeId, context) {
  return applyCategoryAndMode(format, { modeId }, context);
}

/** A new event that still has its category's default mode takes the default of `categoryId`. */
export function changeCategory(format, categoryId, context) {
  const hasDefaultMode = !context.event && format.modeId === getDefaultModeId(format.categoryId);
  const modeId = hasDefaultMode ? getDefaultModeId(categoryId) : format.modeId;
  return applyCategoryAndMode(format, { categoryId, modeId }, context);
}
