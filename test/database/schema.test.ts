import { createSqliteDatabase } from '@/database/sqliteDatabase';
import { FOOD_TAG_IDS, FOOD_TAG_LABELS } from '@/domain/diet';

import { buildMovement } from '../support/factories';
import { createNodeSqliteDriver } from '../support/nodeSqliteDriver';

async function saveMovement(overrides) {
  const database = createSqliteDatabase(createNodeSqliteDriver());
  await database.openDatabase();
  await database.runTransaction((repos) =>
    repos.entries.saveAll([buildMovement('2027-01-09', overrides)]),
  );
}

test('seeds the food tags that the app shows', async () => {
  const driver = createNodeSqliteDriver();
  await createSqliteDatabase(driver).openDatabase();

  const connection = await driver.openConnection();
  const rows = await connection.getAllAsync('SELECT id, label FROM foodTags ORDER BY "order"', []);

  expect(rows).toEqual(FOOD_TAG_IDS.map((id) => ({ id, label: FOOD_TAG_LABELS[id] })));
});

test.each([
  { bristol: 0 },
  { bristol: 8 },
  { bristol: null },
  { kind: 'no_poop' },
  { kind: 'meal' },
  { color: 'blue' },
  { pain: 4 },
  { bloodAmount: 'streaks' },
  { blood: true, bloodAmount: 'some' },
  { strain: -1 },
  { urgency: 4 },
  { durationSec: -1 },
  { dayKey: '2027-02-31' },
  { occurredAt: '2027-01-09T16:00:00Z' },
])('rejects a movement with %j', async (overrides) => {
  await expect(saveMovement(overrides)).rejects.toThrow('CHECK constraint failed');
});

test('rejects notes of 501 characters', async () => {
  await expect(saveMovement({ notes: 'a'.repeat(501) })).rejects.toThrow('CHECK constraint failed');
});

test('accepts notes of 500 emoji', async () => {
  await expect(saveMovement({ notes: '🌿'.repeat(500) })).resolves.toBeUndefined();
});
