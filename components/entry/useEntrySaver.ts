import { useState } from 'react';

import type { ConfirmDialogProps } from '@/components/ui/ConfirmDialog';
import { DAY_CONFLICT_MESSAGES, SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { DateFormatter } from '@/domain/dateFormatter';
import type { DayKey } from '@/domain/days';
import type { DiaryChange } from '@/domain/diary';
import { isMovement, type Entry, type NewEntryParams } from '@/domain/entry';
import { getDayKey } from '@/domain/timestamps';
import { useAppDispatch, useAppStore } from '@/hooks/useAppStore';
import { selectDateFormatter, useDateFormatter } from '@/hooks/useDevice';
import { useDoubleTapGuard, useExclusiveAction } from '@/hooks/useExclusiveAction';
import { createNewEntryParams, useServices } from '@/hooks/useServices';
import { setTodayKey } from '@/store/deviceSlice';
import { diaryApi } from '@/store/diaryApi';
import { openDietSheet, selectHasOpenSheet } from '@/store/draftSlice';
import { selectSettings } from '@/store/settingsApi';
import { openToast, type ToastContent } from '@/store/toastSlice';
import type { SavedEntry, SaveEntryRequest } from '@/usecases/entryWrites';

interface EntrySaverOptions {
  /** Whether a saved entry opens the diet sheet of its day, as far as the setting allows. */
  asksAboutFoods: (entry: Entry) => boolean;
  /** Called with true before each write and with false after it. */
  onSavingChange?: (isSaving: boolean) => void;
  onSaved?: () => void;
  onFailure: (failure: ToastContent) => void;
}

/** Saves an entry, offers Undo and opens the diet sheet. Every screen saves entries through this. */
export function useEntrySaver({
  asksAboutFoods,
  onSavingChange,
  onSaved,
  onFailure,
}: EntrySaverOptions) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const services = useServices();
  const { formatRelativeDate } = useDateFormatter();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<SaveEntryRequest | null>(null);

  function completeSave(entry: Entry, { change, isFirstOfDay }: SavedEntry) {
    services.haptics.playImpact();
    onSaved?.();
    // The day or the time zone can have changed since the last clock tick.
    dispatch(setTodayKey(getDayKey(services.clock.getTimestamp())));
    const state = store.getState();
    const message = formatSavedMessage(entry, change, selectDateFormatter(state));
    dispatch(openToast({ kind: 'success', message, undoableChange: change }));
    if (
      asksAboutFoods(entry) &&
      (isFirstOfDay || selectSettings(state).foodPromptMode === 'everyLog')
    ) {
      dispatch(openDietSheet(entry.dayKey));
    }
  }

  async function saveEntry(request: SaveEntryRequest): Promise<void> {
    onSavingChange?.(true);
    const { data: result } = await dispatch(
      diaryApi.endpoints.saveEntry.initiate(request, { track: false }),
    );
    onSavingChange?.(false);
    setUnconfirmedRequest(null);
    if (!result) {
      onFailure({ kind: 'error', message: SAVE_ERROR_MESSAGE });
    } else if (result.status === 'saved') {
      completeSave(request.entry, result);
    } else if (result.conflict.reason === 'movementOnNoPoopDay') {
      setUnconfirmedRequest(request);
    } else {
      const date = formatRelativeDate(request.entry.dayKey, 'full');
      onFailure({
        kind: 'info',
        message: `${date} ${DAY_CONFLICT_MESSAGES[result.conflict.reason]}`,
      });
    }
  }

  const confirmReplacement = useExclusiveAction(saveEntry);
  const replacementDialog: ConfirmDialogProps | null = unconfirmedRequest && {
    title: 'Remove the no-poop mark?',
    message: `${formatRelativeDate(unconfirmedRequest.entry.dayKey, 'full')} ${DAY_CONFLICT_MESSAGES.movementOnNoPoopDay}. Saving this movement removes the mark. A note on it moves to the day’s note.`,
    confirmLabel: 'Remove and save',
    isDestructive: true,
    onConfirm: () => confirmReplacement({ ...unconfirmedRequest, shouldReplaceNoPoopEntry: true }),
    onCancel: () => setUnconfirmedRequest(null),
  };

  return { saveEntry, replacementDialog };
}

function formatSavedMessage(
  entry: Entry,
  { before }: DiaryChange,
  { formatTime, formatDayMessage }: DateFormatter,
): string {
  if (before.entries?.some(({ id }) => id === entry.id)) {
    return formatDayMessage('Changes saved', entry.dayKey);
  }
  return formatDayMessage(
    isMovement(entry) ? `Logged at ${formatTime(entry.occurredAt)}` : 'Marked as a no-poop day',
    entry.dayKey,
  );
}

/** Saves an entry without a form. Only an entry of the current day opens the diet sheet. */
export function useQuickLog() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const services = useServices();
  const doubleTapGuard = useDoubleTapGuard();
  const { saveEntry, replacementDialog } = useEntrySaver({
    asksAboutFoods: (entry) => entry.dayKey === store.getState().device.todayKey,
    onFailure: (failure) => dispatch(openToast(failure)),
  });

  /** `dayKey` defaults to the current day. */
  const logEntry = useExclusiveAction(
    async (createEntry: (params: NewEntryParams) => Entry, dayKey?: DayKey) => {
      if (doubleTapGuard.isSecondTap() || selectHasOpenSheet(store.getState())) {
        return;
      }

      doubleTapGuard.recordFirstTap();
      await saveEntry({ entry: createEntry(createNewEntryParams(services, dayKey)) });
      // An open sheet blocks the second tap, and a tap after it closes is a new entry.
      if (selectHasOpenSheet(store.getState())) {
        doubleTapGuard.clearFirstTap();
      }
    },
  );

  return { logEntry, replacementDialog };
}
