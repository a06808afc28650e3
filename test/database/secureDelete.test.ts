import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createSqliteDatabase } from '@/database/sqliteDatabase';

import { buildMovement } from '../support/factories';
import { createNodeSqliteDriver } from '../support/nodeSqliteDriver';

const entry = buildMovement('2027-01-09', { notes: 'A private note about cramps' });

/** Searches the database file and any journal beside it, for the note and its search text. */
function isNoteOnDisk(filePath: string) {
  return readdirSync(path.dirname(filePath), { withFileTypes: true })
    .filter((file) => file.isFile())
    .some((file) =>
      /private note about cramps/i.test(
        readFileSync(path.join(file.parentPath, file.name), 'latin1'),
      ),
    );
}

test.each([
  [
    'a delete',
    (database) => database.runTransaction((repos) => repos.entries.deleteByKeys([entry.id])),
  ],
  [
    'an edit',
    (database) =>
      database.runTransaction((repos) => repos.entries.saveAll([{ ...entry, notes: '' }])),
  ],
  ['an erase', (database) => database.resetDatabase()],
])('the text of a note is not on disk after %s', async (_operation, removeNote) => {
  const driver = createNodeSqliteDriver();
  const database = createSqliteDatabase(driver);
  await database.openDatabase();
  await database.runTransaction((repos) =>
    repos.entries.saveAll([entry, buildMovement('2027-01-09')]),
  );
  expect(isNoteOnDisk(driver.filePath)).toBe(true);

  await removeNote(database);

  expect(isNoteOnDisk(driver.filePath)).toBe(false);
});

test('the text of a closed draft is not on disk', async () => {
  const driver = createNodeSqliteDriver();
  const database = createSqliteDatabase(driver);
  await database.openDatabase();
  await database.runTransaction(({ settingsRepo }) =>
    settingsRepo.saveDrafts(JSON.stringify(entry)),
  );

  await database.runTransaction(({ settingsRepo }) => settingsRepo.saveDrafts(null));

  expect(isNoteOnDisk(driver.filePath)).toBe(false);
});
