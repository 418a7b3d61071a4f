import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import {
  buildEventCollections,
  buildLapTimes,
  buildScores,
  EVENT_DETAILS,
  SCORE_EVENT_DETAILS,
  TEST_NOW,
} from '../../test/builders';
import { STOPPED_CLOCK } from './entrant';
import { editEventDetails } from './eventEdits';

const PLAYERS = ['Mika', 'Zoë', 'Dev'];
const RUNNING_CLOCK = { clockStartedAt: TEST_NOW, lapStartedAt: TEST_NOW };
const SCORE_FORMAT = { laps: 0, rankingMethod: 'totalScore' };

const LIVE_RACE = {
  status: 'live',
  rounds: 4,
  laps: 4,
  players: PLAYERS,
  timing: {
    Mika: { lapTimes: buildLapTimes([68_000]) },
    Zoë: { lapTimes: buildLapTimes([67_000, null, 69_000], [66_000]) },
  },
};
const LIVE_CUP = {
  ...SCORE_EVENT_DETAILS,
  status: 'live',
  rounds: 3,
  players: PLAYERS,
  timing: { Dev: { scores: buildScores(null, 0) } },
};

/** Builds an event from `options` and applies its own details with `changedDetails` over them. */
function editEvent(options, changedDetails) {
  const { participants, teams, events } = buildEventCollections(options);
  const [eventData] = events;
  const details = { ...pick(eventData.event, Object.keys(EVENT_DETAILS)), ...changedDetails };
  const directory = { participants: keyBy(participants, 'id'), teams: keyBy(teams, 'id') };
  return editEventDetails(eventData, details, directory);
}

describe('recorded cells', () => {
  test.each([
    [{ rounds: 1 }, 'Zoë’s time in round 2, lap 1'],
    [{ laps: 2 }, 'Zoë’s time in round 1, lap 3'],
    [SCORE_FORMAT, 'Mika’s time in round 1, lap 1'],
  ])('refuses %j and names the hidden lap time', (changedDetails, cellDescription) => {
    expect(() => editEvent(LIVE_RACE, changedDetails)).toThrow(cellDescription);
  });

  test.each([{ rounds: 1 }, { modeId: 'race', laps: 3, rankingMethod: 'totalTime' }])(
    'refuses %j and names the hidden score',
    changedDetails => {
      expect(() => editEvent(LIVE_CUP, changedDetails)).toThrow('Dev’s score in round 2');
    },
  );

  test('refuses to hide a lap time of a cancelled event', () => {
    expect(() => editEvent({ ...LIVE_RACE, status: 'cancelled' }, { laps: 2 })).toThrow('lap 3');
  });

  test('lowers rounds and laps to the last recorded cell', () => {
    const { event } = editEvent(LIVE_RACE, { rounds: 2, laps: 3 });

    expect(event).toMatchObject({ rounds: 2, laps: 3 });
  });

  test('switches a live event from totalTime to bestLap', () => {
    expect(editEvent(LIVE_RACE, { rankingMethod: 'bestLap' }).event.rankingMethod).toBe('bestLap');
  });

  test('clamps currentRound to the lowered rounds', () => {
    expect(editEvent({ ...LIVE_RACE, currentRound: 4 }, { rounds: 2 }).event.currentRound).toBe(2);
  });
});

describe('a finished event', () => {
  const finishedRace = { ...LIVE_RACE, status: 'finished' };

  test.each([{ rounds: 5 }, { laps: 5 }, { rankingMethod: 'bestLap' }])(
    'refuses %j',
    changedDetails => {
      expect(() => editEvent(finishedRace, changedDetails)).toThrow('Reopen the event');
    },
  );

  test('can be renamed', () => {
    const { event } = editEvent(finishedRace, { name: 'Final' });

    expect(event).toMatchObject({ name: 'Final', status: 'finished' });
  });
});

describe('entrantType', () => {
  const teams = { Apex: ['Mika', 'Zoë'] };

  test('replaces the entrants before the start', () => {
    const { entrants } = editEvent({ teams }, { entrantType: 'team' });

    expect(entrants.map(entrant => entrant.name)).toEqual(['Apex']);
  });

  test('returns a ready event to draft when it leaves one entrant', () => {
    expect(editEvent({ teams }, { entrantType: 'team' }).event.status).toBe('draft');
  });

  test('is locked after the start', () => {
    expect(() => editEvent(LIVE_RACE, { entrantType: 'team' })).toThrow('before the start');
  });
});

describe('maxParticipants', () => {
  const options = { players: PLAYERS, hosts: ['Ravi'], maxParticipants: 8 };

  test('is refused below the player count', () => {
    expect(() => editEvent(options, { maxParticipants: 2 })).toThrow('already has 3 players');
  });

  test.each([3, null])('can become %p with 3 players and a host', maxParticipants => {
    expect(editEvent(options, { maxParticipants }).event.maxParticipants).toBe(maxParticipants);
  });
});

describe('stopwatch instants', () => {
  const timedRace = {
    status: 'live',
    rounds: 2,
    laps: 2,
    players: ['Full', 'Running'],
    timing: {
      Full: { lapTimes: buildLapTimes([67_000, 68_000]), ...RUNNING_CLOCK },
      Running: { lapTimes: buildLapTimes([69_000]), ...RUNNING_CLOCK },
    },
  };

  test('raising laps stops only the clock of a full round', () => {
    expect(editEvent(timedRace, { laps: 3 }).entrants).toMatchObject([
      STOPPED_CLOCK,
      RUNNING_CLOCK,
    ]);
  });

  test.each([{ name: 'Final' }, { rounds: 1 }, { rounds: 3 }])(
    '%j keeps every instant of the current round',
    changedDetails => {
      const { entrants } = editEvent(timedRace, changedDetails);

      expect(entrants).toMatchObject([RUNNING_CLOCK, RUNNING_CLOCK]);
    },
  );

  test('removing the current round stops every clock', () => {
    const { entrants } = editEvent({ ...timedRace, currentRound: 2 }, { rounds: 1 });

    expect(entrants).toMatchObject([STOPPED_CLOCK, STOPPED_CLOCK]);
  });

  test('switching to totalScore stops every clock', () => {
    const { entrants } = editEvent(
      { ...timedRace, timing: { Running: RUNNING_CLOCK } },
      SCORE_FORMAT,
    );

    expect(entrants).toMatchObject([STOPPED_CLOCK, STOPPED_CLOCK]);
  });
});
