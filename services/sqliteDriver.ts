import { File, Paths } from 'expo-file-system';

import type { SqliteDriver } from '@/database/connection';

import { openSqliteConnection } from './sqliteConnection';

const DATABASE_NAME = 'fennel.db';

/** The default directory of expo-sqlite on both platforms, relative to `Paths.document`. */
const DATABASE_DIRECTORY = 'SQLite';
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export const deviceSqliteDriver: SqliteDriver = {
  openConnection: () => openSqliteConnection(DATABASE_NAME),

  // deleteDatabaseAsync leaves the journal files, and rejects if the main file is missing.
  deleteFiles() {
    FILE_SUFFIXES.map(
      (suffix) => new File(Paths.document, DATABASE_DIRECTORY, DATABASE_NAME + suffix),
    )
      .filter((file) => file.exists)
      .forEach((file) => file.delete());
    return Promise.resolve();
  },
};
