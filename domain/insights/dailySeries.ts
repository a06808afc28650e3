import { getDayStatus, type DayStatus } from '@/domain/abnormality';
import { DAY_FACTOR_LABELS, DAY_FACTORS, type DayRecord } from '@/domain/dayRecord';
import { listCalendarDayKeys, type DayKey, type DayRange } from '@/domain/days';
import { countMovements, getDay, isLoggedDay, type DiaryDay } from '@/domain/diaryDay';
import type { Severity } from '@/domain/entry';
import { sortMedicines, type Medicine } from '@/domain/medicine';
import { SYMPTOMS } from '@/domain/symptoms';

import { countStoolGroups, type StoolGroupCounts } from './stoolTypes';

export interface DailyCount extends StoolGroupCounts {
  dayKey: DayKey;
  status: DayStatus;
  movementCount: number;
}

/** A symptom, factor or medicine over the calendar days of a range. */
export interface Strip {
  id: string;
  kind: 'symptom' | 'factor' | 'medicine';
  label: string;
  /** If false, each level is 0 or 1. */
  isGraded: boolean;
  /** The highest level of each calendar day, oldest first. 0 means that it did not occur. */
  levels: Severity[];
}

/** Returns a diary day, empty or not, for each calendar day of `range`, oldest first. */
function listCalendarDays(days: readonly DiaryDay[], range: DayRange): DiaryDay[] {
  return listCalendarDayKeys(range).map((dayKey) => getDay(days, dayKey));
}

/** Returns a count for each calendar day of `range`, oldest first. */
export function listDailyCounts(days: readonly DiaryDay[], range: DayRange): DailyCount[] {
  return listCalendarDays(days, range).map((day) => ({
    dayKey: day.dayKey,
    status: getDayStatus(day.entries),
    movementCount: countMovements(day),
    ...countStoolGroups([day]),
  }));
}

function findMaxLevel(levels: number[]): Severity {
  return ([3, 2, 1] as const).find((level) => levels.includes(level)) ?? 0;
}

/** Returns a strip for each symptom, then factor, then medicine that occurred in `range`. */
export function listStrips(
  days: readonly DiaryDay[],
  range: DayRange,
  medicines: readonly Medicine[],
): Strip[] {
  const calendarDays = listCalendarDays(days, range);

  function listFlagLevels(isSet: (record: DayRecord) => boolean): Severity[] {
    return calendarDays.map(({ dayRecord }) => (dayRecord && isSet(dayRecord) ? 1 : 0));
  }

  const symptomStrips = SYMPTOMS.map(({ id, label, isGraded, listLevels }): Strip => ({
    id,
    kind: 'symptom',
    label,
    isGraded,
    levels: calendarDays.map((day) => findMaxLevel(listLevels(day))),
  }));
  // Bleeding is stored as a factor and already has a strip as a symptom.
  const factorStrips = DAY_FACTORS.filter((factor) => factor !== 'bleeding').map(
    (factor): Strip => ({
      id: factor,
      kind: 'factor',
      label: DAY_FACTOR_LABELS[factor],
      isGraded: false,
      levels: listFlagLevels((record) => record.factors.includes(factor)),
    }),
  );
  const medicineStrips = sortMedicines(medicines).map(({ id, name }): Strip => ({
    id: `medicine-${id}`,
    kind: 'medicine',
    label: name,
    isGraded: false,
    levels: listFlagLevels((record) => record.medicineIds.includes(id)),
  }));

  return [...symptomStrips, ...factorStrips, ...medicineStrips].filter(
    (strip) => countStripDays(strip) > 0,
  );
}

export function countStripDays({ levels }: Strip): number {
  return levels.filter((level) => level > 0).length;
}

/** Returns the top of the count axis. It is even, so the middle grid line is a whole number. */
export function computeAxisMax(dailyCounts: readonly DailyCount[]): number {
  return 2 * Math.ceil(Math.max(1, ...dailyCounts.map((day) => day.movementCount)) / 2);
}

/** Returns whether `day` has an entry or a day record, which are what the series show. */
export function isRecordedDay(day: DiaryDay): boolean {
  return isLoggedDay(day) || day.dayRecord !== null;
}
