import type { Period } from '@/domain/insights/frequency';

import type { DateFormatter } from '../dateFormatter';
import type { DayRange } from '../days';
import type { DiaryDay } from '../diaryDay';

export interface ReportOptions {
  range: DayRange;
  includesNotes: boolean;
  dateFormatter: DateFormatter;
}

export interface Report extends ReportOptions, Pick<Period, 'frequency' | 'longestGap'> {
  /** Every calendar day of `range`, logged or not, oldest first. */
  days: DiaryDay[];
}
