import { isInRange, shiftDayKey } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import { toggleTag, type DietCheckin } from '@/domain/diet';
import { isMovement, type Entry } from '@/domain/entry';
import { getDayKey, type Timestamp } from '@/domain/timestamps';
import { getPlannedRange, isFoodDay, type FoodTrial } from '@/domain/trial/foodTrial';

export const SAMPLE_TRIAL_NAMES = [
  'scheduled',
  'running',
  'warning',
  'waiting',
  'worse',
  'unclear',
  'sparse',
  'stopped',
] as const;

export type SampleTrialName = (typeof SAMPLE_TRIAL_NAMES)[number];

const START_AGES_IN_DAYS: Record<SampleTrialName, number> = {
  scheduled: -3,
  running: 10,
  warning: 10,
  waiting: 42,
  worse: 44,
  unclear: 44,
  sparse: 44,
  stopped: 30,
};

const STOPPED_DAY_COUNT = 20;
/** The `sparse` trial has nothing logged from its 11th day to its 31st. */
const UNLOGGED_DAY_INDEXES = { first: 10, last: 30 };

/** Adds a dairy trial with the id `sample-trial`, and changes the diary's days to follow its plan. */
export function addSampleTrial(
  diary: Partial<Diary>,
  name: SampleTrialName,
  now: Timestamp,
): Partial<Diary> {
  const { entries = [], checkins = [] } = diary;
  const startDayKey = shiftDayKey(getDayKey(now), -START_AGES_IN_DAYS[name]);
  const trial: FoodTrial = {
    id: 'sample-trial',
    tagId: 'dairy',
    portion: 'One glass of milk',
    startDayKey,
    blockDayCount: 3,
    startsWithFood: [true, false, false, true, true, false, true],
    stoppedOn: name === 'stopped' ? shiftDayKey(startDayKey, STOPPED_DAY_COUNT) : null,
    updatedAt: now,
  };
  const plannedRange = getPlannedRange(trial);
  const unloggedRange = {
    firstDayKey: shiftDayKey(startDayKey, UNLOGGED_DAY_INDEXES.first),
    lastDayKey: shiftDayKey(startDayKey, UNLOGGED_DAY_INDEXES.last),
  };

  function adaptEntry(entry: Entry): Entry {
    if (!isMovement(entry) || !isInRange(entry.dayKey, plannedRange)) {
      return entry;
    }
    const hasSymptoms = name === 'worse' && isFoodDay(trial, entry.dayKey);
    const blood = name === 'warning' && entry.dayKey === getDayKey(now);
    const movement = { ...entry, blood, bloodAmount: null };
    return hasSymptoms ? { ...movement, bristol: 7, urgency: 3 } : movement;
  }

  function adaptCheckin(checkin: DietCheckin): DietCheckin {
    const { dayKey, tags } = checkin;
    const isOffPlan =
      isInRange(dayKey, plannedRange) && tags.includes(trial.tagId) !== isFoodDay(trial, dayKey);
    return isOffPlan ? { ...checkin, tags: toggleTag(tags, trial.tagId) } : checkin;
  }

  return {
    ...diary,
    entries: entries
      .filter(({ dayKey }) => name !== 'sparse' || !isInRange(dayKey, unloggedRange))
      .map(adaptEntry),
    checkins: checkins.map(adaptCheckin),
    foodTrials: [trial],
  };
}
