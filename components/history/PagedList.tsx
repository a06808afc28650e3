import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SPACING } from '@/constants/layout';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'contentContainerStyle'> {
  /** Undefined until the first page is loaded. */
  items: Item[] | undefined;
  query: {
    isError: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  header: ReactElement;
  emptyState: ReactNode;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** A virtualized list that loads the next page of `query` near its end. */
export function PagedList<Item>({
  items,
  query,
  header,
  emptyState,
  getKey,
  renderItem,
  contentContainerStyle,
}: PagedListProps<Item>) {
  const isLoaded = items !== undefined;
  const listRef = useRef<FlashListRef<Item>>(null);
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
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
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
            items.length === 0 && emptyState
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, paddingTop: SPACING.md },
});
