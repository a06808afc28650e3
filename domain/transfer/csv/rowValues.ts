import type { FoodTagId } from '@/domain/diet';
import type { BristolType, Entry, Severity } from '@/domain/entry';
import { memoizeFunction } from '@/domain/memoize';
import { type FLAG_SYMPTOM_IDS, type GRADED_SYMPTOM_IDS } from '@/domain/symptoms';
import { sanitizeText } from '@/domain/transfer/fieldSchemas';
import { abbreviateText, quoteValue } from '@/domain/transfer/invalidFile';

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
import type { Field } from './fields';
import { RowError, type Cells } from './mappedRows';
import type { ValueField } from './rowAnalysis';
import type { RowTime } from './rowTime';
import { EXCLUDED_VALUE, type ValueMapping } from './valueMapping';

export interface RowStool {
  /** Null for a no-poop day. */
  bristol: BristolType | null;
  count: number;
}

export type RowDetails = Pick<
  Entry,
  | (typeof GRADED_SYMPTOM_IDS | typeof FLAG_SYMPTOM_IDS)[number]
  | 'color'
  | 'bloodAmount'
  | 'durationSec'
>;

export interface RowFoods {
  /** True if the row makes a check-in for its day, even one without tags. */
  isCheckin: boolean;
  tags: FoodTagId[];
  /** The names that go to the day's note. */
  notedNames: string[];
}

const MAX_MOVEMENTS_PER_ROW = 50;

/** Returns the readers of a row's values, which throw a `RowError` for text without a meaning. */
export function createValueReader(mapping: ColumnMapping, values: ValueMapping) {
  function createCellError(field: Field, cells: Cells, cause: string, isCorrupt = true): RowError {
    const columnName = abbreviateText(findColumn(mapping, field)?.name ?? field);
    return new RowError(`${columnName} is ${quoteValue(cells[field])}. ${cause}`, isCorrupt);
  }

  /** The reader returns undefined for an empty cell, and for a value that the user left out. */
  function createFieldReader<Value>(
    field: ValueField,
    parseValue: (text: string) => Value | undefined,
  ) {
    const interpretCell = memoizeFunction((cell: string) => {
      const text = values.resolveValue(field, cell);
      return { isExcluded: text === EXCLUDED_VALUE, value: parseValue(text) };
    });
    return (cells: Cells): Value | undefined => {
      const cell = cells[field];
      if (cell === undefined) {
        return undefined;
      }
      const { isExcluded, value } = interpretCell(cell);
      if (!isExcluded && value === undefined) {
        throw createCellError(field, cells, 'Fennel doesn’t know what that means.');
      }
      return value;
    };
  }

  const readType = createFieldReader('bristol', parseType);
  const readColor = createFieldReader('color', parseColor);
  const readBloodAmount = createFieldReader('bloodAmount', parseBloodAmount);
  const getFlagReader = memoizeFunction((field: ValueField) =>
    createFieldReader(field, parseBoolean),
  );
  const getSeverityReader = memoizeFunction((field: GradedField) =>
    createFieldReader(field, (text) => parseSeverity(text, values.getScale(field))),
  );

  function readSeverity(field: GradedField, cells: Cells): Severity | undefined {
    return getSeverityReader(field)(cells);
  }

  function readExportFlag(field: 'dietLogged' | 'timeUnknown', cells: Cells): boolean {
    const value = parseBoolean(cells[field] ?? 'false');
    if (value === undefined) {
      throw createCellError(field, cells, 'It must be true or false.');
    }
    return value;
  }

  /** Returns null if the row states neither a movement nor a no-poop day. */
  function readStool(cells: Cells): RowStool | null {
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
    const type = readType(cells);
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

  function readDetails(cells: Cells): RowDetails {
    const readFlag = (field: ValueField) => getFlagReader(field)(cells);
    const bloodAmount = readBloodAmount(cells) ?? null;
    const blood = readFlag('blood') ?? bloodAmount !== null;
    return {
      color: readColor(cells) ?? null,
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

  const interpretFood = memoizeFunction((name: string) => {
    const meanings = splitFoods(values.resolveValue('tags', name));
    const tags = meanings.flatMap((meaning) => parseFood(meaning) ?? []);
    return { name, tags, isKnown: meanings.some(parseFood) };
  });

  function readFoods(cells: Cells): RowFoods {
    const foods = cells.tags === undefined ? [] : splitFoods(cells.tags).map(interpretFood);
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
