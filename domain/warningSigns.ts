import { hasWarningSign, SEVERE_PAIN } from './abnormality';
import type { DayRecord } from './dayRecord';
import { createTrailingRange, DAYS_PER_WEEK, isInRange, shiftDayKey, type DayKey } from './days';
import { getDay, groupByDay, type DiaryDay } from './diaryDay';
import type { Entry } from './entry';

const MIN_REPEATED_BLEEDING_DAY_COUNT = 3;
const MIN_URGENT_BLOODY_MOVEMENT_COUNT = 6;

export interface Warning {
  title: string;
  message: string;
}

const EMERGENCY_ADVICE = 'Get emergency help for heavy bleeding, severe pain or feeling faint.';

const SINGLE_SIGN_WARNING: Warning = {
  title: 'Worth keeping an eye on',
  message: `Blood, black, red or pale stool, or severe pain is often harmless as a one-off, and a doctor can check it. Get advice soon for black stool or bloody diarrhea.\n${EMERGENCY_ADVICE}`,
};

function hasBleeding(record: DayRecord | null): boolean {
  return record !== null && record.factors.includes('bleeding');
}

function countBloodyMovements({ entries }: DiaryDay): number {
  return entries.filter((entry) => entry.blood).length;
}

export function hasDayWarningSign({ entries, dayRecord }: DiaryDay): boolean {
  return (
    entries.some(hasWarningSign) || hasBleeding(dayRecord) || dayRecord?.bellyPain === SEVERE_PAIN
  );
}

function findBleedingWarning(weekDays: readonly DiaryDay[], todayKey: DayKey): Warning | null {
  // Yesterday counts too, so that the advice does not end at midnight.
  const recentDayKeys = { today: todayKey, yesterday: shiftDayKey(todayKey, -1) };
  for (const [dayName, dayKey] of Object.entries(recentDayKeys)) {
    const movementCount = countBloodyMovements(getDay(weekDays, dayKey));
    if (movementCount >= MIN_URGENT_BLOODY_MOVEMENT_COUNT) {
      return {
        title: `Blood in ${movementCount} movements ${dayName}`,
        message: `Please get medical advice today.\n${EMERGENCY_ADVICE}`,
      };
    }
  }

  const dayCount = weekDays.filter(
    (day) => countBloodyMovements(day) > 0 || hasBleeding(day.dayRecord),
  ).length;
  if (dayCount < MIN_REPEATED_BLEEDING_DAY_COUNT) {
    return null;
  }
  return {
    title: `Blood on ${dayCount} of the last 7 days`,
    message: `Please tell your doctor or care team.\n${EMERGENCY_ADVICE}`,
  };
}

/** Returns the note of Home. `weekDays` are the diary days of the last 7 calendar days. */
export function findWeekWarning(weekDays: readonly DiaryDay[], todayKey: DayKey): Warning | null {
  const hasSignToday = hasDayWarningSign(getDay(weekDays, todayKey));
  return findBleedingWarning(weekDays, todayKey) ?? (hasSignToday ? SINGLE_SIGN_WARNING : null);
}

/** The unsaved record of a form or a sheet. */
export type DraftRecord = { entry: Entry } | { dayRecord: DayRecord };

/** Returns the note for `draft` as if it were saved, or null if it holds no warning sign. */
export function findDraftWarning(
  draft: DraftRecord,
  weekDays: readonly DiaryDay[],
  todayKey: DayKey,
): Warning | null {
  const entries = 'entry' in draft ? [draft.entry] : [];
  const dayRecords = 'dayRecord' in draft ? [draft.dayRecord] : [];
  if (!groupByDay({ entries, dayRecords }).some(hasDayWarningSign)) {
    return null;
  }

  const otherEntries = weekDays
    .flatMap((day) => day.entries)
    .filter(({ id }) => id !== entries[0]?.id);
  const weekRange = createTrailingRange(todayKey, DAYS_PER_WEEK);
  // groupByDay keeps the last record of a day, so the draft replaces the stored one.
  const daysWithDraft = groupByDay({
    entries: [...otherEntries, ...entries],
    dayRecords: [...weekDays.flatMap((day) => day.dayRecord ?? []), ...dayRecords],
  }).filter(({ dayKey }) => isInRange(dayKey, weekRange));
  return findBleedingWarning(daysWithDraft, todayKey) ?? SINGLE_SIGN_WARNING;
}
