import { useRef } from 'react';

import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { openToast } from '@/store/toastSlice';

import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Returns an event handler that runs `action` and ignores calls until it settles, so that a double
 * tap writes once. An `action` that can reject needs `onError`.
 */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  onError?: (error: unknown) => void,
): (...args: Args) => void {
  const isRunningRef = useRef(false);

  return (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    void action(...args)
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
      });
  };
}

/** Like `useExclusiveAction`, with a rejection shown as the save-error toast. */
export function useWriteAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => void {
  const dispatch = useAppDispatch();
  return useExclusiveAction(action, () =>
    dispatch(openToast({ kind: 'error', message: SAVE_ERROR_MESSAGE })),
  );
}

/** Detects the second tap of a double tap, for an action that can finish between the two taps. */
export function useDoubleTapGuard() {
  const { clock } = useServices();
  const firstTapMsRef = useRef(0);

  return {
    recordFirstTap: () => {
      firstTapMsRef.current = clock.getEpochMs();
    },
    clearFirstTap: () => {
      firstTapMsRef.current = 0;
    },
    // The difference is negative after the clock was set back.
    isSecondTap: () => Math.abs(clock.getEpochMs() - firstTapMsRef.current) < DOUBLE_TAP_TIMEOUT_MS,
  };
}
