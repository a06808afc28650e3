import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteConnection } from '@/services/sqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Like a native statement, it has one cursor. Its rows are the parameters of its last run. */
function createStatement() {
  let rows;
  return {
    async executeAsync(params) {
      if (params.includes('invalid')) {
        throw new Error('constraint failed');
      }
      rows = params;
      return { getAllAsync: async () => rows };
    },
    finalizeAsync: jest.fn(),
  };
}

async function openConnection() {
  const statements = [];
  openDatabaseAsync.mockResolvedValue({
    async prepareAsync() {
      statements.push(createStatement());
      return statements.at(-1);
    },
  });
  return { connection: await openSqliteConnection('test.db'), statements };
}

test('prepares a repeated statement once', async () => {
  const { connection, statements } = await openConnection();

  await connection.getAllAsync('SELECT ?', [1]);
  await connection.getAllAsync('SELECT ?', [2]);

  expect(statements).toHaveLength(1);
});

test('overlapping calls with the same SQL each get their own rows', async () => {
  const { connection } = await openConnection();
  await connection.getAllAsync('SELECT ?', [0]);

  const results = await Promise.all([1, 2].map((id) => connection.getAllAsync('SELECT ?', [id])));

  expect(results).toEqual([[1], [2]]);
});

test('finalizes a statement that fails', async () => {
  const { connection, statements } = await openConnection();

  await expect(connection.runAsync('INSERT ?', ['invalid'])).rejects.toThrow('constraint failed');

  expect(statements[0].finalizeAsync).toHaveBeenCalled();
});
