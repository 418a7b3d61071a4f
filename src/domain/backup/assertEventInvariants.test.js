import times from 'lodash/times';
import { parseEditedBackup } from '../../../test/parseEditedBackup';
import { MAX_ENTRANTS, MAX_LAPS, MAX_ROUNDS } from '../limits';

/** Parses a backup whose fourth event has `count` entrants with deleted participants. */
async function parseWithEntrants(count, lapTimes) {
  const { collections } = await parseEditedBackup();
  const entrants = times(count, index => ({
    ...collections.events[0].entrants[0],
    id: `draft:deleted-${index}`,
    participantId: null,
    lapTimes,
  }));
  const fields = { status: 'live', rounds: MAX_ROUNDS, laps: MAX_LAPS, entrants };
  return parseEditedBackup({ 'events.3': { ...collections.events[3], ...fields } });
}

test.each([
  ['events.0.laps', 0, 'rounds, laps and ranking that don’t fit'],
  ['events.0.currentRound', 3, 'rounds, laps and ranking that don’t fit'],
  ['events.0.customValues.assists', 'maybe', 'invalid custom field value'],
  ['events.0.maxParticipants', 3, 'more players than its participant limit'],
  ['events.1.entrants.0.lapTimes.0', [1, 2, 3, 4], 'outside its rounds and laps'],
  ['events.1.entrants.0.lapTimes', [[], [], [1]], 'outside its rounds and laps'],
  ['events.1.entrants.0.scores', [5], 'outside its rounds and laps'],
  ['events.2.entrants.0.scores.3', 5, 'outside its rounds and laps'],
  ['events.1.entrants.0.id', 'other:apex-drifters', 'doesn’t belong to it'],
  ['events.1.entrants.0.teamId', null, 'doesn’t belong to it'],
  ['events.0.entrants.0.teamId', 'pit-crew', 'doesn’t belong to it'],
  ['events.0.entrants.0.participantId', 'ana-ruiz', 'doesn’t belong to it'],
  ['events.0.roster.0.roleIds', ['player'], 'missing from its entrants'],
  ['events.3.status', 'ready', 'status that doesn’t fit'],
  ['events.0.status', 'live', 'results that don’t match'],
  ['events.0.results', [], 'results that don’t match'],
  ['events.0.results.1.position', 1, 'results that don’t match'],
  ['events.0.results.3.position', 5, 'results that don’t match'],
  ['events.0.results.1.medal', 'gold', 'results that don’t match'],
  ['events.0.results.0.entrantId', 'event:dev-rao', 'results that don’t match'],
  ['events.0.results.0.totalMs', 1, 'results that don’t match'],
])('refuses %s set to %j', async (path, value, cause) => {
  await expect(parseEditedBackup({ [path]: value })).rejects.toThrow(cause);
});

test('limits an event to MAX_ENTRANTS', async () => {
  await expect(parseWithEntrants(MAX_ENTRANTS, [])).resolves.toBeDefined();
  await expect(parseWithEntrants(MAX_ENTRANTS + 1, [])).rejects.toThrow('more than 512 entrants');
});

test('limits an event to MAX_LAP_TIMES_PER_EVENT', async () => {
  const lapTimes = times(MAX_ROUNDS, () => Array(MAX_LAPS).fill(67_500));

  await expect(parseWithEntrants(20, lapTimes)).resolves.toBeDefined();
  await expect(parseWithEntrants(21, lapTimes)).rejects.toThrow('more than 200,000 lap times');
});
