import type { DateFormatter } from '../dateFormatter';
import type { DayRange } from '../days';
import type { DiaryDay } from '../diaryDay';

export interface ReportOptions {
  range: DayRange;
  includesNotes: boolean;
  dateFormatter: DateFormatter;
}

export interface Report extends ReportOptions {
  /** Every calendar day of `range`, logged or not, oldest first. */
  days: DiaryDay[];
}
