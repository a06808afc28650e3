import { TextInput } from 'react-native';

import { createClock, createTimeZone } from '@/services/clock';
import type { DateTimeFieldProps, Services } from '@/services/types';

import { createFakeCrypto } from './crypto';
import { createFakeDatabase } from './database';
import { createFakeBiometrics, createFakeSecureStore } from './lock';
import { createFakeNotifications } from './notifications';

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

/** A test picks a time by changing the text of the input to a `LocalDateTime`. */
export function FakeDateTimeField({ label, value, onChange, renderTrigger }: DateTimeFieldProps) {
  return (
    <>
      {renderTrigger(jest.fn())}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </>
  );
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
    biometrics: createFakeBiometrics(),
    screenPrivacy: { setProtection: jest.fn(), dismissShareSheet: jest.fn() },
    notifications: createFakeNotifications(),
    systemSettings: { openAppSettings: jest.fn(), openExactAlarmSettings: jest.fn() },
    files: {
      shareText: jest.fn(async () => 'opened'),
      printPdf: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      sharePdf: jest.fn(async () => 'opened'),
      pickFile: jest.fn(async () => ({ status: 'cancelled' })),
      deleteCachedFiles: jest.fn(),
      deleteExpiredExports: jest.fn(),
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
