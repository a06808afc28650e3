import { groupByDay } from '@/domain/diaryDay';
import { summarizeSymptoms } from '@/domain/symptoms';

import { buildDayRecord, buildMovement } from '../support/factories';

const DAY_KEY = '2027-01-09';

function listOccurrences(records) {
  return summarizeSymptoms(groupByDay(records))
    .filter(({ levels }) => levels.length > 0)
    .map(({ label, levels }) => [label, levels]);
}

test('counts strain and mucus on every movement', () => {
  const entries = [3, 1].map((strain) => buildMovement(DAY_KEY, { strain, mucus: true }));

  expect(listOccurrences({ entries })).toEqual([
    ['Mucus', [1, 1]],
    ['Strain', [1, 3]],
  ]);
});

test('counts the symptoms of a day without an entry', () => {
  const dayRecords = [
    buildDayRecord(DAY_KEY, { bellyPain: 3, bloating: 0, factors: ['bleeding'] }),
  ];

  expect(listOccurrences({ dayRecords })).toEqual([
    ['Belly pain', [3]],
    ['Bleeding without a movement', [1]],
  ]);
});
