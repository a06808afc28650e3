import { createClock, createTimeZone } from '@/services/clock';
import type { Services } from '@/services/types';

import { createFakeCrypto } from './crypto';
import { createFakeDatabase } from './database';
import { FakeDateTimeField } from './FakeDateTimeField';
import { createFakeNotifications } from './notifications';
import { createFakeSecureStore } from './secureStore';

/** Reads the time from Jest's fake timers, in a zone that a test can change. */
function createFakeClock() {
  let timeZone = createTimeZone('America/Los_Angeles');
  return {
    ...createClock(() => timeZone),
    setTimeZone(timeZoneName: string) {
      timeZone = createTimeZone(timeZoneName);
    },
  };
}

export function createFakeServices() {
  return {
    database: createFakeDatabase(),
    clock: createFakeClock(),
    locale: {
      getLocale: jest.fn(() => ({
        languageTag: 'en-US',
        uses24HourClock: false,
        firstWeekdayIndex: 0,
      })),
    },
    crypto: createFakeCrypto(),
    secureStore: createFakeSecureStore(),
    screenPrivacy: { setProtection: jest.fn() },
    notifications: createFakeNotifications(),
    systemSettings: { openAppSettings: jest.fn(), openExactAlarmSettings: jest.fn() },
    files: {
      shareText: jest.fn(async () => 'opened'),
      printPdf: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      sharePdf: jest.fn(async () => 'opened'),
      pickFile: jest.fn(async () => ({ status: 'cancelled' })),
      deleteCachedFiles: jest.fn(),
    },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn() },
    accessibility: {
      announceMessage: jest.fn(),
      moveFocus: jest.fn(),
      readPreferences: jest.fn(async () => ({
        isHighContrast: false,
        isScreenReaderEnabled: false,
      })),
      subscribeToPreferences: jest.fn(() => jest.fn()),
    },
    appearance: { applyTheme: jest.fn() },
    DateTimeField: FakeDateTimeField,
  } satisfies Services;
}
