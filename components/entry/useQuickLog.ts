import type { DayKey } from '@/domain/days';
import type { Entry, NewEntryParams } from '@/domain/entry';
import { useAppDispatch, useAppStore } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { readDeviceState, setDeviceState } from '@/store/deviceSlice';
import { openDietSheet } from '@/store/diary/dietSheetSlice';
import { createNewEntryParams } from '@/store/diary/newEntryParams';
import { cacheLoggedEntry } from '@/store/diary/weekOverviewApi';
import { openToast } from '@/store/toastSlice';
import { waitForPaint } from '@/store/waitForPaint';

import { useEntrySaver } from './useEntrySaver';

/** Saves an entry without a form, then offers Undo and opens the diet sheet of its day. */
export function useQuickLog() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const services = useServices();
  const { formatTime } = useDateFormatter();

  const { saveEntry, replaceMarkDialog } = useEntrySaver({
    async onSuccess(entry, undoableChange) {
      const message =
        entry.kind === 'no_poop'
          ? 'Marked as a no-poop day'
          : `Logged at ${formatTime(entry.occurredAt)}`;
      if (entry.dayKey !== store.getState().device.todayKey) {
        // The clock or the time zone can have changed since the last refresh.
        dispatch(setDeviceState(readDeviceState(services)));
      }
      dispatch(cacheLoggedEntry(entry, undoableChange.deletedEntry));
      // Mounting the toast and the sheet takes several frames, so the new row is painted first.
      await waitForPaint();
      dispatch(openToast({ kind: 'success', message, undoableChange }));
      dispatch(openDietSheet(entry.dayKey));
    },
    onFailure: (failure) => dispatch(openToast(failure)),
  });

  /** `dayKey` defaults to the current day. */
  function logEntry(createEntry: (params: NewEntryParams) => Entry, dayKey?: DayKey) {
    // The write can finish between the taps of a double tap, before the sheet covers the button.
    if (store.getState().dietSheet.dayKey !== null) {
      return;
    }
    saveEntry(createEntry(createNewEntryParams(services, dayKey)));
  }

  return { logEntry, replaceMarkDialog };
}
