const QUOTED_CELL_PATTERN = /"[^"]*(?:""[^"]*)*"/;

/**
 * Removes the spaces around quoted cells, since papaparse treats a quote after a space as text.
 * Each match consumes a whole quoted cell, so its content is never changed.
 */
export function removeQuotePadding(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\r\\n]`;
  const pattern = `(^|${boundary}) *(${QUOTED_CELL_PATTERN.source}) *(?=${boundary}|$)`;
  return text.replace(new RegExp(pattern, 'g'), '$1$2');
}
