import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCard } from '@/components/entry/DayCard';
import { useTabContentPadding } from '@/components/navigation/TabScrollView';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SPACING } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';
import { useIsActiveTab } from '@/hooks/useIsActiveTab';
import { useGetHistoryInfiniteQuery } from '@/store/history/historyApi';

import { DayHeader } from './DayHeader';

function renderDay({ item: day }: { item: DiaryDay }) {
  return (
    <View style={styles.item}>
      <DayHeader day={day} />
      <DayCard day={day} />
    </View>
  );
}

export function HistoryList({ header }: { header: ReactElement }) {
  const contentPadding = useTabContentPadding();
  const query = useGetHistoryInfiniteQuery(undefined, { skip: !useIsActiveTab() });
  const days = useMemo(() => query.data?.pages.flatMap((page) => page.days), [query.data]);
  const listRef = useRef<FlashListRef<DiaryDay>>(null);
  useScrollToTop(listRef);

  function loadNextPage() {
    if (query.hasNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={days}
      keyExtractor={(day) => day.dayKey}
      renderItem={renderDay}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.item}>
          {(!days || query.isError) && <QueryPlaceholder query={query} />}
          {days?.length === 0 && query.currentData && (
            <MessageCard
              icon="calendar-outline"
              message="No entries yet, log your first one on Home."
            >
              <Button variant="text" label="Go to Home" onPress={() => router.navigate('/')} />
            </MessageCard>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
