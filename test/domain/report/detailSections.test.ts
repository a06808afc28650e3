import { buildDiary, repeatDays } from '../../support/diaryFactory';
import {
  buildChangeMarker,
  buildDayRecord,
  buildFoodTrial,
  buildMedicine,
} from '../../support/factories';
import { buildReportText } from '../../support/reportText';

const DIARY = buildDiary([
  ...repeatDays(7, { types: [7, 7, 6] }),
  ...repeatDays(7, { types: [4] }),
]);

test('a section with nothing to show is left out', async () => {
  const text = await buildReportText({ ...DIARY, medicines: [buildMedicine('Psyllium')] });

  expect(text).not.toMatch(/Medicines|Marked changes|Food tests|each food/);
});

test('a medicine has its day count and its first and last date, also when archived', async () => {
  const medicines = [buildMedicine('Psyllium', { archived: true })];
  const dayRecords = ['2027-01-02', '2027-01-06'].map((dayKey) =>
    buildDayRecord(dayKey, { medicineIds: ['medicine-Psyllium'] }),
  );

  expect(await buildReportText({ ...DIARY, medicines, dayRecords })).toContain(
    'Psyllium 2 days Jan 2 – Jan 6',
  );
});

describe('a marked change', () => {
  test('has the figures of both sides in one unit', async () => {
    const text = await buildReportText({
      ...DIARY,
      changeMarkers: [buildChangeMarker('2027-01-03')],
    });

    expect(text).toContain('3.0 a day 21 on 7 logged days 0% 100% 7 of 7 days 5.0');
    expect(text).toContain(
      'Since: Jan 3 – Jan 9 1.0 a day 7 on 7 logged days 0% 0% 0 of 7 days 0.0',
    );
  });

  test('with too few days says how many are missing', async () => {
    const changeMarkers = [buildChangeMarker('2027-01-08')];

    expect(await buildReportText({ ...DIARY, changeMarkers })).toContain(
      'Started psyllium · Jan 8 Needs 5 more logged days since the change',
    );
  });

  test('before the range is left out', async () => {
    const changeMarkers = [buildChangeMarker('2026-12-10')];

    expect(await buildReportText({ ...DIARY, changeMarkers })).not.toContain('psyllium');
  });
});

describe('a food test', () => {
  test('that is finished has its verdict and the caution', async () => {
    const text = await buildReportText({ ...DIARY, foodTrials: [buildFoodTrial('2026-11-25')] });

    expect(text).toContain('Dairy test · Nov 25 to Jan 5 · Too few days to tell');
    expect(text).toContain('Talk to a doctor or dietitian');
  });

  test('that is running is left out', async () => {
    const foodTrials = [buildFoodTrial('2026-12-27')];

    expect(await buildReportText({ ...DIARY, foodTrials })).not.toContain('Dairy test');
  });
});

describe('the food table', () => {
  const diary = buildDiary([
    ...repeatDays(3, { types: [7], tags: ['fried'] }),
    { types: [4], tags: ['fried', 'spicy'] },
    ...repeatDays(5, { types: [4], tags: [] }),
    { types: [7], tags: [] },
  ]);

  test('compares a food on the same day and the next day', async () => {
    expect(await buildReportText(diary)).toContain('Fried 75% 3/4 17% 1/6 +58 50% 2/4 20% 1/5 +30');
  });

  test('puts the foods with too few days in one line', async () => {
    expect(await buildReportText(diary)).toContain('+30 Not enough data: spicy, takeout, dairy,');
  });
});
