import type { LockRecord } from '@/domain/lock';
import type {
  BiometricMethod,
  BiometricResult,
  BiometricsService,
  ScreenPrivacyService,
  SecureStoreService,
} from '@/services/types';

const STORAGE_KEY = 'lockRecord';

export const browserSecureStore: SecureStoreService = {
  readLockRecord: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as LockRecord | null),
  saveLockRecord: (record) =>
    Promise.resolve(localStorage.setItem(STORAGE_KEY, JSON.stringify(record))),
};

const PROMPT_CHOICES: [label: string, result: BiometricResult][] = [
  ['Matching finger', 'match'],
  ['Other finger', 'failed'],
];

/** Shows a modal dialog in which the developer chooses the result. */
export function createBrowserBiometrics(method: BiometricMethod | null): BiometricsService {
  return {
    readMethod: () => Promise.resolve(method),

    authenticateUser({ message, cancelLabel }) {
      if (!method) {
        return Promise.resolve('failed');
      }
      const dialog = document.body.appendChild(document.createElement('dialog'));
      dialog.className = 'preview-prompt';
      dialog.textContent = `${message} (preview of the system prompt)`;
      let result: BiometricResult = 'cancelled';
      for (const [label, choice] of [...PROMPT_CHOICES, [cancelLabel, 'cancelled'] as const]) {
        const button = dialog.appendChild(document.createElement('button'));
        button.textContent = label;
        button.onclick = () => {
          result = choice;
          dialog.close();
        };
      }
      dialog.showModal();
      return new Promise((resolve) => {
        dialog.onclose = () => {
          dialog.remove();
          resolve(result);
        };
      });
    },
  };
}

/** A browser has neither an app switcher nor a share sheet. */
export const browserScreenPrivacy: ScreenPrivacyService = {
  setProtection: () => undefined,
  dismissShareSheet: () => undefined,
};
