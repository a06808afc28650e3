import { buildDiary, LAST_DAY_KEY, repeatDays } from '../../support/diaryFactory';
import { buildDayRecord, buildMedicine, buildMovement } from '../../support/factories';
import { buildReportText } from '../../support/reportText';

test('lists the movements of a day oldest first, with their details', async () => {
  const entries = [
    buildMovement(LAST_DAY_KEY, { occurredAt: '2027-01-09T21:05:00-08:00', bristol: 6, pain: 2 }),
    buildMovement(LAST_DAY_KEY),
  ];

  expect(await buildReportText({ entries })).toContain(
    'Sat, Jan 9 08:00 Type 4 · Smooth 21:05 Type 6 · Mushy Moderate pain',
  );
});

test('shows no time for an entry with timeUnknown', async () => {
  const entries = [buildMovement(LAST_DAY_KEY, { timeUnknown: true })];

  expect(await buildReportText({ entries })).toContain('Sat, Jan 9 Type 4 · Smooth');
});

test('distinguishes a no-poop day from an unlogged day', async () => {
  const diary = buildDiary([{ types: ['noPoop'] }, {}]);

  expect(await buildReportText(diary)).toContain('Fri, Jan 8 No poop Sat, Jan 9 Not logged');
});

test('merges consecutive unlogged days into one row', async () => {
  const diary = buildDiary([{ types: [4] }, ...repeatDays(3, {}), { types: [4] }]);

  expect(await buildReportText(diary)).toContain('Smooth Jan 6 – Jan 8 Not logged Sat, Jan 9');
});

test('keeps the check-in of an unlogged day', async () => {
  const diary = buildDiary([{ tags: ['spicy', 'dairy'] }, {}, { types: [4] }]);

  expect(await buildReportText(diary)).toContain('Thu, Jan 7 Not logged Foods Spicy, Dairy');
});

test('distinguishes an empty check-in from a skipped one', async () => {
  const diary = buildDiary([{ types: ['noPoop'] }, { types: ['noPoop'], tags: [] }]);

  expect(await buildReportText(diary)).toContain(
    'No poop Sat, Jan 9 No poop Foods None of those listed',
  );
});

test('shows the whole day record', async () => {
  const medicines = [buildMedicine('Senna')];
  const answers = { bellyPain: 2, factors: ['period'], medicineIds: ['medicine-Senna'] };
  const dayRecords = [buildDayRecord(LAST_DAY_KEY, { ...answers, note: 'Stayed home' })];

  expect(await buildReportText({ dayRecords, medicines })).toContain(
    'Not logged Day Moderate belly pain · Period Taken Senna Note Stayed home',
  );
});

describe('after a page break', () => {
  test('the range is repeated', async () => {
    const diary = buildDiary(repeatDays(14, { types: Array(6).fill(6) }));

    expect(await buildReportText(diary)).toContain(
      'Day by day Dec 27, 2026 – Jan 9, 2027 · 2 of 2',
    );
  });

  test('a short day starts whole', async () => {
    const diary = buildDiary(repeatDays(14, { types: Array(7).fill(6) }));

    expect(await buildReportText(diary)).not.toContain('(continued)');
  });

  test('a long day repeats its date', async () => {
    const diary = buildDiary([{ types: Array(70).fill(6) }]);

    expect(await buildReportText(diary)).toMatch(/2 of 2 .* Sat, Jan 9 \(continued\) 08:00 Type 6/);
  });

  test('a long note continues uncut', async () => {
    const dayRecords = [buildDayRecord(LAST_DAY_KEY, { note: 'cramps '.repeat(2000) })];

    const text = await buildReportText({ dayRecords });

    expect(text).toContain('Sat, Jan 9 (continued) cramps');
    expect(text.match(/cramps/g)).toHaveLength(2000);
  });
});
