import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { MessageCard } from '@/components/ui/MessageCard';
import { PAGE_GUTTER, SPACING } from '@/constants/layout';
import { groupByDay, type DiaryDay } from '@/domain/diaryDay';
import { hasActiveFilter, type SearchCriteria } from '@/domain/history/search';
import { formatCount } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSearchHistoryInfiniteQuery } from '@/store/historyApi';
import type { SearchPage } from '@/usecases/dayReads';

import { NoResultsCard } from './NoResultsCard';
import { SearchResultDay } from './SearchResultDay';
import { PagedDayList } from '../PagedDayList';

interface SearchResultsProps {
  criteria: SearchCriteria;
  header: ReactElement;
  onClearFilters: () => void;
}

/** The matches of one day can span two pages. */
function groupMatches(pages: readonly SearchPage[]): DiaryDay[] {
  const records = pages.map((page) => page.records);
  return groupByDay({
    entries: records.flatMap(({ entries }) => entries),
    checkins: records.flatMap(({ checkins }) => checkins),
    dayRecords: records.flatMap(({ dayRecords }) => dayRecords),
  });
}

function ResultCount({ count }: { count: number }) {
  const message = formatCount(count, 'result');
  useAnnouncement(message);
  return (
    <AppText variant="caption" color="foregroundMuted" style={{ paddingTop: SPACING.md }}>
      {message}
    </AppText>
  );
}

export function SearchResults({ criteria, header, onClearFilters }: SearchResultsProps) {
  const insets = useSafeAreaInsets();
  const hasCriteria = criteria.terms.length > 0 || hasActiveFilter(criteria);
  const query = useSearchHistoryInfiniteQuery(hasCriteria ? criteria : skipToken);
  const pages = hasCriteria ? query.currentData?.pages : [];
  const totalCount = pages?.[0]?.totalCount ?? 0;

  return (
    <PagedDayList
      days={pages && groupMatches(pages)}
      query={query}
      header={
        <>
          {header}
          {totalCount > 0 && <ResultCount count={totalCount} />}
        </>
      }
      renderDay={(day) => <SearchResultDay day={day} criteria={criteria} />}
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
