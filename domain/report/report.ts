import type { DateFormatter } from '@/domain/dateFormatter';
import { isEmptyDayRecord } from '@/domain/dayRecord';
import type { DayRange } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import { isRecordedDay } from '@/domain/insights/dailySeries';
import type { MovementGap, Period } from '@/domain/insights/frequency';
import type { MarkerComparison } from '@/domain/insights/markerComparison';
import type { Medicine } from '@/domain/medicine';
import type { FoodTrial } from '@/domain/trial/foodTrial';
import type { TrialResult } from '@/domain/trial/trialResult';

export const REPORT_DAY_COUNTS = [14, 30, 90];

export const POINTS_EXPLANATION =
  'Symptom points add up a day’s stool types and symptoms, and are no clinical score.';

const REDACTED_MARKER_LABEL = 'A change';

export interface ReportSwitches {
  includesNotes: boolean;
  includesPeriod: boolean;
  includesMedicines: boolean;
}

/** What the diary holds for `range`. */
export interface ReportData extends Period {
  range: DayRange;
  longestGap: MovementGap | null;
  medicines: Medicine[];
  /** One for each marker in `range`, oldest first. */
  comparisons: MarkerComparison[];
  endedTrials: { trial: FoodTrial; result: TrialResult }[];
}

/** The input of the renderers. It has no content that a switch excludes. */
export interface Report extends ReportData {
  switches: ReportSwitches;
  dateFormatter: DateFormatter;
}

function redactDay(day: DiaryDay, switches: ReportSwitches): DiaryDay {
  const { includesNotes, includesPeriod, includesMedicines } = switches;
  const dayRecord = day.dayRecord && {
    ...day.dayRecord,
    factors: day.dayRecord.factors.filter((factor) => includesPeriod || factor !== 'period'),
    medicineIds: includesMedicines ? day.dayRecord.medicineIds : [],
    note: includesNotes ? day.dayRecord.note : '',
  };
  return {
    ...day,
    entries: includesNotes ? day.entries : day.entries.map((entry) => ({ ...entry, notes: '' })),
    dayRecord: dayRecord && !isEmptyDayRecord(dayRecord) ? dayRecord : null,
  };
}

/** A marker's label often names a medicine, in any spelling. */
function redactMarkerLabel(comparison: MarkerComparison): MarkerComparison {
  return { ...comparison, marker: { ...comparison.marker, label: REDACTED_MARKER_LABEL } };
}

/**
 * Returns `range` without the days before the diary began. Unlogged days after that stay, because
 * they can be days without a movement.
 */
export function trimReportRange(
  range: DayRange,
  { days, countedRange }: Pick<Period, 'days' | 'countedRange'>,
): DayRange {
  const [firstDayKey = range.firstDayKey] = [countedRange?.firstDayKey, days.at(-1)?.dayKey]
    .filter((dayKey) => dayKey !== undefined)
    .sort();
  return { ...range, firstDayKey };
}

export function createReport(
  data: ReportData,
  switches: ReportSwitches,
  dateFormatter: DateFormatter,
): Report {
  const days = data.days
    .map((day) => redactDay(day, switches))
    .filter((day) => isRecordedDay(day) || day.checkin !== null);
  return {
    ...data,
    days,
    range: trimReportRange(data.range, { ...data, days }),
    medicines: switches.includesMedicines ? data.medicines : [],
    comparisons: switches.includesMedicines
      ? data.comparisons
      : data.comparisons.map(redactMarkerLabel),
    switches,
    dateFormatter,
  };
}

/** Returns "Dec 11, 2026 – Jan 9, 2027", or one date for a range of one day. */
export function formatRange(
  { firstDayKey, lastDayKey }: DayRange,
  { formatDate }: DateFormatter,
  style: 'short' | 'shortWithYear' = 'shortWithYear',
): string {
  return [...new Set([firstDayKey, lastDayKey])]
    .map((dayKey) => formatDate(dayKey, style))
    .join(' – ');
}

/** A bare "Pain" among the absent symptoms would read as a denial of belly pain. */
export function formatSymptomLabel({ id, label }: { id: string; label: string }): string {
  return id === 'pain' ? `${label} with a movement` : label;
}
