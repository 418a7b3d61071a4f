import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { buildCompleteCollections } from '../../../test/buildCompleteCollections';
import { createInMemoryRepository } from '../../../test/createInMemoryRepository';

const COLLECTIONS = buildCompleteCollections();

function writeEditedCollections(path, value) {
  return createInMemoryRepository(set(cloneDeep(COLLECTIONS), path, value));
}

test.each([
  'customFields.0.categoryId',
  'teams.0.members.0.participantId',
  'teams.0.members.0.roleId',
  'events.0.event.categoryId',
  'events.0.event.modeId',
  'events.0.event.teamIds.0',
  'events.0.event.roster.0.participantId',
  'events.0.event.roster.0.teamId',
  'events.0.event.results.0.entrantId',
  'events.0.entrants.0.participantId',
  'events.1.entrants.0.teamId',
])('a foreign key rejects an unknown %s', async path => {
  await expect(writeEditedCollections(path, 'missing')).rejects.toThrow('FOREIGN KEY constraint');
});

test.each(['categories', 'modes', 'roles', 'participants', 'teams'])(
  'a foreign key rejects deleting referenced %s',
  async collection => {
    const { repository } = await createInMemoryRepository(COLLECTIONS);
    const deletions = COLLECTIONS[collection].map(before => ({ collection, before, after: null }));

    await expect(repository.saveChanges(deletions)).rejects.toThrow('FOREIGN KEY constraint');
  },
);

test.each([
  ['participants.0.displayName', 'x'.repeat(41)],
  ['teams.0.tag', 'TOOLONG'],
  ['events.0.event.name', ''],
  ['events.0.event.rounds', 51],
  ['events.0.event.laps', 0],
  ['events.0.event.currentRound', 3],
  ['events.0.event.maxParticipants', 1],
  ['events.0.event.status', 'paused'],
  ['events.0.entrants.0.teamId', 'pit-crew'],
  ['events.0.entrants.0.lapTimes.0.ms', 0],
  ['events.0.entrants.0.lapTimes.0.ms', 5_999_999],
  ['events.2.entrants.0.scores.0.score', 10_000],
])('a CHECK constraint rejects %s set to %j', async (path, value) => {
  await expect(writeEditedCollections(path, value)).rejects.toThrow('CHECK constraint');
});

test.each([
  ['participants.1.id', 'ana-ruiz'],
  ['teams.1.name', 'PIT CREW'],
  ['events.0.event.roster.1.participantId', 'ana-ruiz'],
  ['events.0.event.results.1.position', 1],
  ['events.0.entrants.0.lapTimes.1.lap', 1],
])('a UNIQUE constraint rejects %s set to %j', async (path, value) => {
  await expect(writeEditedCollections(path, value)).rejects.toThrow('UNIQUE constraint');
});
