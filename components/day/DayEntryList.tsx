import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryRow } from '@/components/entry/EntryRow';
import { MOUNTED_SCREEN_COUNT } from '@/components/history/PagedList';
import { StackHeader } from '@/components/navigation/StackHeader';
import { Divider } from '@/components/ui/ListCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SectionLabel } from '@/components/ui/Section';
import { PAGE_GUTTER, SPACING } from '@/constants/layout';
import { createDayRange, type DayKey } from '@/domain/days';
import { formatDaySummary, getDay } from '@/domain/diaryDay';
import { useDateFormatter } from '@/hooks/useDevice';
import { useGetDaysQuery } from '@/store/diaryApi';

/** A screen with every entry of a long day. Only the rows near the viewport are mounted. */
export function DayEntryList({ dayKey }: { dayKey: DayKey }) {
  const insets = useSafeAreaInsets();
  const { formatRelativeDate } = useDateFormatter();
  const query = useGetDaysQuery(createDayRange(dayKey));
  const day = query.currentData && !query.isError ? getDay(query.currentData, dayKey) : null;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StackHeader title={formatRelativeDate(dayKey, 'short')} />
      <FlatList
        data={day?.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryRow entry={item} />}
        windowSize={MOUNTED_SCREEN_COUNT}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={day && <SectionLabel>{formatDaySummary(day)}</SectionLabel>}
        ListEmptyComponent={day ? null : <QueryPlaceholder query={query} />}
        contentContainerStyle={{
          paddingHorizontal: PAGE_GUTTER,
          paddingBottom: insets.bottom + SPACING.xl,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
