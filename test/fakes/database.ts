import type { DayKeyQuery, DiaryDatabase, Repos } from '@/database/types';
import type { DayRange } from '@/domain/days';
import type { DietCheckin } from '@/domain/diet';
import { isNoPoopEntry, type Entry } from '@/domain/entry';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTaskQueue } from '@/domain/taskQueue';

function createEmptyTables() {
  return {
    entries: [] as Entry[],
    checkins: [] as DietCheckin[],
    settings: DEFAULT_SETTINGS,
    patternDigest: null,
    timerSession: null,
  };
}

function filterByRange(rows, { firstDayKey, lastDayKey }: DayRange) {
  return rows.filter(({ dayKey }) => dayKey >= firstDayKey && dayKey <= lastDayKey);
}

function listDayKeys(rows, { beforeDayKey, limit }: DayKeyQuery) {
  return [...new Set(rows.map((row) => row.dayKey))]
    .filter((dayKey) => beforeDayKey === null || dayKey < beforeDayKey)
    .sort()
    .reverse()
    .slice(0, limit);
}

function upsertRows(storedRows, newRows, primaryKey: string) {
  return [...new Map([...storedRows, ...newRows].map((row) => [row[primaryKey], row])).values()];
}

function assertOneMarkPerDay(entries: Entry[]) {
  const dayKeys = entries.filter(isNoPoopEntry).map((entry) => entry.dayKey);
  if (new Set(dayKeys).size < dayKeys.length) {
    throw new Error('UNIQUE constraint failed: entries.dayKey');
  }
}

/** An in-memory `DiaryDatabase`. Tests read and seed the stored rows through `tables`. */
export function createFakeDatabase() {
  const enqueueTask = createTaskQueue();
  const tables = createEmptyTables();
  let writeCountBeforeFailure = Infinity;

  function writeTables(changes) {
    writeCountBeforeFailure -= 1;
    if (writeCountBeforeFailure === -1) {
      throw new Error('write rejected by failNextWrite()');
    }
    Object.assign(tables, changes);
    assertOneMarkPerDay(tables.entries);
  }

  const repos: Repos = {
    entryRepo: {
      findById: async (id) => tables.entries.find((entry) => entry.id === id) ?? null,
      listInRange: async (range, filter) =>
        filterByRange(tables.entries, range).filter(
          ({ notes }) => !filter?.requiresNotes || notes !== '',
        ),
      listDayKeys: async (query) => listDayKeys(tables.entries, query),
      saveAll: async (entries) =>
        writeTables({ entries: upsertRows(tables.entries, entries, 'id') }),
      deleteByIds: async (ids) =>
        writeTables({ entries: tables.entries.filter(({ id }) => !ids.includes(id)) }),
    },
    checkinRepo: {
      listInRange: async (range) => filterByRange(tables.checkins, range),
      listDayKeys: async (query) => listDayKeys(tables.checkins, query),
      saveAll: async (checkins) =>
        writeTables({ checkins: upsertRows(tables.checkins, checkins, 'dayKey') }),
    },
    settingsRepo: {
      readSettings: async () => tables.settings,
      updateSettings: async (changes) =>
        writeTables({ settings: { ...tables.settings, ...changes } }),
      readPatternDigest: async () => tables.patternDigest,
      savePatternDigest: async (patternDigest) => writeTables({ patternDigest }),
      readTimerSession: async () => tables.timerSession,
      saveTimerSession: async (timerSession) => writeTables({ timerSession }),
    },
  };

  async function runWithRollback(task) {
    const snapshot = { ...tables };
    try {
      return await task(repos);
    } catch (error) {
      Object.assign(tables, snapshot);
      throw error;
    }
  }

  const database = {
    openDatabase: jest.fn(async () => 'opened'),
    runQuery: jest.fn((task) => enqueueTask(() => task(repos))),
    runTransaction: jest.fn((task) => enqueueTask(() => runWithRollback(task))),
    resetDatabase: jest.fn(() => enqueueTask(async () => writeTables(createEmptyTables()))),
  } satisfies DiaryDatabase;

  return {
    ...database,
    tables,
    /** Makes one repo write throw, after `skipCount` further writes have succeeded. */
    failNextWrite({ skipCount = 0 } = {}) {
      writeCountBeforeFailure = skipCount;
    },
  };
}
