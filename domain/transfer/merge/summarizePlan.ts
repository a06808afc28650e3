import type { Changes, DiscardedNote, MergePlan } from './planMerge';

export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  /** Only no-poop marks are ever removed. */
  removedCount: number;
  skippedCount: number;
  /** The part of `skippedCount` that differs from the diary. The rest is already in it. */
  conflictCount: number;
}

export interface MergeSummary {
  entries: ChangeCounts;
  checkins: ChangeCounts;
  discardedNotes: DiscardedNote[];
  restoresPreferences: boolean;
}

function countChanges({ added, updated, removed, ...counts }: Changes<unknown>): ChangeCounts {
  return {
    addedCount: added.length,
    updatedCount: updated.length,
    removedCount: removed.length,
    ...counts,
  };
}

export function summarizePlan(plan: MergePlan): MergeSummary {
  return {
    entries: countChanges(plan.entries),
    checkins: countChanges(plan.checkins),
    discardedNotes: plan.discardedNotes,
    restoresPreferences: plan.preferences !== null,
  };
}

export function hasChanges({ entries, checkins, restoresPreferences }: MergeSummary): boolean {
  return (
    restoresPreferences ||
    [entries, checkins].some(
      (counts) => counts.addedCount + counts.updatedCount + counts.removedCount > 0,
    )
  );
}
