import { SEVERITIES, STOOL_COLOR_LABELS, STOOL_COLORS } from '@/domain/entry';
import { SEVERITY_LABELS } from '@/domain/entryLabels';

import { normalizeName, type Cells } from './columns';

// Each parser returns text that it does not recognize unchanged, for the entry schema to reject.

/** Spreadsheets save booleans in their display language, hence the translations. */
const TRUE_PATTERN = /^(true|t|yes|y|1|x|✓|✔|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;
const FALSE_PATTERN = /^(false|f|no|n|0|none|falsch|faux|falso|onwaar)$/i;
/** Matches "4", "4.0", "Type 4" and "Type 4 - smooth", but not "4.5" or "4 or 5". */
const TYPE_PATTERN = /^(?:bristol\s*)?(?:type\s*)?(\d)(?:[.,]0+)?(?:\s*[-–·:(][a-z\s,)-]+)?$/i;
const NO_POOP_NAMES = ['none', 'nopoop'];

const SEVERITIES_BY_NAME = new Map<string, number>([
  ...SEVERITIES.map((severity) => [normalizeName(SEVERITY_LABELS[severity]), severity] as const),
  ['no', 0],
]);
const COLORS_BY_NAME = new Map<string, string>([
  ...STOOL_COLORS.map((color) => [normalizeName(STOOL_COLOR_LABELS[color]), color] as const),
  ['pale', 'pale'],
  ['clay', 'pale'],
]);

export function parseBoolean(text = 'false'): boolean | string {
  if (FALSE_PATTERN.test(text)) {
    return false;
  }
  return TRUE_PATTERN.test(text) ? true : text;
}

/** Accepts the number formats of a spreadsheet: "1200", "1,200", "1.200" and "1200.00". */
function parseInteger(text: string): number | string {
  const digits = /^(\d+|[1-9]\d{0,2}[.,'’\s]\d{3})(?:[.,]00?)?$/.exec(text)?.[1];
  return digits === undefined ? text : Number(digits.replace(/\D/, ''));
}

function parseSeverity(text = '0'): number | string {
  return SEVERITIES_BY_NAME.get(text.toLowerCase()) ?? parseInteger(text);
}

/** Returns 0 for a no-poop day. */
function parseType(text: string): number | string {
  const digit = TYPE_PATTERN.exec(text)?.[1];
  if (digit !== undefined) {
    return Number(digit);
  }
  return NO_POOP_NAMES.includes(normalizeName(text)) ? 0 : text;
}

function parseKind(text: string): string {
  return NO_POOP_NAMES.includes(normalizeName(text)) ? 'no_poop' : text.toLowerCase();
}

/** Converts the cells that describe the stool and symptoms to input for the entry schema. */
export function parseDetailCells(cells: Cells) {
  const { bristol, color, durationSec } = cells;
  const type = bristol === undefined ? null : parseType(bristol);
  const impliedKind = type === 0 ? 'no_poop' : 'movement';
  const kind = cells.kind === undefined ? impliedKind : parseKind(cells.kind);
  return {
    kind,
    bristol: kind === 'no_poop' && type === 0 ? null : type,
    color: color === undefined ? null : (COLORS_BY_NAME.get(normalizeName(color)) ?? color),
    pain: parseSeverity(cells.pain),
    strain: parseSeverity(cells.strain),
    urgency: parseSeverity(cells.urgency),
    blood: parseBoolean(cells.blood),
    mucus: parseBoolean(cells.mucus),
    nocturnal: parseBoolean(cells.nocturnal),
    incomplete: parseBoolean(cells.incomplete),
    accident: parseBoolean(cells.accident),
    bloodAmount: cells.bloodAmount?.toLowerCase(),
    timeUnknown: parseBoolean(cells.timeUnknown),
    durationSec: durationSec === undefined ? null : parseInteger(durationSec),
  };
}
