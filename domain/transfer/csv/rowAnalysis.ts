import { isInRange, type DayKey, type DayRange } from '@/domain/days';
import { memoizeFunction } from '@/domain/memoize';
import { FLAG_SYMPTOM_IDS } from '@/domain/symptoms';
import type { Timestamp } from '@/domain/timestamps';
import type { ReportProgress } from '@/domain/transfer/progress';

import { GRADED_FIELDS, splitFoods } from './cellValues';
import type { ColumnMapping } from './columnMapping';
import {
  createImportedRange,
  DATE_ORDERS,
  parseDateText,
  splitDateTime,
  type DateOrder,
  type DateReadings,
} from './dateText';
import { isFennelExport } from './fennelExport';
import { forEachMappedRow } from './mappedRows';
import { isEmptyOrMidnight } from './timeText';

/** The fields whose values the user can give a meaning. */
export const VALUE_FIELDS = [
  'bristol',
  ...GRADED_FIELDS,
  ...FLAG_SYMPTOM_IDS,
  'bloodAmount',
  'color',
  'tags',
] as const;

export type ValueField = (typeof VALUE_FIELDS)[number];

export interface ValueCount {
  text: string;
  rowCount: number;
}

export interface DateOrderOption {
  order: DateOrder;
  /** A date of the file, and the day that it denotes in `order`. */
  exampleText: string;
  exampleDayKey: DayKey;
}

/** What the matched columns hold. One pass over the rows serves every question. */
export interface RowAnalysis {
  values: Record<ValueField, ValueCount[]>;
  /** Empty if no date depends on the order. */
  dateOrderOptions: DateOrderOption[];
  /** The only order that fits every date, if there is one. */
  inferredOrder: DateOrder | undefined;
  emptyDateRowCount: number;
  /** True if every time in the date column is midnight. An export has `timeUnknown` instead. */
  hasOnlyMidnights: boolean;
}

interface AnalyzedDate {
  text: string;
  readings: DateReadings;
  /** False for a date that is filled in ahead of its entry. */
  hasContent: boolean;
}

/** Bounds the questions per column. A value past the limit is treated as unanswered. */
const MAX_DISTINCT_VALUE_COUNT = 2000;

/** Counts one row for `text`, whatever its case. */
export function countValue(counts: Map<string, ValueCount>, text: string): void {
  const count = counts.get(text.toLowerCase());
  if (count) {
    count.rowCount += 1;
  } else if (counts.size < MAX_DISTINCT_VALUE_COUNT) {
    counts.set(text.toLowerCase(), { text, rowCount: 1 });
  }
}

export function sortValueCounts(counts: Map<string, ValueCount>): ValueCount[] {
  return [...counts.values()].sort((left, right) => right.rowCount - left.rowCount);
}

function analyzeDateOrder(allDates: AnalyzedDate[], range: DayRange) {
  const dates = allDates.filter(({ readings }) => new Set(Object.values(readings)).size > 1);
  const isImported = ({ readings }: AnalyzedDate, order: DateOrder) =>
    isInRange(readings[order] ?? '', range);
  // A date that no order can import, such as one with a mistyped year, rules out none.
  const decidingDates = dates.filter(
    (date) => date.hasContent && DATE_ORDERS.some((order) => isImported(date, order)),
  );
  const consistentOrders = DATE_ORDERS.filter(
    (order) =>
      dates.every(({ readings }) => readings[order] !== null) &&
      decidingDates.every((date) => isImported(date, order)),
  );

  const isAmbiguous = ({ readings }: AnalyzedDate) =>
    new Set(consistentOrders.map((order) => readings[order])).size > 1;
  const ambiguousDates = decidingDates.filter(isAmbiguous);
  const isOrderAmbiguous = ambiguousDates.length > 0;
  const dateOrderOptions = (isOrderAmbiguous ? consistentOrders : DATE_ORDERS).flatMap((order) => {
    const example = (isOrderAmbiguous ? ambiguousDates : decidingDates).find((date) =>
      isImported(date, order),
    );
    const exampleDayKey = example?.readings[order];
    return exampleDayKey ? [{ order, exampleText: example.text, exampleDayKey }] : [];
  });
  return { dateOrderOptions, inferredOrder: isOrderAmbiguous ? undefined : consistentOrders[0] };
}

export async function analyzeRows(
  mapping: ColumnMapping,
  now: Timestamp,
  reportProgress: ReportProgress,
): Promise<RowAnalysis> {
  const fieldCounts = VALUE_FIELDS.map((field) => ({
    field,
    counts: new Map<string, ValueCount>(),
  }));
  const getDate = memoizeFunction((text: string): AnalyzedDate => ({
    text,
    readings: parseDateText(text),
    hasContent: false,
  }));
  const dates = new Set<AnalyzedDate>();
  let emptyDateRowCount = 0;
  let hasOnlyMidnights = !isFennelExport(mapping);

  await forEachMappedRow(mapping, reportProgress, ({ cells, dateAbove, rejection }) => {
    const { dateText, timeText } = splitDateTime(cells.date ?? dateAbove ?? '');
    const date = getDate(dateText);
    if (DATE_ORDERS.every((order) => date.readings[order] === null)) {
      return;
    }
    dates.add(date);
    if (rejection) {
      return;
    }
    const hasContent = (cells.bristol ?? cells.count ?? cells.kind ?? cells.tags) !== undefined;
    date.hasContent ||= hasContent;
    emptyDateRowCount += hasContent && cells.date === undefined ? 1 : 0;
    hasOnlyMidnights &&= isEmptyOrMidnight(timeText);
    for (const { field, counts } of fieldCounts) {
      const text = cells[field];
      if (text !== undefined) {
        (field === 'tags' ? splitFoods(text) : [text]).forEach((value) =>
          countValue(counts, value),
        );
      }
    }
  });

  return {
    values: Object.fromEntries(
      fieldCounts.map(({ field, counts }) => [field, sortValueCounts(counts)]),
    ) as RowAnalysis['values'],
    ...analyzeDateOrder([...dates], createImportedRange(now)),
    emptyDateRowCount,
    hasOnlyMidnights,
  };
}
