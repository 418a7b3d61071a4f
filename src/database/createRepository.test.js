import times from 'lodash/times';
import { buildCompleteCollections } from '../../test/buildCompleteCollections';
import { buildEventCollections, buildLapTimes, buildParticipant } from '../../test/builders';
import { createInMemoryDatabase } from '../../test/createInMemoryDatabase';
import { createInMemoryRepository } from '../../test/createInMemoryRepository';
import { readAllData } from '../../test/readAllData';
import { SPECIAL_NAMES } from '../../test/specialNames';
import { updateEntrant, updateEntrants } from '../domain/entrant';
import { markReopened } from '../domain/eventStatus';
import { createRepository } from './createRepository';

const COLLECTIONS = buildCompleteCollections();
const [FINISHED_RACE, LIVE_RELAY] = COLLECTIONS.events;

function createInsertion(participant) {
  return { collection: 'participants', before: null, after: participant };
}

async function listExecutedSql(database, operation) {
  const initialCount = database.executedSql.length;
  await operation();
  return database.executedSql.slice(initialCount);
}

test('replaceAllData writes an event before it reads the next', async () => {
  const { database, repository } = await createInMemoryRepository();
  const insertCounts = [];
  function* generateEvents() {
    for (const eventData of [FINISHED_RACE, LIVE_RELAY]) {
      insertCounts.push(database.executedSql.filter(sql => sql.includes('INTO events')).length);
      yield eventData;
    }
  }

  await repository.replaceAllData({ ...COLLECTIONS, events: generateEvents() });

  expect(insertCounts).toEqual([0, 1]);
});

test.each(Object.keys(COLLECTIONS))('reads back the %s that it wrote, in order', async name => {
  const { database } = await createInMemoryRepository(COLLECTIONS);

  const records = (await readAllData(database))[name];

  expect(records.filter(record => !record.builtIn)).toEqual(COLLECTIONS[name]);
});

test.each(SPECIAL_NAMES)('stores %s as text', async text => {
  const participant = buildParticipant(text, { id: 'id', gamerTag: text, contactNote: text });
  const { repository } = await createInMemoryRepository();

  await repository.saveChanges([createInsertion(participant)]);

  expect((await repository.loadCollections()).participants).toEqual([participant]);
});

test('loadCollections reads no lap times', async () => {
  const { database, repository } = await createInMemoryRepository(COLLECTIONS);

  const statements = await listExecutedSql(database, repository.loadCollections);

  expect(statements).not.toContainEqual(expect.stringContaining('lap_times'));
});

test('retries a failed migration on the next call', async () => {
  const database = await createInMemoryDatabase();
  const repository = createRepository(database);
  database.injectFailure(5);
  await expect(repository.loadCollections()).rejects.toThrow('Injected failure');

  expect((await repository.loadCollections()).modes).toHaveLength(3);
});

describe('saveChanges', () => {
  const revisedRace = updateEntrant(markReopened(FINISHED_RACE), 'event:dev-rao', {
    finishStatus: 'classified',
    lapTimes: buildLapTimes([71_000], [72_000]),
  });
  const revision = { collection: 'events', before: FINISHED_RACE, after: revisedRace };

  test('applies inserted, updated and deleted rows of one event', async () => {
    const { database, repository } = await createInMemoryRepository(COLLECTIONS);

    await repository.saveChanges([revision]);

    expect((await readAllData(database)).events).toEqual(COLLECTIONS.events.with(0, revisedRace));
  });

  test('rolls back every change when any one statement fails', async () => {
    const changes = [createInsertion(buildParticipant('Lena')), revision];
    const reference = await createInMemoryRepository(COLLECTIONS);
    const statements = await listExecutedSql(reference.database, () =>
      reference.repository.saveChanges(changes),
    );
    const { database, repository } = await createInMemoryRepository(COLLECTIONS);
    const expectedData = await readAllData(database);

    for (const offset of statements.keys()) {
      database.injectFailure(offset);

      await expect(repository.saveChanges(changes)).rejects.toThrow('Injected failure');
      expect(await readAllData(database)).toEqual(expectedData);
    }
  });

  test('runs concurrent calls as separate transactions', async () => {
    const { repository } = await createInMemoryRepository();
    const participants = ['Lena', '', 'Sam'].map(name => buildParticipant(name));

    await Promise.allSettled(
      participants.map(record => repository.saveChanges([createInsertion(record)])),
    );

    expect((await repository.loadCollections()).participants).toMatchObject([
      { displayName: 'Lena' },
      { displayName: 'Sam' },
    ]);
  });

  test.each(['event_participants', 'event_teams', 'entrants', 'lap_times', 'scores', 'results'])(
    'leaves no row in %s after the events are deleted',
    async tableName => {
      const { database, repository } = await createInMemoryRepository(COLLECTIONS);
      const { events } = await repository.loadCollections();

      await repository.saveChanges(
        events.map(before => ({ collection: 'events', before, after: null })),
      );

      const connection = await database.openConnection();
      expect(await connection.executeSql(`SELECT * FROM ${tableName}`)).toEqual([]);
    },
  );

  test('writes one new lap time with a single INSERT', async () => {
    const { database, repository } = await createInMemoryRepository(COLLECTIONS);
    const after = updateEntrant(LIVE_RELAY, 'relay:nova-racing', {
      lapTimes: buildLapTimes([92_000, 93_000]),
    });

    const statements = await listExecutedSql(database, () =>
      repository.saveChanges([{ collection: 'events', before: LIVE_RELAY, after }]),
    );

    expect(statements).toEqual([
      'BEGIN',
      expect.stringMatching(/^INSERT INTO lap_times/),
      'COMMIT',
    ]);
  });
});

describe('a bulk write of 512 entrants with 10 laps each', () => {
  const players = times(512, index => `Player ${index}`);
  const lapTimes = buildLapTimes(Array(10).fill(67_500));
  const timing = Object.fromEntries(players.map(name => [name, { lapTimes }]));
  const collections = buildEventCollections({ status: 'live', laps: 10, players, timing });

  test('inserts with multi-row statements', async () => {
    const { database, repository } = await createInMemoryRepository();

    const statements = await listExecutedSql(database, () =>
      repository.replaceAllData(collections),
    );

    expect(statements.length).toBeLessThan(70);
    expect((await readAllData(database)).events).toEqual(collections.events);
  });

  test('updates and deletes with multi-row statements', async () => {
    const { database, repository } = await createInMemoryRepository(collections);
    const [before] = collections.events;
    const after = updateEntrants(before, () => ({ finishStatus: 'dns', lapTimes: [] }));

    const statements = await listExecutedSql(database, () =>
      repository.saveChanges([{ collection: 'events', before, after }]),
    );

    expect(statements.length).toBeLessThan(25);
    expect((await readAllData(database)).events).toEqual([after]);
  });
});
