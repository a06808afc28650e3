import type { Repos } from '@/database/types';
import { sortMarkers } from '@/domain/changeMarker';
import type { DayRecord } from '@/domain/dayRecord';
import { createTrailingRange, isInRange } from '@/domain/days';
import { listMovements } from '@/domain/diaryDay';
import { isRecordedDay } from '@/domain/insights/dailySeries';
import { summarizeLoggedDays } from '@/domain/insights/rates';
import { trimReportRange, type ReportData } from '@/domain/report/report';

import { readEndedTrials } from './foodTrials';
import { readMarkerComparison } from './markerReads';
import { readLongestGap, readPeriod, type PeriodRequest } from './periodReads';

export type ReportContents = Awaited<ReturnType<typeof readReportContents>>;

export async function readReportData(
  repos: Repos,
  { todayKey, dayCount }: PeriodRequest,
): Promise<ReportData> {
  const range = createTrailingRange(todayKey, dayCount);
  const markers = sortMarkers(await repos.changeMarkers.listAll()).reverse();
  const period = await readPeriod(repos, range, todayKey);
  return {
    ...period,
    range,
    longestGap: await readLongestGap(repos, period),
    medicines: await repos.medicines.listAll(),
    comparisons: await Promise.all(
      markers
        .filter((marker) => isInRange(marker.dayKey, range))
        .map((marker) => readMarkerComparison(repos, marker, markers, todayKey)),
    ),
    endedTrials: await readEndedTrials(repos, range, todayKey),
  };
}

/** Returns the counts that the report's screen shows, before any switch applies. */
export async function readReportContents(repos: Repos, { todayKey, dayCount }: PeriodRequest) {
  const range = createTrailingRange(todayKey, dayCount);
  const period = await readPeriod(repos, range, todayKey);
  const { days } = period;
  const countRecords = (isMatch: (record: DayRecord) => boolean) =>
    days.filter(({ dayRecord }) => dayRecord && isMatch(dayRecord)).length;
  const entryNoteCount = days.flatMap((day) => day.entries).filter(({ notes }) => notes).length;
  return {
    range: trimReportRange(range, period),
    dayCount,
    isEmpty: !days.some(isRecordedDay),
    loggedDayCount: summarizeLoggedDays(days).dayCount,
    movementCount: listMovements(days).length,
    dayRecordCount: countRecords(() => true),
    noteCount: entryNoteCount + countRecords(({ note }) => note !== ''),
    periodDayCount: countRecords(({ factors }) => factors.includes('period')),
    medicineDayCount: countRecords(({ medicineIds }) => medicineIds.length > 0),
  };
}
