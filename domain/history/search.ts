import type { DayRecord } from '@/domain/dayRecord';
import { FOOD_TAG_LABELS, type DietCheckin } from '@/domain/diet';
import type { Entry } from '@/domain/entry';
import { formatEntryTitle, listDayRecordLabels, listObservationLabels } from '@/domain/entryLabels';
import { foldText } from '@/domain/text';

export const MAX_SEARCH_LENGTH = 100;

export interface SearchFilters {
  isAbnormalOnly: boolean;
  isBloodOnly: boolean;
}

export interface SearchCriteria extends SearchFilters {
  /** The output of `parseSearchTerms`. A record matches if its search text contains them all. */
  terms: string[];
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

/** Splits `notes` into words and whitespace, and flags each word that contains a term. */
export function segmentNotes(notes: string, terms: readonly string[]): NoteSegment[] {
  return notes.split(/(\s+)/).map((text) => {
    const searchText = createSearchText(text);
    return { text, isMatch: terms.some((term) => searchText.includes(term)) };
  });
}
