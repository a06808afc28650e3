import { useState } from 'react';

import { ActionChip, ChipGroup, ChoiceChip } from '@/components/ui/ChoiceChip';
import { Section } from '@/components/ui/Section';
import { findMedicineNameError, type Medicine } from '@/domain/medicine';

import { MedicineNameField } from './MedicineSheet';

interface MedicinePickerProps {
  medicines: Medicine[];
  selectedIds: string[];
  /** The text of the name field, or null while that field is closed. */
  typedName: string | null;
  onChangeSelectedIds: (medicineIds: string[]) => void;
  onChangeTypedName: (name: string | null) => void;
  /** Called only with a valid `typedName`. */
  onAddTypedName: () => void;
}

/** The medicine chips of the day sheet, and the field that adds one. */
export function MedicinePicker({
  medicines,
  selectedIds,
  typedName,
  onChangeSelectedIds,
  onChangeTypedName,
  onAddTypedName,
}: MedicinePickerProps) {
  const [nameError, setNameError] = useState<string | null>(null);

  function toggleMedicine(id: string) {
    onChangeSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter((otherId) => otherId !== id)
        : [...selectedIds, id],
    );
  }

  function changeName(name: string | null) {
    setNameError(null);
    onChangeTypedName(name);
  }

  function submitName() {
    const activeMedicines = medicines.filter(({ archived }) => !archived);
    const error = findMedicineNameError(typedName ?? '', activeMedicines);
    setNameError(error);
    if (error === null) {
      onAddTypedName();
    }
  }

  return (
    <Section label="Medicines and supplements">
      <ChipGroup>
        {medicines.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            label={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleMedicine(id)}
          />
        ))}
        {typedName === null && (
          <ActionChip
            icon="add"
            label="Add"
            aria-label="Add a medicine"
            onPress={() => changeName('')}
          />
        )}
      </ChipGroup>
      {typedName !== null && (
        <>
          <MedicineNameField
            value={typedName}
            errorMessage={nameError}
            onChangeText={changeName}
            onSubmit={submitName}
          />
          <ChipGroup>
            <ActionChip icon="checkmark" label="Add to list" onPress={submitName} />
            <ActionChip icon="close" label="Don’t add" onPress={() => changeName(null)} />
          </ChipGroup>
        </>
      )}
    </Section>
  );
}
