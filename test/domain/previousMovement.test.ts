import {
  copyObservations,
  formatCopiedObservations,
  isRecentMovement,
} from '@/domain/history/previousMovement';

import { buildMovement } from '../support/factories';

const DAY_KEY = '2027-01-09';
const SYMPTOMS = {
  color: 'red',
  pain: 3,
  strain: 1,
  urgency: 2,
  blood: true,
  bloodAmount: 'obvious',
  mucus: true,
  incomplete: true,
};
const SINGLE_OCCASION_FIELDS = { nocturnal: true, accident: true, notes: 'Train', durationSec: 60 };

test('copies the type, color and symptoms, and nothing else', () => {
  const source = buildMovement('2027-01-08', {
    bristol: 7,
    ...SYMPTOMS,
    ...SINGLE_OCCASION_FIELDS,
  });
  const target = buildMovement(DAY_KEY);

  expect(copyObservations(source, target)).toEqual({ ...target, bristol: 7, ...SYMPTOMS });
});

test('keeps every answer of the target', () => {
  const source = buildMovement('2027-01-08', { bristol: 6, color: 'yellow', pain: 1 });
  const target = buildMovement(DAY_KEY, { ...SYMPTOMS, ...SINGLE_OCCASION_FIELDS });

  expect(copyObservations(source, target)).toEqual({ ...target, bristol: 6 });
});

test('the label lists everything that is copied', () => {
  const source = buildMovement(DAY_KEY, { bristol: 7, ...SYMPTOMS, ...SINGLE_OCCASION_FIELDS });

  expect(formatCopiedObservations(source)).toBe(
    'Type 7 · Red · Obvious blood · Mucus · Didn’t feel finished · Severe pain · Mild strain · Moderate urgency',
  );
});

test('a copy that would be a plain normal movement has no label', () => {
  expect(formatCopiedObservations(buildMovement(DAY_KEY, SINGLE_OCCASION_FIELDS))).toBeNull();
});

test.each([
  ['2027-01-11T08:00:00-08:00', true],
  ['2027-01-11T08:00:01-08:00', false],
])('at %s, isRecentMovement of 08:00 two days earlier is %s', (now, expected) => {
  expect(isRecentMovement(buildMovement(DAY_KEY), Date.parse(now))).toBe(expected);
});
