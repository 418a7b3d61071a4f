import mapValues from 'lodash/mapValues';
import { createInMemoryDatabase } from '../../test/createInMemoryDatabase';
import { readAllData } from '../../test/readAllData';
import { readVersion1DatabaseFile } from '../../test/version1Fixtures';
import { migrateDatabase } from './migrateDatabase';

async function openDatabase(fileBytes) {
  const database = await createInMemoryDatabase(fileBytes);
  return { database, connection: await database.openConnection() };
}

describe('migrateDatabase', () => {
  test('writes nothing to an up-to-date database', async () => {
    const { database, connection } = await openDatabase();
    await migrateDatabase(connection);
    const initialCount = database.executedSql.length;

    await migrateDatabase(connection);

    expect(database.executedSql.slice(initialCount)).toEqual(['PRAGMA user_version']);
  });

  test('leaves no table and user_version 0 when any one statement fails', async () => {
    const migrated = await openDatabase();
    await migrateDatabase(migrated.connection);
    const { database, connection } = await openDatabase();

    for (const offset of migrated.database.executedSql.keys()) {
      database.injectFailure(offset);

      await expect(migrateDatabase(connection)).rejects.toThrow('Injected failure');
      expect(await connection.executeSql('SELECT name FROM sqlite_master')).toEqual([]);
      expect(await connection.executeSql('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
    }
  });

  test('refuses a newer user_version and leaves the file unchanged', async () => {
    const { database, connection } = await openDatabase(readVersion1DatabaseFile());
    await connection.executeSql('PRAGMA user_version = 999');
    const expectedBytes = Buffer.from(database.exportFile());

    await expect(migrateDatabase(connection)).rejects.toThrow('saved by a newer Lapcrown');

    expect(expectedBytes.equals(database.exportFile())).toBe(true);
  });
});

describe('the version 1 database file', () => {
  async function readVersion1Data() {
    return readAllData(await createInMemoryDatabase(readVersion1DatabaseFile()));
  }

  test('opens with every record', async () => {
    const countCustomRecords = records => records.filter(record => !record.builtIn).length;

    expect(mapValues(await readVersion1Data(), countCustomRecords)).toMatchObject({
      categories: 1,
      modes: 1,
      roles: 2,
      customFields: 3,
      participants: 6,
      teams: 3,
      events: 4,
    });
  });

  test('opens with its locked results', async () => {
    const [{ event }] = (await readVersion1Data()).events;

    expect(event.results).toMatchObject([
      { entrantId: 'event:zoe-laurent', totalMs: 268_200, points: 25, medal: 'gold' },
      { entrantId: 'event:mika-tanaka', totalMs: 273_800, points: 18, medal: 'silver' },
      { entrantId: 'event:kofi-mensah', totalMs: 272_200, points: 15, medal: 'bronze' },
      { entrantId: 'event:dev-rao', totalMs: 70_000, points: 12, medal: null },
    ]);
  });

  test('opens with its lap times', async () => {
    const [{ entrants }] = (await readVersion1Data()).events;

    expect(entrants[1].lapTimes).toMatchObject([
      { round: 1, lap: 1, ms: 60_100, isInvalid: true },
      { round: 1, lap: 2, ms: 67_000, isInvalid: false },
      { round: 2, lap: 1, ms: 67_300, isInvalid: false },
      { round: 2, lap: 2, ms: 79_400, isInvalid: false },
    ]);
  });

  test('migrates to the schema of a fresh install', async () => {
    async function readMigratedSchema(fileBytes) {
      const { connection } = await openDatabase(fileBytes);
      await migrateDatabase(connection);
      return connection.executeSql('SELECT name, sql FROM sqlite_master ORDER BY name');
    }

    expect(await readMigratedSchema(readVersion1DatabaseFile())).toEqual(
      await readMigratedSchema(),
    );
  });
});
