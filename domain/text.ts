const COUNT_FORMAT = new Intl.NumberFormat('en-US');

/** Returns `count` followed by the matching noun form, as "1 movement" or "1,200 movements". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

/** Counts code points, as SQLite's `length()` does, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
