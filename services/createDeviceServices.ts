import { Platform } from 'react-native';

import { createSqliteDatabase } from '@/database/sqliteDatabase';

import { deviceAccessibility } from './accessibility';
import { deviceBiometrics } from './biometrics';
import { createClock } from './clock';
import { deviceCrypto } from './crypto';
import { AndroidDateTimeField, IosDateTimeField } from './dateTimeField';
import { deviceFiles } from './files';
import { deviceLocale } from './locale';
import { createDeviceNotifications } from './notifications';
import { deviceScreenPrivacy } from './screenPrivacy';
import { deviceSecureStore } from './secureStore';
import { deviceSqliteDriver } from './sqliteDriver';
import { createSystemSettings, deviceAppearance, deviceHaptics } from './systemUi';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    database: createSqliteDatabase(deviceSqliteDriver),
    clock: createClock(),
    locale: deviceLocale,
    crypto: deviceCrypto,
    secureStore: deviceSecureStore,
    biometrics: deviceBiometrics,
    screenPrivacy: deviceScreenPrivacy,
    notifications: createDeviceNotifications(),
    systemSettings: createSystemSettings(),
    files: deviceFiles,
    haptics: deviceHaptics,
    accessibility: deviceAccessibility,
    appearance: deviceAppearance,
    DateTimeField: Platform.OS === 'ios' ? IosDateTimeField : AndroidDateTimeField,
  };
}
