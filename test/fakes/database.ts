import type { DayKeyQuery, DiaryDatabase, Repos } from '@/database/types';
import { isAbnormalDay } from '@/domain/abnormality';
import { isInRange } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import { isMovement, isNoPoopEntry, type Entry } from '@/domain/entry';
import {
  createCheckinSearchText,
  createDayRecordSearchText,
  createEntrySearchText,
  createSearchText,
} from '@/domain/history/search';
import { createEmptyDiary, mapRecordNames, RECORD_TYPES } from '@/domain/recordTypes';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTaskQueue } from '@/domain/taskQueue';

function createEmptyTables() {
  return {
    ...createEmptyDiary(),
    drafts: null,
    settings: DEFAULT_SETTINGS,
    patternDigest: null,
    timerSession: null,
  };
}

function listDayKeys(rows, { beforeDayKey, limit }: DayKeyQuery) {
  return [...new Set(rows.map((row) => row.dayKey))]
    .filter((dayKey) => beforeDayKey === null || dayKey < beforeDayKey)
    .sort()
    .reverse()
    .slice(0, limit);
}

function searchRecords(tables, { terms, isAbnormalOnly, isBloodOnly }, { limit, offset }) {
  const containsTerms = (text) => terms.every((term) => text.includes(term));
  const passesFilters = (entry) =>
    (!isAbnormalOnly || isAbnormalDay([entry])) && (!isBloodOnly || entry.blood);
  const getDayText = (record) =>
    createSearchText(
      createDayRecordSearchText(record),
      ...tables.medicines
        .filter(({ id }) => record.medicineIds.includes(id))
        .map(({ name }) => name),
    );

  const matches = groupByDay(tables).flatMap(({ dayKey, entries, checkin, dayRecord }) => {
    const isDayMatch =
      terms.length > 0 && ((!isAbnormalOnly && !isBloodOnly) || entries.some(passesFilters));
    const isBleedingMatch =
      isBloodOnly && !isAbnormalOnly && dayRecord?.factors.includes('bleeding');
    return [
      ...entries
        .filter((entry) => passesFilters(entry) && containsTerms(createEntrySearchText(entry)))
        .map(({ id }) => ({ recordName: 'entries', key: id })),
      checkin &&
        isDayMatch &&
        containsTerms(createCheckinSearchText(checkin)) && { recordName: 'checkins', key: dayKey },
      dayRecord &&
        (isDayMatch || isBleedingMatch) &&
        containsTerms(getDayText(dayRecord)) && { recordName: 'dayRecords', key: dayKey },
    ].filter(Boolean);
  });
  return { matches: matches.slice(offset, offset + limit), totalCount: matches.length };
}

function assertOneNoPoopEntryPerDay(entries: Entry[]) {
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
    assertOneNoPoopEntryPerDay(tables.entries);
  }

  function createRepo(name) {
    const { getKey } = RECORD_TYPES[name];
    return {
      listAll: async () => tables[name],
      listByKeys: async (keys) => tables[name].filter((row) => keys.includes(getKey(row))),
      listInRange: async (range) => tables[name].filter((row) => isInRange(row.dayKey, range)),
      listDayKeys: async (query) => listDayKeys(tables[name], query),
      saveAll: async (rows) =>
        writeTables({
          [name]: [
            ...new Map([...tables[name], ...rows].map((row) => [getKey(row), row])).values(),
          ],
        }),
      deleteByKeys: async (keys) =>
        writeTables({ [name]: tables[name].filter((row) => !keys.includes(getKey(row))) }),
    };
  }

  const repos: Repos = {
    ...mapRecordNames(createRepo),
    entries: {
      ...createRepo('entries'),
      listSymptomGroups: async (range) =>
        tables.entries
          .filter(({ dayKey }) => isInRange(dayKey, range))
          .map((entry) => ({ symptoms: entry, dayKeys: [entry.dayKey] })),
      findFirstDayKey: async () => tables.entries.map(({ dayKey }) => dayKey).sort()[0] ?? null,
      findLastMovementDayKey: async (beforeDayKey) =>
        listDayKeys(tables.entries.filter(isMovement), { beforeDayKey, limit: 1 })[0] ?? null,
    },
    indexRepo: {
      countDiaryDays: async () => groupByDay(tables).length,
      searchRecords: async (criteria, page) => searchRecords(tables, criteria, page),
    },
    settingsRepo: {
      readDrafts: async () => tables.drafts,
      saveDrafts: async (drafts) => {
        if (drafts !== tables.drafts) {
          writeTables({ drafts });
        }
      },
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
