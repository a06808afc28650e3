import { groupByDay } from '@/domain/diaryDay';

import { buildCheckin, buildMovement } from '../support/factories';

test('orders days newest first', () => {
  const days = groupByDay({
    entries: [buildMovement('2027-01-07'), buildMovement('2027-01-09')],
    checkins: [buildCheckin('2027-01-08')],
  });

  expect(days.map((day) => day.dayKey)).toEqual(['2027-01-09', '2027-01-08', '2027-01-07']);
});

test('orders the entries of a day by instant, not by text', () => {
  const aucklandEntry = buildMovement('2027-01-09', { occurredAt: '2027-01-09T20:00:00+13:00' });
  const losAngelesEntry = buildMovement('2027-01-09', { occurredAt: '2027-01-09T11:00:00-08:00' });

  const [day] = groupByDay({ entries: [aucklandEntry, losAngelesEntry] });

  expect(day.entries).toEqual([losAngelesEntry, aucklandEntry]);
});
