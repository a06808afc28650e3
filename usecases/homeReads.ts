import type { Repos } from '@/database/types';
import { createTrailingRange, DAYS_PER_WEEK, shiftDayKey, type DayKey } from '@/domain/days';
import { listMovements, type DiaryDay } from '@/domain/diaryDay';
import { sortEntries, type MovementEntry } from '@/domain/entry';
import { findNudge, NUDGE_DAY_COUNT, type Nudge } from '@/domain/insights/completeness';
import type { TrialOverview } from '@/domain/trial/trialOverview';

import { MAX_DAY_KEY_SKEW, readDays } from './dayReads';
import { readCurrentTrial } from './foodTrials';

/** Reads day keys only, because Home repeats this read after every log. */
export async function readNudge({ entries, checkins }: Repos, todayKey: DayKey) {
  const query = { beforeDayKey: shiftDayKey(todayKey, 1), limit: NUDGE_DAY_COUNT };
  const [entryDayKeys, checkinDayKeys] = await Promise.all([
    entries.listDayKeys(query),
    checkins.listDayKeys(query),
  ]);
  const { firstDayKey } = createTrailingRange(todayKey, NUDGE_DAY_COUNT);
  const loggedDayKeys = entryDayKeys.filter((dayKey) => dayKey >= firstDayKey);
  return findNudge(loggedDayKeys, checkinDayKeys);
}

export interface HomeOverview {
  /** The diary days of the last week. */
  days: DiaryDay[];
  /** Null if the last movement is older than the week. */
  lastMovement: MovementEntry | null;
  currentTrial: TrialOverview | null;
  nudge: Nudge | null;
  diaryDayCount: number;
}

/** Reads all that Home shows, so that a log is followed by one query and one render. */
export async function readHomeOverview(repos: Repos, todayKey: DayKey): Promise<HomeOverview> {
  const [days, currentTrial, nudge, diaryDayCount] = await Promise.all([
    // After a flight west, the last movement can be dated later than today.
    readDays(repos, {
      ...createTrailingRange(todayKey, DAYS_PER_WEEK),
      lastDayKey: shiftDayKey(todayKey, MAX_DAY_KEY_SKEW),
    }),
    readCurrentTrial(repos, todayKey),
    readNudge(repos, todayKey),
    repos.indexRepo.countDiaryDays(),
  ]);
  return {
    days: days.filter(({ dayKey }) => dayKey <= todayKey),
    lastMovement: sortEntries(listMovements(days)).at(-1) ?? null,
    currentTrial,
    nudge,
    diaryDayCount,
  };
}
