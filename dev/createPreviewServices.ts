import { createClock } from '@/services/clock';
import { deviceCrypto } from '@/services/crypto';
import { deviceLocale } from '@/services/locale';
import { deviceHaptics } from '@/services/systemUi';
import type { Services } from '@/services/types';

import type { PreviewOptions } from './previewOptions';
import { browserAccessibility } from './standIns/accessibility';
import { BrowserDateTimeField } from './standIns/BrowserDateTimeField';
import { createPreviewDatabase } from './standIns/database';
import { browserFiles } from './standIns/files';
import { browserScreenPrivacy, browserSecureStore, createBrowserBiometrics } from './standIns/lock';
import { createBrowserNotifications } from './standIns/notifications';
import { browserAppearance, browserSystemSettings } from './standIns/systemUi';

export function createPreviewServices(options: PreviewOptions): Services {
  return {
    database: createPreviewDatabase(options),
    clock: createClock(),
    locale: deviceLocale,
    crypto: deviceCrypto,
    secureStore: browserSecureStore,
    biometrics: createBrowserBiometrics(options.biometricMethod),
    screenPrivacy: browserScreenPrivacy,
    notifications: createBrowserNotifications(options.notificationPermission),
    systemSettings: browserSystemSettings,
    files: browserFiles,
    haptics: deviceHaptics,
    accessibility: browserAccessibility,
    appearance: browserAppearance,
    DateTimeField: BrowserDateTimeField,
  };
}
