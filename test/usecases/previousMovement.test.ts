import { createTrailingRange, listCalendarDayKeys } from '@/domain/days';
import { readPreviousMovement } from '@/usecases/dayReads';

import { createFakeDatabase } from '../fakes/database';
import { buildMovement, buildNoPoopEntry } from '../support/factories';

function readFromEntries(entries) {
  const database = createFakeDatabase();
  database.tables.entries = entries;
  return database.runQuery((repos) => readPreviousMovement(repos, '2027-01-09T13:15:00-08:00'));
}

test('skips a long run of no-poop days', async () => {
  const movement = buildMovement('2026-11-01');
  const noPoopEntries = listCalendarDayKeys(createTrailingRange('2027-01-09', 12)).map((dayKey) =>
    buildNoPoopEntry(dayKey),
  );

  expect(await readFromEntries([movement, ...noPoopEntries])).toBe(movement);
});

test('ignores a later movement', async () => {
  expect(await readFromEntries([buildMovement('2027-01-10')])).toBeNull();
});

test('finds an earlier movement that is dated tomorrow', async () => {
  const tokyoMovement = buildMovement('2027-01-10', { occurredAt: '2027-01-10T00:30:00+09:00' });

  expect(await readFromEntries([buildMovement('2027-01-08'), tokyoMovement])).toBe(tokyoMovement);
});

test('orders by instant, not by day key', async () => {
  const tokyoMovement = buildMovement('2027-01-10', { occurredAt: '2027-01-10T00:30:00+09:00' });
  const localMovement = buildMovement('2027-01-09');

  expect(await readFromEntries([localMovement, tokyoMovement])).toBe(localMovement);
});
