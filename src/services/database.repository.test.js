import {
  buildEventCollections,
  buildLapTimes,
  buildParticipant,
  buildTeam,
  EVENT_ID,
  TEST_NOW,
  toEntrantId,
} from '../../test/builders';
import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import { installFakeSqlite } from '../../test/native/installFakeSqlite';
import { PLATFORMS } from '../../test/native/platform';
import { createRepository } from '../database/createRepository';
import { openConnection } from './database';

const LAP_TIMES = buildLapTimes([67_500, 66_900]);
const COLLECTIONS = buildEventCollections({
  status: 'live',
  entrantType: 'team',
  teams: { Raptors: ['Mia'], Comets: ['Leo'] },
  timing: { Raptors: { lapTimes: LAP_TIMES, lapStartedAt: TEST_NOW } },
});
const [EVENT_DATA] = COLLECTIONS.events;

const PARTICIPANT_INSERT = {
  collection: 'participants',
  before: null,
  after: buildParticipant('Zoe'),
};
const DANGLING_TEAM_INSERT = {
  collection: 'teams',
  before: null,
  after: buildTeam('Ghosts', ['Missing']),
};

describe.each(PLATFORMS)('the repository over the %s driver', platform => {
  let fakeSqlite;
  let repository;

  beforeEach(async () => {
    fakeSqlite = await installFakeSqlite(platform);
    repository = createRepository({ openConnection });
    await repository.replaceAllData(COLLECTIONS);
  });

  test('loads the same collections as the in-memory repository', async () => {
    const { repository: inMemoryRepository } = await createInMemoryRepository(COLLECTIONS);

    expect(await repository.loadCollections()).toEqual(await inMemoryRepository.loadCollections());
  });

  test('lists lap times by a bound event id', async () => {
    expect(await repository.listLapTimes(EVENT_ID)).toEqual({
      [toEntrantId('Raptors')]: LAP_TIMES,
    });
  });

  test('does not repeat a migration after a restart', async () => {
    const { participants } = await createRepository({ openConnection }).loadCollections();

    expect(participants).toEqual(COLLECTIONS.participants);
  });

  test('updates columns to numbers and to null', async () => {
    const timingFields = { penaltyMs: 5000, lapStartedAt: null };
    const entrants = EVENT_DATA.entrants.map(entrant => ({ ...entrant, ...timingFields }));

    await repository.saveChanges([
      { collection: 'events', before: EVENT_DATA, after: { ...EVENT_DATA, entrants } },
    ]);

    const { events } = await repository.loadCollections();
    expect(events[0].entrants).toMatchObject([timingFields, timingFields]);
  });

  test('enforces foreign keys', async () => {
    await expect(repository.saveChanges([DANGLING_TEAM_INSERT])).rejects.toThrow(
      'FOREIGN KEY constraint failed',
    );
  });

  test('cascades the deletion of an event to its lap times', async () => {
    await repository.saveChanges([{ collection: 'events', before: EVENT_DATA, after: null }]);

    const { executeSql } = await openConnection();
    expect(await executeSql('SELECT id FROM lap_times')).toEqual([]);
  });

  test('rolls back earlier statements when a constraint fails', async () => {
    const expected = await repository.loadCollections();

    await Promise.allSettled([repository.saveChanges([PARTICIPANT_INSERT, DANGLING_TEAM_INSERT])]);

    expect(await repository.loadCollections()).toEqual(expected);
  });

  test('commits no later statement after SQLite rolls back on a full disk', async () => {
    const expected = await repository.loadCollections();
    fakeSqlite.injectDiskFullError(/^DELETE FROM scores/);

    await expect(repository.replaceAllData({})).rejects.toThrow('disk is full');

    expect(await repository.loadCollections()).toEqual(expected);
  });

  test('accepts the next write after a failed one', async () => {
    fakeSqlite.injectDiskFullError(/^COMMIT/);
    await Promise.allSettled([repository.saveChanges([PARTICIPANT_INSERT])]);

    await repository.saveChanges([PARTICIPANT_INSERT]);

    const { participants } = await repository.loadCollections();
    expect(participants).toContainEqual(PARTICIPANT_INSERT.after);
  });
});
