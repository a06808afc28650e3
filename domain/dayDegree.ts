import { getDayStatus, type DayStatus } from './abnormality';
import { computeDayPoints, type SymptomDay } from './insights/symptomPoints';
import { formatCount } from './text';

/** A `DayStatus` in which `abnormal` is split by the day's symptom points. */
export type DayDegree =
  Exclude<DayStatus, 'abnormal'> | 'abnormalLow' | 'abnormalMedium' | 'abnormalHigh';

const MAX_LOW_POINTS = 4;
const MAX_MEDIUM_POINTS = 15;

const DEGREE_LABELS: Record<DayDegree, string> = {
  normal: 'Normal',
  abnormalLow: 'Abnormal',
  abnormalMedium: 'Abnormal, medium degree',
  abnormalHigh: 'Abnormal, high degree',
  noPoop: 'No poop',
  unlogged: 'Not logged',
};

export function getDayDegree(day: SymptomDay): DayDegree {
  const status = getDayStatus(day.entries);
  if (status !== 'abnormal') {
    return status;
  }
  const points = computeDayPoints(day);
  if (points <= MAX_LOW_POINTS) {
    return 'abnormalLow';
  }
  return points <= MAX_MEDIUM_POINTS ? 'abnormalMedium' : 'abnormalHigh';
}

/** Returns what a day's tile shows, for screen readers: "Abnormal, high degree, 8 movements". */
export function formatDayDegree(degree: DayDegree, movementCount: number): string {
  const label = DEGREE_LABELS[degree];
  return movementCount > 1 ? `${label}, ${formatCount(movementCount, 'movement')}` : label;
}
