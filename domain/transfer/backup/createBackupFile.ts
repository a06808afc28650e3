import * as v from 'valibot';

import type { Settings } from '@/domain/settings';
import { sortEntries } from '@/domain/sortEntries';
import { getDayKey, type Timestamp } from '@/domain/timestamps';

import type { Diary, TextFile } from '../types';
import { BACKUP_FORMAT, BACKUP_VERSION, preferencesSchema } from './backupFormat';

export function createBackupFile(diary: Diary, settings: Settings, now: Timestamp): TextFile {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now,
    entries: sortEntries(diary.entries),
    checkins: [...diary.checkins].sort((left, right) => (left.dayKey < right.dayKey ? -1 : 1)),
    settings: v.parse(preferencesSchema, settings),
  };
  return { name: `fennel-backup-${getDayKey(now)}.json`, content: JSON.stringify(backup) };
}
