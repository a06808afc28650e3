import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DayCard } from '@/components/entry/DayCard';
import { useQuickLog } from '@/components/entry/useEntrySaver';
import { Button } from '@/components/ui/Button';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';
import { createNoPoopEntry } from '@/domain/entry';
import { useTodayKey } from '@/hooks/useTodayKey';

import { DayHeader } from '../DayHeader';

export function SelectedDay({ day }: { day: DiaryDay }) {
  const { logEntry } = useQuickLog();
  const isFuture = day.dayKey > useTodayKey();

  function openEntryForm() {
    router.navigate({ pathname: '/entry/new', params: { dayKey: day.dayKey } });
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
