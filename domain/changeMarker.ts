import type { DayKey } from './days';
import type { Timestamp } from './timestamps';

export const MAX_MARKER_LABEL_LENGTH = 40;

/** The day on which the user changed something, such as "Started psyllium". */
export interface ChangeMarker {
  id: string;
  dayKey: DayKey;
  label: string;
  updatedAt: Timestamp;
}
