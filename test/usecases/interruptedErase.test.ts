import { readFileSync } from 'node:fs';

import { createSqliteDatabase } from '@/database/sqliteDatabase';
import { createClock } from '@/services/clock';
import { createAppStore } from '@/store/createAppStore';
import { eraseAllData } from '@/store/eraseAllData';
import { savePattern, verifyPattern } from '@/store/lock/lockThunks';
import { startApp } from '@/store/startApp';

import { createFakeCrypto } from '../fakes/crypto';
import { createFakeSecureStore } from '../fakes/lock';
import { createFakeNotifications } from '../fakes/notifications';
import { buildMovement } from '../support/factories';
import { createNodeSqliteDriver } from '../support/nodeSqliteDriver';

const NOTE = 'A private note about cramps';
const PATTERN = [0, 1, 2, 5];

/** Each step of the erase, as the device function that performs it, in order. */
const ERASE_STEPS = [
  ['driver', 'deleteFiles'],
  ['driver', 'openConnection'],
  ['files', 'deleteCachedFiles'],
  ['notifications', 'cancelAllReminders'],
  ['secureStore', 'saveLockRecord'],
];

beforeEach(() => jest.useFakeTimers());

/** Starts a new process on the storage of `device`. */
async function launchApp({ driver, ...deviceServices }) {
  const database = createSqliteDatabase(driver);
  const store = createAppStore({
    ...deviceServices,
    database,
    clock: createClock(),
    crypto: createFakeCrypto(),
    locale: { getLocale: () => ({ languageTag: 'en-US' }) },
  });
  await store.dispatch(startApp());
  return { store, database };
}

/** Runs an erase of a locked diary, in which the given step fails once. */
async function interruptErase(serviceName: string, functionName: string) {
  const device = {
    driver: createNodeSqliteDriver(),
    files: { deleteCachedFiles: jest.fn() },
    notifications: createFakeNotifications(),
    secureStore: createFakeSecureStore(),
  };
  const { store, database } = await launchApp(device);
  await database.runTransaction(({ entries }) =>
    entries.saveAll([buildMovement('2027-01-09', { notes: NOTE })]),
  );
  await store.dispatch(savePattern(PATTERN));
  jest.spyOn(device[serviceName], functionName).mockImplementationOnce(() => {
    throw new Error(`${functionName} failed`);
  });

  await expect(store.dispatch(eraseAllData())).rejects.toThrow(`${functionName} failed`);
  return { device, store, database };
}

function isNoteOnDisk({ driver }) {
  return readFileSync(driver.filePath).includes(NOTE);
}

test.each(ERASE_STEPS)('the pattern still verifies after %s.%s fails', async (...step) => {
  const { store } = await interruptErase(...step);

  expect(await store.dispatch(verifyPattern(PATTERN))).toBe('match');
});

test.each(ERASE_STEPS)('a retry completes the erase after %s.%s fails', async (...step) => {
  const { device, store } = await interruptErase(...step);

  await store.dispatch(eraseAllData());

  expect(isNoteOnDisk(device)).toBe(false);
  expect(device.secureStore.record).toBeNull();
  expect(store.getState().lock.status).toBe('disabled');
});

test.each([
  ['driver', 'deleteFiles', { hasNote: true, lockStatus: 'locked' }],
  ['driver', 'openConnection', { hasNote: false, lockStatus: 'disabled' }],
  ['files', 'deleteCachedFiles', { hasNote: false, lockStatus: 'locked' }],
  ['notifications', 'cancelAllReminders', { hasNote: false, lockStatus: 'locked' }],
  ['secureStore', 'saveLockRecord', { hasNote: false, lockStatus: 'locked' }],
])(
  'a launch after the process ended at %s.%s finds %j',
  async (serviceName, functionName, expected) => {
    const { device } = await interruptErase(serviceName, functionName);

    const { lock, startup } = (await launchApp(device)).store.getState();

    expect(startup.status).toBe('ready');
    expect({ hasNote: isNoteOnDisk(device), lockStatus: lock.status }).toEqual(expected);
  },
);

test('the diary stays readable if its file cannot be deleted', async () => {
  const { database } = await interruptErase('driver', 'deleteFiles');

  const digest = await database.runQuery(({ settingsRepo }) => settingsRepo.readPatternDigest());

  expect(digest).not.toBeNull();
});
