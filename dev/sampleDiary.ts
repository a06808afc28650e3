import { createTrailingRange, listCalendarDayKeys } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import { FOOD_TAG_IDS, type DietCheckin } from '@/domain/diet';
import {
  createNoPoopEntry,
  createNormalMovement,
  type Entry,
  type MovementEntry,
} from '@/domain/entry';
import {
  createTimestamp,
  getDayKey,
  getEpochMs,
  resolveLocalDateTime,
  type Timestamp,
  type TimeZone,
} from '@/domain/timestamps';

import { createIllDiary } from './illDiaries';
import { createRandom } from './random';

export const SAMPLE_PROFILES = ['healthy', 'flare', 'constipated'] as const;

type SampleProfile = (typeof SAMPLE_PROFILES)[number];

export interface SampleDiaryOptions {
  profile: SampleProfile;
  dayCount: number;
  /** The healthy profile's mean number of movements per calendar day. */
  entriesPerDay: number;
  seed: number;
}

/** Fried food raises the abnormal rate, so that Insights has a signal to show. */
const PROBABILITIES = {
  unlogged: 0.05,
  noPoop: 0.06,
  checkin: 0.88,
  tag: 0.24,
  abnormalWithFried: 0.75,
  abnormalWithoutFried: 0.12,
};

const MOVEMENT_DAY_PROBABILITY = (1 - PROBABILITIES.unlogged) * (1 - PROBABILITIES.noPoop);

const NORMAL_VARIANTS: Partial<MovementEntry>[] = [
  {},
  {},
  { color: 'brown' },
  { bristol: 3, strain: 1, durationSec: 360 },
  { bristol: 5, urgency: 1 },
  { notes: 'After a morning walk' },
];

const ABNORMAL_VARIANTS: Partial<MovementEntry>[] = [
  { bristol: 6, urgency: 3 },
  { bristol: 6, pain: 2, notes: 'Cramps after a late dinner' },
  { bristol: 6, mucus: true },
  { bristol: 7, urgency: 2, color: 'yellow' },
  { bristol: 2, strain: 2, durationSec: 720 },
  { bristol: 2, strain: 1, notes: 'Travel day, not much water' },
  { bristol: 1, strain: 3, blood: true },
];

const WAKING_DURATION_MS = 14 * 60 * 60 * 1000;

function createHealthyDiary(
  { dayCount, entriesPerDay, seed }: SampleDiaryOptions,
  now: Timestamp,
  timeZone: TimeZone,
): Partial<Diary> {
  const getRandom = createRandom(seed);
  const entries: Entry[] = [];
  const checkins: DietCheckin[] = [];

  function createEntryParams(wakeTime: Timestamp) {
    const startMs = Math.min(getEpochMs(wakeTime), getEpochMs(now));
    const epochMs = startMs + getRandom() * Math.min(WAKING_DURATION_MS, getEpochMs(now) - startMs);
    const occurredAt = createTimestamp(epochMs, timeZone);
    const id = `00000000-0000-4000-8000-${String(entries.length).padStart(12, '0')}`;
    return { id, occurredAt, now: occurredAt };
  }

  function addMovements(wakeTime: Timestamp, abnormalProbability: number) {
    const variants = getRandom() < abnormalProbability ? ABNORMAL_VARIANTS : NORMAL_VARIANTS;
    const movementCount = Math.floor(entriesPerDay / MOVEMENT_DAY_PROBABILITY + getRandom());
    for (let index = 0; index < movementCount; index += 1) {
      const variant = variants[Math.floor(getRandom() * variants.length)];
      entries.push({ ...createNormalMovement(createEntryParams(wakeTime)), ...variant });
    }
  }

  // Newest first, so that diaries of different lengths with one seed share their recent days.
  const todayKey = getDayKey(now);
  for (const dayKey of listCalendarDayKeys(createTrailingRange(todayKey, dayCount)).reverse()) {
    if (dayKey !== todayKey && getRandom() < PROBABILITIES.unlogged) {
      continue;
    }
    const wakeTime = resolveLocalDateTime(`${dayKey}T06:30:00`, timeZone);
    const tags = FOOD_TAG_IDS.filter(() => getRandom() < PROBABILITIES.tag);
    if (getRandom() < PROBABILITIES.checkin) {
      checkins.push({ dayKey, tags, updatedAt: dayKey === todayKey ? now : wakeTime });
    }
    if (dayKey !== todayKey && getRandom() < PROBABILITIES.noPoop) {
      entries.push(createNoPoopEntry(createEntryParams(wakeTime)));
    } else {
      const { abnormalWithFried, abnormalWithoutFried } = PROBABILITIES;
      addMovements(wakeTime, tags.includes('fried') ? abnormalWithFried : abnormalWithoutFried);
    }
  }
  return { entries, checkins };
}

export function createSampleDiary(
  options: SampleDiaryOptions,
  now: Timestamp,
  timeZone: TimeZone,
): Partial<Diary> {
  return options.profile === 'healthy'
    ? createHealthyDiary(options, now, timeZone)
    : createIllDiary(options.profile, options, now, timeZone);
}
