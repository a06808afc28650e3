import { groupByDay } from '@/domain/diaryDay';
import { computeDayPoints } from '@/domain/insights/symptomPoints';
import { summarizeSymptoms } from '@/domain/symptoms';

import { buildDayRecord, buildMovement, buildNoPoopEntry } from '../support/factories';

const DAY = '2027-01-09';

function listOccurrences(records) {
  return summarizeSymptoms(groupByDay(records))
    .filter(({ levels }) => levels.length > 0)
    .map(({ label, levels }) => [label, levels]);
}

test('counts strain and mucus on every movement', () => {
  const entries = [3, 1].map((strain) => buildMovement(DAY, { strain, mucus: true }));

  expect(listOccurrences({ entries })).toEqual([
    ['Mucus', [1, 1]],
    ['Strain', [1, 3]],
  ]);
});

test('counts the symptoms of a day without an entry', () => {
  const dayRecords = [buildDayRecord(DAY, { bellyPain: 3, bloating: 0, factors: ['bleeding'] })];

  expect(listOccurrences({ dayRecords })).toEqual([
    ['Belly pain', [3]],
    ['Bleeding without a movement', [1]],
  ]);
});

test.each([
  [{ bristol: 5, nocturnal: true, incomplete: true }, 0],
  [{ bristol: 2 }, 1],
  [{ bristol: 7 }, 2],
  [{ pain: 1, strain: 2, urgency: 3 }, 6],
  [{ blood: true, color: 'red' }, 2],
  [{ color: 'pale' }, 2],
  [{ mucus: true }, 1],
  [{ accident: true }, 2],
])('a movement with %j has %i points', (overrides, expected) => {
  const [day] = groupByDay({ entries: [buildMovement(DAY, overrides)] });

  expect(computeDayPoints(day)).toBe(expected);
});

test('a no-poop day adds its belly pain and bloating to 2 points', () => {
  const [day] = groupByDay({
    entries: [buildNoPoopEntry(DAY)],
    dayRecords: [buildDayRecord(DAY, { bellyPain: 3, bloating: 1 })],
  });

  expect(computeDayPoints(day)).toBe(6);
});
