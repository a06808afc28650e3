import { createEmptyDayRecord, isEmptyDayRecord, type DayRecord } from '@/domain/dayRecord';
import { MS_PER_DAY, shiftDayKey, type DayKey } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import { FOOD_TAG_IDS, type FoodTagId } from '@/domain/diet';
import {
  createNoPoopEntry,
  createNormalMovement,
  SEVERITIES,
  type MovementEntry,
  type NewEntryParams,
  type Severity,
} from '@/domain/entry';
import { createEmptyDiary } from '@/domain/recordTypes';
import {
  createTimestamp,
  getDayKey,
  getEpochMs,
  resolveLocalDateTime,
  type Timestamp,
  type TimeZone,
} from '@/domain/timestamps';

import { createRandom } from './random';

/** An unlogged day is null, and a no-poop day has no movements. */
interface SampleDay {
  movements: Partial<MovementEntry>[] | null;
  dayRecord: Partial<DayRecord>;
}

interface DayContext {
  ageInDays: number;
  tags: FoodTagId[];
  getRandom: () => number;
}

interface IllProfile {
  medicineName: string;
  /** The medicine is taken from this many days ago. */
  markerAgeInDays: number;
  drawDay: (context: DayContext) => SampleDay;
}

const FLARE_CYCLE_DAY_COUNT = 120;
const FLARE_DAY_COUNT = 24;
const MENSTRUAL_CYCLE_DAY_COUNT = 28;
const MEDICINE_ID = 'sample-medicine';

function drawSeverity(mean: number, getRandom: () => number): Severity {
  return SEVERITIES.findLast((severity) => severity <= mean + 2 * getRandom() - 0.5) ?? 0;
}

/** Loose stools that dairy worsens, with a flare of about 8 movements a day that is under way. */
function drawFlareDay({ ageInDays, tags, getRandom }: DayContext): SampleDay {
  const flareLevel = Math.min(
    1,
    Math.max(0, 1.4 * (1 - (ageInDays % FLARE_CYCLE_DAY_COUNT) / FLARE_DAY_COUNT)),
  );
  const level = Math.min(1, flareLevel + (tags.includes('dairy') ? 0.3 : 0));
  const hasOccurred = (probability: number) => getRandom() < probability;
  const movements = Array.from(
    { length: Math.floor(1 + 6 * level + 2.5 * getRandom()) },
    (): Partial<MovementEntry> => {
      const blood = hasOccurred(0.5 * flareLevel);
      const looseType = hasOccurred(0.45 * level) ? 7 : 6;
      return {
        bristol: hasOccurred(0.3 + 0.7 * level) ? looseType : 4,
        urgency: drawSeverity(2.2 * level - 0.5, getRandom),
        pain: drawSeverity(1.4 * level - 0.8, getRandom),
        blood,
        bloodAmount: blood ? 'streaks' : null,
        mucus: hasOccurred(0.25 * flareLevel),
        accident: hasOccurred(0.04 * flareLevel),
        nocturnal: hasOccurred(0.18 * flareLevel),
        notes: hasOccurred(0.04) ? 'Had to leave a meeting' : '',
      };
    },
  );
  const dayRecord: Partial<DayRecord> = {
    bellyPain: drawSeverity(2 * level, getRandom),
    factors: hasOccurred(0.5) ? ['poor-sleep'] : [],
  };
  return {
    movements: ageInDays > 0 && hasOccurred(0.06) ? null : movements,
    dayRecord: flareLevel > 0.3 ? dayRecord : {},
  };
}

/** Hard stools about twice a week, with many unlogged days. The medicine helps. */
function drawConstipatedDay({ ageInDays, getRandom }: DayContext): SampleDay {
  const isTreated = ageInDays <= PROFILES.constipated.markerAgeInDays;
  if (getRandom() < (isTreated ? 0.5 : 0.25)) {
    const hardType = getRandom() < 0.5 ? 1 : 2;
    const movement: Partial<MovementEntry> = {
      bristol: isTreated && getRandom() < 0.5 ? 3 : hardType,
      strain: drawSeverity(isTreated ? 1 : 2.2, getRandom),
      incomplete: getRandom() < 0.6,
      durationSec: 60 * Math.ceil(6 + 14 * getRandom()),
    };
    return { movements: [movement], dayRecord: {} };
  }
  if (getRandom() < 0.4) {
    return { movements: null, dayRecord: {} };
  }
  const dayRecord: Partial<DayRecord> = {
    bellyPain: drawSeverity(1, getRandom),
    bloating: drawSeverity(1.8, getRandom),
    factors: ageInDays % MENSTRUAL_CYCLE_DAY_COUNT > 22 ? ['period'] : [],
    note: getRandom() < 0.15 ? 'Long train ride, barely drank anything.' : '',
  };
  return { movements: [], dayRecord };
}

const PROFILES: Record<'flare' | 'constipated', IllProfile> = {
  flare: { medicineName: 'Mesalazine', markerAgeInDays: 9, drawDay: drawFlareDay },
  constipated: { medicineName: 'Macrogol', markerAgeInDays: 16, drawDay: drawConstipatedDay },
};

export function createIllDiary(
  profile: keyof typeof PROFILES,
  { dayCount, seed }: { dayCount: number; seed: number },
  now: Timestamp,
  timeZone: TimeZone,
): Diary {
  const { medicineName, markerAgeInDays, drawDay } = PROFILES[profile];
  const getRandom = createRandom(seed);
  const diary = createEmptyDiary();
  const todayKey = getDayKey(now);

  function createEntryParams(dayKey: DayKey, isNocturnal = false): NewEntryParams {
    const hour = isNocturnal ? 1 + 4 * getRandom() : 6.5 + 16 * getRandom();
    const midnightMs = getEpochMs(resolveLocalDateTime(`${dayKey}T00:00:00`, timeZone));
    const elapsedFraction = Math.min(1, (getEpochMs(now) - midnightMs) / MS_PER_DAY);
    const occurredAt = createTimestamp(
      midnightMs + (hour / 24) * elapsedFraction * MS_PER_DAY,
      timeZone,
    );
    return { id: `sample-${diary.entries.length}`, occurredAt, now: occurredAt };
  }

  for (let ageInDays = 0; ageInDays < dayCount; ageInDays += 1) {
    const dayKey = shiftDayKey(todayKey, -ageInDays);
    const tags = FOOD_TAG_IDS.filter(() => getRandom() < 0.27);
    const { movements, dayRecord } = drawDay({ ageInDays, tags, getRandom });
    if (movements === null) {
      continue;
    }

    for (const movement of movements) {
      diary.entries.push({
        ...createNormalMovement(createEntryParams(dayKey, movement.nocturnal)),
        ...movement,
      });
    }
    if (movements.length === 0) {
      diary.entries.push(createNoPoopEntry(createEntryParams(dayKey)));
    }
    diary.checkins.push({ dayKey, tags, updatedAt: now });
    const medicineIds = ageInDays <= markerAgeInDays ? [MEDICINE_ID] : [];
    diary.dayRecords.push({ ...createEmptyDayRecord(dayKey, now), ...dayRecord, medicineIds });
  }

  const marker = {
    id: 'sample-marker',
    dayKey: shiftDayKey(todayKey, -markerAgeInDays),
    label: `Started ${medicineName.toLowerCase()}`,
    updatedAt: now,
  };
  return {
    ...diary,
    dayRecords: diary.dayRecords.filter((record) => !isEmptyDayRecord(record)),
    medicines: [{ id: MEDICINE_ID, name: medicineName, archived: false, updatedAt: now }],
    changeMarkers: dayCount > markerAgeInDays ? [marker] : [],
  };
}
