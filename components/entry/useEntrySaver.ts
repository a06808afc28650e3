import { useState } from 'react';

import type { ConfirmDialogProps } from '@/components/ui/ConfirmDialog';
import { DAY_CONFLICT_MESSAGES, SAVE_ERROR_MESSAGE } from '@/constants/messages';
import type { Entry } from '@/domain/entry';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { diaryApi } from '@/store/diary/diaryApi';
import type { EntryChange } from '@/store/diary/entryWrites';

interface EntrySaverCallbacks {
  onSuccess: (entry: Entry, change: EntryChange) => void | Promise<void>;
  onFailure: (failure: { kind: 'info' | 'error'; message: string }) => void;
}

interface EntrySaver {
  saveEntry: (entry: Entry) => void;
  /** Non-null while the user must confirm that a movement replaces the day's no-poop mark. */
  replaceMarkDialog: ConfirmDialogProps | null;
}

export function useEntrySaver({ onSuccess, onFailure }: EntrySaverCallbacks): EntrySaver {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { formatRelativeDate } = useDateFormatter();
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<Entry | null>(null);

  const writeEntry = useExclusiveAction(async (entry: Entry, shouldReplaceMark: boolean) => {
    const { data: result } = await dispatch(
      diaryApi.endpoints.saveEntry.initiate({ entry, shouldReplaceMark }, { track: false }),
    );
    setUnconfirmedEntry(null);

    if (!result) {
      onFailure({ kind: 'error', message: SAVE_ERROR_MESSAGE });
    } else if (result.status === 'saved') {
      haptics.playImpact();
      await onSuccess(entry, result.change);
    } else if (result.conflict.reason === 'movementOnMarkedDay') {
      setUnconfirmedEntry(entry);
    } else {
      const date = formatRelativeDate(entry.dayKey, 'full');
      onFailure({
        kind: 'info',
        message: `${date} ${DAY_CONFLICT_MESSAGES[result.conflict.reason]}`,
      });
    }
  });

  return {
    saveEntry: (entry) => writeEntry(entry, false),
    replaceMarkDialog: unconfirmedEntry && {
      title: 'Remove the no-poop mark?',
      message: `${formatRelativeDate(unconfirmedEntry.dayKey, 'full')} ${DAY_CONFLICT_MESSAGES.movementOnMarkedDay}. Saving this movement removes the mark and any notes on it.`,
      confirmLabel: 'Remove and save',
      onConfirm: () => writeEntry(unconfirmedEntry, true),
      onCancel: () => setUnconfirmedEntry(null),
    },
  };
}
