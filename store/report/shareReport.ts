import { createReportFile } from '@/domain/report/createReportFile';
import type { ReportOptions } from '@/domain/report/types';
import type { ShareResult } from '@/services/types';

import type { AppThunk } from '../createAppStore';
import { readDays } from '../diary/dayReads';
import { selectIsLocked } from '../lock/lockSlice';

export function shareReport(options: ReportOptions): AppThunk<Promise<ShareResult | 'locked'>> {
  return async (_dispatch, getState, { database, files }) => {
    const days = await database.runQuery((repos) => readDays(repos, options.range));
    const uri = await files.printPdf(createReportFile(days, options));
    // The app can lock during printing, and the share sheet would draw above the lock screen.
    return selectIsLocked(getState()) ? 'locked' : files.sharePdf(uri);
  };
}
