import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SPACING } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';

interface PagedDayListProps extends Pick<FlashListProps<DiaryDay>, 'contentContainerStyle'> {
  /** Undefined until the first page is loaded. */
  days: DiaryDay[] | undefined;
  query: {
    isError: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  header: ReactElement;
  emptyState: ReactNode;
  renderDay: (day: DiaryDay) => ReactNode;
}

/** A virtualized list of days that loads the next page of `query` near its end. */
export function PagedDayList({
  days,
  query,
  header,
  emptyState,
  renderDay,
  contentContainerStyle,
}: PagedDayListProps) {
  const isLoaded = days !== undefined;
  const listRef = useRef<FlashListRef<DiaryDay>>(null);
  useScrollToTop(listRef);

  // Loading restarts at the first page, where the previous scroll offset is meaningless.
  useEffect(() => {
    if (!isLoaded) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isLoaded]);

  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={days}
      keyExtractor={(day) => day.dayKey}
      renderItem={({ item }) => <View style={styles.item}>{renderDay(item)}</View>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentContainerStyle}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.item}>
          {!isLoaded || query.hasNextPage || query.isError ? (
            <QueryPlaceholder query={query} />
          ) : (
            days.length === 0 && emptyState
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm, paddingTop: SPACING.lg },
});
