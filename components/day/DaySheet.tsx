import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SeverityField } from '@/components/entry/form/SeverityField';
import { DraftWarningNotice } from '@/components/entry/WarningSignNotice';
import { MedicinePicker } from '@/components/medicines/MedicinePicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import {
  addTypedMedicine,
  editDayDraft,
  getMaxNoteLength,
  hasDayDraftChanges,
  listDraftMedicines,
  type DayDraft,
} from '@/domain/dayDraft';
import {
  createEmptyDayRecord,
  DAY_FACTOR_LABELS,
  DAY_FACTORS,
  toggleFactor,
  type DayAnswers,
} from '@/domain/dayRecord';
import type { Severity } from '@/domain/entry';
import { isOverlongMedicineName, MAX_MEDICINE_NAME_LENGTH } from '@/domain/medicine';
import { DAY_SYMPTOM_IDS, SYMPTOM_LABELS } from '@/domain/symptoms';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { useGetDaySheetDataQuery, useSaveDayDraftMutation } from '@/store/dayApi';
import { closeSheet, setSheetDraft } from '@/store/draftSlice';
import { openToast } from '@/store/toastSlice';
import type { DaySheetData } from '@/usecases/dayEditing';

const TITLE = 'How was your day?';

interface OptionalSeverityFieldProps {
  label: string;
  severity: Severity | null;
  onChange: (severity: Severity | null) => void;
}

/** Pressing the selected level makes the field unanswered again. */
function OptionalSeverityField({ label, severity, onChange }: OptionalSeverityFieldProps) {
  const isLargeText = useIsLargeText();
  return (
    <View>
      <SeverityField
        label={label}
        value={severity}
        onChange={(value) => onChange(value === severity ? null : value)}
      />
      {severity !== null && (
        <AppText
          variant="caption"
          color="foregroundMuted"
          style={!isLargeText && styles.inlineHint}
        >
          Tap again to clear
        </AppText>
      )}
    </View>
  );
}

interface DaySheetProps extends DaySheetData {
  draft: DayDraft;
  onClose: () => void;
}

function DaySheet({ draft, dayRecord, medicines, onClose }: DaySheetProps) {
  const { dayKey } = draft;
  const dispatch = useAppDispatch();
  const { clock, crypto, haptics } = useServices();
  const { formatAbsoluteDate, formatDayMessage } = useDateFormatter();
  const isToday = useTodayKey() === dayKey;
  const [saveDayDraft, { isError, isLoading }] = useSaveDayDraftMutation();
  const [wasSaveRefused, setWasSaveRefused] = useState(false);
  const stored = dayRecord ?? createEmptyDayRecord(dayKey, clock.getTimestamp());
  const answers = { ...stored, ...draft.edits };
  const hasOverlongName = isOverlongMedicineName(draft.medicineName ?? '');

  function setDraft(daySheet: DayDraft) {
    dispatch(setSheetDraft({ daySheet }));
  }

  function editAnswers(edits: Partial<DayAnswers>) {
    setDraft(editDayDraft(draft, stored, edits));
  }

  function getDraftWithTypedMedicine() {
    const newFields = { id: crypto.createUuid(), updatedAt: clock.getTimestamp() };
    return addTypedMedicine(draft, stored, medicines, newFields);
  }

  const saveDay = useExclusiveAction(async () => {
    setWasSaveRefused(hasOverlongName);
    if (hasOverlongName) {
      return;
    }
    if (!hasDayDraftChanges(draft)) {
      onClose();
      return;
    }
    const { data: change } = await saveDayDraft({
      draft: getDraftWithTypedMedicine(),
      now: clock.getTimestamp(),
    });
    if (change) {
      haptics.playImpact();
      const message = formatDayMessage('Day saved', dayKey);
      dispatch(openToast({ kind: 'success', message, undoableChange: change }));
      onClose();
    }
  });

  function getErrorMessage() {
    if (wasSaveRefused && hasOverlongName) {
      return `Shorten the medicine’s name to ${MAX_MEDICINE_NAME_LENGTH} characters`;
    }
    return isError ? SAVE_ERROR_MESSAGE : null;
  }

  return (
    <Sheet
      title={TITLE}
      subtitle={formatAbsoluteDate(dayKey, 'full')}
      dismissLabel="Cancel"
      hasUnsavedChanges={hasDayDraftChanges(draft)}
      confirmsDismissButton
      isSaving={isLoading}
      errorMessage={getErrorMessage()}
      footer={<Button label="Save" onPress={saveDay} />}
      onDismiss={onClose}
    >
      {DAY_SYMPTOM_IDS.map((id) => (
        <OptionalSeverityField
          key={id}
          label={SYMPTOM_LABELS[id]}
          severity={answers[id]}
          onChange={(severity) => editAnswers({ [id]: severity })}
        />
      ))}
      <Section label={isToday ? 'Also today' : 'Also that day'}>
        <ChipGroup>
          {DAY_FACTORS.map((factor) => (
            <ChoiceChip
              key={factor}
              label={DAY_FACTOR_LABELS[factor]}
              isSelected={answers.factors.includes(factor)}
              onPress={() => editAnswers({ factors: toggleFactor(answers.factors, factor) })}
            />
          ))}
        </ChipGroup>
      </Section>
      <DraftWarningNotice dayRecord={answers} />
      <MedicinePicker
        medicines={listDraftMedicines(draft, medicines).filter(
          ({ id, archived }) => !archived || stored.medicineIds.includes(id),
        )}
        selectedIds={answers.medicineIds}
        typedName={draft.medicineName}
        onChangeSelectedIds={(medicineIds) => editAnswers({ medicineIds })}
        onChangeTypedName={(medicineName) => setDraft({ ...draft, medicineName })}
        onAddTypedName={() => setDraft(getDraftWithTypedMedicine())}
      />
      <TextField
        label="Note"
        multiline
        value={answers.note}
        maxCharacterCount={getMaxNoteLength(stored.note)}
        onChangeText={(note) => editAnswers({ note })}
      />
    </Sheet>
  );
}

/** Shows the day sheet while it has a draft, once that day's record is loaded. */
export function DaySheetContainer() {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.drafts.sheets.daySheet);
  const query = useGetDaySheetDataQuery(draft?.dayKey ?? skipToken);
  const closeDaySheet = () => dispatch(closeSheet('daySheet'));

  if (!draft) {
    return null;
  }
  if (query.currentData) {
    return (
      <DaySheet key={draft.dayKey} draft={draft} {...query.currentData} onClose={closeDaySheet} />
    );
  }
  return query.isError ? (
    <Sheet
      title={TITLE}
      dismissLabel="Cancel"
      hasUnsavedChanges={hasDayDraftChanges(draft)}
      confirmsDismissButton
      onDismiss={closeDaySheet}
    >
      <QueryPlaceholder query={query} />
    </Sheet>
  ) : null;
}

const styles = StyleSheet.create({
  // The hint shares the label's line, so that it moves no control when it appears.
  inlineHint: { position: 'absolute', top: 0, end: 0 },
});
