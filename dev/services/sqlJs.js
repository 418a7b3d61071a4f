import once from 'lodash/once';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const loadSqlJs = once(() => initSqlJs());

/** Opens an in-memory SQLite database, from the bytes of a database file when given. */
export async function openSqlJsDatabase(fileBytes) {
  const { Database } = await loadSqlJs();
  return new Database(fileBytes);
}

/** Runs one statement and returns its rows as objects, like the phone's driver. */
export function executeStatement(database, sql, parameters = []) {
  const statement = database.prepare(sql, parameters);
  try {
    const columnNames = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const row = {};
      statement.get().forEach((value, index) => {
        row[columnNames[index]] = value;
      });
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}
