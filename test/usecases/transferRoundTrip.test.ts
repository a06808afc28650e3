import * as fc from 'fast-check';

import { FOOD_TAG_IDS } from '@/domain/diet';
import {
  BRISTOL_TYPES,
  findDayConflict,
  isMovement,
  SEVERITIES,
  STOOL_COLORS,
} from '@/domain/entry';
import { exportBackup, exportCsv } from '@/usecases/diaryTransfer';

import {
  createDiaryDatabase,
  importFile,
  readSortedDiary,
  sortDiary,
} from '../support/diaryDatabase';
import { NOW } from '../support/diaryFiles';
import { buildMovement, buildNoPoopEntry } from '../support/factories';

const PARAMETERS = { seed: 20270109, numRuns: 100 };

// Few days and ids, so that two generated diaries collide often.
const dayKeyArbitrary = fc.constantFrom('2024-02-29', '2026-03-08', '2026-11-01', '2027-01-10');
const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e', '1');
const timeArbitrary = fc.constantFrom(
  '00:00:00+14:00',
  '07:42:09+05:45',
  '12:00:00+00:00',
  '23:59:59-11:00',
);
const timestampArbitrary = fc.tuple(dayKeyArbitrary, timeArbitrary).map((parts) => parts.join('T'));
const notesArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...`=+-@'",; \t\r\n\ufeffa`) }),
);
const detailsArbitrary = fc.record({
  bristol: fc.constantFrom(...BRISTOL_TYPES),
  color: fc.constantFrom(null, ...STOOL_COLORS),
  pain: fc.constantFrom(...SEVERITIES),
  strain: fc.constantFrom(...SEVERITIES),
  urgency: fc.constantFrom(...SEVERITIES),
  blood: fc.boolean(),
  mucus: fc.boolean(),
  durationSec: fc.option(fc.nat(3600)),
});
const entryArbitrary = fc
  .record({
    id: idArbitrary,
    dayKey: dayKeyArbitrary,
    time: timeArbitrary,
    details: fc.option(detailsArbitrary, { freq: 2 }),
    notes: notesArbitrary,
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })
  .map(({ dayKey, time, details, ...fields }) => {
    const overrides = { ...fields, ...details, occurredAt: `${dayKey}T${time}` };
    return details ? buildMovement(dayKey, overrides) : buildNoPoopEntry(dayKey, overrides);
  });
const checkinArbitrary = fc.record({
  dayKey: dayKeyArbitrary,
  tags: fc.subarray([...FOOD_TAG_IDS]),
  updatedAt: timestampArbitrary,
});
const diaryArbitrary = fc.record({
  entries: fc
    .uniqueArray(entryArbitrary, { minLength: 1, maxLength: 6, selector: ({ id }) => id })
    .map((entries) =>
      entries.filter((entry, index) => !hasConflict(entry, entries.slice(0, index))),
    ),
  checkins: fc.uniqueArray(checkinArbitrary, { maxLength: 4, selector: ({ dayKey }) => dayKey }),
});

function hasConflict(entry, entries) {
  return (
    findDayConflict(
      entry,
      entries.filter(({ dayKey }) => dayKey === entry.dayKey),
    ) !== null
  );
}

/** Exports `fileDiary`, erases it, and imports the file into a database holding `storedDiary`. */
async function transferDiary(exportFile, fileDiary, storedDiary = undefined) {
  const sourceDatabase = await createDiaryDatabase(fileDiary);
  const { content } = await sourceDatabase.runQuery((repos) => exportFile(repos, NOW));
  await sourceDatabase.resetDatabase();
  const database = storedDiary ? await createDiaryDatabase(storedDiary) : sourceDatabase;
  await importFile(database, content);
  return { database, content, diary: await readSortedDiary(database) };
}

test('backup, erase and restore returns the same diary', async () => {
  const property = fc.asyncProperty(diaryArbitrary, async (originalDiary) => {
    const { diary } = await transferDiary(exportBackup, originalDiary);

    expect(diary).toEqual(sortDiary(originalDiary));
  });

  await fc.assert(property, PARAMETERS);
});

test('export, erase and import returns the same entries and the tags of their days', async () => {
  const property = fc.asyncProperty(
    diaryArbitrary.map(sortDiary),
    async ({ entries, checkins }) => {
      const expectedCheckins = checkins
        .filter(({ dayKey }) => entries.some((entry) => entry.dayKey === dayKey))
        .map((checkin) => ({ ...checkin, updatedAt: expect.any(String) }));

      const { diary } = await transferDiary(exportCsv, { entries, checkins });

      expect(diary).toEqual({ entries, checkins: expectedCheckins });
    },
  );

  await fc.assert(property, PARAMETERS);
});

describe.each([
  ['backup', exportBackup],
  ['CSV', exportCsv],
])('a %s merged into another diary', (_name, exportFile) => {
  function assertMergeProperty(checkResult) {
    const property = fc.asyncProperty(
      diaryArbitrary,
      diaryArbitrary,
      async (fileDiary, storedDiary) => {
        const result = await transferDiary(exportFile, fileDiary, storedDiary);
        await checkResult({
          ...result,
          inputEntries: [...fileDiary.entries, ...storedDiary.entries],
        });
      },
    );
    return fc.assert(property, PARAMETERS);
  }

  test('keeps every movement, and no no-poop entry beside another entry', async () => {
    const collectMovementIds = (entries) => new Set(entries.filter(isMovement).map(({ id }) => id));

    await assertMergeProperty(({ diary: { entries }, inputEntries }) => {
      expect(collectMovementIds(entries)).toEqual(collectMovementIds(inputEntries));
      expect(entries.filter((entry) => hasConflict(entry, entries))).toEqual([]);
    });
  });

  test('changes nothing the second time', async () => {
    const noChanges = { addedCount: 0, updatedCount: 0, removedCount: 0 };

    await assertMergeProperty(async ({ database, content }) => {
      expect(await importFile(database, content)).toMatchObject({
        entries: noChanges,
        checkins: noChanges,
      });
    });
  });
});
