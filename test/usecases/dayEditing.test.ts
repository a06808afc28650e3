import { createDayDraft } from '@/domain/dayDraft';
import { mergeCheckin, saveDayDraft, saveMedicine } from '@/usecases/dayEditing';
import { revertChange } from '@/usecases/diaryRecords';

import { createDiaryDatabase, readSortedDiary } from '../support/diaryDatabase';
import { buildCheckin, buildDayRecord, buildMedicine } from '../support/factories';

const DAY_KEY = '2027-01-09';
const NOW = '2027-01-09T13:15:00-08:00';

describe('saveDayDraft', () => {
  function saveDraft(database, fields) {
    const draft = { ...createDayDraft(DAY_KEY), ...fields };
    return database.runTransaction((repos) => saveDayDraft(repos, { draft, now: NOW }));
  }

  test('deletes a record that ends up empty', async () => {
    const database = await createDiaryDatabase({
      dayRecords: [buildDayRecord(DAY_KEY, { bloating: 1 })],
    });

    await saveDraft(database, { edits: { bloating: null, note: ' \n' } });

    expect((await readSortedDiary(database)).dayRecords).toEqual([]);
  });

  test('keeps a record whose only answer is None', async () => {
    const database = await createDiaryDatabase();

    await saveDraft(database, { edits: { bellyPain: 0 } });

    expect((await readSortedDiary(database)).dayRecords).toMatchObject([{ bellyPain: 0 }]);
  });

  test('writes no medicine if the record is refused', async () => {
    const database = await createDiaryDatabase();
    const fields = {
      edits: { note: 'a'.repeat(100_001) },
      addedMedicines: [buildMedicine('Iron')],
    };

    await expect(saveDraft(database, fields)).rejects.toThrow('CHECK');

    expect((await readSortedDiary(database)).medicines).toEqual([]);
  });

  test('is undone without deleting the added medicine', async () => {
    const database = await createDiaryDatabase();
    const medicine = buildMedicine('Iron');
    const change = await saveDraft(database, {
      edits: { medicineIds: [medicine.id] },
      addedMedicines: [medicine],
    });

    await database.runTransaction((repos) => revertChange(repos, change));

    expect(await readSortedDiary(database)).toMatchObject({
      dayRecords: [],
      medicines: [medicine],
    });
  });
});

describe('saveMedicine', () => {
  const medicines = [buildMedicine('Iron'), buildMedicine('Senna', { archived: true })];

  test.each([
    [' \n', 'Type a name first.'],
    ['a'.repeat(41), 'Keep the name to 40 characters.'],
    ['  ÍRON', 'Iron is already in your list.'],
    ['senna', 'Senna is already in your list, under Archived.'],
  ])('refuses the name %j', async (name, nameError) => {
    const database = await createDiaryDatabase({ medicines });

    const result = await database.runTransaction((repos) =>
      saveMedicine(repos, buildMedicine(name, { id: 'new' })),
    );

    expect(result).toEqual({ nameError });
    expect((await readSortedDiary(database)).medicines).toEqual(medicines);
  });

  test('returns the change that it wrote', async () => {
    const database = await createDiaryDatabase();
    const medicine = buildMedicine('Zinc');

    const { change } = await database.runTransaction((repos) => saveMedicine(repos, medicine));

    expect(change.after).toEqual({ medicines: [medicine] });
  });

  test.each(['IRON', '💊'.repeat(40), "'); DROP TABLE medicines; --"])(
    'renames a medicine to %j',
    async (name) => {
      const database = await createDiaryDatabase({ medicines });

      await database.runTransaction((repos) => saveMedicine(repos, { ...medicines[0], name }));

      expect((await readSortedDiary(database)).medicines).toMatchObject([
        { name },
        { name: 'Senna' },
      ]);
    },
  );
});

test('mergeCheckin keeps the tags that the day already has', async () => {
  const database = await createDiaryDatabase({
    checkins: [buildCheckin(DAY_KEY, ['dairy', 'sugary'])],
  });

  await database.runTransaction((repos) =>
    mergeCheckin(repos, buildCheckin(DAY_KEY, ['spicy', 'dairy'])),
  );

  expect((await readSortedDiary(database)).checkins).toMatchObject([
    { tags: ['spicy', 'dairy', 'sugary'] },
  ]);
});
