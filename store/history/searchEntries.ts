import type { DiaryDatabase } from '@/database/types';
import type { DayKey } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import { matchesCriteria, type SearchCriteria } from '@/domain/history/search';

import { readEntryPage, type DayPage } from '../diary/dayReads';

const DAYS_PER_BATCH = 40;

interface SearchRequest {
  criteria: SearchCriteria;
  /** Exclusive upper bound. Null starts at the newest day. */
  beforeDayKey: DayKey | null;
  signal: AbortSignal;
}

/**
 * Scans toward older days and returns the matches of the first batch with a match. The result is
 * empty only at the end of the diary or after an abort. SQLite folds case for ASCII only, so the
 * filter runs here. Each batch is its own database task, so other tasks run between batches.
 */
export async function searchEntries(
  database: DiaryDatabase,
  { criteria, beforeDayKey, signal }: SearchRequest,
): Promise<DayPage> {
  const filter = { requiresNotes: criteria.terms.length > 0 };
  let page: DayPage = { days: [], nextCursor: beforeDayKey };
  do {
    const query = { beforeDayKey: page.nextCursor, limit: DAYS_PER_BATCH };
    const { entries, nextCursor } = await database.runQuery((repos) =>
      readEntryPage(repos, query, filter),
    );
    const matches = entries.filter((entry) => matchesCriteria(entry, criteria));
    page = { days: groupByDay(matches, []), nextCursor };
  } while (page.days.length === 0 && page.nextCursor !== null && !signal.aborted);
  return page;
}
