import keyBy from 'lodash/keyBy';
import { buildEventCollections, buildLapTimes, TEST_NOW } from '../../test/builders';
import { INITIAL_TIMING_FIELDS } from './entrant';
import { copyEventData } from './eventCopy';

const SLOW_TIMING = { lapTimes: buildLapTimes([69_000]), penaltyMs: 5000 };
const FAST_TIMING = { lapTimes: buildLapTimes([66_000]) };
const RACE_OPTIONS = {
  hosts: ['Ravi'],
  players: ['Mika', 'Dev'],
  timing: { Mika: SLOW_TIMING, Dev: FAST_TIMING },
};

function copyEvent({ participants, teams, events: [eventData] }) {
  const directory = { participants: keyBy(participants, 'id'), teams: keyBy(teams, 'id') };
  return copyEventData(eventData, { id: 'copy', now: TEST_NOW, directory });
}

function listRosterIds({ event }) {
  return event.roster.map(member => member.participantId);
}

test('copies the details, roster and teams under the new id', () => {
  const details = { rounds: 4, maxParticipants: 8, notes: 'Wet', customValues: { track: 'Spa' } };
  const collections = buildEventCollections({
    ...details,
    hosts: ['Ravi'],
    teams: { Apex: ['Mika'] },
  });
  const { roster, teamIds } = collections.events[0].event;

  expect(copyEvent(collections).event).toMatchObject({ id: 'copy', ...details, roster, teamIds });
});

test('takes the default start', () => {
  expect(copyEvent(buildEventCollections()).event.startsAt).toBe('2027-01-15T20:00:00.000Z');
});

test('copies no progress or recorded value', () => {
  const options = { ...RACE_OPTIONS, status: 'finished', rounds: 2, currentRound: 2 };

  expect(copyEvent(buildEventCollections(options))).toMatchObject({
    event: { status: 'ready', currentRound: 1, results: [], pointsScheme: [] },
    entrants: [INITIAL_TIMING_FIELDS, INITIAL_TIMING_FIELDS],
  });
});

test('resets inviteStatus', () => {
  const collections = buildEventCollections({ players: ['Mika'] });
  collections.events[0].event.roster[0].inviteStatus = 'confirmed';

  expect(copyEvent(collections).event.roster[0].inviteStatus).toBe('none');
});

test('orders the players of a finished event by position, after the host', () => {
  const copy = copyEvent(buildEventCollections({ ...RACE_OPTIONS, status: 'finished' }));

  expect(listRosterIds(copy)).toEqual(['ravi', 'dev', 'mika']);
});

test.each(['live', 'cancelled'])('keeps the roster order of a %s event', status => {
  const copy = copyEvent(buildEventCollections({ ...RACE_OPTIONS, status }));

  expect(listRosterIds(copy)).toEqual(['ravi', 'mika', 'dev']);
});

test('orders the teamIds of a finished team event by position, an empty team last', () => {
  const collections = buildEventCollections({
    status: 'finished',
    entrantType: 'team',
    teams: { Empty: [], Apex: ['Mika'], Nova: ['Dev'] },
    timing: { Apex: SLOW_TIMING, Nova: FAST_TIMING },
  });

  expect(copyEvent(collections).event.teamIds).toEqual(['nova', 'apex', 'empty']);
});

test('truncates the name so that the suffix fits 60 characters', () => {
  const { event } = copyEvent(buildEventCollections({ name: 'x'.repeat(60) }));

  expect(event.name).toBe(`${'x'.repeat(53)} (copy)`);
});

test('does not truncate the name inside a surrogate pair', () => {
  const { event } = copyEvent(buildEventCollections({ name: '🏁'.repeat(30) }));

  expect(event.name).toBe(`${'🏁'.repeat(26)} (copy)`);
});
