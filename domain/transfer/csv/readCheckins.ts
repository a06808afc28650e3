import type { DayKey } from '@/domain/days';
import {
  FOOD_TAG_IDS,
  FOOD_TAG_LABELS,
  normalizeTags,
  type DietCheckin,
  type FoodTagId,
} from '@/domain/diet';
import { memoizeFunction } from '@/domain/memoize';

import { InvalidValueError } from '../invalidFile';
import type { Imported } from '../types';
import { normalizeName } from './columns';
import type { DatedRow } from './datedRow';
import { parseBoolean } from './entryCells';

/** Null stands for "None of these", which makes a check-in without a tag. */
const TAGS_BY_NAME = new Map<string, FoodTagId | null>([
  ...FOOD_TAG_IDS.map((tagId) => [normalizeName(tagId), tagId] as const),
  ...FOOD_TAG_IDS.map((tagId) => [normalizeName(FOOD_TAG_LABELS[tagId]), tagId] as const),
  ['highfiber', 'high-fibre'],
  ['gluten', 'gluten-wheat'],
  ['wheat', 'gluten-wheat'],
  ['takeaway', 'takeout'],
  ['none', null],
  ['noneofthese', null],
]);

function parseTagsCell(text: string) {
  const names = text
    .split(/[;,|\n]/)
    .map((name) => name.trim())
    .filter(Boolean);
  const unknownNames = names.filter((name) => !TAGS_BY_NAME.has(normalizeName(name)));
  return {
    tags: names.flatMap((name) => TAGS_BY_NAME.get(normalizeName(name)) ?? []),
    hasKnownName: unknownNames.length < names.length,
    unknownNames,
  };
}

function isDietLogged({ cells, location }: DatedRow): boolean {
  const value = parseBoolean(cells.dietLogged);
  if (typeof value === 'string') {
    throw new InvalidValueError(location, 'dietLogged', value, 'It must be true or false.');
  }
  return value;
}

/** Returns one check-in per day that has foods, with the tags of all rows of that day. */
export function readCheckins(rows: readonly DatedRow[]): {
  checkins: Imported<DietCheckin>[];
  /** The rows that contribute to a check-in. */
  checkinRows: Set<DatedRow>;
  ignoredTags: string[];
} {
  const parseTags = memoizeFunction(parseTagsCell);
  const checkinsByDay = new Map<DayKey, DietCheckin>();
  const checkinRows = new Set<DatedRow>();
  const ignoredTagsByName = new Map<string, string>();

  for (const row of rows) {
    const { dayKey, timestamp } = row;
    const { tags, hasKnownName, unknownNames } = parseTags(row.cells.tags ?? '');
    unknownNames.forEach((name) => ignoredTagsByName.set(normalizeName(name), name));
    if (isDietLogged(row) || hasKnownName) {
      const checkin = checkinsByDay.get(dayKey) ?? { dayKey, tags: [], updatedAt: timestamp };
      checkin.tags.push(...tags);
      checkinsByDay.set(dayKey, checkin);
      checkinRows.add(row);
    }
  }

  // The updatedAt column dates the entry, not the day's foods, so these overwrite nothing.
  const checkins = [...checkinsByDay.values()].map((checkin) => ({
    record: { ...checkin, tags: normalizeTags(checkin.tags) },
    canOverwrite: false,
  }));
  return { checkins, checkinRows, ignoredTags: [...ignoredTagsByName.values()] };
}
