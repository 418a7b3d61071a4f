import { runTransaction } from './runTransaction';

const STATEMENTS = [{ sql: 'FIRST' }, { sql: 'SECOND' }];

function createConnection(failingSqlTexts) {
  const executedSql = [];
  async function executeSql(sql) {
    executedSql.push(sql);
    if (failingSqlTexts.includes(sql)) {
      throw new Error(`${sql} failed`);
    }
  }
  return { executeSql, executedSql };
}

test('sends only ROLLBACK after a failed statement', async () => {
  const connection = createConnection(['FIRST']);

  await expect(runTransaction(connection, STATEMENTS)).rejects.toThrow();

  expect(connection.executedSql).toEqual(['BEGIN', 'FIRST', 'ROLLBACK']);
});

test('rejects with the original error when ROLLBACK also fails', async () => {
  const connection = createConnection(['SECOND', 'ROLLBACK']);

  await expect(runTransaction(connection, STATEMENTS)).rejects.toThrow('SECOND failed');
});
