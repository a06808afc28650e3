import { useState } from 'react';

import type { ConfirmDialogProps } from '@/components/ui/ConfirmDialog';
import { shiftDayKey, type DayKey } from '@/domain/days';
import type { DiaryChange } from '@/domain/diary';
import { formatTagList, subtractTags, type DietCheckin, type FoodTagId } from '@/domain/diet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useMergeCheckinMutation } from '@/store/dayApi';
import { useWriteRecordsMutation } from '@/store/diaryApi';
import { setSheetDraft } from '@/store/draftSlice';
import { openToast } from '@/store/toastSlice';
import type { DiaryWrite } from '@/usecases/diaryRecords';

/** The actions that ask first, because each would drop saved foods or unsaved changes. */
type PendingAction = 'recordNone' | 'remove' | 'openYesterday';

export interface DietSheetProps {
  dayKey: DayKey;
  checkin: DietCheckin | null;
  onClose: () => void;
}

/** The selection and the actions of the diet sheet. */
export function useDietSheet({ dayKey, checkin, onClose }: DietSheetProps) {
  const dispatch = useAppDispatch();
  const { clock, haptics } = useServices();
  const { formatDayMessage } = useDateFormatter();
  const [writeRecords, writeState] = useWriteRecordsMutation();
  const [mergeCheckin, mergeState] = useMergeCheckinMutation();
  const [pendingAction, setPendingAction] = useState<PendingAction | null>(null);
  const savedTags = checkin?.tags ?? [];
  const selectedTags = useAppSelector((state) => state.drafts.sheets.dietSheet?.tags) ?? savedTags;
  const addedTags = subtractTags(selectedTags, savedTags);
  const hasRemovedTags = subtractTags(savedTags, selectedTags).length > 0;

  function selectTags(tags: FoodTagId[]) {
    dispatch(setSheetDraft({ dietSheet: { dayKey, tags } }));
  }

  function announceWrite(message: string, undoableChange?: DiaryChange) {
    haptics.playImpact();
    dispatch(openToast({ kind: 'success', message, undoableChange }));
  }

  const writeCheckin = useExclusiveAction(
    async (write: DiaryWrite, message: string, isUndoable: boolean) => {
      setPendingAction(null);
      const { data: change } = await writeRecords(write);
      if (change) {
        announceWrite(formatDayMessage(message, dayKey), isUndoable ? change : undefined);
        onClose();
      }
    },
  );

  /** An ordinary save offers no Undo, which would replace that of the entry just logged. */
  function saveTags(tags: FoodTagId[]) {
    const checkins = [{ dayKey, tags, updatedAt: clock.getTimestamp() }];
    writeCheckin({ saved: { checkins } }, 'Foods saved', tags.length === 0 && savedTags.length > 0);
  }

  function removeCheckin() {
    writeCheckin({ deleted: { checkins: checkin ? [checkin] : [] } }, 'Foods removed', true);
  }

  function openYesterday() {
    dispatch(setSheetDraft({ dietSheet: { dayKey: shiftDayKey(dayKey, -1), tags: null } }));
  }

  const moveAddedTags = useExclusiveAction(async () => {
    const yesterdayKey = shiftDayKey(dayKey, -1);
    const { data: change } = await mergeCheckin({
      dayKey: yesterdayKey,
      tags: addedTags,
      updatedAt: clock.getTimestamp(),
    });
    if (!change) {
      return;
    }
    announceWrite(formatDayMessage('Foods added', yesterdayKey), change);
    if (hasRemovedTags) {
      selectTags(subtractTags(selectedTags, addedTags));
    } else {
      onClose();
    }
  });

  /** Without new ticks there is nothing to add yet, so the sheet changes to yesterday. */
  function addToYesterday() {
    if (addedTags.length > 0) {
      moveAddedTags();
    } else if (hasRemovedTags) {
      setPendingAction('openYesterday');
    } else {
      openYesterday();
    }
  }

  const dialogs: Record<PendingAction, Omit<ConfirmDialogProps, 'onCancel'>> = {
    recordNone: {
      title: 'Clear the saved foods?',
      message: `You saved ${formatTagList(savedTags)}. This records that you ate none of the listed foods instead.`,
      confirmLabel: 'Clear foods',
      onConfirm: () => saveTags([]),
    },
    remove: {
      title: 'Remove the saved foods?',
      message: `You saved ${formatTagList(savedTags)}. The day will have no foods recorded. If you ate none of the listed foods, choose “None of these”.`,
      confirmLabel: 'Remove',
      onConfirm: removeCheckin,
    },
    openYesterday: {
      title: 'Discard your changes?',
      message: 'Today’s foods will stay as they were saved.',
      confirmLabel: 'Discard',
      onConfirm: openYesterday,
    },
  };

  return {
    selectedTags,
    hasUnsavedChanges: addedTags.length > 0 || hasRemovedTags,
    isSaving: writeState.isLoading || mergeState.isLoading,
    isError: writeState.isError || mergeState.isError,
    dialog: pendingAction && { ...dialogs[pendingAction], onCancel: () => setPendingAction(null) },
    selectTags,
    saveSelection: () =>
      selectedTags.length === 0 && hasRemovedTags
        ? setPendingAction('remove')
        : saveTags(selectedTags),
    recordNone: () => (savedTags.length > 0 ? setPendingAction('recordNone') : saveTags([])),
    removeCheckin,
    addToYesterday,
  };
}
