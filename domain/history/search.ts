import type { DayRecord } from '@/domain/dayRecord';
import type { Diary } from '@/domain/diary';
import { groupByDay, type DiaryDay } from '@/domain/diaryDay';
import { FOOD_TAG_LABELS, type DietCheckin } from '@/domain/diet';
import type { Entry } from '@/domain/entry';
import { formatEntryTitle, listDayRecordLabels, listObservationLabels } from '@/domain/entryLabels';
import { foldText } from '@/domain/text';

export const MAX_SEARCH_LENGTH = 100;
const MAX_EXCERPT_WORD_COUNT = 40;
const LEADING_WORD_COUNT = 8;
/** The list mounts a group as a whole, so this bounds the number of mounted rows. */
const MAX_GROUP_ENTRY_COUNT = 20;

export interface SearchFilters {
  isAbnormalOnly: boolean;
  isBloodOnly: boolean;
}

export interface SearchCriteria extends SearchFilters {
  /** The output of `parseSearchTerms`. A record matches if its search text contains them all. */
  terms: string[];
}

/** Matching records of one day. */
export interface MatchGroup extends DiaryDay {
  /** The index among the groups of that day. */
  index: number;
}

interface NoteSegment {
  text: string;
  isMatch: boolean;
}

/** The modifier letter apostrophe is typed as punctuation, though Unicode counts it as a letter. */
const PUNCTUATION = /[\p{P}ʼ]/gu;

/** The result is stored, so a change to it needs a migration. */
export function createSearchText(...texts: string[]): string {
  return foldText(texts.join(' ')).replace(PUNCTUATION, '');
}

export function createEntrySearchText(entry: Entry): string {
  return createSearchText(formatEntryTitle(entry), ...listObservationLabels(entry), entry.notes);
}

export function createCheckinSearchText({ tags }: DietCheckin): string {
  return createSearchText(...tags.map((tagId) => FOOD_TAG_LABELS[tagId]));
}

export function createDayRecordSearchText(record: DayRecord): string {
  return createSearchText(...listDayRecordLabels(record), record.note);
}

/** Punctuation separates terms, so "high-fibre" matches both "high-fibre" and "high fibre". */
export function parseSearchTerms(input: string): string[] {
  return foldText(input).replace(PUNCTUATION, ' ').match(/\S+/g) ?? [];
}

export function hasActiveFilter({ isAbnormalOnly, isBloodOnly }: SearchFilters): boolean {
  return isAbnormalOnly || isBloodOnly;
}

function containsAnyTerm(word: string, terms: readonly string[]): boolean {
  const searchText = createSearchText(word);
  return terms.some((term) => searchText.includes(term));
}

/** Splits `notes` into words and whitespace, and flags each word that contains a term. */
export function segmentNotes(notes: string, terms: readonly string[]): NoteSegment[] {
  return notes.split(/(\s+)/).map((text) => ({ text, isMatch: containsAnyTerm(text, terms) }));
}

/** Returns `notes`, or the words around its first match if it has more than MAX_EXCERPT_WORD_COUNT. */
export function createExcerpt(notes: string, terms: readonly string[]): string {
  const words = notes.trim().split(/\s+/);
  if (words.length <= MAX_EXCERPT_WORD_COUNT) {
    return words.join(' ');
  }
  const matchIndex = words.findIndex((word) => containsAnyTerm(word, terms));
  const startIndex = Math.max(matchIndex - LEADING_WORD_COUNT, 0);
  const endIndex = startIndex + MAX_EXCERPT_WORD_COUNT;
  const excerpt = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < words.length ? '…' : ''}`;
}

/** Groups the matches of all pages by day. A day with many matches becomes several groups. */
export function groupMatches(pages: readonly Diary[]): MatchGroup[] {
  const days = groupByDay({
    entries: pages.flatMap((page) => page.entries),
    checkins: pages.flatMap((page) => page.checkins),
    dayRecords: pages.flatMap((page) => page.dayRecords),
  });
  return days.flatMap((day) => {
    const groupCount = Math.max(Math.ceil(day.entries.length / MAX_GROUP_ENTRY_COUNT), 1);
    return Array.from({ length: groupCount }, (_, index) => ({
      ...day,
      ...(index < groupCount - 1 && { checkin: null, dayRecord: null }),
      entries: day.entries.slice(
        index * MAX_GROUP_ENTRY_COUNT,
        (index + 1) * MAX_GROUP_ENTRY_COUNT,
      ),
      index,
    }));
  });
}
