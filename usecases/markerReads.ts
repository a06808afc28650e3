import type { Repos } from '@/database/types';
import type { ChangeMarker } from '@/domain/changeMarker';
import type { DayKey, DayRange } from '@/domain/days';
import {
  getSideRanges,
  summarizeSide,
  type MarkerComparison,
} from '@/domain/insights/markerComparison';

import { readPeriod } from './periodReads';

export interface MarkerRequest {
  markerId: string;
  todayKey: DayKey;
}

/** `markers` are all markers of the diary, since any of them can bound a side. */
export async function readMarkerComparison(
  repos: Repos,
  marker: ChangeMarker,
  markers: readonly ChangeMarker[],
  todayKey: DayKey,
): Promise<MarkerComparison> {
  async function readSide(range: DayRange) {
    return summarizeSide(await readPeriod(repos, range, todayKey), range, todayKey);
  }

  const ranges = getSideRanges(marker.dayKey, markers);
  const [before, after] = await Promise.all([readSide(ranges.before), readSide(ranges.after)]);
  return { marker, before, after };
}

/** Returns null if the diary has no marker with `markerId`. */
export async function readMarkerComparisonById(
  repos: Repos,
  { markerId, todayKey }: MarkerRequest,
): Promise<MarkerComparison | null> {
  const markers = await repos.changeMarkers.listAll();
  const marker = markers.find(({ id }) => id === markerId);
  return marker ? readMarkerComparison(repos, marker, markers, todayKey) : null;
}
