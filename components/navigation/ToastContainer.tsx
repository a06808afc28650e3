import { useEffect } from 'react';

import { Toast } from '@/components/ui/Toast';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { DiaryChange } from '@/domain/diary';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { diaryApi } from '@/store/diaryApi';
import { closeSheet } from '@/store/draftSlice';
import {
  closeToast,
  openToast,
  TOAST_SLOTS,
  type ToastContent,
  type ToastSlot,
} from '@/store/toastSlice';

import { ToastStack, useHasOverlay } from './ToastStack';

/** Null keeps the toast until it is used or dismissed. */
const TIMEOUTS_MS: Record<ToastSlot, number | null> = {
  message: 4000,
  undo: 8000,
  failedUndo: null,
};

function useUndo(slot: ToastSlot): (change: DiaryChange) => void {
  const dispatch = useAppDispatch();
  const store = useAppStore();

  return useExclusiveAction(async (change: DiaryChange) => {
    const { data: result } = await dispatch(
      diaryApi.endpoints.revertChange.initiate(change, { track: false }),
    );
    dispatch(closeToast(slot));
    if (result === undefined) {
      dispatch(openToast({ kind: 'error', message: SAVE_ERROR_MESSAGE, undoableChange: change }));
    } else if (result === 'outdated') {
      dispatch(
        openToast({ kind: 'info', message: 'That has changed since, so it stays as it is' }),
      );
    } else {
      // The diet sheet closes with the entry that opened it, unless it has unsaved ticks.
      if (change.after.entries?.length && !store.getState().drafts.sheets.dietSheet?.tags) {
        dispatch(closeSheet('dietSheet'));
      }
      dispatch(openToast({ kind: 'success', message: 'Undone' }));
    }
  });
}

interface TimedToastProps {
  slot: ToastSlot;
  content: ToastContent;
  /** A hidden toast is still announced, and still times out. */
  isHidden: boolean;
}

function TimedToast({ slot, content, isHidden }: TimedToastProps) {
  const dispatch = useAppDispatch();
  const { accessibility } = useServices();
  const isScreenReaderEnabled = useAppSelector((state) => state.device.isScreenReaderEnabled);
  const undoChange = useUndo(slot);
  const { kind, message, undoableChange } = content;
  // Reaching Undo with a screen reader takes many swipes, so it has no timeout there.
  const timeoutMs = undoableChange && isScreenReaderEnabled ? null : TIMEOUTS_MS[slot];

  useEffect(() => {
    accessibility.announceMessage(content.message);
  }, [accessibility, content]);

  useEffect(() => {
    if (timeoutMs === null) {
      return;
    }
    const timeoutId = setTimeout(() => dispatch(closeToast(slot)), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [content, dispatch, slot, timeoutMs]);

  if (isHidden) {
    return null;
  }
  return (
    <Toast
      kind={kind}
      message={message}
      onUndo={undoableChange && (() => undoChange(undoableChange))}
      onDismiss={() => dispatch(closeToast(slot))}
    />
  );
}

/** Shows, announces and times out the toasts in the store. */
export function ToastContainer() {
  const toasts = useAppSelector((state) => state.toast);
  const hasOverlay = useHasOverlay();
  // An overlay leaves room for one toast. The last slot times out first and then reveals the next.
  const lastSlot = TOAST_SLOTS.filter((slot) => toasts[slot]).at(-1);
  return (
    <ToastStack>
      {TOAST_SLOTS.map(
        (slot) =>
          toasts[slot] && (
            <TimedToast
              key={slot}
              slot={slot}
              content={toasts[slot]}
              isHidden={hasOverlay && slot !== lastSlot}
            />
          ),
      )}
    </ToastStack>
  );
}
