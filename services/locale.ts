import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleService } from './types';

export const deviceLocale: LocaleService = {
  getLocale() {
    const [{ languageTag }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTag,
      uses24HourClock: uses24hourClock ?? false,
      firstWeekdayIndex: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    };
  },
};
