import { skipToken } from '@reduxjs/toolkit/query/react';
import { useCallback, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessageCard } from '@/components/ui/MessageCard';
import { PAGE_GUTTER, SPACING } from '@/constants/layout';
import type { DiaryDay } from '@/domain/diaryDay';
import { hasActiveFilter, type SearchCriteria } from '@/domain/history/search';
import { useSearchHistoryInfiniteQuery } from '@/store/history/historyApi';

import { PagedDayList } from '../PagedDayList';
import { NoResultsCard } from './NoResultsCard';
import { SearchResultDay } from './SearchResultDay';

interface SearchResultsProps {
  criteria: SearchCriteria;
  header: ReactElement;
  onClearFilters: () => void;
}

export function SearchResults({ criteria, header, onClearFilters }: SearchResultsProps) {
  const insets = useSafeAreaInsets();
  const hasCriteria = criteria.terms.length > 0 || hasActiveFilter(criteria);
  const query = useSearchHistoryInfiniteQuery(hasCriteria ? criteria : skipToken);
  const renderDay = useCallback(
    (day: DiaryDay) => <SearchResultDay day={day} criteria={criteria} />,
    [criteria],
  );

  return (
    <PagedDayList
      pages={hasCriteria ? query.currentData?.pages : []}
      query={query}
      header={header}
      renderDay={renderDay}
      contentContainerStyle={{
        paddingTop: SPACING.xs,
        paddingHorizontal: PAGE_GUTTER,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
      emptyState={
        hasCriteria ? (
          <NoResultsCard isFiltered={hasActiveFilter(criteria)} onClearFilters={onClearFilters} />
        ) : (
          <MessageCard
            icon="search-outline"
            message="Type a word from your notes, or choose a filter."
          />
        )
      }
    />
  );
}
