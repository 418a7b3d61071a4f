import chunk from 'lodash/chunk';

// SQLite 3.9 binds at most 999 variables per statement.
const MAX_VARIABLES = 999;

function splitIntoBatches(rows, variablesPerRow) {
  return chunk(rows, Math.floor(MAX_VARIABLES / variablesPerRow));
}

function repeatSql(sql, count, separator = ', ') {
  return Array(count).fill(sql).join(separator);
}

function encodeRows(rows, columns) {
  return rows.flatMap(row => columns.map(column => column.encode(row[column.field])));
}

export function buildInserts(table, rows) {
  const { columns } = table;
  const columnList = columns.map(column => column.name).join(', ');
  const rowSql = `(${repeatSql('?', columns.length)})`;
  return splitIntoBatches(rows, columns.length).map(batch => ({
    sql: `INSERT INTO ${table.name} (${columnList}) VALUES ${repeatSql(rowSql, batch.length)}`,
    parameters: encodeRows(batch, columns),
  }));
}

/** Sets `columns` on many rows per statement. `table` must be keyed by `id`. */
export function buildUpdates(table, rows, columns) {
  return splitIntoBatches(rows, columns.length * 2 + 1).map(batch => {
    const casesSql = repeatSql('WHEN ? THEN ?', batch.length, ' ');
    const assignments = columns
      .map(column => `${column.name} = CASE id ${casesSql} END`)
      .join(', ');
    const caseParameters = columns.flatMap(column =>
      batch.flatMap(row => [row.id, column.encode(row[column.field])]),
    );
    return {
      sql: `UPDATE ${table.name} SET ${assignments} WHERE id IN (${repeatSql('?', batch.length)})`,
      parameters: [...caseParameters, ...batch.map(row => row.id)],
    };
  });
}

export function buildDeletes(table, rows) {
  const { keyColumns } = table;
  const keySql = `(${keyColumns.map(column => `${column.name} = ?`).join(' AND ')})`;
  return splitIntoBatches(rows, keyColumns.length).map(batch => {
    const condition =
      keyColumns.length === 1
        ? `${keyColumns[0].name} IN (${repeatSql('?', batch.length)})`
        : repeatSql(keySql, batch.length, ' OR ');
    return {
      sql: `DELETE FROM ${table.name} WHERE ${condition}`,
      parameters: encodeRows(batch, keyColumns),
    };
  });
}
