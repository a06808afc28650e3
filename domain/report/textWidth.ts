// The WebView lays the report out after it is built, so text is measured by an upper estimate.
import { sumValues } from '@/domain/insights/rates';

/** Widths in em. */
const NARROW_WIDTH = 0.56;
const MEDIUM_WIDTH = 0.85;
const FULL_WIDTH = 1.3;

const NARROW_PATTERN = /[ -?a-ln-vx-z\u00a0-\u00bf\u00df-\u00ff]/;
/** East Asian scripts and emoji start here. */
const MIN_FULL_WIDTH_CHARACTER = '\u2600';

function estimateCharacterWidth(character: string): number {
  if (NARROW_PATTERN.test(character)) {
    return NARROW_WIDTH;
  }
  return character < MIN_FULL_WIDTH_CHARACTER ? MEDIUM_WIDTH : FULL_WIDTH;
}

/** Returns the width of `text` in em. */
export function estimateTextWidth(text: string): number {
  return sumValues(Array.from(text, estimateCharacterWidth));
}

/** Splits `text` into lines of at most `maxWidth` em. Their concatenation equals `text`. */
export function wrapText(text: string, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of text.match(/\n|[^ \n]+ *| +/g) ?? []) {
    for (const part of estimateTextWidth(word) > maxWidth ? Array.from(word) : [word]) {
      const partWidth = part === '\n' ? 0 : estimateTextWidth(part);
      if (line.endsWith('\n') || (line !== '' && lineWidth + partWidth > maxWidth)) {
        lines.push(line);
        line = '';
        lineWidth = 0;
      }
      line += part;
      lineWidth += partWidth;
    }
  }
  return [...lines, line];
}

/** Returns `text`, cut with an ellipsis if it is wider than `maxWidth` em. */
export function truncateText(text: string, maxWidth: number): string {
  if (estimateTextWidth(text) <= maxWidth) {
    return text;
  }
  const characters = Array.from(text);
  while (characters.length > 0 && estimateTextWidth(`${characters.join('')}…`) > maxWidth) {
    characters.pop();
  }
  return characters.length === 0 ? '' : `${characters.join('').trimEnd()}…`;
}
