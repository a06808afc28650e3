/** Dot indices in drawing order. The indices run from 0 to 8, row by row. */
export type Pattern = readonly number[];

export const GRID_SIZE = 3;
export const MIN_PATTERN_LENGTH = 4;
export const DOT_INDICES = Array.from({ length: GRID_SIZE * GRID_SIZE }, (_, index) => index);

export function getDotPosition(dotIndex: number): { row: number; column: number } {
  return { row: Math.floor(dotIndex / GRID_SIZE), column: dotIndex % GRID_SIZE };
}

/** Returns the dot halfway between two dots, or null if no dot is there. */
function findMiddleDot(startIndex: number, endIndex: number): number | null {
  const start = getDotPosition(startIndex);
  const end = getDotPosition(endIndex);
  const isOnGrid = (start.row + end.row) % 2 === 0 && (start.column + end.column) % 2 === 0;
  return isOnGrid ? (startIndex + endIndex) / 2 : null;
}

/** Appends `dotIndex`, after any unused dot that the line crosses. A used dot changes nothing. */
export function appendDot(pattern: Pattern, dotIndex: number): Pattern {
  if (pattern.includes(dotIndex)) {
    return pattern;
  }
  const lastIndex = pattern.at(-1);
  const middleIndex = lastIndex === undefined ? null : findMiddleDot(lastIndex, dotIndex);
  return middleIndex === null || pattern.includes(middleIndex)
    ? [...pattern, dotIndex]
    : [...pattern, middleIndex, dotIndex];
}

/** Stored hashes depend on this format. */
export function serializePattern(pattern: Pattern): string {
  return pattern.join('');
}
