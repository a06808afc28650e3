import type { DayKey } from '@/domain/days';

import { useAppSelector } from './useAppStore';

/** Returns the current day for rendering. A write reads the clock service instead. */
export function useTodayKey(): DayKey {
  return useAppSelector((state) => state.device.todayKey);
}
