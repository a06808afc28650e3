import type { ChangeMarker } from '@/domain/changeMarker';
import { formatSeverityPhrase, SEVERITY_LABELS } from '@/domain/entryLabels';
import type { SymptomSummary } from '@/domain/symptoms';
import { formatCount } from '@/domain/text';

import { countStripDays, type DailyCount, type Strip } from './dailySeries';
import type { MovementGap } from './frequency';
import { STOOL_GROUP_LABELS, STOOL_GROUPS, type StoolGroupCounts } from './stoolTypes';

/** Returns "3 movements", "No poop" or "Not logged". */
export function formatDailyCount({ status, movementCount }: DailyCount): string {
  if (status === 'unlogged') {
    return 'Not logged';
  }
  return status === 'noPoop' ? 'No poop' : formatCount(movementCount, 'movement');
}

/** Returns a phrase such as "2 of types 3–5" for each group that has a movement. */
export function listStoolGroupLabels({ hard, normal, loose }: StoolGroupCounts): string[] {
  return [
    hard > 0 && `${hard} hard`,
    normal > 0 && `${normal} of types 3–5`,
    loose > 0 && `${loose} loose`,
  ].filter((label) => label !== false);
}

/** Returns a label such as "Severe pain" for each strip that is set on the day at `dayIndex`. */
export function listStripLabels(
  strips: readonly Strip[],
  dayIndex: number,
): { id: string; label: string }[] {
  return strips.flatMap(({ id, label, isGraded, levels }) => {
    const level = levels[dayIndex];
    if (!level) {
      return [];
    }
    return { id, label: isGraded ? formatSeverityPhrase(level, label) : label };
  });
}

/** Returns the daily chart in sentences, for screen readers. */
export function formatChartSummary(
  dailyCounts: readonly DailyCount[],
  strips: readonly Strip[],
  markers: readonly ChangeMarker[],
): string {
  const maxCount = Math.max(...dailyCounts.map((day) => day.movementCount));
  const dayGroups: [string, number][] = [
    ...STOOL_GROUPS.map((group): [string, number] => [
      STOOL_GROUP_LABELS[group],
      dailyCounts.filter((day) => day[group] > 0).length,
    ]),
    ['No poop', dailyCounts.filter((day) => day.status === 'noPoop').length],
    ['Not logged', dailyCounts.filter((day) => day.status === 'unlogged').length],
    ...strips.map((strip): [string, number] => [strip.label, countStripDays(strip)]),
  ];
  return [
    `Chart of ${formatCount(dailyCounts.length, 'day')}, with at most ${formatCount(maxCount, 'movement')} a day.`,
    ...dayGroups
      .filter(([, dayCount]) => dayCount > 0)
      .map(([label, dayCount]) => `${label} on ${formatCount(dayCount, 'day')}.`),
    ...markers.map(({ label }) => `Marked change: ${label}.`),
  ].join(' ');
}

/** Returns "2 marked no poop, 3 not logged", without a part that is 0. */
export function formatGapDetail({ dayCount, noPoopDayCount }: MovementGap): string {
  const unloggedDayCount = dayCount - noPoopDayCount;
  return [
    noPoopDayCount > 0 && `${noPoopDayCount} marked no poop`,
    unloggedDayCount > 0 && `${unloggedDayCount} not logged`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns a phrase such as "5 movements" and one such as "2 severe" for each level that occurred. */
export function listSymptomDetails({ scope, isGraded, levels }: SymptomSummary): string[] {
  const levelLabels = ([3, 2, 1] as const).flatMap((level) => {
    const count = levels.filter((value) => value === level).length;
    return isGraded && count > 0 ? `${count} ${SEVERITY_LABELS[level].toLowerCase()}` : [];
  });
  return scope === 'movement'
    ? [formatCount(levels.length, 'movement'), ...levelLabels]
    : levelLabels;
}
