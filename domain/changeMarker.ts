import { countDaysBetween, type DayKey } from './days';
import { collapseWhitespace, countCharacters } from './text';
import type { Timestamp } from './timestamps';

export const MAX_MARKER_LABEL_LENGTH = 40;

/** The day on which the user changed something, such as "Started psyllium". */
export interface ChangeMarker {
  id: string;
  dayKey: DayKey;
  label: string;
  updatedAt: Timestamp;
}

/** The input of the marker sheet. `savedMarker` is null for a new marker. */
export interface MarkerDraft {
  savedMarker: ChangeMarker | null;
  dayKey: DayKey;
  label: string;
}

/** Returns the markers newest first, and those of one day by label. */
export function sortMarkers(markers: readonly ChangeMarker[]): ChangeMarker[] {
  return [...markers].sort(
    (left, right) =>
      countDaysBetween(left.dayKey, right.dayKey) || left.label.localeCompare(right.label),
  );
}

export function findMarkerLabelError(label: string): string | null {
  const characterCount = countCharacters(collapseWhitespace(label));
  if (characterCount === 0) {
    return 'Say what changed, in a few words';
  }
  return characterCount > MAX_MARKER_LABEL_LENGTH
    ? `Keep it to ${MAX_MARKER_LABEL_LENGTH} characters. This has ${characterCount}.`
    : null;
}

/** An unchanged stored day is exempt, so a marker stays editable after a flight west. */
export function findMarkerDayError(
  { savedMarker, dayKey }: MarkerDraft,
  todayKey: DayKey,
): string | null {
  return dayKey > todayKey && dayKey !== savedMarker?.dayKey
    ? 'Pick today or an earlier day'
    : null;
}
