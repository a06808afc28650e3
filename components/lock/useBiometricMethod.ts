import { useEffect, useEffectEvent, useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { useOnForeground } from '@/hooks/useDevice';
import { useServices } from '@/hooks/useServices';
import type { BiometricMethod } from '@/services/types';

interface MethodLabels {
  icon: IconName;
  /** The name inside a sentence. */
  name: string;
  settingTitle: string;
}

const METHOD_LABELS: Record<BiometricMethod, MethodLabels> = {
  faceId: { icon: 'scan-outline', name: 'Face ID', settingTitle: 'Face ID unlock' },
  touchId: { icon: 'finger-print-outline', name: 'Touch ID', settingTitle: 'Touch ID unlock' },
  faceOrFingerprint: {
    icon: 'finger-print-outline',
    name: 'face or fingerprint',
    settingTitle: 'Face or fingerprint unlock',
  },
};

/** Returns the labels of the phone's method. `status` follows changes in the system settings. */
export function useBiometricMethod() {
  const { biometrics } = useServices();
  const [state, setState] = useState<{
    status: 'loading' | 'available' | 'unavailable';
    method: BiometricMethod | null;
  }>({ status: 'loading', method: null });

  function loadMethod() {
    void biometrics
      .readMethod()
      .catch(() => null)
      .then((method) => setState({ status: method ? 'available' : 'unavailable', method }));
  }

  const loadInitialMethod = useEffectEvent(loadMethod);
  useEffect(() => loadInitialMethod(), []);
  useOnForeground(loadMethod);

  return { status: state.status, ...METHOD_LABELS[state.method ?? 'faceOrFingerprint'] };
}
