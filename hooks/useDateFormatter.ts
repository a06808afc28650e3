import { createSelector } from '@reduxjs/toolkit';

import { createDateFormatter, type DateFormatter } from '@/domain/dateFormatter';
import type { RootState } from '@/store/createAppStore';

import { useAppSelector } from './useAppStore';

export const selectDateFormatter = createSelector(
  [(state: RootState) => state.device.locale, (state: RootState) => state.device.todayKey],
  createDateFormatter,
);

export function useDateFormatter(): DateFormatter {
  return useAppSelector(selectDateFormatter);
}
