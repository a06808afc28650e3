import type { ReactNode } from 'react';

import { LOCKOUT_DURATION_SEC } from '@/domain/lock';
import type { Pattern } from '@/domain/pattern';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { verifyPattern } from '@/store/lock/lockThunks';

import { PatternInput } from './PatternInput';
import { useLockoutCountdown } from './useLockoutCountdown';

interface PatternVerificationProps {
  instruction: string;
  onVerified: () => void;
  children?: ReactNode;
}

function formatLockoutMessage(remainingSec: number): string {
  return `Too many tries. Try again in ${remainingSec} s`;
}

/** Asks for the current pattern. Every use shares one attempt counter. */
export function PatternVerification({
  instruction,
  onVerified,
  children,
}: PatternVerificationProps) {
  const dispatch = useAppDispatch();
  const { accessibility } = useServices();
  const remainingSec = useLockoutCountdown();

  async function checkPattern(pattern: Pattern): Promise<string | null> {
    switch (await dispatch(verifyPattern(pattern))) {
      case 'match':
        onVerified();
        return null;
      case 'mismatch':
        return 'Wrong pattern, try again';
      case 'lockout':
        accessibility.announceMessage(formatLockoutMessage(LOCKOUT_DURATION_SEC));
        return null;
    }
  }

  return (
    <PatternInput
      instruction={remainingSec > 0 ? formatLockoutMessage(remainingSec) : instruction}
      isDisabled={remainingSec > 0}
      onSubmit={checkPattern}
      failureMessage="Could not check the pattern, try again"
    >
      {children}
    </PatternInput>
  );
}
