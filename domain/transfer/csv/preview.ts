import type { DayRange } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import { groupByDay, type DiaryDay } from '@/domain/diaryDay';
import { countStoolTypes, type StoolTypeCount } from '@/domain/insights/stoolTypes';
import type { Timestamp } from '@/domain/timestamps';
import type { MergeSummary } from '@/domain/transfer/merge/planMerge';
import type { ReportProgress } from '@/domain/transfer/progress';

import {
  compareWithDiary,
  listDifferingDays,
  type DifferingDay,
  type Resolution,
} from './comparison';
import { planImport } from './planImport';
import type { CsvRecords } from './records';

const PREVIEW_DAY_COUNT = 3;

export interface CsvPreview {
  /** Null if the file holds no record. */
  range: DayRange | null;
  typeCounts: StoolTypeCount[];
  /** Oldest first, as is `differingDays`. */
  firstDays: DiaryDay[];
  differingDays: DifferingDay[];
  summaries: Record<Resolution, MergeSummary>;
}

export async function previewCsv(
  stored: Diary,
  records: CsvRecords,
  now: Timestamp,
  reportProgress: ReportProgress,
): Promise<CsvPreview> {
  const comparison = compareWithDiary(stored, records, now);
  await reportProgress(0.3);
  const differingDays = listDifferingDays(comparison);

  async function summarizePlan(resolution: Resolution, startFraction: number) {
    await reportProgress(startFraction);
    return planImport(comparison, resolution, now).summary;
  }

  const skipSummary = await summarizePlan('skip', 0.5);
  const summaries =
    differingDays.length === 0
      ? { skip: skipSummary, useFile: skipSummary, addNew: skipSummary }
      : {
          skip: skipSummary,
          useFile: await summarizePlan('useFile', 0.6),
          addNew: await summarizePlan('addNew', 0.7),
        };

  await reportProgress(0.8);
  const days = groupByDay(records).reverse();
  const [firstDay] = days;
  const lastDay = days.at(-1);
  return {
    range:
      firstDay && lastDay ? { firstDayKey: firstDay.dayKey, lastDayKey: lastDay.dayKey } : null,
    typeCounts: countStoolTypes(days),
    firstDays: days.slice(0, PREVIEW_DAY_COUNT),
    differingDays,
    summaries,
  };
}
