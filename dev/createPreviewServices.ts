import { createClock } from '@/services/clock';
import { deviceCrypto } from '@/services/crypto';
import { deviceHaptics } from '@/services/haptics';
import { deviceLocale } from '@/services/locale';
import type { Services } from '@/services/types';

import type { PreviewOptions } from './previewOptions';
import { browserAccessibility } from './standIns/accessibility';
import { browserAppearance } from './standIns/appearance';
import { BrowserDateTimeField } from './standIns/BrowserDateTimeField';
import { createPreviewDatabase } from './standIns/database';

export function createPreviewServices(options: PreviewOptions): Services {
  return {
    database: createPreviewDatabase(options),
    clock: createClock(),
    locale: deviceLocale,
    crypto: deviceCrypto,
    haptics: deviceHaptics,
    accessibility: browserAccessibility,
    appearance: browserAppearance,
    DateTimeField: BrowserDateTimeField,
  };
}
