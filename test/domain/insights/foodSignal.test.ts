import { findFoodSignals, hasMatchingSignal } from '@/domain/insights/foodSignal';

import { buildDiaryDays, LAST_DAY_KEY, repeatDays } from '../../support/diaryFactory';

const FRIED_ABNORMAL = { tags: ['fried'], types: [7] };
const FRIED_NORMAL = { tags: ['fried'], types: [4] };
const UNTAGGED_ABNORMAL = { tags: [], types: [7] };
const UNTAGGED_NORMAL = { tags: [], types: [4] };

function findSignals(daySpecs) {
  return findFoodSignals(buildDiaryDays(daySpecs), LAST_DAY_KEY);
}

/** Runs of 1, 2 and 3 days, so that the day before does not predict the tag. */
const FRIED_PATTERN = [1, 0, 0, 1, 1, 0, 1, 0, 0, 0, 1, 1, 1, 0, 0];

/** Returns `cycleCount` repetitions of FRIED_PATTERN. `getTypes` receives the tag at each lag. */
function buildCycles(cycleCount: number, getTypes) {
  const cycle = FRIED_PATTERN.map((isFried, index) => ({
    tags: isFried ? ['fried'] : [],
    types: getTypes(isFried, FRIED_PATTERN.at(index - 1)),
  }));
  return repeatDays(cycleCount, ...cycle);
}

test('finds a same-day signal with the mean points of both sides', () => {
  expect(findSignals(buildCycles(2, (isFried) => (isFried ? [7] : [4])))).toMatchObject([
    { tagId: 'fried', lag: 'sameDay', meanPoints: { withFood: 2, withoutFood: 0 } },
  ]);
});

test('finds a next-day signal', () => {
  const daySpecs = buildCycles(2, (_isFried, wasFried) => (wasFried ? [7] : [4]));

  expect(findSignals(daySpecs)).toMatchObject([{ tagId: 'fried', lag: 'nextDay' }]);
});

test('finds a signal in a diary whose days are all abnormal', () => {
  const daySpecs = buildCycles(2, (isFried) => (isFried ? [7, 7, 6] : [6]));

  expect(findSignals(daySpecs)).toMatchObject([
    { tagId: 'fried', meanPoints: { withFood: 5, withoutFood: 1 } },
  ]);
});

test('15 matching days are below the z-score threshold', () => {
  expect(findSignals(buildCycles(1, (isFried) => (isFried ? [7] : [4])))).toEqual([]);
});

test('a tag that passes at both lags is listed once, at the higher z-score', () => {
  const daySpecs = buildCycles(12, (isFried, wasFried) => [
    isFried ? 6 : 4,
    ...(wasFried ? [7, 7] : []),
  ]);

  expect(findSignals(daySpecs)).toMatchObject([{ tagId: 'fried', lag: 'nextDay' }]);
});

test('a food that is eaten on bad weekends only is not a signal', () => {
  const weekEndingOnSaturday = [FRIED_ABNORMAL, ...repeatDays(5, UNTAGGED_NORMAL), FRIED_ABNORMAL];

  expect(findSignals(repeatDays(20, ...weekEndingOnSaturday))).toEqual([]);
});

test.each([
  [4, 0],
  [5, 1],
])('%i days with a food give %i signals', (taggedDayCount, expectedCount) => {
  const daySpecs = repeatDays(taggedDayCount, FRIED_ABNORMAL, ...repeatDays(14, UNTAGGED_NORMAL));

  expect(findSignals(daySpecs)).toHaveLength(expectedCount);
});

test('a food eaten mostly during one abnormal month is not a signal', () => {
  const normalPeriod = repeatDays(6, FRIED_NORMAL, ...repeatDays(9, UNTAGGED_NORMAL));
  const abnormalPeriod = repeatDays(3, UNTAGGED_ABNORMAL, ...repeatDays(9, FRIED_ABNORMAL));

  expect(findSignals([...normalPeriod, ...abnormalPeriod])).toEqual([]);
});

test.each([
  [4, 1],
  [5, 0],
])('one point above a baseline of %i gives %i signals', (baselinePoints, expectedCount) => {
  const daySpecs = buildCycles(6, (isFried) => Array(baselinePoints + isFried).fill(6));

  expect(findSignals(daySpecs)).toHaveLength(expectedCount);
});

test('a diary of equal days has no signal', () => {
  expect(findSignals(buildCycles(6, () => [7]))).toEqual([]);
});

test.each([
  { tagId: 'fried', lag: 'sameDay', difference: 10, expected: true },
  { tagId: 'fried', lag: 'sameDay', difference: -10, expected: false },
  { tagId: 'fried', lag: 'nextDay', difference: 10, expected: false },
  { tagId: 'dairy', lag: 'sameDay', difference: 10, expected: false },
])(
  'a same-day fried signal matches $tagId, $lag, $difference: $expected',
  ({ lag, expected, ...row }) => {
    expect(hasMatchingSignal([{ tagId: 'fried', lag: 'sameDay' }], row, lag)).toBe(expected);
  },
);
