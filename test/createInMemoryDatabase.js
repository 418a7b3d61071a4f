import { executeStatement, openSqlJsDatabase } from '../dev/services/sqlJs';

// The variable limit of SQLite 3.9, which the newer engine in sql.js does not enforce.
const MAX_VARIABLES = 999;

/** Returns a database service over a new sql.js database, with a log and failure injection. */
export async function createInMemoryDatabase(fileBytes) {
  const database = await openSqlJsDatabase(fileBytes);
  const executedSql = [];
  let failingIndex = null;

  async function executeSql(sql, parameters = []) {
    executedSql.push(sql);
    if (executedSql.length - 1 === failingIndex) {
      throw new Error(`Injected failure at statement ${failingIndex}`);
    }
    if (parameters.length > MAX_VARIABLES) {
      throw new Error(
        `parameters.length must be at most ${MAX_VARIABLES}, received ${parameters.length}`,
      );
    }
    return executeStatement(database, sql, parameters);
  }

  return {
    openConnection: async () => ({ executeSql }),
    executedSql,
    exportFile: () => database.export(),
    /** Makes one statement fail: the next one for an `offset` of 0. */
    injectFailure(offset = 0) {
      failingIndex = executedSql.length + offset;
    },
  };
}
