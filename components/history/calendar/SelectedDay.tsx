import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DayCard } from '@/components/entry/DayCard';
import { useQuickLog } from '@/components/entry/useQuickLog';
import { Button } from '@/components/ui/Button';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';
import { createNoPoopEntry, createNormalMovement } from '@/domain/entry';
import { createEntryDraft } from '@/domain/entryDraft';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useTodayKey } from '@/hooks/useTodayKey';
import { storeEntryDraft } from '@/store/diary/entryDraftSlice';
import { createNewEntryParams } from '@/store/diary/newEntryParams';

import { DayHeader } from '../DayHeader';

export function SelectedDay({ day }: { day: DiaryDay }) {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { logEntry } = useQuickLog();
  const isFuture = day.dayKey > useTodayKey();

  function openEntryForm() {
    const movement = createNormalMovement(createNewEntryParams(services, day.dayKey));
    dispatch(storeEntryDraft(createEntryDraft('new', movement)));
    router.navigate('/entry/new');
  }

  return (
    <View>
      <View style={styles.header}>
        <DayHeader dayKey={day.dayKey}>
          {!isFuture && <Button variant="text" label="Add entry" onPress={openEntryForm} />}
        </DayHeader>
      </View>
      <DayCard day={day}>
        {!isFuture && day.entries.length === 0 && (
          <Button
            variant="text"
            icon="remove-circle-outline"
            label="Mark no poop"
            onPress={() => logEntry(createNoPoopEntry, day.dayKey)}
            style={styles.markButton}
          />
        )}
      </DayCard>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  markButton: { justifyContent: 'flex-start', minHeight: 52 },
});
