import {
  buildEventData,
  buildLapTimes,
  buildScores,
  SCORE_EVENT_DETAILS,
  toEntrantId,
} from '../../test/builders';
import { createFinishReview } from './finishReview';
import { moveToPosition, settleTies } from './ordering';
import { calculateStandings } from './standings';

const buildLaps = (...roundsMs) => ({ lapTimes: buildLapTimes(...roundsMs) });

const COMPLETE_TIMING = {
  Ana: buildLaps([60_000, 60_000, 60_000]),
  Ben: buildLaps([61_000, 61_000, 61_000]),
  Cleo: buildLaps([62_000, 62_000, 62_000]),
};
const NO_TIMING = { Ana: {}, Ben: {}, Cleo: {} };
const CLEAN_REVIEW = {
  isBlocked: false,
  ties: [],
  unrecorded: [],
  missingCells: null,
  outliers: [],
  orderConflict: null,
  runningLapCount: 0,
  unplayedRoundCount: 0,
};

function buildLiveEvent(timing, eventFields) {
  return buildEventData({
    status: 'live',
    players: ['Ana', 'Ben', 'Cleo'],
    timing: { ...COMPLETE_TIMING, ...timing },
    ...eventFields,
  });
}

function reviewEvent(eventData) {
  return createFinishReview(
    eventData,
    calculateStandings(eventData.entrants, eventData.event.rankingMethod),
  );
}

function moveByName(eventData, name, position) {
  return moveToPosition(eventData, { entrantId: toEntrantId(name), position });
}

describe('createFinishReview', () => {
  test('raises nothing for a complete race', () => {
    expect(reviewEvent(buildLiveEvent())).toMatchObject(CLEAN_REVIEW);
  });

  test('takes the podium points from the event pointsScheme', () => {
    expect(reviewEvent(buildLiveEvent({}, { pointsScheme: [10, 5] })).podium).toMatchObject([
      { name: 'Ana', medal: 'gold', points: 10 },
      { name: 'Ben', medal: 'silver', points: 5 },
      { name: 'Cleo', medal: 'bronze', points: 0 },
    ]);
  });

  test('omits a dsq entrant from the podium', () => {
    const { podium } = reviewEvent(buildLiveEvent({ Ana: { finishStatus: 'dsq' } }));
    expect(podium).toMatchObject([{ name: 'Ben' }, { name: 'Cleo' }]);
  });

  test('is blocked by an unresolved tie', () => {
    expect(reviewEvent(buildLiveEvent({ Cleo: COMPLETE_TIMING.Ben }))).toMatchObject({
      isBlocked: true,
      ties: [[{ name: 'Ben' }, { name: 'Cleo' }]],
    });
  });

  test('raises the forgotten lap that ranks the fastest entrant last', () => {
    const { missingCells } = reviewEvent(
      buildLiveEvent({ Ana: buildLaps([60_000, null, 60_000]) }),
    );
    expect(missingCells).toMatchObject({
      count: 1,
      firstCell: { entrantId: toEntrantId('Ana'), round: 1, lap: 2 },
    });
  });

  test('raises a lap that spans a missed stopwatch tap', () => {
    const { outliers } = reviewEvent(buildLiveEvent({ Ana: buildLaps([60_000, 120_000]) }));
    expect(outliers).toMatchObject([{ entrant: { name: 'Ana' }, lap: 2, kind: 'slow' }]);
  });

  test('does not raise the empty cells of a dnf entrant', () => {
    const eventData = buildLiveEvent({ Ana: { ...buildLaps([60_000]), finishStatus: 'dnf' } });
    expect(reviewEvent(eventData)).toMatchObject(CLEAN_REVIEW);
  });

  test('raises a missing score', () => {
    const timing = {
      Ana: { scores: buildScores(9, 9) },
      Ben: { scores: buildScores(5) },
      Cleo: { scores: buildScores(1, 1) },
    };
    const { missingCells } = reviewEvent(
      buildLiveEvent(timing, { ...SCORE_EVENT_DETAILS, rounds: 2 }),
    );
    expect(missingCells.firstCell).toEqual({ entrantId: toEntrantId('Ben'), round: 2, lap: null });
  });

  test('raises a lone entrant with nothing recorded without blocking', () => {
    expect(reviewEvent(buildLiveEvent({ Cleo: {} }))).toMatchObject({
      ...CLEAN_REVIEW,
      unrecorded: [{ name: 'Cleo' }],
    });
  });

  test('is blocked by two entrants with nothing recorded', () => {
    expect(reviewEvent(buildLiveEvent({ Ben: {}, Cleo: {} }))).toMatchObject({
      ...CLEAN_REVIEW,
      isBlocked: true,
      unrecorded: [{ name: 'Ben' }, { name: 'Cleo' }],
    });
  });

  test('counts the cells of unrecorded entrants as missing once their order is kept', () => {
    const eventData = settleTies(buildLiveEvent({ Ben: {}, Cleo: {} }), {
      entrantIds: [toEntrantId('Ben')],
    });
    expect(reviewEvent(eventData)).toMatchObject({ ...CLEAN_REVIEW, missingCells: { count: 6 } });
  });

  test('raises nothing for an event that is only ordered by hand', () => {
    const eventData = buildLiveEvent(NO_TIMING, { ...SCORE_EVENT_DETAILS, rounds: 3 });
    expect(reviewEvent(moveByName(eventData, 'Cleo', 1))).toMatchObject(CLEAN_REVIEW);
  });

  test('raises a manual order that disagrees with the times', () => {
    expect(reviewEvent(moveByName(buildLiveEvent(), 'Cleo', 1)).orderConflict).toMatchObject({
      standing: { name: 'Cleo', position: 1 },
      automaticPosition: 3,
    });
  });

  test('accepts a manual order that agrees with the times', () => {
    const eventData = moveByName(moveByName(buildLiveEvent(), 'Cleo', 1), 'Cleo', 3);
    expect(reviewEvent(eventData)).toMatchObject(CLEAN_REVIEW);
  });

  test('counts running laps', () => {
    const eventData = buildLiveEvent({
      Ana: { ...buildLaps([60_000]), clockStartedAt: 1, lapStartedAt: 60_001 },
    });
    expect(reviewEvent(eventData).runningLapCount).toBe(1);
  });

  test('reports later rounds as unplayed, not as missing cells', () => {
    expect(reviewEvent(buildLiveEvent({}, { rounds: 3 }))).toMatchObject({
      ...CLEAN_REVIEW,
      unplayedRoundCount: 2,
    });
  });
});
