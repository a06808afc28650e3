import {
  createEmptyDayRecord,
  isEmptyDayRecord,
  MAX_STORED_DAY_NOTE_LENGTH,
  type DayRecord,
} from '@/domain/dayRecord';
import type { DayKey } from '@/domain/days';
import { normalizeTags, type DietCheckin, type FoodTagId } from '@/domain/diet';
import { createNoPoopEntry, type Severity } from '@/domain/entry';
import { listEntryDetails } from '@/domain/entryLabels';
import { sumValues } from '@/domain/insights/rates';
import { getDayKey, type Timestamp } from '@/domain/timestamps';
import { limitTimestamp } from '@/domain/transfer/recordVersions';

import { RowError } from './mappedRows';
import type { RowDetails, RowFoods } from './rowValues';

/** What one row says about its day rather than about an entry. */
interface RowDayContent {
  foods: RowFoods;
  /** True for a row that Fennel exported, which repeats all the foods of its day. */
  isExported: boolean;
  bloating: Severity | undefined;
  /** A no-poop entry has no symptoms, so those of its row go to the day record. */
  noPoopDetails: RowDetails | null;
  note: string;
}

interface CollectedDay {
  record: DayRecord;
  /** Null if the day has no check-in. */
  tags: Set<FoodTagId> | null;
  /** The lowest number of tags on an exported row of the day. */
  minExportedTagCount: number;
  noteLines: Set<string>;
  foodNames: Set<string>;
  /** An upper bound of the length of the day's note. */
  noteLength: number;
}

const FOODS_PREFIX = 'Foods: ';

function getMaxSeverity(left: Severity | null, right: Severity | undefined): Severity | null {
  return right !== undefined && right > (left ?? -1) ? right : left;
}

/** Describes the details other than pain and blood, for which a day record has no field. */
function describeOtherDetails(details: RowDetails, occurredAt: Timestamp): string {
  const entry = createNoPoopEntry({ id: '', occurredAt, now: occurredAt });
  return listEntryDetails({ ...entry, ...details, pain: 0, blood: false }).join(', ');
}

function addNoteTexts(day: CollectedDay, noteLines: string[], foodNames: string[]): void {
  const newTexts = [
    ...noteLines.filter((line) => !day.noteLines.has(line)),
    ...foodNames.filter((name) => !day.foodNames.has(name)),
  ];
  const noteLength = day.noteLength + sumValues(newTexts.map((text) => `${text}, `.length));
  if (noteLength > MAX_STORED_DAY_NOTE_LENGTH) {
    throw new RowError('Its day has more text than a note can hold.', false);
  }
  day.noteLength = noteLength;
  noteLines.forEach((line) => day.noteLines.add(line));
  foodNames.forEach((name) => day.foodNames.add(name));
}

function createDayRecord({ record, noteLines, foodNames }: CollectedDay): DayRecord {
  const foodLines = foodNames.size === 0 ? [] : [FOODS_PREFIX + [...foodNames].join(', ')];
  return { ...record, note: [...noteLines, ...foodLines].join('\n') };
}

/** Combines the rows of each day into its check-in and its day record. */
export function createDayCollector(now: Timestamp) {
  const days = new Map<DayKey, CollectedDay>();

  function getOrCreateDay(occurredAt: Timestamp): CollectedDay {
    const dayKey = getDayKey(occurredAt);
    const day = days.get(dayKey) ?? {
      record: createEmptyDayRecord(dayKey, limitTimestamp(occurredAt, now)),
      tags: null,
      minExportedTagCount: Infinity,
      noteLines: new Set(),
      foodNames: new Set(),
      noteLength: FOODS_PREFIX.length,
    };
    days.set(dayKey, day);
    return day;
  }

  function addRow(
    occurredAt: Timestamp,
    { foods, isExported, bloating, noPoopDetails, note }: RowDayContent,
  ): void {
    const day = getOrCreateDay(occurredAt);
    const { record } = day;
    const otherDetails = noPoopDetails ? describeOtherDetails(noPoopDetails, occurredAt) : '';
    addNoteTexts(day, [note, otherDetails].filter(Boolean), foods.notedNames);
    record.bloating = getMaxSeverity(record.bloating, bloating);
    if (noPoopDetails?.pain) {
      record.bellyPain = getMaxSeverity(record.bellyPain, noPoopDetails.pain);
    }
    if (noPoopDetails?.blood) {
      record.factors = ['bleeding'];
    }
    if (foods.isCheckin) {
      day.tags = new Set([...(day.tags ?? []), ...foods.tags]);
    }
    if (isExported) {
      day.minExportedTagCount = Math.min(day.minExportedTagCount, new Set(foods.tags).size);
    }
  }

  function listCheckins(): DietCheckin[] {
    return [...days.values()].flatMap(({ tags, record: { dayKey, updatedAt } }) =>
      tags ? [{ dayKey, tags: normalizeTags([...tags]), updatedAt }] : [],
    );
  }

  function listDayRecords(): DayRecord[] {
    return [...days.values()].map(createDayRecord).filter((record) => !isEmptyDayRecord(record));
  }

  function listInconsistentFoodDayKeys(): DayKey[] {
    return [...days.values()]
      .filter(({ tags, minExportedTagCount }) => tags !== null && tags.size > minExportedTagCount)
      .map(({ record }) => record.dayKey)
      .sort();
  }

  return { addRow, listCheckins, listDayRecords, listInconsistentFoodDayKeys };
}
