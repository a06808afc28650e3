import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { SPACING } from '@/constants/layout';

export const MOUNTED_SCREEN_COUNT = 5;

interface PagedListProps<Item> extends Pick<FlatListProps<Item>, 'contentContainerStyle'> {
  /** Undefined until the first page is loaded. */
  items: Item[] | undefined;
  query: {
    isError: boolean;
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => unknown;
  };
  /** How many typical items fill a screen. They are mounted in batches of this size. */
  screenItemCount: number;
  header: ReactElement;
  emptyState: ReactNode;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
}

/** A virtualized list that loads the next page of `query` near its end. */
export function PagedList<Item>({
  items,
  query,
  screenItemCount,
  header,
  emptyState,
  getKey,
  renderItem,
  contentContainerStyle,
}: PagedListProps<Item>) {
  const isLoaded = items !== undefined;
  const wasLoadedRef = useRef(isLoaded);
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  // Loading restarts at the first page, where the previous scroll offset is meaningless.
  useEffect(() => {
    if (wasLoadedRef.current && !isLoaded) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
    wasLoadedRef.current = isLoaded;
  }, [isLoaded]);

  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      initialNumToRender={screenItemCount}
      maxToRenderPerBatch={screenItemCount}
      windowSize={MOUNTED_SCREEN_COUNT}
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
