import { Platform } from 'react-native';

import { createSqliteDatabase } from '@/database/sqliteDatabase';

import { deviceAccessibility } from './accessibility';
import { deviceAppearance } from './appearance';
import { createClock } from './clock';
import { deviceCrypto } from './crypto';
import { AndroidDateTimeField } from './dateTimeField/AndroidDateTimeField';
import { IosDateTimeField } from './dateTimeField/IosDateTimeField';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceLocale } from './locale';
import { createDeviceNotifications } from './notifications';
import { deviceScreenPrivacy } from './screenPrivacy';
import { deviceSecureStore } from './secureStore';
import { deviceSqliteDriver } from './sqliteDriver';
import { createSystemSettings } from './systemSettings';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    database: createSqliteDatabase(deviceSqliteDriver),
    clock: createClock(),
    locale: deviceLocale,
    crypto: deviceCrypto,
    secureStore: deviceSecureStore,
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
