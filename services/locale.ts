import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleService } from './types';

const FALLBACK_LANGUAGE_TAG = 'en-GB';
const PROBE_YEAR = 2024;

/** Hermes ignores the `calendar` option, so a locale's default calendar cannot be overridden. */
function hasGregorianCalendar(languageTag: string): boolean {
  const yearFormat = new Intl.DateTimeFormat(languageTag, { year: 'numeric', timeZone: 'UTC' });
  const yearText = yearFormat.format(Date.UTC(PROBE_YEAR, 0));
  const localDigits = new Intl.NumberFormat(languageTag, { useGrouping: false }).format(PROBE_YEAR);
  return yearText.includes(localDigits) || yearText.includes(String(PROBE_YEAR));
}

export const deviceLocale: LocaleService = {
  getLocale() {
    const languageTags = getLocales().map((locale) => locale.languageTag);
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTag: languageTags.find(hasGregorianCalendar) ?? FALLBACK_LANGUAGE_TAG,
      uses24HourClock: uses24hourClock ?? false,
      firstWeekdayIndex: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
    };
  },
};
