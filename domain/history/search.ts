import { isAbnormalMovement } from '../abnormality';
import { isMovement, type Entry } from '../entry';

export interface SearchFilters {
  isAbnormalOnly: boolean;
  isBloodOnly: boolean;
}

export interface SearchCriteria extends SearchFilters {
  /** The output of `parseSearchTerms`. */
  terms: string[];
}

interface NoteSegment {
  text: string;
  isMatch: boolean;
}

const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[‘’‚ʼ]/g;
const TYPOGRAPHIC_QUOTES = /[“”„«»]/g;

/**
 * Returns a form of `text` that is independent of letter case, accents and quote style. Lowercasing
 * and then uppercasing unifies ẞ/ß/ss, ς/σ and ı/i, which neither conversion does alone.
 */
function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .toUpperCase()
      .replace(COMBINING_DIACRITICS, '')
      .replace(TYPOGRAPHIC_APOSTROPHES, "'")
      .replace(TYPOGRAPHIC_QUOTES, '"')
      // Recomposition keeps a term from matching part of a Hangul syllable or a voiced kana.
      .normalize('NFC')
  );
}

/** Returns the folded words of `searchText`. */
export function parseSearchTerms(searchText: string): string[] {
  return foldText(searchText).match(/\S+/g) ?? [];
}

export function hasActiveFilter({ isAbnormalOnly, isBloodOnly }: SearchFilters): boolean {
  return isAbnormalOnly || isBloodOnly;
}

function containsAllTerms(notes: string, terms: readonly string[]): boolean {
  const foldedNotes = foldText(notes);
  return terms.every((term) => foldedNotes.includes(term));
}

/** An entry matches if it passes each active filter and its notes contain every term. */
export function matchesCriteria(
  entry: Entry,
  { terms, isAbnormalOnly, isBloodOnly }: SearchCriteria,
): boolean {
  if (isBloodOnly && !entry.blood) {
    return false;
  }
  if (isAbnormalOnly && !(isMovement(entry) && isAbnormalMovement(entry))) {
    return false;
  }
  return terms.length === 0 || (entry.notes !== '' && containsAllTerms(entry.notes, terms));
}

/** Splits `notes` into words and whitespace, and flags each word that contains a term. */
export function segmentNotes(notes: string, terms: readonly string[]): NoteSegment[] {
  return notes.split(/(\s+)/).map((text) => {
    const foldedText = foldText(text);
    return { text, isMatch: terms.some((term) => foldedText.includes(term)) };
  });
}
