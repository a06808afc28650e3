import { getDayStatus } from '@/domain/abnormality';
import { indexByDay, listCalendarDayKeys, type DayKey } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import {
  countMovements,
  createEmptyDay,
  groupByDay,
  isLoggedDay,
  type DiaryDay,
} from '@/domain/diaryDay';
import { countStoolGroups, STOOL_GROUPS } from '@/domain/insights/stoolTypes';
import { computeDayPoints } from '@/domain/insights/symptomPoints';
import { listMedicineNames, type Medicine } from '@/domain/medicine';
import { DAY_SYMPTOM_IDS, SYMPTOMS } from '@/domain/symptoms';

import { formatCsvText } from './csv/createCsvFile';
import type { TextFile } from './types';

interface DayColumn {
  name: string;
  /** Null and undefined become an empty cell. */
  getValue: (day: DiaryDay) => string | number | boolean | null | undefined;
}

/** The count of an unlogged day is unknown, so its cell is empty and not 0. */
function defineCountColumn(name: string, getCount: (day: DiaryDay) => number): DayColumn {
  return { name, getValue: (day) => (isLoggedDay(day) ? getCount(day) : null) };
}

function listColumns(medicines: readonly Medicine[]): DayColumn[] {
  return [
    { name: 'day', getValue: (day) => day.dayKey },
    { name: 'status', getValue: (day) => getDayStatus(day.entries) },
    defineCountColumn('movementCount', countMovements),
    ...STOOL_GROUPS.map((group) =>
      defineCountColumn(`${group}Count`, (day) => countStoolGroups([day])[group]),
    ),
    ...SYMPTOMS.filter(({ scope }) => scope === 'movement').map(({ id, listLevels }) =>
      defineCountColumn(`${id}Count`, (day) => listLevels(day).length),
    ),
    defineCountColumn('symptomPoints', computeDayPoints),
    { name: 'dietLogged', getValue: (day) => day.checkin !== null },
    { name: 'tags', getValue: (day) => day.checkin?.tags.join(';') },
    ...DAY_SYMPTOM_IDS.map((id): DayColumn => ({
      name: id,
      getValue: (day) => day.dayRecord?.[id],
    })),
    { name: 'factors', getValue: (day) => day.dayRecord?.factors.join(';') },
    {
      name: 'medicines',
      getValue: ({ dayRecord }) =>
        listMedicineNames(medicines, dayRecord?.medicineIds ?? []).join(';'),
    },
    { name: 'note', getValue: (day) => day.dayRecord?.note },
  ];
}

/** Returns each calendar day from the diary's first to `todayKey`, or to its last if that is later. */
function listCalendarDays(diary: Partial<Diary>, todayKey: DayKey): DiaryDay[] {
  const days = groupByDay(diary);
  const [oldestDay, newestDay] = [days.at(-1), days.at(0)];
  if (!oldestDay || !newestDay) {
    return [];
  }
  const daysByKey = indexByDay(days);
  return listCalendarDayKeys({
    firstDayKey: oldestDay.dayKey,
    lastDayKey: newestDay.dayKey > todayKey ? newestDay.dayKey : todayKey,
  }).map((dayKey) => daysByKey.get(dayKey) ?? createEmptyDay(dayKey));
}

export function isDaysFileHeader(columnNames: readonly string[]): boolean {
  return listColumns([]).every(({ name }) => columnNames.includes(name));
}

/** Returns a CSV with one row per day, which an import refuses. */
export function createDaysFile(diary: Partial<Diary>, todayKey: DayKey): TextFile {
  const columns = listColumns(diary.medicines ?? []);
  const rows = listCalendarDays(diary, todayKey).map((day) =>
    columns.map(({ getValue }) => getValue(day)),
  );
  return {
    name: `fennel-days-${todayKey}.csv`,
    content: formatCsvText(
      columns.map(({ name }) => name),
      rows,
    ),
  };
}
