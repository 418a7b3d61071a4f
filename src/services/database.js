import SQLite from 'react-native-sqlite-storage';
import { rejectOnTimeout } from './rejectOnTimeout';

const DATABASE_NAME = 'lapcrown.db';

// iOS invokes neither callback when the file cannot be opened.
const OPEN_TIMEOUT_MS = 10_000;

// The library's promise mode is avoided because it resolves even when opening fails.
function openDatabase() {
  return new Promise((resolve, reject) => {
    // On iOS, the default location is excluded from iCloud backup.
    SQLite.openDatabase({ name: DATABASE_NAME, location: 'default' }, resolve, reject);
  });
}

function executeStatement(database, sql, parameters) {
  return new Promise((resolve, reject) => {
    database.executeSql(
      sql,
      parameters,
      result => resolve(result.rows.raw()),
      failure => reject(new Error(`SQLite statement failed: ${failure.message}`)),
    );
  });
}

/**
 * Opens the app's database. The connection's `executeSql` runs one statement and resolves its rows.
 * Android binds the parameters of any statement other than INSERT, UPDATE and DELETE as text.
 */
export async function openConnection() {
  const database = await rejectOnTimeout(openDatabase(), {
    operationName: 'openDatabase',
    timeoutMs: OPEN_TIMEOUT_MS,
  });
  return { executeSql: (sql, parameters = []) => executeStatement(database, sql, parameters) };
}
