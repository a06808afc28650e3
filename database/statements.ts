import type { DayKey, DayRange } from '@/domain/days';

import type { SqliteConnection } from './connection';
import type { DayKeyQuery } from './types';

/** These identifiers are interpolated into SQL, so they must be constants. Values are bound. */
export interface Table {
  name: string;
  primaryKey: string;
  columns: readonly string[];
}

const UPSERT_BATCH_SIZE = 1000;
const MAX_DAY_KEY = '9999-99-99';

/** Inserts or updates `rows`. Each batch is one statement with one bound JSON array. */
export async function upsertRows(
  connection: SqliteConnection,
  { name, primaryKey, columns }: Table,
  rows: readonly object[],
): Promise<void> {
  const values = columns.map((column) => `value ->> '${column}'`);
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  // Without a WHERE clause, SQLite parses ON CONFLICT as the start of a join constraint.
  const sql = `
    INSERT INTO ${name} (${columns.join(', ')})
    SELECT ${values.join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join(', ')}`;

  for (let offset = 0; offset < rows.length; offset += UPSERT_BATCH_SIZE) {
    const batch = rows.slice(offset, offset + UPSERT_BATCH_SIZE);
    await connection.runAsync(sql, [JSON.stringify(batch)]);
  }
}

/** `condition` is interpolated into the SQL, so it must be a constant. */
export function selectRowsInRange<Row>(
  connection: SqliteConnection,
  table: Table,
  { firstDayKey, lastDayKey }: DayRange,
  condition = 'true',
): Promise<Row[]> {
  const sql = `SELECT * FROM ${table.name} WHERE dayKey BETWEEN ? AND ? AND ${condition}`;
  return connection.getAllAsync<Row>(sql, [firstDayKey, lastDayKey]);
}

export async function selectDayKeys(
  connection: SqliteConnection,
  table: Table,
  { beforeDayKey, limit }: DayKeyQuery,
): Promise<DayKey[]> {
  const rows = await connection.getAllAsync<{ dayKey: DayKey }>(
    `SELECT DISTINCT dayKey FROM ${table.name} WHERE dayKey < ? ORDER BY dayKey DESC LIMIT ?`,
    [beforeDayKey ?? MAX_DAY_KEY, limit],
  );
  return rows.map((row) => row.dayKey);
}
