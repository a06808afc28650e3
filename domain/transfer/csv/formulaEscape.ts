/** Spreadsheets evaluate such a cell. The apostrophe is included to keep escaping reversible. */
export const FORMULA_PATTERN = /^[=+\-@'\t\r]/;

/** Removes the apostrophe that the export puts before text that matches `FORMULA_PATTERN`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}
