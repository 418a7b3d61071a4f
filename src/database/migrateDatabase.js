import { RuleError } from '../domain/RuleError';
import { initialSchema } from './migrations/001-initial-schema';
import { runTransaction } from './runTransaction';

// Migration n is at index n - 1. Append new migrations; never edit a released one.
const MIGRATIONS = [initialSchema];

/** Applies each migration above the database's `user_version`, one transaction per migration. */
export async function migrateDatabase(connection) {
  const [{ user_version: storedVersion }] = await connection.executeSql('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new RuleError('Your data was saved by a newer Lapcrown. Update the app to open it.');
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version += 1) {
    const sqlTexts = [...MIGRATIONS[version - 1], `PRAGMA user_version = ${version}`];
    await runTransaction(
      connection,
      sqlTexts.map(sql => ({ sql })),
    );
  }
}
