import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { isValidDayKey, type DayKey } from '@/domain/days';
import { useTodayKey } from '@/hooks/useTodayKey';

export const HISTORY_VIEW_MODES = ['list', 'calendar'] as const;
export type HistoryViewMode = (typeof HISTORY_VIEW_MODES)[number];

/** Holds History's view mode and selected day. The route's `dayKey` opens the calendar on it. */
export function useHistorySelection() {
  const todayKey = useTodayKey();
  const { dayKey: dayKeyParam } = useLocalSearchParams<{ dayKey?: string }>();
  const [previousParam, setPreviousParam] = useState<string>();
  const [viewMode, setViewMode] = useState<HistoryViewMode>('list');
  const [selectedDayKey, setSelectedDayKey] = useState<DayKey | null>(null);

  if (dayKeyParam !== previousParam) {
    setPreviousParam(dayKeyParam);
    if (dayKeyParam !== undefined && isValidDayKey(dayKeyParam)) {
      setViewMode('calendar');
      setSelectedDayKey(dayKeyParam);
    }
  }

  // Clearing the parameter makes the next navigation with the same `dayKey` a change.
  useEffect(() => {
    if (dayKeyParam !== undefined) {
      router.setParams({ dayKey: undefined });
    }
  }, [dayKeyParam]);

  return { viewMode, setViewMode, selectedDayKey: selectedDayKey ?? todayKey, setSelectedDayKey };
}
