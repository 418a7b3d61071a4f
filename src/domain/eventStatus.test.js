import { buildEventData, buildLapTimes, TEST_NOW, toEntrantId } from '../../test/builders';
import { STOPPED_CLOCK } from './entrant';
import { advanceRound, markCancelled, markFinished, markLive, markReopened } from './eventStatus';

const PLAYERS = ['Mika', 'Zoë'];
const TIMING = {
  Mika: { lapTimes: buildLapTimes([68_000]), clockStartedAt: TEST_NOW, lapStartedAt: TEST_NOW },
  Zoë: { lapTimes: buildLapTimes([67_000]) },
};

function buildEventWithStatus(status) {
  if (status === 'draft' || status === 'ready') {
    return buildEventData({ players: status === 'ready' ? PLAYERS : ['Mika'] });
  }
  return buildEventData({ status, rounds: 2, players: PLAYERS, timing: TIMING });
}

describe('markLive', () => {
  test('starts a ready event with the given pointsScheme', () => {
    const { event } = markLive(buildEventWithStatus('ready'), [3, 1]);

    expect(event).toMatchObject({ status: 'live', pointsScheme: [3, 1] });
  });

  test.each([
    ['draft', 'An event needs at least 2 entrants to start'],
    ['live', 'This event is already live'],
    ['finished', 'This event is already finished'],
    ['cancelled', 'This event is already cancelled'],
  ])('refuses a %s event', (status, message) => {
    expect(() => markLive(buildEventWithStatus(status), [])).toThrow(message);
  });
});

describe('advanceRound', () => {
  test('increments currentRound', () => {
    expect(advanceRound(buildEventWithStatus('live')).event.currentRound).toBe(2);
  });

  test('refuses in the last round', () => {
    const lastRoundData = advanceRound(buildEventWithStatus('live'));

    expect(() => advanceRound(lastRoundData)).toThrow('This is the last round');
  });
});

describe('markFinished', () => {
  test('locks positions, points and medals', () => {
    expect(markFinished(buildEventWithStatus('live')).event).toMatchObject({
      status: 'finished',
      results: [
        { entrantId: toEntrantId('Zoë'), position: 1, points: 25, medal: 'gold' },
        { entrantId: toEntrantId('Mika'), position: 2, points: 18, medal: 'silver' },
      ],
    });
  });

  test('refuses an unresolved tie', () => {
    const timing = { Mika: TIMING.Zoë, Zoë: TIMING.Zoë };
    const eventData = buildEventData({ status: 'live', players: PLAYERS, timing });

    expect(() => markFinished(eventData)).toThrow('Settle every tie before you finish');
  });

  test('refuses an event without entrants', () => {
    const eventData = { ...buildEventWithStatus('live'), entrants: [] };

    expect(() => markFinished(eventData)).toThrow('Add an entrant before you finish');
  });
});

describe.each([advanceRound, markFinished])('%p outside a live event', applyTransition => {
  test.each([
    ['draft', 'This event is not live'],
    ['ready', 'This event is not live'],
    ['cancelled', 'This event is not live'],
    ['finished', 'Reopen the event to change its results'],
  ])('refuses a %s event', (status, message) => {
    expect(() => applyTransition(buildEventWithStatus(status))).toThrow(message);
  });
});

describe('markReopened', () => {
  test('returns a finished event to live without results', () => {
    const { event } = markReopened(buildEventWithStatus('finished'));

    expect(event).toMatchObject({ status: 'live', results: [] });
  });

  test('keeps the entrants and pointsScheme', () => {
    const { event, entrants } = buildEventWithStatus('finished');

    expect(markReopened({ event, entrants })).toMatchObject({
      event: { pointsScheme: event.pointsScheme },
      entrants,
    });
  });

  test.each(['draft', 'ready', 'live', 'cancelled'])('refuses a %s event', status => {
    expect(() => markReopened(buildEventWithStatus(status))).toThrow('Only a finished event');
  });
});

describe('markCancelled', () => {
  test.each(['draft', 'ready', 'live'])('cancels a %s event', status => {
    expect(markCancelled(buildEventWithStatus(status)).event.status).toBe('cancelled');
  });

  test('keeps the lap times', () => {
    const { entrants } = markCancelled(buildEventWithStatus('live'));

    expect(entrants[0].lapTimes).toEqual(TIMING.Mika.lapTimes);
  });

  test.each(['finished', 'cancelled'])('refuses a %s event', status => {
    expect(() => markCancelled(buildEventWithStatus(status))).toThrow(`already ${status}`);
  });
});

test.each([advanceRound, markFinished, markCancelled])(
  '%p stops running clocks',
  applyTransition => {
    expect(applyTransition(buildEventWithStatus('live')).entrants[0]).toMatchObject(STOPPED_CLOCK);
  },
);
