import type { PatternDigest } from '@/domain/lock';
import type { Settings } from '@/domain/settings';
import type { TimerSession } from '@/domain/timer';

import type { SqliteConnection } from './connection';
import { selectRecords, upsertRecords, type Table } from './table';
import type { SettingsRepo } from './types';

/** These tables hold at most one row, which has this id. */
const SINGLETON_ROW_ID = 1;

const SETTINGS_TABLE: Table<Settings & { id: number }> = {
  name: 'settings',
  primaryKey: 'id',
  columns: {
    id: 'plain',
    timerThresholdMin: 'plain',
    remindersOn: 'boolean',
    dailyReminderOn: 'boolean',
    dailyReminderTime: 'plain',
    themeMode: 'plain',
    accentName: 'plain',
    highContrastOn: 'boolean',
    foodPromptMode: 'plain',
    nudgeDismissedOn: 'plain',
    lastBackupAt: 'plain',
    backupDayCount: 'plain',
  },
};

const TIMER_TABLE: Table<TimerSession & { id: number }> = {
  name: 'timerSession',
  primaryKey: 'id',
  columns: {
    id: 'plain',
    startedAt: 'plain',
    running: 'boolean',
    stoppedAt: 'plain',
    notificationId: 'plain',
  },
};

const DRAFTS_TABLE: Table<{ id: number; json: string }> = {
  name: 'drafts',
  primaryKey: 'id',
  columns: { id: 'plain', json: 'plain' },
};

export function createSettingsRepo(connection: SqliteConnection): SettingsRepo {
  async function readRow<Item extends { id: number }>(
    table: Table<Item>,
  ): Promise<Omit<Item, 'id'> | null> {
    const [row] = await selectRecords(connection, table);
    if (!row) {
      return null;
    }
    const { id: _id, ...fields } = row;
    return fields;
  }

  /** Null deletes the row. */
  function saveRow<Fields>(
    table: Table<Fields & { id: number }>,
    fields: Fields | null,
  ): Promise<void> {
    return fields
      ? upsertRecords(connection, table, [{ ...fields, id: SINGLETON_ROW_ID }])
      : connection.execAsync(`DELETE FROM ${table.name}`);
  }

  async function readSettings(): Promise<Settings> {
    const settings = await readRow(SETTINGS_TABLE);
    if (!settings) {
      throw new Error(`settings table has no row with id ${SINGLETON_ROW_ID}`);
    }
    return settings;
  }

  return {
    readSettings,

    async updateSettings(changes) {
      await saveRow(SETTINGS_TABLE, { ...(await readSettings()), ...changes });
    },

    async readPatternDigest() {
      const sql = 'SELECT patternHash, patternSalt FROM settings WHERE patternHash IS NOT NULL';
      const [digest] = await connection.getAllAsync<PatternDigest>(sql, []);
      return digest ?? null;
    },

    async savePatternDigest(digest) {
      const sql = 'UPDATE settings SET patternHash = ?, patternSalt = ?';
      await connection.runAsync(sql, [digest?.patternHash ?? null, digest?.patternSalt ?? null]);
    },

    readTimerSession: () => readRow(TIMER_TABLE),
    saveTimerSession: (session) => saveRow(TIMER_TABLE, session),
    readDrafts: async () => (await readRow(DRAFTS_TABLE))?.json ?? null,
    saveDrafts: (json) => saveRow(DRAFTS_TABLE, json === null ? null : { json }),
  };
}
