import { createDateFormatter } from '@/domain/dateFormatter';
import { createTrailingRange } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import { computeFrequency, findLongestGap } from '@/domain/insights/frequency';
import { createReportFile } from '@/domain/report/createReportFile';

import { LAST_DAY_KEY } from './diaryFactory';

export function buildReportHtml(
  { entries, checkins = [] },
  { dayCount = 30, includesNotes = true, languageTag = 'en-US' } = {},
) {
  const locale = { languageTag, uses24HourClock: true, firstWeekdayIndex: 0 };
  const range = createTrailingRange(LAST_DAY_KEY, dayCount);
  const days = groupByDay({ entries, checkins });
  const period = {
    days,
    countedRange: range,
    frequency: computeFrequency(days, range),
    longestGap: findLongestGap(days, range),
  };
  return createReportFile(period, {
    range,
    includesNotes,
    dateFormatter: createDateFormatter(locale, LAST_DAY_KEY),
  }).html;
}

/** Returns the report with each sequence of tags and whitespace replaced by one space. */
export function buildReportText(diary, options = {}) {
  return buildReportHtml(diary, options).replace(/(<[^>]*>|\s)+/g, ' ');
}
