const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Returns `count` followed by the matching noun form, as "1 movement" or "1,200 movements". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** Counts code points, as SQLite's `length()` does, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A character is 1 or 2 code units, so neither a short text nor a huge one has to be counted. */
export function exceedsCharacterCount(text: string, maxCount: number): boolean {
  return text.length > maxCount && (text.length > 2 * maxCount || countCharacters(text) > maxCount);
}

/** Trims `text` and replaces each run of whitespace, line breaks included, with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/**
 * Returns a form of `text` that is independent of letter case and accents. Lowercasing and then
 * uppercasing unifies ẞ/ß/ss, ς/σ and ı/i, which neither conversion does alone.
 */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .toUpperCase()
      .replace(COMBINING_DIACRITICS, '')
      // Recomposition keeps a term from matching part of a Hangul syllable or a voiced kana.
      .normalize('NFC')
  );
}
