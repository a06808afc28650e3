import { createTrailingRange, listCalendarDayKeys } from '@/domain/days';
import { findNudge } from '@/domain/insights/completeness';

test.each([
  [0, 4, false],
  [0, 5, true],
  [21, 30, false],
  // 69.6%, which rounds to 70%.
  [16, 23, true],
])(
  'with a check-in on %i of %i logged days, a nudge is due: %s',
  (checkinDayCount, loggedDayCount, expected) => {
    const loggedDayKeys = listCalendarDayKeys(createTrailingRange('2027-01-09', loggedDayCount));

    const nudge = findNudge(loggedDayKeys, loggedDayKeys.slice(0, checkinDayCount));

    expect(nudge !== null).toBe(expected);
  },
);
