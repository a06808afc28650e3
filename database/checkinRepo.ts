import type { DietCheckin, FoodTagId } from '@/domain/diet';

import type { SqliteConnection } from './connection';
import { selectDayKeys, selectRowsInRange, upsertRows, type Table } from './statements';
import type { CheckinRepo } from './types';

type CheckinRow = Omit<DietCheckin, 'tags'> & { tags: string };

const CHECKINS_TABLE: Table = {
  name: 'dietCheckins',
  primaryKey: 'dayKey',
  columns: ['dayKey', 'tags', 'updatedAt'] satisfies (keyof DietCheckin)[],
};

function parseCheckinRow(row: CheckinRow): DietCheckin {
  return { ...row, tags: JSON.parse(row.tags) as FoodTagId[] };
}

export function createCheckinRepo(connection: SqliteConnection): CheckinRepo {
  return {
    async listInRange(range) {
      const rows = await selectRowsInRange<CheckinRow>(connection, CHECKINS_TABLE, range);
      return rows.map(parseCheckinRow);
    },

    listDayKeys: (query) => selectDayKeys(connection, CHECKINS_TABLE, query),

    saveAll: (checkins) => upsertRows(connection, CHECKINS_TABLE, checkins),
  };
}
