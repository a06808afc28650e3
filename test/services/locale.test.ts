import { deviceLocale } from '@/services/locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'de-DE' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

test('converts the one-based first weekday to an index', () => {
  expect(deviceLocale.getLocale()).toEqual({
    languageTag: 'de-DE',
    uses24HourClock: true,
    firstWeekdayIndex: 1,
  });
});
