import { isInRange, type DayKey } from '@/domain/days';
import type { FoodTagId } from '@/domain/diet';
import type { BristolType, Severity } from '@/domain/entry';
import { memoizeFunction } from '@/domain/memoize';
import {
  createTimestamp,
  getEpochMs,
  getTimestampForDay,
  resolveLocalDateTime,
  type Timestamp,
} from '@/domain/timestamps';
import { sanitizeText } from '@/domain/transfer/fieldSchemas';
import { quoteValue, truncateText } from '@/domain/transfer/invalidFile';
import type { ReadContext } from '@/domain/transfer/types';

import {
  NO_POOP,
  parseBloodAmount,
  parseBoolean,
  parseColor,
  parseFood,
  parseInteger,
  parseKind,
  parseMinutes,
  parseSeverity,
  parseType,
  splitFoods,
  type GradedField,
} from './cellValues';
import { findColumn, type ColumnMapping } from './columnMapping';
import { unescapeFormula } from './createCsvFile';
import {
  createImportedRange,
  FIRST_IMPORTED_YEAR,
  listPossibleDays,
  parseDateText,
  splitDateTime,
} from './dateText';
import type { Field } from './fields';
import type { Cells } from './mappedRows';
import type { ValueField } from './survey';
import { convertDayFraction, listAmbiguousTimes, parseTimeText, type ClockTime } from './timeText';
import { LEFT_OUT, type ValueMapping } from './valueMapping';

export interface RowTime {
  timestamp: Timestamp;
  timeUnknown: boolean;
  /** The day and time that the cells state. It depends on neither the clock nor the time zone. */
  wallClockKey: string;
}

export interface RowFoods {
  /** True if the row makes a check-in for its day, even one without tags. */
  isCheckin: boolean;
  tags: FoodTagId[];
  /** The names that go to the day's note. */
  notedNames: string[];
}

/** Leaves one row out. `message` is shown to the user. */
export class RowError extends Error {
  constructor(
    message: string,
    readonly isDamage = true,
  ) {
    super(message);
  }
}

const MIDNIGHT = '00:00:00';
const MAX_MOVEMENTS_PER_ROW = 50;

/** Returns the readers of a row's dates and times, which throw a `RowError` for unusable ones. */
export function createTimeReader(values: ValueMapping, { now, timeZone }: ReadContext) {
  const parseDate = memoizeFunction(parseDateText);
  const range = createImportedRange(now);

  function readDay(dateText: string, cell: string | undefined): DayKey {
    const readings = parseDate(dateText);
    const dayKey = readings[values.dateOrder];
    if (dayKey === null) {
      const cause = Object.values(readings).some(Boolean)
        ? 'The other dates in this file have another order.'
        : 'It must be a real date with a year, such as 2026-03-25.';
      throw new RowError(`The date is ${quoteValue(cell)}. ${cause}`);
    }
    if (!isInRange(dayKey, range)) {
      const cause = dayKey < range.firstDayKey ? `before ${FIRST_IMPORTED_YEAR}` : 'in the future';
      throw new RowError(`The date is ${quoteValue(cell)}, which is ${cause}.`, false);
    }
    return dayKey;
  }

  /** Returns null for no text, and for words such as "morning". */
  function readClockTime(text: string | undefined, period: string | undefined): ClockTime | null {
    const fullText = period === undefined || /[ap]/i.test(text ?? '') ? text : `${text} ${period}`;
    const clockTime = text === undefined ? null : parseTimeText(fullText ?? '');
    if (clockTime === null && /\d/.test(text ?? '')) {
      throw new RowError(
        `The time is ${quoteValue(fullText)}. It must be a time of day, such as 19:30 or 7:30 PM.`,
      );
    }
    return clockTime;
  }

  /** Unlike a time that follows a date, a time in its own cell can be a fraction of a day. */
  function readTimeCell({ time, period }: Cells): ClockTime | null {
    const ambiguousTimes = listAmbiguousTimes(time ?? '');
    if (ambiguousTimes) {
      throw new RowError(
        `The time is ${quoteValue(time)}. That could mean ${ambiguousTimes.join(' or ')}.`,
      );
    }
    return readClockTime(time && convertDayFraction(time), period);
  }

  function resolveClockTime(wallClockKey: string, { offset }: ClockTime): Timestamp {
    if (offset === null) {
      return resolveLocalDateTime(wallClockKey, timeZone);
    }
    // `Z` says nothing of the local time, so it becomes `timeZone`.
    return offset === 'Z'
      ? createTimestamp(getEpochMs(`${wallClockKey}Z`), timeZone)
      : wallClockKey + offset;
  }

  /** Reads a date cell, which can include a time, with the optional time and AM/PM cells. */
  function readRowTime(cells: Cells, dateAbove?: string): RowTime {
    const dateCell = cells.date ?? (values.fillsEmptyDates ? dateAbove : undefined);
    const { dateText, timeText } = splitDateTime(dateCell ?? '');
    const dayKey = readDay(dateText, dateCell);
    const inlineTime = cells.date === undefined ? null : readClockTime(timeText, cells.period);
    // Spreadsheets append midnight to a date that has no time.
    const hasInlineTime = inlineTime !== null && inlineTime.time !== MIDNIGHT;
    const clockTime = hasInlineTime ? inlineTime : (readTimeCell(cells) ?? inlineTime);
    const wallClockKey = clockTime ? `${dayKey}T${clockTime.time}` : dayKey;
    if (
      clockTime === null ||
      (clockTime === inlineTime && !hasInlineTime && values.hasOnlyMidnights)
    ) {
      return {
        timestamp: getTimestampForDay(dayKey, now, timeZone),
        timeUnknown: true,
        wallClockKey,
      };
    }
    return {
      timestamp: resolveClockTime(wallClockKey, clockTime),
      timeUnknown: false,
      wallClockKey,
    };
  }

  /** Reads `createdAt` or `updatedAt`. Neither is shown, so an unreadable one costs no row. */
  function readAuditTime(text: string | undefined): Timestamp | undefined {
    try {
      return text === undefined ? undefined : readRowTime({ date: text }).timestamp;
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      const isFuture = listPossibleDays(text ?? '').some((dayKey) => dayKey > range.lastDayKey);
      return isFuture ? now : undefined;
    }
  }

  return { readRowTime, readAuditTime };
}

/** Returns the readers of a row's values, which throw a `RowError` for text without a meaning. */
export function createValueReader(mapping: ColumnMapping, values: ValueMapping) {
  function createCellError(field: Field, cells: Cells, cause: string, isDamage = true): RowError {
    const columnName = truncateText(findColumn(mapping, field)?.name ?? field);
    return new RowError(`${columnName} is ${quoteValue(cells[field])}. ${cause}`, isDamage);
  }

  /** Returns undefined for an empty cell, and for a value that the user left out. */
  function readValue<Value>(
    field: ValueField,
    cells: Cells,
    parseValue: (text: string) => Value | undefined,
  ): Value | undefined {
    const cell = cells[field];
    const text = cell === undefined ? LEFT_OUT : values.resolveValue(field, cell);
    const value = text === LEFT_OUT ? undefined : parseValue(text);
    if (text !== LEFT_OUT && value === undefined) {
      throw createCellError(field, cells, 'Fennel doesn’t know what that means.');
    }
    return value;
  }

  function readSeverity(field: GradedField, cells: Cells): Severity | undefined {
    return readValue(field, cells, (text) => parseSeverity(text, values.getScale(field)));
  }

  function readExportFlag(field: 'dietLogged' | 'timeUnknown', cells: Cells): boolean {
    const value = parseBoolean(cells[field] ?? 'false');
    if (value === undefined) {
      throw createCellError(field, cells, 'It must be true or false.');
    }
    return value;
  }

  /** Returns null if the row states neither a movement nor a no-poop day. */
  function readStool(cells: Cells): { bristol: BristolType | null; count: number } | null {
    const count = parseInteger(cells.count ?? '1');
    if (count === undefined || count > MAX_MOVEMENTS_PER_ROW) {
      throw createCellError(
        'count',
        cells,
        `It must be a number from 0 to ${MAX_MOVEMENTS_PER_ROW}.`,
      );
    }
    const kind = parseKind(cells.kind ?? 'movement');
    if (kind === undefined) {
      throw createCellError('kind', cells, 'It must be movement or no_poop.');
    }
    const type = readValue('bristol', cells, parseType);
    if (type === undefined && cells.bristol !== undefined) {
      throw createCellError('bristol', cells, 'You chose to leave that out.', false);
    }

    const isNoPoop = kind === 'no_poop' || count === 0;
    if (isNoPoop && type) {
      throw createCellError('bristol', cells, 'A no-poop day can’t have a stool type.');
    }
    if (type === NO_POOP && !isNoPoop && (cells.count ?? cells.kind) !== undefined) {
      throw createCellError('bristol', cells, 'A movement needs a stool type from 1 to 7.');
    }
    if (isNoPoop || type === NO_POOP) {
      return { bristol: null, count: 1 };
    }
    return type === undefined ? null : { bristol: type, count };
  }

  function readDuration({ durationSec, durationMin }: Cells): number | undefined {
    return durationSec === undefined ? parseMinutes(durationMin ?? '') : parseInteger(durationSec);
  }

  function readDetails(cells: Cells) {
    const readFlag = (field: ValueField) => readValue(field, cells, parseBoolean);
    const bloodAmount = readValue('bloodAmount', cells, parseBloodAmount) ?? null;
    const blood = readFlag('blood') ?? bloodAmount !== null;
    return {
      color: readValue('color', cells, parseColor) ?? null,
      pain: readSeverity('pain', cells) ?? 0,
      strain: readSeverity('strain', cells) ?? 0,
      urgency: readSeverity('urgency', cells) ?? 0,
      blood,
      bloodAmount: blood ? bloodAmount : null,
      mucus: readFlag('mucus') ?? false,
      nocturnal: readFlag('nocturnal') ?? false,
      incomplete: readFlag('incomplete') ?? false,
      accident: readFlag('accident') ?? false,
      durationSec: readDuration(cells) ?? null,
    };
  }

  /** A time or a duration that is written in words is kept below the note. */
  function readNotes(cells: Cells, { timeUnknown }: RowTime): string {
    const { notes = '', time, durationSec, durationMin } = cells;
    const duration = readDuration(cells) === undefined ? (durationSec ?? durationMin) : undefined;
    const lines = [
      // Spaces around an exported note were typed in the app. Around any other, they are padding.
      unescapeFormula(cells.updatedAt === undefined ? notes.trim() : notes),
      timeUnknown && time && `Time: ${time}`,
      duration && `Duration: ${duration}`,
    ];
    return sanitizeText(lines.filter(Boolean).join('\n'));
  }

  function readFoods(cells: Cells): RowFoods {
    const foods = splitFoods(cells.tags ?? '').map((name) => {
      const meanings = splitFoods(values.resolveValue('tags', name));
      const tags = meanings.flatMap((meaning) => parseFood(meaning) ?? []);
      return { name, tags, isKnown: meanings.some(parseFood) };
    });
    const isCheckin =
      readExportFlag('dietLogged', cells) || (values.isFoodListComplete && foods.length > 0);
    return {
      isCheckin,
      tags: foods.flatMap(({ tags }) => tags),
      notedNames: foods
        .filter(({ isKnown }) => !isCheckin || !isKnown)
        .map(({ name }) => sanitizeText(name)),
    };
  }

  return { readStool, readDetails, readNotes, readFoods, readSeverity, readExportFlag };
}
