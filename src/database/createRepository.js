import { Mutex } from 'async-mutex';
import { migrateDatabase } from './migrateDatabase';
import { planStatements } from './planStatements';
import { readCollections, readLapTimes } from './queries';
import { runTransaction } from './runTransaction';
import { TABLES } from './tables';

function planInserts(collections) {
  const changes = Object.entries(collections).flatMap(([collection, records]) =>
    records.filter(record => !record.builtIn).map(after => ({ collection, before: null, after })),
  );
  return planStatements(changes);
}

// A generator, so that the rows and statements of only one event exist at a time.
function* planReplacement({ events = [], ...otherCollections }) {
  for (const table of Object.values(TABLES).reverse()) {
    const hasBuiltIns = table.columns.some(column => column.field === 'builtIn');
    yield { sql: `DELETE FROM ${table.name}${hasBuiltIns ? ' WHERE built_in = 0' : ''}` };
  }
  yield* planInserts(otherCollections);
  for (const eventData of events) {
    yield* planInserts({ events: [eventData] });
  }
}

/**
 * The app's only access to SQLite. Calls run one at a time, and the first opens and migrates the
 * database.
 *
 * Data is grouped in collections: categories, modes, roles, customFields, participants, teams (with
 * `members`) and events (as event data, `{ event, entrants }`).
 */
export function createRepository(databaseService) {
  const mutex = new Mutex();
  let connection = null;
  let isMigrated = false;

  function runWithConnection(operation) {
    return mutex.runExclusive(async () => {
      if (!isMigrated) {
        connection ??= await databaseService.openConnection();
        await connection.executeSql('PRAGMA foreign_keys = ON');
        await migrateDatabase(connection);
        isMigrated = true;
      }
      return operation();
    });
  }

  return {
    /** Resolves every collection. Each entrant's `lapTimes` is null; see listLapTimes. */
    loadCollections: () => runWithConnection(() => readCollections(connection)),

    /** Resolves an event's lap times keyed by entrant id, omitting entrants who have none. */
    listLapTimes: eventId => runWithConnection(() => readLapTimes(connection, eventId)),

    /**
     * Writes `[{ collection, before, after }]` in one transaction, touching only rows that differ.
     * A null `before` inserts the record and a null `after` deletes it.
     */
    saveChanges: changes =>
      runWithConnection(() => runTransaction(connection, planStatements(changes))),

    /**
     * Replaces everything except the built-in catalog items, in one transaction.
     * `collections.events` can be any iterable; each event is written before the next is read.
     */
    replaceAllData: collections =>
      runWithConnection(() => runTransaction(connection, planReplacement(collections))),
  };
}
