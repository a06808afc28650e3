import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DayCard, FOLDED_ENTRY_COUNT } from '@/components/entry/DayCard';
import { useTabContentPadding } from '@/components/navigation/TabScreen';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { isAbnormalDay } from '@/domain/abnormality';
import { formatDaySummary, type DiaryDay } from '@/domain/diaryDay';
import { useIsActiveTab } from '@/hooks/useScreen';
import { selectDataAndError } from '@/store/api';
import { useGetHistoryInfiniteQuery } from '@/store/historyApi';

import { DayHeading } from './DayHeading';
import { PagedList } from './PagedList';

/** About this many rows fill a screen. */
const SCREEN_ROW_COUNT = 10;
/** A day's heading and its foods. */
const FIXED_ROW_COUNT = 2;

/** Returns how many of the leading `days` fill the first screen. */
function countScreenDays(days: readonly DiaryDay[]): number {
  let rowCount = 0;
  let dayCount = 0;
  while (rowCount < SCREEN_ROW_COUNT) {
    rowCount += FIXED_ROW_COUNT + Math.min(days[dayCount]?.entries.length ?? 0, FOLDED_ENTRY_COUNT);
    dayCount += 1;
  }
  return dayCount;
}

function HistoryDay({ day }: { day: DiaryDay }) {
  return (
    <>
      <DayHeading
        dayKey={day.dayKey}
        summary={formatDaySummary(day)}
        isAbnormal={isAbnormalDay(day.entries)}
      />
      <DayCard day={day} />
    </>
  );
}

export function HistoryList({ header }: { header: ReactElement }) {
  const contentPadding = useTabContentPadding();
  const isActiveTab = useIsActiveTab();
  const query = useGetHistoryInfiniteQuery(undefined, {
    skip: !isActiveTab,
    selectFromResult: (result) => ({
      ...selectDataAndError(result),
      hasNextPage: result.hasNextPage,
    }),
  });
  // `data` keeps the rows of a hidden tab mounted. It is stale if a write has evicted the pages.
  const history = isActiveTab ? query.currentData : query.data;
  const days = history?.pages.flatMap((page) => page.days);

  return (
    <PagedList
      items={days}
      query={query}
      screenItemCount={countScreenDays(days ?? [])}
      header={header}
      getKey={(day) => day.dayKey}
      renderItem={(day) => <HistoryDay day={day} />}
      contentContainerStyle={contentPadding}
      emptyState={
        <MessageCard icon="calendar-outline" message="No entries yet, log your first one on Home.">
          <Button variant="text" label="Go to Home" onPress={() => router.navigate('/')} />
        </MessageCard>
      }
    />
  );
}
