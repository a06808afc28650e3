import { readFileSync, writeFileSync } from 'node:fs';

import { createSqliteDatabase } from '@/database/sqliteDatabase';

import { createNodeSqliteDriver } from '../support/nodeSqliteDriver';

async function createDriverWithSql(sql: string) {
  const driver = createNodeSqliteDriver();
  const connection = await driver.openConnection();
  await connection.execAsync(sql);
  await connection.closeAsync();
  return driver;
}

test('reports that the file was created only on the first open', async () => {
  const database = createSqliteDatabase(createNodeSqliteDriver());

  expect(await database.openDatabase()).toBe('created');
  expect(await database.openDatabase()).toBe('opened');
});

test('leaves a file from a newer version unmodified', async () => {
  const driver = await createDriverWithSql('CREATE TABLE future (id); PRAGMA user_version = 999');
  const originalBytes = readFileSync(driver.filePath);

  const openResult = await createSqliteDatabase(driver).openDatabase();

  expect(openResult).toBe('newerVersion');
  expect(readFileSync(driver.filePath)).toEqual(originalBytes);
});

test('leaves the file unmodified when a migration fails halfway', async () => {
  const driver = await createDriverWithSql('CREATE TABLE settings (id)');
  const originalBytes = readFileSync(driver.filePath);

  await expect(createSqliteDatabase(driver).openDatabase()).rejects.toThrow('already exists');

  expect(readFileSync(driver.filePath)).toEqual(originalBytes);
});

test('does not recreate a corrupt file', async () => {
  const driver = createNodeSqliteDriver();
  writeFileSync(driver.filePath, 'corrupt content');

  await expect(createSqliteDatabase(driver).openDatabase()).rejects.toThrow('not a database');

  expect(readFileSync(driver.filePath, 'utf8')).toBe('corrupt content');
});

test('opens after a corrupt file is reset', async () => {
  const driver = createNodeSqliteDriver();
  writeFileSync(driver.filePath, 'corrupt content');
  const database = createSqliteDatabase(driver);

  await database.resetDatabase();

  expect(await database.openDatabase()).toBe('opened');
});
