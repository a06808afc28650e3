import { createClock } from '@/services/clock';
import { deviceCrypto } from '@/services/crypto';
import { deviceHaptics } from '@/services/haptics';
import { deviceLocale } from '@/services/locale';
import type { Services } from '@/services/types';

import type { PreviewOptions } from './previewOptions';
import { browserAccessibility } from './standIns/accessibility';
import { browserAppearance } from './standIns/appearance';
import { showBanner } from './standIns/banner';
import { BrowserDateTimeField } from './standIns/BrowserDateTimeField';
import { createPreviewDatabase } from './standIns/database';
import { browserFiles } from './standIns/files';
import { createBrowserNotifications } from './standIns/notifications';
import { browserSecureStore } from './standIns/secureStore';

export function createPreviewServices(options: PreviewOptions): Services {
  return {
    database: createPreviewDatabase(options),
    clock: createClock(),
    locale: deviceLocale,
    crypto: deviceCrypto,
    secureStore: browserSecureStore,
    screenPrivacy: { setProtection: () => undefined },
    notifications: createBrowserNotifications(options.notificationPermission),
    systemSettings: {
      openAppSettings: () => showBanner('On a phone, this opens the system settings.'),
      openExactAlarmSettings: null,
    },
    files: browserFiles,
    haptics: deviceHaptics,
    accessibility: browserAccessibility,
    appearance: browserAppearance,
    DateTimeField: BrowserDateTimeField,
  };
}
