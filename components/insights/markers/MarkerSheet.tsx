import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ErrorText } from '@/components/ui/ErrorNotice';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { findMarkerDayError, findMarkerLabelError, type MarkerDraft } from '@/domain/changeMarker';
import type { DayKey } from '@/domain/days';
import { collapseWhitespace } from '@/domain/text';
import { getDayKey, getLocalNoon } from '@/domain/timestamps';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { useWriteRecordsMutation } from '@/store/diaryApi';
import { closeSheet, setSheetDraft } from '@/store/draftSlice';
import { openToast } from '@/store/toastSlice';

interface AddMarkerButtonProps {
  variant: 'text' | 'secondary';
  /** The day that the sheet proposes. It defaults to today. */
  dayKey?: DayKey;
}

export function AddMarkerButton({ variant, dayKey }: AddMarkerButtonProps) {
  const dispatch = useAppDispatch();
  const todayKey = useTodayKey();
  const isLargeText = useIsLargeText();
  const markerSheet = { savedMarker: null, dayKey: dayKey ?? todayKey, label: '' };
  return (
    <Button
      variant={variant}
      icon={isLargeText ? undefined : 'flag-outline'}
      label="Mark a change"
      onPress={() => dispatch(setSheetDraft({ markerSheet }))}
    />
  );
}

function MarkerSheet({ draft }: { draft: MarkerDraft }) {
  const { savedMarker, dayKey, label } = draft;
  const dispatch = useAppDispatch();
  const { clock, crypto, haptics } = useServices();
  const { formatRelativeDate, formatDayMessage } = useDateFormatter();
  const dayError = findMarkerDayError(draft, useTodayKey());
  const [writeRecords, { isLoading, isError }] = useWriteRecordsMutation();
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const labelError = findMarkerLabelError(label);

  const closeMarkerSheet = () => dispatch(closeSheet('markerSheet'));
  const updateDraft = (changes: Partial<MarkerDraft>) =>
    dispatch(setSheetDraft({ markerSheet: { ...draft, ...changes } }));

  const saveMarker = useExclusiveAction(async () => {
    setHasPressedSave(true);
    if (labelError !== null || dayError !== null) {
      return;
    }
    const marker = {
      id: savedMarker?.id ?? crypto.createUuid(),
      dayKey,
      label: collapseWhitespace(label),
      updatedAt: clock.getTimestamp(),
    };
    const { data: undoableChange } = await writeRecords({ saved: { changeMarkers: [marker] } });
    if (undoableChange) {
      haptics.playImpact();
      dispatch(
        openToast({
          kind: 'success',
          message: formatDayMessage('Change saved', dayKey),
          undoableChange,
        }),
      );
      closeMarkerSheet();
    }
  });

  return (
    <Sheet
      title={savedMarker ? 'Edit change' : 'Mark a change'}
      subtitle="Compare before and after it"
      dismissLabel="Cancel"
      hasUnsavedChanges={
        savedMarker
          ? label !== savedMarker.label || dayKey !== savedMarker.dayKey
          : label.trim() !== ''
      }
      confirmsDismissButton
      isSaving={isLoading}
      errorMessage={isError ? SAVE_ERROR_MESSAGE : null}
      footer={<Button label="Save" onPress={saveMarker} />}
      onDismiss={closeMarkerSheet}
    >
      <TextField
        label="What changed?"
        placeholder="More fibre"
        returnKeyType="done"
        value={label}
        errorMessage={hasPressedSave ? labelError : null}
        onChangeText={(text) => updateDraft({ label: text })}
      />
      <ListCard>
        <DateTimeRow
          mode="date"
          label="First day"
          value={getLocalNoon(dayKey)}
          formattedValue={formatRelativeDate(dayKey, 'short')}
          onChange={(pickedTime) => updateDraft({ dayKey: getDayKey(pickedTime) })}
        />
      </ListCard>
      {dayError !== null && <ErrorText message={dayError} />}
    </Sheet>
  );
}

/** Shows the marker sheet while it has a draft. */
export function MarkerSheetContainer() {
  const draft = useAppSelector((state) => state.drafts.sheets.markerSheet);
  return draft ? <MarkerSheet draft={draft} /> : null;
}
