import { revertChange, writeRecords } from '@/usecases/diaryRecords';
import { saveEntry } from '@/usecases/entryWrites';

import { createFakeDatabase } from '../fakes/database';
import { createDiaryDatabase, readSortedDiary } from '../support/diaryDatabase';
import { buildDayRecord, buildMovement, buildNoPoopEntry } from '../support/factories';

const DAY = '2027-01-09';

function writeEntry(database, entry, options = {}) {
  return database.runTransaction((repos) => saveEntry(repos, { entry, ...options }));
}

function undoChange(database, change) {
  return database.runTransaction((repos) => revertChange(repos, change));
}

describe('a movement that replaces a no-poop entry', () => {
  const records = {
    entries: [buildNoPoopEntry(DAY, { notes: 'b'.repeat(500) })],
    dayRecords: [buildDayRecord(DAY, { note: 'a'.repeat(500) })],
  };

  test('moves its note to the day’s note, uncut', async () => {
    const database = await createDiaryDatabase(records);

    await writeEntry(database, buildMovement(DAY), { shouldReplaceNoPoopEntry: true });

    expect((await readSortedDiary(database)).dayRecords).toMatchObject([
      { note: `${'a'.repeat(500)}\n${'b'.repeat(500)}` },
    ]);
  });

  test('is undone with both notes as they were', async () => {
    const database = await createDiaryDatabase(records);
    const { change } = await writeEntry(database, buildMovement(DAY), {
      shouldReplaceNoPoopEntry: true,
    });

    await undoChange(database, change);

    expect(await readSortedDiary(database)).toMatchObject(records);
  });
});

test('Undo does not overwrite a later edit', async () => {
  const database = await createDiaryDatabase();
  const entry = buildMovement(DAY);
  const { change } = await writeEntry(database, entry);
  await writeEntry(database, { ...entry, notes: 'Added later' });

  await undoChange(database, change);

  expect((await readSortedDiary(database)).entries).toMatchObject([{ notes: 'Added later' }]);
});

test('Undo does not restore a movement to a day that has since become a no-poop day', async () => {
  const entries = [buildMovement(DAY)];
  const database = await createDiaryDatabase({ entries });
  const change = await database.runTransaction((repos) =>
    writeRecords(repos, { deleted: { entries } }),
  );
  await writeEntry(database, buildNoPoopEntry(DAY));

  expect(await undoChange(database, change)).toBe('outdated');
});

test('Undo of a timed entry does not overwrite a timer that was started since', async () => {
  const database = createFakeDatabase();
  database.tables.timerSession = { startedAt: `${DAY}T08:00:00-08:00`, running: false };
  const { change } = await writeEntry(database, buildMovement(DAY), { shouldClearTimer: true });
  database.tables.timerSession = { startedAt: `${DAY}T08:05:00-08:00`, running: true };

  await undoChange(database, change);

  expect(database.tables).toMatchObject({ entries: [], timerSession: { running: true } });
});

test('a timed entry is not saved if its timer cannot be cleared', async () => {
  const database = createFakeDatabase();
  database.failNextWrite({ skipCount: 1 });

  await expect(
    writeEntry(database, buildMovement(DAY), { shouldClearTimer: true }),
  ).rejects.toThrow('write rejected');

  expect(database.tables.entries).toEqual([]);
});
