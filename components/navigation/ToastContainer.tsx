import { useEffect } from 'react';

import { useUndoEntryChange } from '@/components/entry/useUndoEntryChange';
import { Toast, ToastStack } from '@/components/ui/Toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { closeToast } from '@/store/toastSlice';

const MESSAGE_TIMEOUT_MS = 4000;
const UNDO_TIMEOUT_MS = 8000;

/** Shows, announces and times out the toast in the store. */
export function ToastContainer() {
  const dispatch = useAppDispatch();
  const { accessibility } = useServices();
  const content = useAppSelector((state) => state.toast.content);
  const isScreenReaderEnabled = useAppSelector((state) => state.device.isScreenReaderEnabled);
  const undoEntryChange = useUndoEntryChange();

  useEffect(() => {
    if (content) {
      accessibility.announceMessage(content.message);
    }
  }, [accessibility, content]);

  useEffect(() => {
    // Reaching Undo with a screen reader takes many swipes, so it has no timeout there.
    if (!content || (content.undoableChange && isScreenReaderEnabled)) {
      return;
    }
    const timeoutMs = content.undoableChange ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timeoutId = setTimeout(() => dispatch(closeToast()), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [content, dispatch, isScreenReaderEnabled]);

  const undoableChange = content?.undoableChange;
  return (
    <ToastStack>
      {content && (
        <Toast
          kind={content.kind}
          message={content.message}
          onUndo={undoableChange && (() => undoEntryChange(undoableChange))}
          onDismiss={() => dispatch(closeToast())}
        />
      )}
    </ToastStack>
  );
}
