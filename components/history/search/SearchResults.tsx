import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { MessageCard } from '@/components/ui/MessageCard';
import { ToggleChip } from '@/components/ui/ToggleChip';
import { PAGE_GUTTER, SPACING } from '@/constants/layout';
import {
  groupMatches,
  hasActiveFilter,
  parseSearchTerms,
  type SearchFilters,
} from '@/domain/history/search';
import { formatCount } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useServices';
import { useSearchHistoryInfiniteQuery } from '@/store/historyApi';

import { MatchGroupCard } from './MatchGroupCard';
import { PagedList } from '../PagedList';

const NO_FILTERS: SearchFilters = { isAbnormalOnly: false, isBloodOnly: false };
const NO_RESULTS_TITLE = 'Nothing found';
/** About this many groups of matches fill a screen. */
const SCREEN_GROUP_COUNT = 6;

interface FilterProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

function FilterChips({ filters, onChange }: FilterProps) {
  return (
    <TwoColumnGrid gap={SPACING.sm}>
      <ToggleChip
        icon="alert-circle-outline"
        label="Abnormal"
        isSelected={filters.isAbnormalOnly}
        onPress={() => onChange({ ...filters, isAbnormalOnly: !filters.isAbnormalOnly })}
      />
      <ToggleChip
        icon="water-outline"
        label="Blood"
        isSelected={filters.isBloodOnly}
        onPress={() => onChange({ ...filters, isBloodOnly: !filters.isBloodOnly })}
      />
    </TwoColumnGrid>
  );
}

function ResultCount({ count }: { count: number }) {
  const message = formatCount(count, 'result');
  useAnnouncement(message);
  return (
    <AppText variant="detail" color="foregroundMuted" style={styles.count}>
      {message}
    </AppText>
  );
}

function NoResultsCard({ filters, onChange }: FilterProps) {
  const isFiltered = hasActiveFilter(filters);
  useAnnouncement(NO_RESULTS_TITLE);
  return (
    <MessageCard
      icon="search-outline"
      title={NO_RESULTS_TITLE}
      message={isFiltered ? 'Try again without the filters.' : 'Try another word, or fewer words.'}
    >
      {isFiltered && (
        <Button variant="text" label="Clear filters" onPress={() => onChange(NO_FILTERS)} />
      )}
    </MessageCard>
  );
}

/** The filters, and the records that match them and `searchText`. */
export function SearchResults({ searchText }: { searchText: string }) {
  const insets = useSafeAreaInsets();
  const [filters, setFilters] = useState(NO_FILTERS);
  const terms = parseSearchTerms(searchText);
  const hasCriteria = terms.length > 0 || hasActiveFilter(filters);
  const query = useSearchHistoryInfiniteQuery(hasCriteria ? { ...filters, terms } : skipToken);
  const pages = hasCriteria ? query.currentData?.pages : [];
  const totalCount = pages?.[0]?.totalCount ?? 0;

  return (
    <PagedList
      items={pages && groupMatches(pages.map((page) => page.records))}
      query={query}
      screenItemCount={SCREEN_GROUP_COUNT}
      getKey={(group) => `${group.dayKey}/${group.index}`}
      renderItem={(group) => <MatchGroupCard group={group} terms={terms} />}
      header={
        <>
          <FilterChips filters={filters} onChange={setFilters} />
          {totalCount > 0 && <ResultCount count={totalCount} />}
        </>
      }
      emptyState={
        hasCriteria ? (
          <NoResultsCard filters={filters} onChange={setFilters} />
        ) : (
          <MessageCard
            icon="search-outline"
            message="Find a note, symptom, stool type, food or medicine, or choose a filter."
          />
        )
      }
      contentContainerStyle={{
        paddingTop: SPACING.xs,
        paddingHorizontal: PAGE_GUTTER,
        paddingBottom: insets.bottom + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingTop: SPACING.md, paddingHorizontal: SPACING.xs },
});
