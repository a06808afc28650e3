import {
  addTypedMedicine,
  applyDayDraft,
  createDayDraft,
  editDayDraft,
  getMaxNoteLength,
  hasDayDraftChanges,
} from '@/domain/dayDraft';

import { buildDayRecord, buildMedicine } from '../support/factories';

const DAY_KEY = '2027-01-09';
const NOW = '2027-01-09T13:15:00-08:00';

test('an edit that is reverted is not a change', () => {
  const stored = buildDayRecord(DAY_KEY, { medicineIds: ['a', 'b'] });
  const edited = editDayDraft(createDayDraft(DAY_KEY), stored, { medicineIds: ['b'] });

  const reverted = editDayDraft(edited, stored, { medicineIds: ['b', 'a'] });

  expect(hasDayDraftChanges(reverted)).toBe(false);
});

test('a typed medicine name is a change', () => {
  expect(hasDayDraftChanges({ ...createDayDraft(DAY_KEY), medicineName: 'Iron' })).toBe(true);
});

describe('applyDayDraft', () => {
  test('keeps a concurrent write to a field that was not edited', () => {
    const draft = editDayDraft(createDayDraft(DAY_KEY), buildDayRecord(DAY_KEY), { bloating: 2 });

    const record = applyDayDraft(draft, buildDayRecord(DAY_KEY, { note: 'Moved' }), NOW);

    expect(record).toMatchObject({ bloating: 2, note: 'Moved' });
  });

  test.each([
    ['is unchanged', 'Old', 'Old', 'Typed'],
    ['was created', '', 'Moved', 'Typed\nMoved'],
    ['was extended', 'Old', 'Old\nMoved', 'Typed\nMoved'],
    ['was shortened by an Undo', 'Old\nMoved', 'Old', 'Typed'],
    ['was replaced', 'Old', 'Restored', 'Typed\nRestored'],
  ])('merges a typed note with a stored note that %s', (_name, baseNote, note, expectedNote) => {
    const base = buildDayRecord(DAY_KEY, { note: baseNote });
    const draft = editDayDraft(createDayDraft(DAY_KEY), base, { note: ' Typed\n' });

    expect(applyDayDraft(draft, buildDayRecord(DAY_KEY, { note }), NOW).note).toBe(expectedNote);
  });

  test('keeps text that reached the note between two keystrokes', () => {
    const stored = buildDayRecord(DAY_KEY, { note: 'Moved' });
    const firstDraft = editDayDraft(createDayDraft(DAY_KEY), buildDayRecord(DAY_KEY), {
      note: 'A',
    });

    const secondDraft = editDayDraft(firstDraft, stored, { note: 'Ab' });

    expect(applyDayDraft(secondDraft, stored, NOW).note).toBe('Ab\nMoved');
  });
});

describe('addTypedMedicine', () => {
  function addName(medicineName: string, medicines = []) {
    const draft = { ...createDayDraft(DAY_KEY), medicineName };
    return addTypedMedicine(draft, buildDayRecord(DAY_KEY), medicines, {
      id: 'new',
      updatedAt: NOW,
    });
  }

  test('creates and selects a medicine for an unknown name', () => {
    expect(addName('  Vitamin   D ')).toMatchObject({
      addedMedicines: [{ id: 'new', name: 'Vitamin D', archived: false }],
      edits: { medicineIds: ['new'] },
      medicineName: null,
    });
  });

  test('selects the stored medicine for a known name', () => {
    expect(addName('IRON', [buildMedicine('Iron')])).toMatchObject({
      addedMedicines: [],
      edits: { medicineIds: ['medicine-Iron'] },
    });
  });

  test('unarchives the medicine for an archived name', () => {
    expect(addName('iron', [buildMedicine('Iron', { archived: true })]).addedMedicines).toEqual([
      { id: 'medicine-Iron', name: 'Iron', archived: false, updatedAt: NOW },
    ]);
  });

  test('ignores a blank name', () => {
    expect(addName(' ')).toEqual(createDayDraft(DAY_KEY));
  });
});

test.each([
  [0, 500],
  [500, 500],
  [1001, 1501],
  [99_900, 100_000],
])('a stored note of %i characters can be edited up to %i', (length, expectedLength) => {
  expect(getMaxNoteLength('a'.repeat(length))).toBe(expectedLength);
});
