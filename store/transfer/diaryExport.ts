import type { Repos } from '@/database/types';
import type { DayRange } from '@/domain/days';
import type { Timestamp } from '@/domain/timestamps';
import { createBackupFile } from '@/domain/transfer/backup/createBackupFile';
import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';
import type { Diary, TextFile } from '@/domain/transfer/types';

const ALL_DAYS: DayRange = { firstDayKey: '0000-01-01', lastDayKey: '9999-12-31' };

export async function readDiary({ entryRepo, checkinRepo }: Repos): Promise<Diary> {
  return {
    entries: await entryRepo.listInRange(ALL_DAYS),
    checkins: await checkinRepo.listInRange(ALL_DAYS),
  };
}

export async function exportCsv(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createCsvFile(await readDiary(repos), now);
}

export async function exportBackup(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createBackupFile(await readDiary(repos), await repos.settingsRepo.readSettings(), now);
}
