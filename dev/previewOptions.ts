import type { BiometricMethod, NotificationPermission } from '@/services/types';

import { SAMPLE_PROFILES, type SampleDiaryOptions } from './sampleDiary';
import { SAMPLE_TRIAL_NAMES, type SampleTrialName } from './sampleTrials';

export interface PreviewOptions {
  sampleDiary: SampleDiaryOptions;
  sampleTrial: SampleTrialName | undefined;
  fontScale: number;
  notificationPermission: NotificationPermission;
  biometricMethod: BiometricMethod | null;
  shouldFailWrites: boolean;
  /** `corrupt` or `newer` makes the database refuse to open. */
  databaseFault: string | null;
}

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const params = new URLSearchParams(queryString);

  function readNumber(name: string, defaultValue: number): number {
    return Number(params.get(name) ?? defaultValue);
  }

  return {
    sampleDiary: {
      profile: SAMPLE_PROFILES.find((name) => name === params.get('sampleProfile')) ?? 'healthy',
      dayCount: readNumber('sampleDayCount', 0),
      entriesPerDay: readNumber('sampleEntriesPerDay', 1.25),
      seed: readNumber('sampleSeed', 1),
    },
    sampleTrial: SAMPLE_TRIAL_NAMES.find((name) => name === params.get('sampleTrial')),
    fontScale: readNumber('fontScale', 1),
    notificationPermission: params.get('notifications') === 'denied' ? 'denied' : 'granted',
    biometricMethod: params.get('biometrics') === 'none' ? null : 'faceOrFingerprint',
    shouldFailWrites: params.get('failWrites') === '1',
    databaseFault: params.get('database'),
  };
}
