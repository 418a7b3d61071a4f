import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import { executeStatement, openSqlJsDatabase } from '../../dev/services/sqlJs';

// SQLitePlugin.java chooses an API by the first word, and ignores the rest of these statements.
const ANDROID_TRANSACTION_SQL = {
  begin: 'BEGIN EXCLUSIVE',
  commit: 'COMMIT',
  rollback: 'ROLLBACK',
};
const ANDROID_WRITE_VERBS = ['insert', 'update', 'delete'];

function executeOnAndroid(database, { sql, params }) {
  const verb = sql.trim().split(/\s/)[0].toLowerCase();
  if (verb in ANDROID_TRANSACTION_SQL) {
    database.run(ANDROID_TRANSACTION_SQL[verb]);
    return { rowsAffected: 0 };
  }
  if (ANDROID_WRITE_VERBS.includes(verb)) {
    executeStatement(database, sql, params);
    return { rowsAffected: database.getRowsModified() };
  }
  const textParameters = params.map(value => String(value ?? ''));
  const rows = executeStatement(database, sql, textParameters);
  return rows.length > 0 ? { rows } : {};
}

function executeOnIos(database, { sql, params }) {
  // SQLite.m binds the bytes of a string, which can be a null pointer when it is empty.
  const parameters = params.map(value => (value === '' ? null : value));
  const rows = executeStatement(database, sql, parameters);
  return { rows, rowsAffected: database.getRowsModified() };
}

/** Installs the native side of react-native-sqlite-storage, over a new sql.js database. */
export async function installFakeSqlite(platform) {
  const database = await openSqlJsDatabase();
  const execute = platform === 'android' ? executeOnAndroid : executeOnIos;
  let diskFullPattern = null;

  // Both platforms report a failed statement as a result, and continue with the batch.
  function runStatement(statement) {
    try {
      if (diskFullPattern?.test(statement.sql)) {
        diskFullPattern = null;
        database.run('ROLLBACK');
        throw new Error('database or disk is full');
      }
      return { qid: statement.qid, type: 'success', result: execute(database, statement) };
    } catch ({ message }) {
      return { qid: statement.qid, type: 'error', result: { message } };
    }
  }

  const nativeModule = {
    open: jest.fn((options, onSuccess) => setImmediate(onSuccess, 'Database opened')),
    delete: (options, onSuccess) => onSuccess('database deleted'),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      setImmediate(onSuccess, executes.map(runStatement)),
  };
  NativeModules.SQLite = nativeModule;
  // Otherwise the library would treat the previous test's database as still open.
  SQLite.deleteDatabase('lapcrown.db');

  return {
    nativeModule,
    /** Fails the next statement that matches `sqlPattern`, with SQLite's automatic rollback. */
    injectDiskFullError(sqlPattern) {
      diskFullPattern = sqlPattern;
    },
  };
}
