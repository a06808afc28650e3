import { FOOD_TAG_IDS, FOOD_TAG_LABELS, type FoodTagId } from '@/domain/diet';
import {
  BLOOD_AMOUNTS,
  BRISTOL_TYPES,
  SEVERITIES,
  STOOL_COLOR_LABELS,
  STOOL_COLORS,
  type BloodAmount,
  type BristolType,
  type Entry,
  type Severity,
  type StoolColor,
} from '@/domain/entry';
import { BLOOD_AMOUNT_LABELS, BRISTOL_LABELS, SEVERITY_LABELS } from '@/domain/entryLabels';
import { GRADED_SYMPTOM_IDS } from '@/domain/symptoms';
import { SECONDS_PER_MINUTE } from '@/domain/timestamps';

import { normalizeName } from './fields';

// Each parser returns undefined for text that it does not recognize.

export const GRADED_FIELDS = [...GRADED_SYMPTOM_IDS, 'bloating'] as const;
/** With `other`, each number is asked. */
export const SCALES = ['0-3', '0-10', 'other'] as const;
/** The stool type of a no-poop row. */
export const NO_POOP = 0;

export type GradedField = (typeof GRADED_FIELDS)[number];
export type Scale = (typeof SCALES)[number];

/** Spreadsheets save booleans in their display language, hence the translations. */
const TRUE_PATTERN = /^(true|t|yes|y|1([.,]0+)?|x|✓|✔|wahr|vrai|verdadero|verdadeiro|vero|waar)$/i;
const FALSE_PATTERN = /^(false|f|no|n|0([.,]0+)?|none|falsch|faux|falso|onwaar)$/i;
/** Matches "4", "4.0", "Type 4" and "Type 4 - smooth", but not "4.5" or "4 or 5". */
const TYPE_PATTERN = /^(?:bristol\s*)?(?:type\s*)?(\d)(?:[.,]0+)?(?:\s*[-–—·:(][a-z\s,)-]+)?$/i;
/** "6 (twice)" stands for more than one movement. */
const REPETITION_PATTERN = /twice|times/i;
const NO_POOP_NAMES = ['none', 'nopoop'];
/** The severity of each number of a scale. */
const SEVERITIES_BY_SCALE: Record<Scale, readonly Severity[]> = {
  '0-3': SEVERITIES,
  '0-10': [0, 1, 1, 1, 2, 2, 2, 3, 3, 3, 3],
  other: [],
};

/** Indexes each of `ids` by its own normalized name and by that of its label. */
function indexByName<Id extends string>(ids: readonly Id[], labels: Record<Id, string>) {
  return ids.flatMap((id) => [id, labels[id]].map((name) => [normalizeName(name), id] as const));
}

const COLORS_BY_NAME = new Map<string, StoolColor>([
  ...indexByName(STOOL_COLORS, STOOL_COLOR_LABELS),
  ['clay', 'pale'],
]);
const BLOOD_AMOUNTS_BY_NAME = new Map(indexByName(BLOOD_AMOUNTS, BLOOD_AMOUNT_LABELS));
const TAGS_BY_NAME = new Map<string, FoodTagId>([
  ...indexByName(FOOD_TAG_IDS, FOOD_TAG_LABELS),
  ['highfiber', 'high-fibre'],
  ['gluten', 'gluten-wheat'],
  ['wheat', 'gluten-wheat'],
  ['takeaway', 'takeout'],
]);

export function parseBoolean(text: string): boolean | undefined {
  if (FALSE_PATTERN.test(text)) {
    return false;
  }
  return TRUE_PATTERN.test(text) ? true : undefined;
}

/** Accepts the number formats of a spreadsheet: "1200", "1,200", "1.200" and "1200.00". */
export function parseInteger(text: string): number | undefined {
  const digits = /^(\d{1,15}|[1-9]\d{0,2}[.,'’\s]\d{3})(?:[.,]00?)?$/.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(/\D/, ''));
}

/** Returns the seconds in "5", "2.5" or "5 min". */
export function parseMinutes(text: string): number | undefined {
  const minutes = /^(\d{1,4}(?:[.,]\d\d?)?) ?(?:m|mins?|minutes?)?$/i.exec(text)?.[1];
  return minutes === undefined
    ? undefined
    : Math.round(Number(minutes.replace(',', '.')) * SECONDS_PER_MINUTE);
}

/** "Yes" is mild. */
export function parseSeverity(text: string, scale: Scale): Severity | undefined {
  const number = parseInteger(text);
  if (number !== undefined) {
    return SEVERITIES_BY_SCALE[scale][number];
  }
  const isPresent = parseBoolean(text);
  if (isPresent !== undefined) {
    return isPresent ? 1 : 0;
  }
  return SEVERITIES.find((level) => SEVERITY_LABELS[level].toLowerCase() === text.toLowerCase());
}

export function parseType(text: string): BristolType | typeof NO_POOP | undefined {
  const digit = REPETITION_PATTERN.test(text) ? undefined : TYPE_PATTERN.exec(text)?.[1];
  if (digit === '0' || NO_POOP_NAMES.includes(normalizeName(text))) {
    return NO_POOP;
  }
  return BRISTOL_TYPES.find((bristol) => String(bristol) === digit);
}

/** Returns the likely type of "4 smooth", "Mushy" or "No BM", for the user to confirm. */
export function suggestType(text: string): BristolType | typeof NO_POOP | undefined {
  const name = normalizeName(text);
  if (/^no(bm|stool|poo|movement|bowelmovement)$/.test(name)) {
    return NO_POOP;
  }
  const digit = /^(?:type)?(\d)[a-z]{3,}$/.exec(name)?.[1];
  return BRISTOL_TYPES.find(
    (bristol) =>
      (String(bristol) === digit && !REPETITION_PATTERN.test(name)) ||
      normalizeName(BRISTOL_LABELS[bristol]) === name,
  );
}

export function parseKind(text: string): Entry['kind'] | undefined {
  if (NO_POOP_NAMES.includes(normalizeName(text))) {
    return 'no_poop';
  }
  return text.toLowerCase() === 'movement' ? 'movement' : undefined;
}

export function parseColor(text: string): StoolColor | undefined {
  return COLORS_BY_NAME.get(normalizeName(text));
}

export function parseBloodAmount(text: string): BloodAmount | undefined {
  return BLOOD_AMOUNTS_BY_NAME.get(normalizeName(text));
}

export function splitFoods(text: string): string[] {
  return [...new Set(text.split(/[;,|\n]/).map((name) => name.trim()))].filter(Boolean);
}

/** Returns no tag for "None of these", which still makes a check-in. */
export function parseFood(name: string): FoodTagId[] | undefined {
  const normalizedName = normalizeName(name);
  const tagId = TAGS_BY_NAME.get(normalizedName);
  if (tagId !== undefined) {
    return [tagId];
  }
  return ['none', 'noneofthese'].includes(normalizedName) ? [] : undefined;
}
