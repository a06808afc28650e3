import { findFoodSignals, hasMatchingSignal } from '@/domain/insights/foodSignal';

import { buildDiaryDays, LAST_DAY_KEY, repeatDays } from '../../support/diaryFactory';

const FRIED_ABNORMAL = { tags: ['fried'], types: [7] };
const FRIED_NORMAL = { tags: ['fried'], types: [4] };
const UNTAGGED_ABNORMAL = { tags: [], types: [7] };
const UNTAGGED_NORMAL = { tags: [], types: [4] };

function findSignals(daySpecs) {
  return findFoodSignals(buildDiaryDays(daySpecs), LAST_DAY_KEY);
}

test('finds a same-day signal in 7 matching pairs of days', () => {
  expect(findSignals(repeatDays(7, FRIED_ABNORMAL, UNTAGGED_NORMAL))).toMatchObject([
    { tagId: 'fried', lag: 'sameDay', difference: 100 },
  ]);
});

test('5 matching pairs of days are below the z-score threshold', () => {
  expect(findSignals(repeatDays(5, FRIED_ABNORMAL, UNTAGGED_NORMAL))).toEqual([]);
});

test('finds a next-day signal', () => {
  expect(findSignals(repeatDays(7, FRIED_NORMAL, UNTAGGED_ABNORMAL))).toMatchObject([
    { tagId: 'fried', lag: 'nextDay' },
  ]);
});

test('a tag that is significant at both lags is listed once, at the higher z-score', () => {
  const cycle = [
    FRIED_NORMAL,
    ...repeatDays(4, FRIED_ABNORMAL),
    UNTAGGED_ABNORMAL,
    ...repeatDays(9, UNTAGGED_NORMAL),
  ];

  expect(findSignals(repeatDays(6, ...cycle))).toMatchObject([{ tagId: 'fried', lag: 'nextDay' }]);
});

test('a food eaten mostly during one abnormal month is not a signal', () => {
  const normalPeriod = repeatDays(6, FRIED_NORMAL, ...repeatDays(9, UNTAGGED_NORMAL));
  const abnormalPeriod = repeatDays(3, UNTAGGED_ABNORMAL, ...repeatDays(9, FRIED_ABNORMAL));

  expect(findSignals([...normalPeriod, ...abnormalPeriod])).toEqual([]);
});

test.each([
  { difference: 25, normalDayCount: 3, signalCount: 1 },
  { difference: 20, normalDayCount: 4, signalCount: 0 },
])(
  'a year with a difference of $difference points has $signalCount signals',
  ({ normalDayCount, signalCount }) => {
    const cycle = [
      FRIED_ABNORMAL,
      ...repeatDays(normalDayCount, FRIED_NORMAL),
      ...repeatDays(10, UNTAGGED_NORMAL),
    ];

    expect(findSignals(repeatDays(24, ...cycle))).toHaveLength(signalCount);
  },
);

test('a diary of abnormal days only has no signal', () => {
  expect(findSignals(repeatDays(45, FRIED_ABNORMAL, UNTAGGED_ABNORMAL))).toEqual([]);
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
