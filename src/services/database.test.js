import { installFakeSqlite } from '../../test/native/installFakeSqlite';
import { PLATFORMS } from '../../test/native/platform';
import { openConnection } from './database';

afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', platform => {
  let nativeModule;

  beforeEach(async () => {
    ({ nativeModule } = await installFakeSqlite(platform));
  });

  function failNextOpen() {
    nativeModule.open.mockImplementationOnce((options, onSuccess, onError) =>
      setImmediate(onError, 'Unable to open database'),
    );
  }

  test('openConnection opens lapcrown.db in the location without cloud backup', async () => {
    await openConnection();

    expect(nativeModule.open.mock.lastCall[0]).toMatchObject({
      name: 'lapcrown.db',
      dblocation: 'nosync',
    });
  });

  test('openConnection rejects when the database cannot be opened', async () => {
    failNextOpen();

    await expect(openConnection()).rejects.toThrow('Could not open database');
  });

  test('openConnection can be retried after a failure', async () => {
    failNextOpen();
    await Promise.allSettled([openConnection()]);

    const { executeSql } = await openConnection();

    expect(await executeSql('SELECT 7 AS value')).toEqual([{ value: 7 }]);
  });

  test('executeSql round-trips text, epoch milliseconds and null', async () => {
    const { executeSql } = await openConnection();
    const row = { name: 'O\'Neil, "李明" 🏁', started_at: 1_800_000_000_123, note: null };
    await executeSql('CREATE TABLE laps (name TEXT, started_at INTEGER, note TEXT)');

    await executeSql('INSERT INTO laps VALUES (?, ?, ?)', Object.values(row));

    expect(await executeSql('SELECT * FROM laps')).toEqual([row]);
  });

  test('executeSql resolves an empty array when no row matches', async () => {
    const { executeSql } = await openConnection();

    expect(await executeSql('SELECT 1 WHERE 0')).toEqual([]);
  });

  test('executeSql rejects with an Error that holds the SQLite message', async () => {
    const { executeSql } = await openConnection();

    const execution = executeSql('SELECT * FROM missing');

    await expect(execution).rejects.toBeInstanceOf(Error);
    await expect(execution).rejects.toThrow('no such table: missing');
  });
});

test('openConnection times out when iOS invokes neither callback', async () => {
  const { nativeModule } = await installFakeSqlite('ios');
  nativeModule.open.mockImplementation(() => {});
  jest.useFakeTimers();

  const opening = openConnection();
  jest.runAllTimers();

  await expect(opening).rejects.toThrow('openDatabase timed out after 10000 ms');
});
