import type { PatternDigest } from '@/domain/lock';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { TimerSession } from '@/domain/timer';

import type { SqliteConnection, SqliteRow } from './connection';
import { upsertRows, type Table } from './statements';
import type { SettingsRepo } from './types';

/** Both tables hold at most one row, which has this id. */
const SINGLETON_ROW_ID = 1;

const SETTINGS_COLUMNS = Object.keys(DEFAULT_SETTINGS);
const TIMER_COLUMNS: (keyof TimerSession)[] = [
  'startedAt',
  'running',
  'stoppedAt',
  'notificationId',
];

const SETTINGS_TABLE: Table = {
  name: 'settings',
  primaryKey: 'id',
  columns: ['id', ...SETTINGS_COLUMNS],
};
const TIMER_TABLE: Table = {
  name: 'timerSession',
  primaryKey: 'id',
  columns: ['id', ...TIMER_COLUMNS],
};

export function createSettingsRepo(connection: SqliteConnection): SettingsRepo {
  async function readSettings(): Promise<Settings> {
    const sql = `SELECT ${SETTINGS_COLUMNS.join(', ')} FROM settings`;
    const [row] = await connection.getAllAsync<SqliteRow<Settings>>(sql, []);
    if (!row) {
      throw new Error(`settings table has no row with id ${SINGLETON_ROW_ID}`);
    }
    return {
      ...row,
      remindersOn: row.remindersOn === 1,
      dailyReminderOn: row.dailyReminderOn === 1,
      highContrastOn: row.highContrastOn === 1,
    };
  }

  return {
    readSettings,

    async updateSettings(changes) {
      const settings = { ...(await readSettings()), ...changes };
      await upsertRows(connection, SETTINGS_TABLE, [{ ...settings, id: SINGLETON_ROW_ID }]);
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

    async readTimerSession() {
      const sql = `SELECT ${TIMER_COLUMNS.join(', ')} FROM timerSession`;
      const [row] = await connection.getAllAsync<SqliteRow<TimerSession>>(sql, []);
      return row ? { ...row, running: row.running === 1 } : null;
    },

    async saveTimerSession(session) {
      if (session) {
        await upsertRows(connection, TIMER_TABLE, [{ ...session, id: SINGLETON_ROW_ID }]);
      } else {
        await connection.execAsync('DELETE FROM timerSession');
      }
    },
  };
}
