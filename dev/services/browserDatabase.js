import { get, set } from 'idb-keyval';
import debounce from 'lodash/debounce';
import { executeStatement, openSqlJsDatabase } from './sqlJs';

export const DATABASE_KEY = 'lapcrown.db';

/** SQLite in memory, copied to IndexedDB after each commit. */
export const browserDatabase = {
  async openConnection() {
    const database = await openSqlJsDatabase(await get(DATABASE_KEY));
    // A transaction is a chain of microtasks, so this timer never fires inside one.
    const scheduleSave = debounce(() => set(DATABASE_KEY, database.export()), 0);
    return {
      async executeSql(sql, parameters) {
        const rows = executeStatement(database, sql, parameters);
        if (sql === 'COMMIT') {
          scheduleSave();
        }
        return rows;
      },
    };
  },
};
