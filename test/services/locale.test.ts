import { getLocales } from 'expo-localization';

import { createDateFormatter } from '@/domain/dateFormatter';
import { deviceLocale } from '@/services/locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

function getLocaleFor(...languageTags: string[]) {
  getLocales.mockReturnValue(languageTags.map((languageTag) => ({ languageTag })));
  return deviceLocale.getLocale();
}

test('converts the one-based first weekday to an index', () => {
  expect(getLocaleFor('de-DE')).toEqual({
    languageTag: 'de-DE',
    uses24HourClock: true,
    firstWeekdayIndex: 1,
  });
});

test.each(['fa-IR', 'th-TH', 'ar-SA-u-ca-islamic-umalqura', 'ja-JP-u-ca-japanese'])(
  'the calendar of %s is replaced by Gregorian dates',
  (languageTag) => {
    const formatter = createDateFormatter(getLocaleFor(languageTag), '2027-01-09');

    expect(formatter.formatDate('2027-01-06', 'shortWithYear')).toBe('6 Jan 2027');
  },
);

test.each(['ar-EG', 'bn-BD', 'ja-JP'])(
  'keeps %s, which writes the Gregorian year',
  (languageTag) => {
    expect(getLocaleFor(languageTag).languageTag).toBe(languageTag);
  },
);

test('prefers a later language of the user to the fallback', () => {
  expect(getLocaleFor('fa-IR', 'de-DE').languageTag).toBe('de-DE');
});
