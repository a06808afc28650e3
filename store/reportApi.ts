import type { Repos } from '@/database/types';
import { createTrailingRange } from '@/domain/days';
import { listMovements } from '@/domain/diaryDay';
import { summarizeLoggedDays } from '@/domain/insights/rates';
import { createReportFile } from '@/domain/report/createReportFile';
import type { ReportOptions } from '@/domain/report/types';
import type { ShareResult } from '@/services/types';
import { readDays } from '@/usecases/dayReads';
import type { InsightPeriod } from '@/usecases/insightReads';
import { readPeriod } from '@/usecases/periodReads';

import { api, defineDiaryQuery } from './api';
import type { AppThunk } from './createAppStore';
import { selectIsLocked } from './lock/lockSlice';

export type ReportContents = Awaited<ReturnType<typeof readReportContents>>;

async function readReportContents(repos: Repos, { todayKey, dayCount }: InsightPeriod) {
  const range = createTrailingRange(todayKey, dayCount);
  const days = await readDays(repos, range);
  return {
    range,
    dayCount,
    loggedDayCount: summarizeLoggedDays(days).dayCount,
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

export function shareReport(options: ReportOptions): AppThunk<Promise<ShareResult | 'locked'>> {
  return async (_dispatch, getState, { database, files }) => {
    const { todayKey } = getState().device;
    const period = await database.runQuery((repos) => readPeriod(repos, options.range, todayKey));
    const uri = await files.printPdf(createReportFile(period, options));
    // The app can lock during printing, and the share sheet would draw above the lock screen.
    return selectIsLocked(getState()) ? 'locked' : files.sharePdf(uri);
  };
}
