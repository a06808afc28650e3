import {
  getDayStatus,
  hasWarningSign,
  isAbnormalDay,
  isAbnormalMovement,
} from '@/domain/abnormality';

import { buildMovement, buildNoPoopEntry } from '../support/factories';

const DAY_KEY = '2027-01-09';

test.each([
  { bristol: 1 },
  { bristol: 2 },
  { bristol: 6 },
  { bristol: 7 },
  { blood: true },
  { mucus: true },
  { pain: 2 },
  { color: 'black' },
  { color: 'red' },
  { color: 'pale' },
])('a movement with %j is abnormal', (fields) => {
  expect(isAbnormalMovement(buildMovement(DAY_KEY, fields))).toBe(true);
});

test.each([
  { bristol: 3 },
  { bristol: 5 },
  { pain: 1 },
  { strain: 3 },
  { urgency: 3 },
  { color: 'yellow' },
  { color: 'green' },
])('a movement with %j is normal', (fields) => {
  expect(isAbnormalMovement(buildMovement(DAY_KEY, fields))).toBe(false);
});

test('one abnormal movement makes the day abnormal', () => {
  expect(getDayStatus([buildMovement(DAY_KEY), buildMovement(DAY_KEY, { bristol: 7 })])).toBe(
    'abnormal',
  );
});

test('a no-poop day is abnormal', () => {
  expect(isAbnormalDay([buildNoPoopEntry(DAY_KEY)])).toBe(true);
});

test('a day without entries is unlogged', () => {
  expect(getDayStatus([])).toBe('unlogged');
});

test.each([
  [{ blood: true }, true],
  [{ color: 'black' }, true],
  [{ pain: 3 }, true],
  [{ pain: 2 }, false],
  [{ mucus: true }, false],
  [{ bristol: 7 }, false],
])('hasWarningSign of %j is %s', (fields, expected) => {
  expect(hasWarningSign(buildMovement(DAY_KEY, fields))).toBe(expected);
});
