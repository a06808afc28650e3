import { createTrailingRange } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import { computeAxisMax, listDailyCounts, listStrips } from '@/domain/insights/dailySeries';
import { computeGroupPercent, countStoolGroups } from '@/domain/insights/stoolTypes';

import { buildDiaryDays, LAST_DAY_KEY } from '../../support/diaryFactory';
import { buildDayRecord, buildMedicine, buildMovement } from '../../support/factories';

const RANGE = createTrailingRange(LAST_DAY_KEY, 3);

test('each calendar day has a count, oldest first', () => {
  const days = buildDiaryDays([{ types: [1, 2, 3, 5, 6] }, {}, { types: ['noPoop'] }]);

  expect(listDailyCounts(days, RANGE)).toMatchObject([
    { dayKey: '2027-01-07', movementCount: 5, hard: 2, normal: 2, loose: 1 },
    { dayKey: '2027-01-08', movementCount: 0, status: 'unlogged' },
    { dayKey: '2027-01-09', movementCount: 0, status: 'noPoop' },
  ]);
});

test.each([
  [0, 2],
  [3, 4],
  [8, 8],
])('the axis for at most %i movements ends at %i', (movementCount, expectedMax) => {
  expect(computeAxisMax([{ movementCount }])).toBe(expectedMax);
});

test('a stool share counts movements, not days', () => {
  const days = buildDiaryDays([{ types: [6, 7, 7] }, { types: [4] }, { types: ['noPoop'] }]);

  expect(computeGroupPercent(countStoolGroups(days), 'loose')).toBe(75);
});

test('a strip holds the highest level of each day', () => {
  const entries = [
    buildMovement('2027-01-07', { strain: 1 }),
    buildMovement('2027-01-09', { strain: 3 }),
    buildMovement('2027-01-09', { strain: 2 }),
  ];

  expect(listStrips(groupByDay({ entries }), RANGE, [])).toMatchObject([
    { label: 'Strain', levels: [1, 0, 3] },
  ]);
});

test('strips list the symptoms, factors and medicines that occurred, each once', () => {
  const medicines = [
    buildMedicine('Zinc', { archived: true }),
    buildMedicine('Iron'),
    buildMedicine('Senna'),
  ];
  const record = buildDayRecord(LAST_DAY_KEY, {
    bellyPain: 0,
    factors: ['period', 'bleeding'],
    medicineIds: ['medicine-Zinc', 'medicine-Iron'],
  });

  const strips = listStrips(groupByDay({ dayRecords: [record] }), RANGE, medicines);

  expect(strips.map(({ label }) => label)).toEqual([
    'Bleeding without a movement',
    'Period',
    'Iron',
    'Zinc',
  ]);
});
