import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { deviceSqliteDriver } from '@/services/sqliteDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens fennel.db in the default directory', async () => {
  await deviceSqliteDriver.openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('fennel.db');
});

test('deletes the database and its journal, and keeps the directory', async () => {
  const directory = new Directory(Paths.document, 'SQLite');
  directory.create({ intermediates: true });
  new File(directory, 'fennel.db').create();
  new File(directory, 'fennel.db-journal').create();

  await deviceSqliteDriver.deleteFiles();

  expect(directory.list()).toEqual([]);
});
