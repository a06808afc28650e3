import type { DateFormatter } from '@/domain/dateFormatter';
import { createReportFile } from '@/domain/report/createReportFile';
import { createReport, type ReportSwitches } from '@/domain/report/report';
import type { ShareResult } from '@/services/types';
import type { PeriodRequest } from '@/usecases/periodReads';
import { readReportContents, readReportData, type ReportContents } from '@/usecases/reportReads';

import { api, defineDiaryQuery } from './api';
import type { AppThunk } from './createAppStore';
import { selectIsLocked } from './lock/lockSlice';

const reportApi = api.injectEndpoints({
  endpoints: (build) => ({
    getReportContents: build.query<ReportContents, PeriodRequest>(
      defineDiaryQuery(readReportContents),
    ),
  }),
});

export const { useGetReportContentsQuery } = reportApi;

export function shareReport(
  request: PeriodRequest,
  switches: ReportSwitches,
  dateFormatter: DateFormatter,
): AppThunk<Promise<ShareResult | 'locked'>> {
  return async (_dispatch, getState, { database, files }) => {
    const data = await database.runQuery((repos) => readReportData(repos, request));
    const uri = await files.printPdf(createReportFile(createReport(data, switches, dateFormatter)));
    // The app can lock during printing, and the share sheet would draw above the lock screen.
    return selectIsLocked(getState()) ? 'locked' : files.sharePdf(uri);
  };
}
