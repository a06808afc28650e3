import type { Repos } from '@/database/types';
import { exceedsFileSizeLimit } from '@/domain/transfer/parseDiaryFile';
import type { TextFile } from '@/domain/transfer/types';
import type { ShareResult } from '@/services/types';
import { encryptBackup, type PasswordRequest } from '@/usecases/backupPassword';
import { isDiaryEmpty } from '@/usecases/dayReads';
import { exportBackup, exportCsv, exportDays, hasBackupContent } from '@/usecases/diaryTransfer';

import type { AppThunk } from '../createAppStore';
import { selectIsLocked } from '../lock/lockSlice';

export type ExportResult = ShareResult | 'emptyDiary' | 'tooLarge' | 'locked';
export type ExportThunk = AppThunk<Promise<ExportResult>>;

function shareFile({ name, content }: TextFile, type: 'csv' | 'json'): ExportThunk {
  return async (_dispatch, getState, { files }) => {
    // The app can lock while the file is built, and the share sheet draws above the lock screen.
    if (selectIsLocked(getState())) {
      return 'locked';
    }
    return files.shareText({ fileName: name, type, text: content });
  };
}

async function hasNoEntries({ entries }: Repos): Promise<boolean> {
  return (await entries.findFirstDayKey()) === null;
}

const CSV_EXPORTS = {
  entries: { isEmpty: hasNoEntries, createFile: exportCsv },
  days: { isEmpty: isDiaryEmpty, createFile: exportDays },
};

export type CsvKind = keyof typeof CSV_EXPORTS;

export function shareCsv(kind: CsvKind, { allowsEmptyFile = false } = {}): ExportThunk {
  const { isEmpty, createFile } = CSV_EXPORTS[kind];
  return async (dispatch, _getState, { clock, database }) => {
    if (!allowsEmptyFile && (await database.runQuery(isEmpty))) {
      return 'emptyDiary';
    }
    const file = await database.runQuery((repos) => createFile(repos, clock.getTimestamp()));
    return dispatch(shareFile(file, 'csv'));
  };
}

export function checkBackupContent(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { database }) => database.runQuery(hasBackupContent);
}

/** Null shares the backup without a password. */
export function shareBackup(passwordRequest: PasswordRequest | null): ExportThunk {
  return async (dispatch, _getState, { clock, crypto, database }) => {
    const file = await database.runQuery((repos) => exportBackup(repos, clock.getTimestamp()));
    if (exceedsFileSizeLimit(file.content)) {
      return 'tooLarge';
    }
    const content = passwordRequest
      ? await encryptBackup(crypto, file.content, passwordRequest)
      : file.content;
    return dispatch(shareFile({ ...file, content }, 'json'));
  };
}
