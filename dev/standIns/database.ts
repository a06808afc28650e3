import { createSqliteDatabase } from '@/database/sqliteDatabase';
import type { DiaryDatabase, Repos } from '@/database/types';
import { createClock } from '@/services/clock';
import { openSqliteConnection } from '@/services/sqliteConnection';
import { isDiaryEmpty } from '@/usecases/dayReads';
import { applyChange } from '@/usecases/diaryRecords';
import { deleteDatabaseAsync } from 'expo-sqlite';

import type { PreviewOptions } from '../previewOptions';
import { createSampleDiary } from '../sampleDiary';
import { addSampleTrial } from '../sampleTrials';

const DATABASE_NAME = 'fennel.db';

async function seedEmptyDiary(
  repos: Repos,
  { sampleDiary, sampleTrial }: Pick<PreviewOptions, 'sampleDiary' | 'sampleTrial'>,
): Promise<void> {
  if (await isDiaryEmpty(repos)) {
    const clock = createClock();
    const now = clock.getTimestamp();
    const diary = createSampleDiary(sampleDiary, now, clock.getTimeZone());
    await applyChange(repos, {
      before: {},
      after: sampleTrial ? addSampleTrial(diary, sampleTrial, now) : diary,
    });
  }
}

/** The app's own database on the browser build of expo-sqlite, with seeding and fault injection. */
export function createPreviewDatabase({
  sampleDiary,
  sampleTrial,
  shouldFailWrites,
  databaseFault,
}: PreviewOptions): DiaryDatabase {
  const database = createSqliteDatabase({
    openConnection: () => openSqliteConnection(DATABASE_NAME),
    deleteFiles: () => deleteDatabaseAsync(DATABASE_NAME),
  });
  // Seeding happens once per page load, so that an erase leaves the diary empty.
  let isSeedPending = sampleDiary.dayCount > 0;

  return {
    ...database,

    async openDatabase() {
      if (databaseFault === 'corrupt') {
        throw new Error('open rejected because database=corrupt');
      }
      if (databaseFault === 'newer') {
        return 'newerVersion';
      }
      const openResult = await database.openDatabase();
      if (isSeedPending) {
        isSeedPending = false;
        await database.runTransaction((repos) =>
          seedEmptyDiary(repos, { sampleDiary, sampleTrial }),
        );
      }
      return openResult;
    },

    runTransaction: (task) =>
      shouldFailWrites
        ? Promise.reject(new Error('write rejected because failWrites=1'))
        : database.runTransaction(task),
  };
}
