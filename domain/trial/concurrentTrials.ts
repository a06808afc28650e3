import type { Diary } from '@/domain/diary';
import { getDayKey, type Timestamp } from '@/domain/timestamps';
import { mergeNewestRecords } from '@/domain/transfer/merge/mergeRecords';
import type { ImportedDiary } from '@/domain/transfer/types';

import { getPlannedRange, sortTrials, type FoodTrial } from './foodTrial';

/**
 * Keeps one plan to follow after a restore: the diary's own, or else the file's earliest. Any other
 * trial of the file with days ahead of it arrives stopped. Its `updatedAt` is kept, so the stopped
 * copy never overwrites the original on the phone that the file came from.
 */
export function stopConcurrentTrials(
  file: ImportedDiary,
  stored: Diary,
  now: Timestamp,
): ImportedDiary {
  const todayKey = getDayKey(now);
  const hasDaysAhead = (trial: FoodTrial) =>
    trial.stoppedOn === null && todayKey <= getPlannedRange(trial).lastDayKey;

  const storedById = new Map(stored.foodTrials.map((trial) => [trial.id, trial]));
  const mergedById = mergeNewestRecords(stored.foodTrials, file.foodTrials, (trial) => trial.id);
  const candidates = sortTrials([...mergedById.values()].filter(hasDaysAhead));
  const keptTrial =
    candidates.find(({ id }) => storedById.get(id)?.stoppedOn === null) ?? candidates.at(-1);

  return {
    ...file,
    foodTrials: file.foodTrials.map((version) => {
      const { record } = version;
      if (!keptTrial || record.id === keptTrial.id || !hasDaysAhead(record)) {
        return version;
      }
      const stoppedOn = storedById.get(record.id)?.stoppedOn ?? todayKey;
      return { ...version, record: { ...record, stoppedOn } };
    }),
  };
}
