import type { DayKey, DayRange } from '@/domain/days';

import type { SqliteConnection } from './connection';
import type { DayRepo, RecordRepo } from './types';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type ColumnEncoding = 'plain' | 'boolean' | 'json';

/** The identifiers are interpolated into SQL, so they must be constants. Values are bound. */
export interface Table<Item> {
  name: string;
  primaryKey: keyof Item & string;
  columns: Record<keyof Item, ColumnEncoding>;
  /** Columns that only the search reads. They are computed from the record on every write. */
  searchColumns?: Record<string, (record: Item) => string | boolean>;
}

const UPSERT_BATCH_SIZE = 1000;
const MAX_DAY_KEY = '9999-99-99';
const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

type Row = Record<string, unknown>;

/** Replaces the stored values of `columns` in `rows`, without copying the rows. */
function decodeRows(columns: Record<string, ColumnEncoding>, rows: Row[]): Row[] {
  const encodedColumns = Object.entries(columns).filter(([, encoding]) => encoding !== 'plain');
  for (const row of rows) {
    for (const [column, encoding] of encodedColumns) {
      row[column] = encoding === 'boolean' ? row[column] === 1 : JSON.parse(String(row[column]));
    }
  }
  return rows;
}

/** `clause` follows the table name, so it must be a constant. */
export async function selectRecords<Item>(
  connection: SqliteConnection,
  { name, columns }: Table<Item>,
  clause = '',
  params: string[] = [],
): Promise<Item[]> {
  const sql = `SELECT ${Object.keys(columns).join(', ')} FROM ${name} ${clause}`;
  return decodeRows(columns, await connection.getAllAsync<Row>(sql, params)) as Item[];
}

type DayGroup<Fields> = Fields & { dayKeys: DayKey[] };

/** Returns each distinct combination of `fields` in `range`, with the day of each row that has it. */
export async function selectDayGroups<Item, Field extends keyof Item & string>(
  connection: SqliteConnection,
  { name, columns }: Table<Item>,
  fields: readonly Field[],
  { firstDayKey, lastDayKey }: DayRange,
): Promise<DayGroup<Pick<Item, Field>>[]> {
  const rows = await connection.getAllAsync<Row>(
    `SELECT ${fields.join(', ')}, json_group_array(dayKey) AS dayKeys FROM ${name}
     WHERE dayKey BETWEEN ? AND ? GROUP BY ${fields.join(', ')}`,
    [firstDayKey, lastDayKey],
  );
  const fieldColumns = Object.fromEntries(fields.map((field) => [field, columns[field]]));
  return decodeRows({ ...fieldColumns, dayKeys: 'json' }, rows) as DayGroup<Pick<Item, Field>>[];
}

/** Inserts or updates `records`. Each batch is one statement with one bound JSON array. */
export async function upsertRecords<Item>(
  connection: SqliteConnection,
  { name, primaryKey, columns, searchColumns = {} }: Table<Item>,
  records: readonly Item[],
): Promise<void> {
  const fields = Object.keys(columns) as (keyof Item & string)[];
  const columnNames = [...fields, ...Object.keys(searchColumns)];
  const values = columnNames.map((_column, index) => `value ->> ${index}`);
  const assignments = columnNames.map((column) => `${column} = excluded.${column}`);
  // Without a WHERE clause, SQLite parses ON CONFLICT as the start of a join constraint.
  const sql = `
    INSERT INTO ${name} (${columnNames.join(', ')})
    SELECT ${values.join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join(', ')}`;

  for (let offset = 0; offset < records.length; offset += UPSERT_BATCH_SIZE) {
    const rows = records
      .slice(offset, offset + UPSERT_BATCH_SIZE)
      .map((record) => [
        ...fields.map((field) => record[field]),
        ...Object.values(searchColumns).map((computeValue) => computeValue(record)),
      ]);
    await connection.runAsync(sql, [JSON.stringify(rows)]);
  }
}

export function createRecordRepo<Item>(
  connection: SqliteConnection,
  table: Table<Item>,
): RecordRepo<Item> {
  const keyClause = `WHERE ${table.primaryKey} ${IN_JSON_ARRAY}`;
  return {
    listAll: () => selectRecords(connection, table),
    listByKeys: (keys) => selectRecords(connection, table, keyClause, [JSON.stringify(keys)]),
    saveAll: (records) => upsertRecords(connection, table, records),
    async deleteByKeys(keys) {
      await connection.runAsync(`DELETE FROM ${table.name} ${keyClause}`, [JSON.stringify(keys)]);
    },
  };
}

export function createDayRepo<Item extends { dayKey: DayKey }>(
  connection: SqliteConnection,
  table: Table<Item>,
): DayRepo<Item> {
  return {
    ...createRecordRepo(connection, table),
    listInRange: ({ firstDayKey, lastDayKey }) =>
      selectRecords(connection, table, 'WHERE dayKey BETWEEN ? AND ?', [firstDayKey, lastDayKey]),
    async listDayKeys({ beforeDayKey, limit }) {
      const rows = await connection.getAllAsync<{ dayKey: DayKey }>(
        `SELECT DISTINCT dayKey FROM ${table.name} WHERE dayKey < ? ORDER BY dayKey DESC LIMIT ?`,
        [beforeDayKey ?? MAX_DAY_KEY, limit],
      );
      return rows.map((row) => row.dayKey);
    },
  };
}
