import { groupByDay } from '@/domain/diaryDay';
import { computeDayPoints } from '@/domain/insights/symptomPoints';

import { buildDayRecord, buildMovement, buildNoPoopEntry } from '../../support/factories';

const DAY_KEY = '2027-01-09';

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
  const [day] = groupByDay({ entries: [buildMovement(DAY_KEY, overrides)] });

  expect(computeDayPoints(day)).toBe(expected);
});

test('a no-poop day adds its belly pain and bloating to 2 points', () => {
  const [day] = groupByDay({
    entries: [buildNoPoopEntry(DAY_KEY)],
    dayRecords: [buildDayRecord(DAY_KEY, { bellyPain: 3, bloating: 1 })],
  });

  expect(computeDayPoints(day)).toBe(6);
});
