import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { SAVE_ERROR_MESSAGE } from '@/constants/messages';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useSaveMedicineMutation } from '@/store/dayApi';
import { closeSheet, setSheetDraft, type SheetDrafts } from '@/store/draftSlice';
import { openToast } from '@/store/toastSlice';

interface MedicineNameFieldProps {
  value: string;
  errorMessage: string | null;
  onChangeText: (name: string) => void;
  onSubmit: () => void;
}

/** The length is validated instead of limited, so that a pasted name is never cut silently. */
export function MedicineNameField({ onSubmit, ...fieldProps }: MedicineNameFieldProps) {
  return (
    <TextField
      {...fieldProps}
      label="Name"
      autoFocus={fieldProps.value === ''}
      autoCorrect={false}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}

function MedicineSheet({ medicine, name }: SheetDrafts['medicineSheet']) {
  const dispatch = useAppDispatch();
  const { clock, crypto, haptics } = useServices();
  const [saveMedicine, { isError, isLoading }] = useSaveMedicineMutation();
  const [nameError, setNameError] = useState<string | null>(null);
  const isArchived = medicine?.archived ?? false;
  const closeMedicineSheet = () => dispatch(closeSheet('medicineSheet'));

  function changeName(typedName: string) {
    setNameError(null);
    dispatch(setSheetDraft({ medicineSheet: { medicine, name: typedName } }));
  }

  const submitMedicine = useExclusiveAction(async (archived: boolean, message: string) => {
    const { data: result } = await saveMedicine({
      id: medicine?.id ?? crypto.createUuid(),
      name,
      archived,
      updatedAt: clock.getTimestamp(),
    });
    setNameError(result?.nameError ?? null);
    if (result?.nameError === null) {
      haptics.playImpact();
      dispatch(openToast({ kind: 'success', message }));
      closeMedicineSheet();
    }
  });
  const submitName = () =>
    submitMedicine(isArchived, medicine ? 'Name saved' : 'Added to your list');
  const saveButton = <Button label="Save" onPress={submitName} />;

  return (
    <Sheet
      title={medicine ? 'Edit medicine' : 'Add a medicine'}
      dismissLabel="Cancel"
      hasUnsavedChanges={name.trim() !== (medicine?.name ?? '')}
      confirmsDismissButton
      isSaving={isLoading}
      errorMessage={isError ? SAVE_ERROR_MESSAGE : null}
      footer={
        medicine ? (
          <TwoColumnGrid>
            <Button
              variant="secondary"
              label={isArchived ? 'Bring back' : 'Archive'}
              onPress={() =>
                submitMedicine(!isArchived, isArchived ? 'Back in your list' : 'Archived')
              }
            />
            {saveButton}
          </TwoColumnGrid>
        ) : (
          saveButton
        )
      }
      onDismiss={closeMedicineSheet}
    >
      <MedicineNameField
        value={name}
        errorMessage={nameError}
        onChangeText={changeName}
        onSubmit={submitName}
      />
      {medicine && (
        <AppText variant="caption" color="foregroundMuted">
          A new name shows on past days too.
        </AppText>
      )}
    </Sheet>
  );
}

/** Shows the sheet that adds, renames and archives a medicine while it has a draft. */
export function MedicineSheetContainer() {
  const draft = useAppSelector((state) => state.drafts.sheets.medicineSheet);
  return draft ? <MedicineSheet {...draft} /> : null;
}
