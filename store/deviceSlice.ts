import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { DeviceLocale } from '@/domain/dateFormatter';
import type { DayKey } from '@/domain/days';
import { getDayKey } from '@/domain/timestamps';
import type { AccessibilityPreferences, Services } from '@/services/types';

interface DateAndLocale {
  todayKey: DayKey;
  locale: DeviceLocale;
}

/** `createAppStore` replaces `todayKey` and `locale` before the first render. */
const initialState: DateAndLocale & AccessibilityPreferences & { isForeground: boolean } = {
  todayKey: '1970-01-01',
  locale: { languageTag: 'en-US', uses24HourClock: false, firstWeekdayIndex: 0 },
  isHighContrast: false,
  isScreenReaderEnabled: false,
  isForeground: true,
};

export function readDeviceState({ clock, locale }: Services): DateAndLocale {
  return { todayKey: getDayKey(clock.getTimestamp()), locale: locale.getLocale() };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setDeviceState(state, { payload }: PayloadAction<DateAndLocale>) {
      state.todayKey = payload.todayKey;
      // An equal locale keeps its identity, so the date formatter is not rebuilt.
      if (!shallowEqual(state.locale, payload.locale)) {
        state.locale = payload.locale;
      }
    },
    setTodayKey(state, { payload }: PayloadAction<DayKey>) {
      state.todayKey = payload;
    },
    setIsForeground(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    setAccessibilityPreferences(state, { payload }: PayloadAction<AccessibilityPreferences>) {
      Object.assign(state, payload);
    },
  },
});

export const { setDeviceState, setTodayKey, setIsForeground, setAccessibilityPreferences } =
  deviceSlice.actions;
