import { isAbnormalDay } from '@/domain/abnormality';
import type { ChangeMarker } from '@/domain/changeMarker';
import type { DayRecord } from '@/domain/dayRecord';
import type { DayKey } from '@/domain/days';
import type { DietCheckin } from '@/domain/diet';
import type { Entry } from '@/domain/entry';
import {
  createCheckinSearchText,
  createDayRecordSearchText,
  createEntrySearchText,
  createSearchText,
} from '@/domain/history/search';
import { ENTRY_SYMPTOM_FIELDS, type EntrySymptoms } from '@/domain/insights/symptomPoints';
import type { Medicine } from '@/domain/medicine';
import { RECORD_NAMES } from '@/domain/recordTypes';
import type { FoodTrial } from '@/domain/trial/foodTrial';

import type { SqliteConnection } from './connection';
import { createDayRepo, createRecordRepo, selectDayGroups, type Table } from './table';
import { getRecordRepo, type EntryRepo, type RecordRepos } from './types';

const ENTRIES_TABLE: Table<Entry> = {
  name: 'entries',
  primaryKey: 'id',
  columns: {
    id: 'plain',
    kind: 'plain',
    occurredAt: 'plain',
    timeUnknown: 'boolean',
    dayKey: 'plain',
    bristol: 'plain',
    color: 'plain',
    pain: 'plain',
    strain: 'plain',
    urgency: 'plain',
    blood: 'boolean',
    bloodAmount: 'plain',
    mucus: 'boolean',
    nocturnal: 'boolean',
    incomplete: 'boolean',
    accident: 'boolean',
    notes: 'plain',
    durationSec: 'plain',
    createdAt: 'plain',
    updatedAt: 'plain',
  },
  searchColumns: {
    searchText: createEntrySearchText,
    isAbnormal: (entry) => isAbnormalDay([entry]),
  },
};

const CHECKINS_TABLE: Table<DietCheckin> = {
  name: 'dietCheckins',
  primaryKey: 'dayKey',
  columns: {
    dayKey: 'plain',
    tags: 'json',
    updatedAt: 'plain',
  },
  searchColumns: { searchText: createCheckinSearchText },
};

const DAY_RECORDS_TABLE: Table<DayRecord> = {
  name: 'dayRecords',
  primaryKey: 'dayKey',
  columns: {
    dayKey: 'plain',
    bellyPain: 'plain',
    bloating: 'plain',
    factors: 'json',
    medicineIds: 'json',
    note: 'plain',
    updatedAt: 'plain',
  },
  searchColumns: { searchText: createDayRecordSearchText },
};

const MEDICINES_TABLE: Table<Medicine> = {
  name: 'medicines',
  primaryKey: 'id',
  columns: {
    id: 'plain',
    name: 'plain',
    archived: 'boolean',
    updatedAt: 'plain',
  },
  searchColumns: { searchText: (medicine) => createSearchText(medicine.name) },
};

const CHANGE_MARKERS_TABLE: Table<ChangeMarker> = {
  name: 'changeMarkers',
  primaryKey: 'id',
  columns: {
    id: 'plain',
    dayKey: 'plain',
    label: 'plain',
    updatedAt: 'plain',
  },
};

const FOOD_TRIALS_TABLE: Table<FoodTrial> = {
  name: 'foodTrials',
  primaryKey: 'id',
  columns: {
    id: 'plain',
    tagId: 'plain',
    portion: 'plain',
    startDayKey: 'plain',
    blockDayCount: 'plain',
    startsWithFood: 'json',
    stoppedOn: 'plain',
    updatedAt: 'plain',
  },
};

function createEntryRepo(connection: SqliteConnection): EntryRepo {
  async function selectDayKey(clause: string, params: string[]): Promise<DayKey | null> {
    const [row] = await connection.getAllAsync<{ dayKey: DayKey }>(
      `SELECT dayKey FROM entries ${clause} LIMIT 1`,
      params,
    );
    return row?.dayKey ?? null;
  }

  return {
    ...createDayRepo(connection, ENTRIES_TABLE),
    async listSymptomGroups(range) {
      const groups = await selectDayGroups(connection, ENTRIES_TABLE, ENTRY_SYMPTOM_FIELDS, range);
      return groups.map(({ dayKeys, ...symptoms }) => ({
        symptoms: symptoms as EntrySymptoms,
        dayKeys,
      }));
    },
    // The WHERE clause excludes no row. With it, the query plan is an index search, not a scan.
    findFirstDayKey: () => selectDayKey("WHERE dayKey > '' ORDER BY dayKey", []),
    findLastMovementDayKey: (beforeDayKey) =>
      selectDayKey("WHERE dayKey < ? AND kind = 'movement' ORDER BY dayKey DESC", [beforeDayKey]),
  };
}

export function createRecordRepos(connection: SqliteConnection): RecordRepos {
  return {
    entries: createEntryRepo(connection),
    checkins: createDayRepo(connection, CHECKINS_TABLE),
    dayRecords: createDayRepo(connection, DAY_RECORDS_TABLE),
    medicines: createRecordRepo(connection, MEDICINES_TABLE),
    changeMarkers: createRecordRepo(connection, CHANGE_MARKERS_TABLE),
    foodTrials: createRecordRepo(connection, FOOD_TRIALS_TABLE),
  };
}

/** Writes every record again. SQL alone cannot compute the search columns after a migration. */
export async function refreshSearchColumns(connection: SqliteConnection): Promise<void> {
  const repos = createRecordRepos(connection);
  for (const name of RECORD_NAMES) {
    const repo = getRecordRepo(repos, name);
    await repo.saveAll(await repo.listAll());
  }
}
