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

describe('Undo after a later entry', () => {
  const movement = buildMovement(DAY);
  const noPoopEntry = buildNoPoopEntry(DAY);

  async function undoAfterEntry(storedEntry, write, laterEntry) {
    const database = await createDiaryDatabase({ entries: [storedEntry] });
    const change = await database.runTransaction((repos) => writeRecords(repos, write));
    await writeEntry(database, laterEntry);
    return undoChange(database, change);
  }

  test.each([
    ['a movement to a no-poop day', movement, noPoopEntry],
    ['a no-poop entry to a day with a movement', noPoopEntry, movement],
    ['a second no-poop entry to a day', noPoopEntry, buildNoPoopEntry(DAY)],
  ])('does not restore %s', async (_name, deletedEntry, laterEntry) => {
    const write = { deleted: { entries: [deletedEntry] } };

    expect(await undoAfterEntry(deletedEntry, write, laterEntry)).toBe('outdated');
  });

  test('does not restore a replaced no-poop entry beside a second movement', async () => {
    const write = { saved: { entries: [movement] }, deleted: { entries: [noPoopEntry] } };

    expect(await undoAfterEntry(noPoopEntry, write, buildMovement(DAY))).toBe('outdated');
  });

  test('does not move a movement back to a no-poop day', async () => {
    const write = { saved: { entries: [buildMovement('2027-01-08', { id: movement.id })] } };

    expect(await undoAfterEntry(movement, write, noPoopEntry)).toBe('outdated');
  });

  test('reverts the edit of a movement beside a second movement', async () => {
    const write = { saved: { entries: [{ ...movement, bristol: 6 }] } };

    expect(await undoAfterEntry(movement, write, buildMovement(DAY))).toBe('reverted');
  });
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
