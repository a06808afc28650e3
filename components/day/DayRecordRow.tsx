import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOTE_PREVIEW_LINE_COUNT } from '@/components/entry/EntryRow';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import type { DayRecord } from '@/domain/dayRecord';
import type { DayKey } from '@/domain/days';
import { listDayRecordLabels } from '@/domain/entryLabels';
import { listMedicineNames } from '@/domain/medicine';
import { DAY_SYMPTOM_IDS, SYMPTOM_LABELS } from '@/domain/symptoms';
import { collapseWhitespace } from '@/domain/text';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { selectDataOnly } from '@/store/api';
import { useGetMedicinesQuery } from '@/store/diaryApi';
import { openDaySheet } from '@/store/draftSlice';

import { AddRow } from './AddRow';

export const DAY_RECORD_TITLE = 'How the day was';

/** Returns the names of the record's medicines. A record without any reads nothing. */
export function useMedicineNames({ medicineIds }: DayRecord): string[] {
  const { data: medicines = [] } = useGetMedicinesQuery(undefined, {
    skip: medicineIds.length === 0,
    selectFromResult: selectDataOnly,
  });
  return listMedicineNames(medicines, medicineIds);
}

interface DayRecordRowProps {
  dayRecord: DayRecord;
  /** Replaces the two-line preview of the note. */
  noteContent?: ReactNode;
}

/** Summarizes a day record and opens its day sheet. */
export function DayRecordRow({ dayRecord, noteContent }: DayRecordRowProps) {
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();
  const date = useDateFormatter().formatRelativeDate(dayRecord.dayKey, 'full');
  const medicineNames = useMedicineNames(dayRecord);
  const details = [
    ...DAY_SYMPTOM_IDS.filter((id) => dayRecord[id] === 0).map(
      (id) => `No ${SYMPTOM_LABELS[id].toLowerCase()}`,
    ),
    ...listDayRecordLabels(dayRecord),
    ...medicineNames,
  ];
  const note = collapseWhitespace(dayRecord.note);
  const spokenContent = [...details, note].filter(Boolean).join(', ');

  return (
    <Touchable
      aria-label={`Edit symptoms and note, ${date}: ${spokenContent}`}
      onPress={() => dispatch(openDaySheet(dayRecord.dayKey))}
      style={styles.row}
    >
      {!isLargeText && <IconTile icon="reader-outline" size="medium" />}
      <View style={styles.textColumn}>
        <AppText variant="bodyStrong">{DAY_RECORD_TITLE}</AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="foregroundMuted">
            {details.join(' · ')}
          </AppText>
        )}
        {note !== '' && (
          <AppText
            variant="caption"
            numberOfLines={noteContent ? undefined : NOTE_PREVIEW_LINE_COUNT}
          >
            {noteContent ?? note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export function AddDayRecordRow({ dayKey }: { dayKey: DayKey }) {
  const dispatch = useAppDispatch();
  return <AddRow label="Add symptoms or a note" onPress={() => dispatch(openDaySheet(dayKey))} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  textColumn: { flex: 1 },
});
