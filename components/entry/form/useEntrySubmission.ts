import { useState } from 'react';

import { finalizeEntryDraft, hasFutureTime, type EntryDraft } from '@/domain/entryDraft';
import type { Timestamp } from '@/domain/timestamps';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { useWriteAction } from '@/hooks/useWriteAction';
import { openDietSheet } from '@/store/diary/dietSheetSlice';
import { clearTimer } from '@/store/timer/timerThunks';
import { openToast } from '@/store/toastSlice';

import { useEntrySaver } from '../useEntrySaver';

const FUTURE_TIME_MESSAGES = {
  movement: 'That time is in the future. Choose an earlier one.',
  no_poop: 'That day is in the future. Choose an earlier one.',
};

/** Validates and saves `draft`, then closes the form. A failure keeps the form open. */
export function useEntrySubmission(draft: EntryDraft) {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { formatTime } = useDateFormatter();
  const closeScreen = useCloseScreen();
  const clearSavedTimer = useWriteAction(() => dispatch(clearTimer()));
  const [failure, setFailure] = useState<{ message: string; occurredAt: Timestamp } | null>(null);
  const { kind, occurredAt } = draft.entry;

  const { saveEntry, replaceMarkDialog } = useEntrySaver({
    onSuccess(entry) {
      closeScreen();
      if (draft.source === 'existing') {
        dispatch(openToast({ kind: 'success', message: 'Changes saved' }));
        return;
      }
      dispatch(
        openToast({ kind: 'success', message: `Logged at ${formatTime(entry.occurredAt)}` }),
      );
      dispatch(openDietSheet(entry.dayKey));
      if (draft.source === 'timer') {
        clearSavedTimer();
      }
    },
    onFailure: ({ message }) => setFailure({ message, occurredAt }),
  });

  function submitDraft() {
    const now = clock.getTimestamp();
    if (hasFutureTime(draft, now)) {
      setFailure({ message: FUTURE_TIME_MESSAGES[kind], occurredAt });
      return;
    }
    setFailure(null);
    saveEntry(finalizeEntryDraft(draft, now));
  }

  // A validation failure concerns the submitted time, so picking another time hides it.
  const errorMessage = failure?.occurredAt === occurredAt ? failure.message : null;
  return { submitDraft, errorMessage, replaceMarkDialog };
}
