import { createDateFormatter } from '@/domain/dateFormatter';
import { createReportFile } from '@/domain/report/createReportFile';
import { createReport } from '@/domain/report/report';
import { readReportData } from '@/usecases/reportReads';

import { LAST_DAY_KEY } from './diaryFactory';
import { createFakeDatabase } from '../fakes/database';

/** Each switch is on unless `switches` sets it. */
export function renderReportHtml(data, { languageTag = 'en-US', ...switches } = {}) {
  const report = createReport(
    data,
    { includesNotes: true, includesPeriod: true, includesMedicines: true, ...switches },
    createDateFormatter({ languageTag, uses24HourClock: true, firstWeekdayIndex: 0 }, LAST_DAY_KEY),
  );
  return createReportFile(report).html;
}

/** Returns the report of `diary` on `LAST_DAY_KEY`. */
export async function buildReportHtml(diary, { dayCount = 30, ...options } = {}) {
  const database = createFakeDatabase();
  Object.assign(database.tables, diary);
  const data = await database.runQuery((repos) =>
    readReportData(repos, { todayKey: LAST_DAY_KEY, dayCount }),
  );
  return renderReportHtml(data, options);
}

/** Returns the report with each sequence of tags and whitespace replaced by one space. */
export async function buildReportText(diary, options = {}) {
  const markup = await buildReportHtml(diary, options);
  return markup.replace(/<style>.*<\/style>/s, '').replace(/(<[^>]*>|\s)+/g, ' ');
}
