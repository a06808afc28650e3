import type { Entry, MovementEntry, NoPoopEntry } from '@/domain/entry';

import type { SqliteConnection, SqliteRow } from './connection';
import { selectDayKeys, selectRowsInRange, upsertRows, type Table } from './statements';
import type { EntryRepo } from './types';

type EntryRow = SqliteRow<MovementEntry> | SqliteRow<NoPoopEntry>;

const ENTRIES_TABLE: Table = {
  name: 'entries',
  primaryKey: 'id',
  columns: [
    'id',
    'kind',
    'occurredAt',
    'dayKey',
    'bristol',
    'color',
    'pain',
    'strain',
    'urgency',
    'blood',
    'mucus',
    'notes',
    'durationSec',
    'createdAt',
    'updatedAt',
  ] satisfies (keyof Entry)[],
};

function parseEntryRow(row: EntryRow): Entry {
  return { ...row, blood: row.blood === 1, mucus: row.mucus === 1 };
}

export function createEntryRepo(connection: SqliteConnection): EntryRepo {
  return {
    async findById(id) {
      const [row] = await connection.getAllAsync<EntryRow>('SELECT * FROM entries WHERE id = ?', [
        id,
      ]);
      return row ? parseEntryRow(row) : null;
    },

    async listInRange(range, filter) {
      const condition = filter?.requiresNotes ? "notes <> ''" : undefined;
      const rows = await selectRowsInRange<EntryRow>(connection, ENTRIES_TABLE, range, condition);
      return rows.map(parseEntryRow);
    },

    listDayKeys: (query) => selectDayKeys(connection, ENTRIES_TABLE, query),

    saveAll: (entries) => upsertRows(connection, ENTRIES_TABLE, entries),

    async deleteByIds(ids) {
      const sql = 'DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))';
      await connection.runAsync(sql, [JSON.stringify(ids)]);
    },
  };
}
