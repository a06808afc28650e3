import { getReminderDayKey } from '@/domain/reminders';
import { DEFAULT_SETTINGS } from '@/domain/settings';

test.each([
  ['23:50', '2027-01-08T23:50:00-08:00', '2027-01-08'],
  ['23:50', '2027-01-09T00:20:00-08:00', '2027-01-08'],
  ['00:10', '2027-01-09T00:10:00-08:00', '2027-01-09'],
])(
  'a reminder for %s that is delivered at %s belongs to %s',
  (dailyReminderTime, deliveredAt, expected) => {
    expect(getReminderDayKey(deliveredAt, { ...DEFAULT_SETTINGS, dailyReminderTime })).toBe(
      expected,
    );
  },
);
