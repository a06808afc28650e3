import type { Repos } from '@/database/types';
import { createTrailingRange } from '@/domain/days';
import { listMovements } from '@/domain/insights/frequency';
import { countLoggedDays } from '@/domain/insights/rates';

import { api, defineDiaryQuery } from '../api';
import { readDays } from '../diary/dayReads';
import type { InsightPeriod } from '../insights/insightReads';

export type ReportContents = Awaited<ReturnType<typeof readReportContents>>;

async function readReportContents(repos: Repos, { todayKey, dayCount }: InsightPeriod) {
  const range = createTrailingRange(todayKey, dayCount);
  const days = await readDays(repos, range);
  return {
    range,
    dayCount,
    loggedDayCount: countLoggedDays(days).dayCount,
    movementCount: listMovements(days).length,
    noteCount: days.flatMap((day) => day.entries).filter((entry) => entry.notes !== '').length,
  };
}

const reportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReportContents: build.query<ReportContents, InsightPeriod>(
      defineDiaryQuery(readReportContents),
    ),
  }),
});

export const { useGetReportContentsQuery } = reportApi;
