/**
 * Runs `statements`, an iterable of `{ sql, parameters }`, atomically.
 * Each statement is awaited before the next is sent, because the phone's driver continues a batch
 * after SQLite has rolled it back, which would commit the remainder.
 */
export async function runTransaction(connection, statements) {
  await connection.executeSql('BEGIN');
  try {
    for (const { sql, parameters } of statements) {
      await connection.executeSql(sql, parameters);
    }
    await connection.executeSql('COMMIT');
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it can on a full disk.
    await connection.executeSql('ROLLBACK').catch(() => {});
    throw error;
  }
}
