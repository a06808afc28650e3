import { AddRow } from '@/components/day/AddRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SPACING } from '@/constants/layout';
import { sortMedicines, type Medicine } from '@/domain/medicine';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useGetMedicinesQuery } from '@/store/diaryApi';
import { setSheetDraft } from '@/store/draftSlice';

/** The user's medicines, with the archived ones in a card of their own. */
export function MedicineList() {
  const dispatch = useAppDispatch();
  const query = useGetMedicinesQuery();
  if (!query.data || query.isError) {
    return <QueryPlaceholder query={query} />;
  }

  function openSheet(medicine: Medicine | null) {
    dispatch(setSheetDraft({ medicineSheet: { medicine, name: medicine?.name ?? '' } }));
  }

  function renderRow(medicine: Medicine) {
    return (
      <ListRow
        key={medicine.id}
        icon={medicine.archived ? 'archive-outline' : 'medkit-outline'}
        title={medicine.name}
        onPress={() => openSheet(medicine)}
      />
    );
  }

  if (query.data.length === 0) {
    return (
      <MessageCard
        icon="medkit-outline"
        message="List your medicines and supplements, then tick them day by day."
      >
        <Button label="Add a medicine" onPress={() => openSheet(null)} />
      </MessageCard>
    );
  }

  const medicines = sortMedicines(query.data);
  const archivedMedicines = medicines.filter(({ archived }) => archived);
  return (
    <>
      <ListCard label="Your list">
        {medicines.filter(({ archived }) => !archived).map(renderRow)}
        <AddRow label="Add a medicine" onPress={() => openSheet(null)} />
      </ListCard>
      {archivedMedicines.length > 0 && (
        <ListCard label="Archived">{archivedMedicines.map(renderRow)}</ListCard>
      )}
      <AppText variant="caption" color="foregroundMuted" style={{ paddingHorizontal: SPACING.xs }}>
        Tap one to rename it, archive it or bring it back. An archived medicine is no longer
        offered, and stays on the days you took it.
      </AppText>
    </>
  );
}
