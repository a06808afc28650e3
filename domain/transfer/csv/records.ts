import type { DayRecord } from '@/domain/dayRecord';
import type { DayKey } from '@/domain/days';
import type { DietCheckin } from '@/domain/diet';
import {
  createNoPoopEntry,
  isMovement,
  isNoPoopEntry,
  MAX_NOTES_LENGTH,
  type Entry,
} from '@/domain/entry';
import { FLAG_SYMPTOM_IDS, GRADED_SYMPTOM_IDS } from '@/domain/symptoms';
import { exceedsCharacterCount, formatCount } from '@/domain/text';
import { getDayKey } from '@/domain/timestamps';
import {
  createLimitError,
  InvalidFileError,
  InvalidValueError,
  quoteValue,
} from '@/domain/transfer/invalidFile';
import type { ReportProgress } from '@/domain/transfer/progress';
import {
  createDuplicateIdCheck,
  ENTRY_CONTENT_FIELDS,
  hasEqualFields,
  indexNewestVersions,
  limitTimestamp,
} from '@/domain/transfer/recordVersions';
import type { Imported, ReadContext } from '@/domain/transfer/types';

import type { ColumnMapping } from './columnMapping';
import { createDayCollector } from './dayCollector';
import { checkTruncation, isFennelExport } from './fennelExport';
import { FIELDS, type Field } from './fields';
import { forEachMappedRow, RowError, type MappedRow, type RowRejection } from './mappedRows';
import { createIdSource } from './rowIds';
import { createTimeReader, type RowTime } from './rowTime';
import { createValueReader, type RowDetails, type RowStool } from './rowValues';
import { MAX_ROW_COUNT } from './splitRows';
import type { ValueMapping } from './valueMapping';

// Step 4 of an import: the rows become entries, check-ins and day records.

interface ExcludedRow {
  rowNumber: number;
  reason: string;
}

export interface CsvRecords {
  entries: Entry[];
  checkins: DietCheckin[];
  dayRecords: DayRecord[];
  /**
   * The days of an edited export on which a row lacks a food that another has, oldest first. The
   * food was either added to one row or removed from the other, and the check-in keeps it.
   */
  inconsistentFoodDayKeys: DayKey[];
  /** The details that the file has a column for. An import leaves an entry's other details alone. */
  statedFields: (keyof Entry)[];
  /** The rows that the filter drops come last, since they can far outnumber the others. */
  excludedRows: ExcludedRow[];
}

interface RowEntry extends Imported<Entry> {
  rowNumber: number;
}

const ENTRY_FIELDS_BY_FIELD: Partial<Record<Field, (keyof Entry)[]>> = {
  ...Object.fromEntries([...GRADED_SYMPTOM_IDS, ...FLAG_SYMPTOM_IDS].map((id) => [id, [id]])),
  color: ['color'],
  bloodAmount: ['blood', 'bloodAmount'],
  durationMin: ['durationSec'],
  durationSec: ['durationSec'],
  notes: ['notes'],
};

/** Keeps the newest row of each id. An exact duplicate is dropped without being listed. */
function removeOlderVersions(rowEntries: RowEntry[], excludedRows: ExcludedRow[]): RowEntry[] {
  const newestById = indexNewestVersions(rowEntries, ({ id }) => id);
  return rowEntries.filter((version) => {
    const { record, rowNumber } = version;
    const newest = newestById.get(record.id) ?? version;
    if (newest !== version && !hasEqualFields(record, newest.record, ENTRY_CONTENT_FIELDS)) {
      excludedRows.push({
        rowNumber,
        reason: 'Another row has the same id and was updated later.',
      });
    }
    return newest === version;
  });
}

/** A day holds either movements or one no-poop entry. */
function removeDayConflicts(versions: RowEntry[], excludedRows: ExcludedRow[]): Entry[] {
  const movements = versions.map(({ record }) => record).filter(isMovement);
  const loggedDayKeys = new Set(movements.map(({ dayKey }) => dayKey));

  return versions.flatMap(({ record, rowNumber }) => {
    if (isNoPoopEntry(record) && loggedDayKeys.has(record.dayKey)) {
      excludedRows.push({ rowNumber, reason: 'It says no poop on a day that another row covers.' });
      return [];
    }
    loggedDayKeys.add(record.dayKey);
    return [record];
  });
}

function catchRowError(readRow: () => void): RowRejection | null {
  try {
    readRow();
    return null;
  } catch (error) {
    if (error instanceof RowError) {
      return { reason: error.message, isCorrupt: error.isCorrupt };
    }
    if (error instanceof InvalidValueError) {
      return {
        reason: `Its ${error.fieldName} is ${quoteValue(error.value)}. ${error.reason}`,
        isCorrupt: true,
      };
    }
    throw error;
  }
}

/** Throws an `InvalidFileError` for a damaged export. In any other file, a bad row is left out. */
export async function readCsvRecords(
  mapping: ColumnMapping,
  values: ValueMapping,
  context: ReadContext,
  reportProgress: ReportProgress,
): Promise<CsvRecords> {
  const isExport = isFennelExport(mapping);
  // A row without an id was added to the export by hand.
  const isExportedRow = ({ cells }: MappedRow) => isExport && cells.id !== undefined;
  const { readRowTime, readAuditTime } = createTimeReader(mapping, values, context);
  const reader = createValueReader(mapping, values);
  const { readStatedId, deriveId } = createIdSource(mapping);
  const checkDuplicateId = createDuplicateIdCheck();
  const rowEntries: RowEntry[] = [];
  const days = createDayCollector(context.now);
  const excludedRows: ExcludedRow[] = [];
  const filteredRows: ExcludedRow[] = [];

  function addEntries(
    row: MappedRow,
    time: RowTime,
    stool: RowStool,
    details: RowDetails,
    notes: string,
  ): void {
    const { source, cells } = row;
    const { bristol, count } = stool;
    const occurredAt = time.timestamp;
    const createdAt = readAuditTime(cells.createdAt) ?? occurredAt;
    const updatedAt = readAuditTime(cells.updatedAt);
    const timeUnknown = time.timeUnknown || reader.readExportFlag('timeUnknown', cells);

    for (let index = 0; index < count; index += 1) {
      const id = (index === 0 ? readStatedId(row) : undefined) ?? deriveId(time, bristol);
      const fields = {
        id,
        occurredAt,
        timeUnknown,
        dayKey: getDayKey(occurredAt),
        notes: index === 0 ? notes : '',
        createdAt,
        updatedAt: limitTimestamp(updatedAt ?? createdAt, context.now),
      };
      const record: Entry =
        bristol === null
          ? { ...createNoPoopEntry({ id, occurredAt, now: createdAt }), ...fields }
          : { kind: 'movement', bristol, ...fields, ...details };
      const rowEntry = { record, canOverwrite: updatedAt !== undefined, rowNumber: source.number };
      checkDuplicateId(rowEntry, `Row ${source.number}`);
      rowEntries.push(rowEntry);
    }
  }

  function readRow(row: MappedRow): void {
    const { cells } = row;
    const time = readRowTime(cells, row.dateAbove);
    const stool = reader.readStool(cells);
    const details = reader.readDetails(cells);
    const foods = reader.readFoods(cells);
    const bloating = reader.readSeverity('bloating', cells);
    const notes = reader.readNotes(cells, time);
    const isNoteTooLong = exceedsCharacterCount(notes, MAX_NOTES_LENGTH);

    days.addRow(time.timestamp, {
      foods,
      isExported: isExportedRow(row),
      bloating,
      noPoopDetails: stool?.bristol === null ? details : null,
      note: stool && isNoteTooLong ? notes : '',
    });
    if (stool) {
      addEntries(row, time, stool, details, isNoteTooLong ? '' : notes);
    } else if (!foods.isCheckin && foods.notedNames.length === 0 && bloating === undefined) {
      throw new RowError('It has no stool type.');
    } else if (notes !== '' || cells.kind !== undefined || Object.values(details).some(Boolean)) {
      throw new RowError('It has no stool type, so only its foods and bloating are kept.');
    }
  }

  function rejectRow(row: MappedRow, { reason, isCorrupt, isFiltered }: RowRejection): void {
    const rowNumber = row.source.number;
    if (isCorrupt && isExportedRow(row)) {
      throw new InvalidFileError(`Row ${rowNumber}: ${reason}`);
    }
    (isFiltered ? filteredRows : excludedRows).push({ rowNumber, reason });
  }

  if (isExport) {
    checkTruncation(mapping);
  }
  await forEachMappedRow(mapping, reportProgress, (row) => {
    const rejection = row.rejection ?? catchRowError(() => readRow(row));
    if (rejection) {
      rejectRow(row, rejection);
    }
    if (rowEntries.length > MAX_ROW_COUNT) {
      throw createLimitError(`This file has over ${formatCount(MAX_ROW_COUNT, 'movement')}`);
    }
  });

  const entries = removeDayConflicts(removeOlderVersions(rowEntries, excludedRows), excludedRows);
  return {
    entries,
    checkins: days.listCheckins(),
    dayRecords: days.listDayRecords(),
    inconsistentFoodDayKeys: days.listInconsistentFoodDayKeys(),
    statedFields: FIELDS.filter((field) => mapping.columnIndexes[field] !== undefined).flatMap(
      (field) => ENTRY_FIELDS_BY_FIELD[field] ?? [],
    ),
    excludedRows: excludedRows
      .sort((left, right) => left.rowNumber - right.rowNumber)
      .concat(filteredRows),
  };
}
