import { formatRateChange } from '@/domain/insights/frequency';
import { formatMissingDays, listSymptomPairs } from '@/domain/insights/markerComparison';
import { readMarkerComparisonById } from '@/usecases/markerReads';
import { readTrends } from '@/usecases/trendReads';

import { createFakeDatabase } from '../fakes/database';
import { buildDiary, LAST_DAY_KEY, repeatDays } from '../support/diaryFactory';
import { buildChangeMarker, buildDayRecord } from '../support/factories';

const NORMAL = { types: [4] };
const LOOSE = { types: [7, 7, 6] };

function runRead(readResult, records, request) {
  const database = createFakeDatabase();
  Object.assign(database.tables, records);
  return database.runQuery((repos) => readResult(repos, { todayKey: LAST_DAY_KEY, ...request }));
}

describe('the period before', () => {
  function readWeek(...daySpecLists) {
    return runRead(readTrends, buildDiary(daySpecLists.flat()), { dayCount: 7 });
  }

  test('has the length of the range and ends before it', async () => {
    const { previous } = await readWeek(repeatDays(10, LOOSE), repeatDays(7, NORMAL));

    expect(previous).toMatchObject({
      loggedDays: { dayCount: 7, abnormalCount: 7 },
      meanPoints: 5,
    });
  });

  test.each([
    ['it has 6 counted days', repeatDays(6, NORMAL), repeatDays(7, NORMAL)],
    ['under 80% of it is logged', [...repeatDays(5, NORMAL), {}, {}], repeatDays(7, NORMAL)],
    ['under 80% of the range is logged', repeatDays(7, NORMAL), [{}, {}, ...repeatDays(5, NORMAL)]],
  ])('is left out if %s', async (_description, previousDays, currentDays) => {
    expect((await readWeek(previousDays, currentDays)).previous).toBeNull();
  });

  test.each([
    [NORMAL, LOOSE, 'up from 1.0 a day'],
    [LOOSE, NORMAL, 'down from 21.0 a week'],
    [NORMAL, NORMAL, 'the same as before'],
  ])(
    'is given in the unit of the range: %j then %j is "%s"',
    async (previousDay, currentDay, expectedText) => {
      const { frequency, previous } = await readWeek(
        repeatDays(7, previousDay),
        repeatDays(7, currentDay),
      );

      expect(formatRateChange(frequency, previous.frequency)).toBe(expectedText);
    },
  );
});

describe('before and after', () => {
  /** Compares the first of `markerDayKeys`. */
  function readComparison(daySpecs, markerDayKeys, dayRecords = []) {
    const changeMarkers = markerDayKeys.map((dayKey, index) => ({
      ...buildChangeMarker(dayKey),
      id: `marker-${index}`,
    }));
    return runRead(
      readMarkerComparisonById,
      { ...buildDiary(daySpecs), changeMarkers, dayRecords },
      { markerId: 'marker-0' },
    );
  }

  test('each side has up to 28 days, and the marked day is the first one since', async () => {
    expect(await readComparison(repeatDays(90, NORMAL), ['2026-12-01'])).toMatchObject({
      before: { range: { firstDayKey: '2026-11-03', lastDayKey: '2026-11-30' } },
      after: { range: { firstDayKey: '2026-12-01', lastDayKey: '2026-12-28' } },
    });
  });

  test('a side stops at the nearest marker of another day', async () => {
    const markerDayKeys = ['2026-12-01', '2026-12-01', '2026-11-10', '2026-11-20', '2026-12-05'];

    expect(await readComparison(repeatDays(90, NORMAL), markerDayKeys)).toMatchObject({
      before: { range: { firstDayKey: '2026-11-20' }, isTooShort: false },
      after: { range: { lastDayKey: '2026-12-04' }, isTooShort: true },
    });
  });

  test('each side has the figures of its own days', async () => {
    expect(
      await readComparison([...repeatDays(8, LOOSE), ...repeatDays(9, NORMAL)], ['2027-01-01']),
    ).toMatchObject({
      before: {
        frequency: { movementCount: 24 },
        stoolGroups: { loose: 24 },
        loggedDays: { abnormalCount: 8 },
        meanPoints: 5,
      },
      after: {
        frequency: { movementCount: 9 },
        stoolGroups: { loose: 0 },
        loggedDays: { abnormalCount: 0 },
        meanPoints: 0,
      },
    });
  });

  test('each side needs 7 logged days', async () => {
    const comparison = await readComparison(repeatDays(9, NORMAL), ['2027-01-07']);

    expect(formatMissingDays(comparison)).toBe(
      'Needs 1 more logged day before the change and 4 more logged days since the change',
    );
  });

  test('a marker after today has no days since', async () => {
    const { after } = await readComparison(repeatDays(9, NORMAL), ['2027-01-10']);

    expect(after).toMatchObject({ frequency: null, missingDayCount: 7 });
  });

  test('a symptom of an unlogged day adds that day to its base', async () => {
    const dayRecords = [buildDayRecord('2027-01-08', { bloating: 2 })];

    const comparison = await readComparison(
      [NORMAL, NORMAL, {}, NORMAL],
      ['2027-01-08'],
      dayRecords,
    );

    expect(listSymptomPairs(comparison)).toMatchObject([
      {
        before: { label: 'Bloating', dayCount: 0, baseDayCount: 2 },
        after: { dayCount: 1, baseDayCount: 2 },
      },
    ]);
  });
});
