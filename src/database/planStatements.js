import groupBy from 'lodash/groupBy';
import { listRowChanges } from './listRowChanges';
import { buildDeletes, buildInserts, buildUpdates } from './statements';
import { TABLES } from './tables';

function diffRows(table, rowChanges) {
  const getRowKey = row => table.keyColumns.map(column => row[column.field]).join('\n');
  const diff = { addedRows: [], updatedRows: [], removedRows: [], updatedColumns: new Set() };
  for (const { beforeRows, afterRows } of rowChanges) {
    const unmatchedRows = new Map(beforeRows.map(row => [getRowKey(row), row]));
    for (const row of afterRows) {
      const key = getRowKey(row);
      const previousRow = unmatchedRows.get(key);
      if (!previousRow) {
        diff.addedRows.push(row);
        continue;
      }
      unmatchedRows.delete(key);
      const columns = table.columns.filter(
        ({ field, encode }) => encode(row[field]) !== encode(previousRow[field]),
      );
      if (columns.length > 0) {
        diff.updatedRows.push(row);
        columns.forEach(column => diff.updatedColumns.add(column));
      }
    }
    diff.removedRows.push(...unmatchedRows.values());
  }
  return diff;
}

/** Returns the statements that write `changes`, ordered so that every foreign key holds. */
export function planStatements(changes) {
  const rowChangesByTable = groupBy(changes.flatMap(listRowChanges), ({ table }) => table.name);
  const writes = [];
  const finalDeletes = [];
  for (const table of Object.values(TABLES)) {
    const { addedRows, updatedRows, removedRows, updatedColumns } = diffRows(
      table,
      rowChangesByTable[table.name] ?? [],
    );
    if (table.isReferenced) {
      writes.push(buildUpdates(table, updatedRows, [...updatedColumns]));
      writes.push(buildInserts(table, addedRows));
      finalDeletes.unshift(buildDeletes(table, removedRows));
    } else {
      // Nothing references these rows, so an update can be a delete followed by an insert.
      writes.push(buildDeletes(table, [...removedRows, ...updatedRows]));
      writes.push(buildInserts(table, [...updatedRows, ...addedRows]));
    }
  }
  return [...writes, ...finalDeletes].flat();
}
